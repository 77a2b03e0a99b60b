package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"
)

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedHeaders: []string{"Authorization", "Content-Type"},
		ExposedHeaders: []string{"Content-Disposition", middleware.RequestIDHeader},
		MaxAge:         int(time.Hour.Seconds()),
	})
}

func compressResponse(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}

// routeTimeouts replaces RequestTimeout for the routes that transfer a whole register.
var routeTimeouts = map[string]time.Duration{
	"/imports":         15 * time.Minute,
	"/imports/preview": 15 * time.Minute,
	"/exports/{type}":  15 * time.Minute,
}

func (s *server) limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		timeout, ok := routeTimeouts[getRoutePattern(r)]
		if ok {
			connection, deadline := http.NewResponseController(w), time.Now().Add(timeout)
			if err := errors.Join(connection.SetReadDeadline(deadline), connection.SetWriteDeadline(deadline)); err != nil {
				s.writeProblem(w, r, fmt.Errorf("extend the connection's deadlines: %w", err))
				return
			}
		}
		ctx, cancel := context.WithTimeout(r.Context(), cmp.Or(timeout, RequestTimeout))
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (s *server) logRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, startTime := r.Context(), time.Now()
		w.Header().Set(middleware.RequestIDHeader, middleware.GetReqID(ctx))
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Cache-Control", "no-store")
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		s.Logger.InfoContext(ctx, "request",
			"request_id", middleware.GetReqID(ctx), "method", r.Method, "path", r.URL.Path, "status", recorder.Status(),
			"duration_ms", time.Since(startTime).Milliseconds(), "client_ip", middleware.GetClientIP(ctx))
	})
}

func (s *server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if recovered := recover(); recovered != nil {
				s.writeProblem(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
