// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const (
	minAuthSecretBytes = 32
	minBcryptCost      = 10
	maxBcryptCost      = 15
	// minDatabaseConnections leaves connections for requests while workers and jobs hold theirs.
	minDatabaseConnections = 4
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	HTTPAddress            string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress         string     `env:"METRICS_ADDRESS"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	AuthSecret             string     `env:"AUTH_SECRET,notEmpty"`
	BcryptCost             int        `env:"BCRYPT_COST" envDefault:"12"`
	MaxHourlyAttemptsPerIP int        `env:"MAX_HOURLY_ATTEMPTS_PER_IP" envDefault:"1000"`
	UploadDirectory        string     `env:"UPLOAD_DIRECTORY,notEmpty"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	PushRelayURL           string     `env:"PUSH_RELAY_URL"`
	IOSBundleID            string     `env:"IOS_BUNDLE_ID"`
	SMTP                   SMTP       `envPrefix:"SMTP_"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Load parses and validates environment, a list of NAME=value entries.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	switch {
	case len(c.AuthSecret) < minAuthSecretBytes:
		return fmt.Errorf("AUTH_SECRET must have at least %d bytes, got %d", minAuthSecretBytes, len(c.AuthSecret))
	case c.DatabaseMaxConnections < minDatabaseConnections:
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d, got %d", minDatabaseConnections, c.DatabaseMaxConnections)
	case c.BcryptCost < minBcryptCost || c.BcryptCost > maxBcryptCost:
		return fmt.Errorf("BCRYPT_COST must be between %d and %d, got %d", minBcryptCost, maxBcryptCost, c.BcryptCost)
	case c.MaxHourlyAttemptsPerIP < 1:
		return fmt.Errorf("MAX_HOURLY_ATTEMPTS_PER_IP must be at least 1, got %d", c.MaxHourlyAttemptsPerIP)
	case c.PushRelayURL != "" && !isHTTPURL(c.PushRelayURL):
		return errors.New("PUSH_RELAY_URL must be an http or https URL")
	case c.PushRelayURL != "" && c.IOSBundleID == "":
		return errors.New("IOS_BUNDLE_ID is required when PUSH_RELAY_URL is set")
	}
	return nil
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
