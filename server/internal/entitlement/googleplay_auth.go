package entitlement

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"golang.org/x/sync/singleflight"

	"leaklight/server/internal/upstream"
)

const androidPublisherScope = "https://www.googleapis.com/auth/androidpublisher"

// serviceAccount obtains and caches OAuth access tokens for Google Play.
type serviceAccount struct {
	tokenSource   oauth2.TokenSource
	tokenRequests singleflight.Group
}

func parseServiceAccount(keyJSON []byte) (*serviceAccount, error) {
	config, err := google.JWTConfigFromJSON(keyJSON, androidPublisherScope)
	if err != nil {
		return nil, err
	}
	// oauth2 would report these two faults only at the first verification.
	if config.Email == "" {
		return nil, errors.New("client_email is required")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM(config.PrivateKey); err != nil {
		return nil, fmt.Errorf("parse private_key: %w", err)
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, upstream.HTTPClient)
	return &serviceAccount{tokenSource: config.TokenSource(ctx)}, nil
}

// getAccessToken returns the cached access token, or requests a new one.
//
// TokenSource.Token takes no context and serializes its callers, so during an
// outage their timeouts would add up. Concurrent callers share one call instead,
// and each returns when its own ctx ends.
func (a *serviceAccount) getAccessToken(ctx context.Context) (string, error) {
	results := a.tokenRequests.DoChan("accessToken", func() (any, error) {
		return a.tokenSource.Token()
	})
	select {
	case <-ctx.Done():
		return "", ctx.Err()
	case result := <-results:
		// RetrieveError quotes the response body, which can echo the assertion.
		if retrieveErr, ok := errors.AsType[*oauth2.RetrieveError](result.Err); ok {
			return "", fmt.Errorf("token endpoint returned status %d", retrieveErr.Response.StatusCode)
		}
		if result.Err != nil {
			return "", result.Err
		}
		return result.Val.(*oauth2.Token).AccessToken, nil
	}
}
