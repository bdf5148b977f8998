// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"

	"leaklight/server/internal/upstream"
)

var errInvalidRequestRate = errors.New("BREACH_PROVIDER_REQUESTS_PER_MINUTE must be an integer of at least 1")

// Config has one field for each variable of .env.example.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxies []string       `env:"TRUSTED_PROXIES"`
	RangeSourceURL string         `env:"RANGE_SOURCE_URL"`
	BreachProvider BreachProvider `envPrefix:"BREACH_PROVIDER_"`
	AppStore       AppStore       `envPrefix:"APP_STORE_"`
	GooglePlay     GooglePlay     `envPrefix:"GOOGLE_PLAY_"`
}

// BreachProvider configures the email breach relay. An empty URL disables it.
type BreachProvider struct {
	URL               string `env:"URL"`
	APIKey            string `env:"API_KEY"`
	RequestsPerMinute int    `env:"REQUESTS_PER_MINUTE" envDefault:"10"`
}

// AppStore configures the verification of iOS purchases. The zero value disables it.
type AppStore struct {
	BundleID        string `env:"BUNDLE_ID"`
	IssuerID        string `env:"ISSUER_ID"`
	KeyID           string `env:"KEY_ID"`
	PrivateKey      string `env:"PRIVATE_KEY_FILE,file"`
	RootCertificate string `env:"ROOT_CERTIFICATE_FILE,file"`
}

// GooglePlay configures the verification of Android purchases. The zero value disables it.
type GooglePlay struct {
	PackageName        string `env:"PACKAGE_NAME"`
	ServiceAccountJSON string `env:"SERVICE_ACCOUNT_FILE,file"`
}

// Load parses and validates environment, which has the format of os.Environ.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	// The library's message names the struct field. This is the only variable that is not text.
	if _, isParseError := errors.AsType[env.ParseError](err); isParseError {
		return Config{}, errInvalidRequestRate
	}
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, errors.Join(
		validateBaseURL("RANGE_SOURCE_URL", config.RangeSourceURL),
		validateBaseURL("BREACH_PROVIDER_URL", config.BreachProvider.URL),
		config.BreachProvider.validate(),
	)
}

func (p BreachProvider) validate() error {
	if (p.URL == "") != (p.APIKey == "") {
		return errors.New("BREACH_PROVIDER_URL and BREACH_PROVIDER_API_KEY must be set together")
	}
	if p.RequestsPerMinute < 1 {
		return errInvalidRequestRate
	}
	return nil
}

func validateBaseURL(variableName, value string) error {
	if value != "" && !upstream.IsHTTPURL(value) {
		return fmt.Errorf("%s must be a URL that starts with https:// or http://, got %q", variableName, value)
	}
	return nil
}
