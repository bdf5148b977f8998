// Package httpapi implements the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"leaklight/server/api"
)

// Dependencies holds the services and settings of the routes.
type Dependencies struct {
	Logger   *slog.Logger
	Database Pinger
	Ranges   RangeGetter
	Waitlist SignupAdder
	// BreachProvider is nil if the relay is not configured.
	BreachProvider BreachProvider
	// PurchaseVerifiers has no key for a store that is not configured.
	PurchaseVerifiers map[api.PurchasePlatform]PurchaseVerifier
	RateLimits        RateLimits
	// TrustedProxies lists the addresses or CIDRs whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

// NewRouter returns the handler of all routes. Canceling ctx stops its rate limiters.
func NewRouter(ctx context.Context, dependencies Dependencies) (http.Handler, error) {
	router, err := newEngine(dependencies.Logger, dependencies.TrustedProxies)
	if err != nil {
		return nil, err
	}
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	limiters, err := newRouteLimiters(ctx, dependencies.RateLimits)
	if err != nil {
		return nil, err
	}
	schemas := document.Components.Schemas
	email := emailHandler{
		provider:        dependencies.BreachProvider,
		addressSchema:   schemas["EmailAddress"].Value,
		clientLimiter:   limiters.email,
		providerLimiter: newSlidingWindowLimiter(dependencies.RateLimits.EmailOverall),
	}
	purchases := entitlementHandler{verifiers: dependencies.PurchaseVerifiers, clientLimiter: limiters.entitlement}

	// The wildcard gives every malformed prefix a 400, including an empty one.
	router.GET("/range/*prefix", rangeHandler{ranges: dependencies.Ranges}.getRange)
	router.POST("/email/breaches", email.listBreaches)
	router.POST("/waitlist", waitlistHandler{signups: dependencies.Waitlist, clientLimiter: limiters.waitlist}.joinWaitlist)
	router.POST("/entitlement/verify", purchases.verifyEntitlement)
	router.GET("/healthz", getHealth)
	router.GET("/readyz", readinessHandler{database: dependencies.Database}.getReadiness)
	return router, nil
}

func newEngine(logger *slog.Logger, trustedProxies []string) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must be comma-separated addresses or CIDRs: %w", err)
	}
	engine.HandleMethodNotAllowed = true
	engine.Use(logRequests(logger), recoverPanics(logger), disableCaching)
	return engine, nil
}
