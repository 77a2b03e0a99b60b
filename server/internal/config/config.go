// Package config reads the configuration from environment variables.
package config

import (
	"log/slog"
	"net/netip"
	"net/url"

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
	Photos         Photos
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Photos selects the photo store: a directory for a single instance, or an S3 bucket.
type Photos struct {
	Directory string `env:"PHOTO_DIRECTORY"`
	S3        S3     `envPrefix:"S3_"`
}

// S3 locates a bucket in any S3-compatible store.
type S3 struct {
	Endpoint        url.URL `env:"ENDPOINT" envDefault:"https://s3.amazonaws.com"`
	Region          string  `env:"REGION"`
	Bucket          string  `env:"BUCKET"`
	AccessKeyID     string  `env:"ACCESS_KEY_ID"`
	SecretAccessKey string  `env:"SECRET_ACCESS_KEY"`
}

// Load returns the configuration section T.
func Load[T any]() (T, error) {
	return env.ParseAs[T]()
}
