// Package config reads the configuration from environment variables.
package config

import (
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

// Database is what every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Server is what the serve command needs.
type Server struct {
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	CORSOrigins    []string       `env:"CORS_ORIGINS"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Load returns the configuration section T.
func Load[T any]() (T, error) {
	return env.ParseAs[T]()
}
