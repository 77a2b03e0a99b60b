// Package config reads the configuration from environment variables.
package config

import (
	"fmt"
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
	PublicURL      string         `env:"PUBLIC_URL"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	CORSOrigins    []string       `env:"CORS_ORIGINS"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	Photos         Photos
	SMTP           SMTP       `envPrefix:"SMTP_"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

const minJWTSecretBytes = 32

// Validate refuses settings that are unsafe to serve with.
func (s Server) Validate() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes and needs at least %d; create one with: openssl rand -hex 32",
			len(s.JWTSecret), minJWTSecretBytes)
	}
	return nil
}

// SMTP locates the server that delivers mail.
type SMTP struct {
	Host string `env:"HOST"`
	Port int    `env:"PORT" envDefault:"587"`
	// TLS is starttls, implicit or none.
	TLS      string `env:"TLS" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// IsEnabled reports whether mail is sent.
func (s SMTP) IsEnabled() bool {
	return s.Host != ""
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
