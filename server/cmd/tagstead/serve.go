package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"tagstead/server/internal/accounts"
	"tagstead/server/internal/config"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/live"
	"tagstead/server/internal/mailer"
	"tagstead/server/internal/photos"
)

const shutdownTimeout = 20 * time.Second

func runServe(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("serve", flag.ContinueOnError), args); err != nil {
		return err
	}
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	if err := settings.Validate(); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	photoStore, err := photos.OpenStore(settings.Photos)
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	accountService, err := accounts.NewService(pool, settings.JWTSecret)
	if err != nil {
		return err
	}
	stopMailer, err := mailer.Start(ctx, mailer.Dependencies{Config: settings, Logger: logger, Pool: pool, Accounts: accountService})
	if err != nil {
		return err
	}
	defer stopMailer()

	hub := live.NewHub()
	go hub.Run(ctx, pool.Config().ConnConfig, logger)
	photoService := photos.NewService(pool, photoStore)
	go photoService.RunCleanup(ctx, logger)

	handler := httpapi.NewHandler(httpapi.Dependencies{
		Config:   settings,
		Logger:   logger,
		Pool:     pool,
		Accounts: accountService,
		Hub:      hub,
		Photos:   photoService,
	})
	return serveHTTP(ctx, settings.ListenAddress, handler, logger)
}

// serveHTTP serves until ctx ends, and then waits for the requests in progress.
func serveHTTP(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      2 * httpapi.RequestTimeout,
		IdleTimeout:       2 * time.Minute,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
