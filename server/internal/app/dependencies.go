// Package app wires and runs the server. The release binary and the dev entry point share it.
package app

import (
	"fmt"
	"log/slog"

	"leaklight/server/api"
	"leaklight/server/internal/config"
	"leaklight/server/internal/corpus"
	"leaklight/server/internal/database"
	"leaklight/server/internal/emailbreach"
	"leaklight/server/internal/entitlement"
	"leaklight/server/internal/httpapi"
)

// Dependencies holds what an entry point passes to Serve. An external service that is not
// configured is nil or absent, and its routes answer 503.
type Dependencies struct {
	Logger            *slog.Logger
	Database          *database.DB
	RangeStore        *corpus.Store
	RangeSource       corpus.Source
	BreachProvider    httpapi.BreachProvider
	PurchaseVerifiers map[api.PurchasePlatform]httpapi.PurchaseVerifier
	RateLimits        httpapi.RateLimits
}

// NewDependencies creates a client for each external service that cfg configures.
func NewDependencies(cfg config.Config, db *database.DB, logger *slog.Logger) (Dependencies, error) {
	verifiers, err := newPurchaseVerifiers(cfg)
	if err != nil {
		return Dependencies{}, err
	}
	dependencies := Dependencies{
		Logger:            logger,
		Database:          db,
		RangeStore:        corpus.NewStore(db),
		PurchaseVerifiers: verifiers,
		RateLimits:        httpapi.NewRateLimits(cfg.BreachProvider.RequestsPerMinute),
	}
	if cfg.RangeSourceURL != "" {
		dependencies.RangeSource = corpus.NewHTTPSource(cfg.RangeSourceURL)
	}
	if cfg.BreachProvider.URL != "" {
		dependencies.BreachProvider = emailbreach.NewClient(cfg.BreachProvider.URL, cfg.BreachProvider.APIKey)
	}
	return dependencies, nil
}

func newPurchaseVerifiers(cfg config.Config) (map[api.PurchasePlatform]httpapi.PurchaseVerifier, error) {
	verifiers := map[api.PurchasePlatform]httpapi.PurchaseVerifier{}
	if cfg.AppStore != (config.AppStore{}) {
		verifier, err := entitlement.NewAppStoreVerifier(entitlement.AppStoreConfig{
			BundleID:        cfg.AppStore.BundleID,
			IssuerID:        cfg.AppStore.IssuerID,
			KeyID:           cfg.AppStore.KeyID,
			PrivateKey:      []byte(cfg.AppStore.PrivateKey),
			RootCertificate: []byte(cfg.AppStore.RootCertificate),
			ProductionURL:   entitlement.AppStoreProductionURL,
			SandboxURL:      entitlement.AppStoreSandboxURL,
		})
		if err != nil {
			return nil, fmt.Errorf("the APP_STORE_* variables are incomplete or invalid: %w", err)
		}
		verifiers[api.PurchasePlatformIos] = verifier
	}
	if cfg.GooglePlay != (config.GooglePlay{}) {
		verifier, err := entitlement.NewGooglePlayVerifier(entitlement.GooglePlayConfig{
			PackageName:        cfg.GooglePlay.PackageName,
			ServiceAccountJSON: []byte(cfg.GooglePlay.ServiceAccountJSON),
			BaseURL:            entitlement.GooglePlayURL,
		})
		if err != nil {
			return nil, fmt.Errorf("the GOOGLE_PLAY_* variables are incomplete or invalid: %w", err)
		}
		verifiers[api.PurchasePlatformAndroid] = verifier
	}
	return verifiers, nil
}

func (d Dependencies) logMissingServices() {
	if d.RangeSource == nil {
		d.Logger.Warn("RANGE_SOURCE_URL is not set: ranges that are not imported answer 503")
	}
	if d.BreachProvider == nil {
		d.Logger.Warn("BREACH_PROVIDER_URL is not set: email lookups answer 503")
	}
	if d.PurchaseVerifiers[api.PurchasePlatformIos] == nil {
		d.Logger.Warn("APP_STORE_* is not set: iOS purchase verification answers 503")
	}
	if d.PurchaseVerifiers[api.PurchasePlatformAndroid] == nil {
		d.Logger.Warn("GOOGLE_PLAY_* is not set: Android purchase verification answers 503")
	}
}
