// Package emailbreach lists the breaches of an email address from a provider
// that implements the Have I Been Pwned API v3.
//
// No error from this package contains the address or the API key, so callers
// can log every error.
package emailbreach

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"leaklight/server/internal/upstream"
)

const (
	// maxBodyBytes is several times the size of the provider's whole catalog.
	maxBodyBytes = 8 << 20
	userAgent    = "Leaklight"
)

// Client queries a breach provider. It is safe for concurrent use.
type Client struct {
	baseURL string
	apiKey  string
}

// NewClient returns a Client for the provider at baseURL, which is the part of
// the URL before "/breachedaccount".
func NewClient(baseURL, apiKey string) *Client {
	return &Client{
		baseURL: strings.TrimRight(strings.TrimSpace(baseURL), "/"),
		apiKey:  strings.TrimSpace(apiKey),
	}
}

// ListBreaches returns the breaches that contain address, in the provider's
// order. The list is empty and non-nil only when the provider reports no
// breach; every failure is an error. Status 429 is a *RateLimitError.
func (c *Client) ListBreaches(ctx context.Context, address string) ([]Breach, error) {
	requestURL := c.baseURL + "/breachedaccount/" + escapeAddress(address) + "?truncateResponse=false"
	header := http.Header{"Hibp-Api-Key": {c.apiKey}, "User-Agent": {userAgent}}
	response, err := upstream.FetchResponse(ctx, requestURL, header, maxBodyBytes)
	if err != nil {
		return nil, fmt.Errorf("query breach provider: %w", err)
	}

	switch response.StatusCode {
	case http.StatusOK:
		breaches, err := parseBreaches(response.Body)
		if err != nil {
			return nil, fmt.Errorf("parse breach provider response: %w", err)
		}
		return breaches, nil
	case http.StatusNotFound:
		// An HTML 404 is a web server's error page for an unknown route, not the provider's answer.
		if strings.HasPrefix(response.Header.Get("Content-Type"), "text/html") {
			return nil, errors.New("breach provider returned status 404 with an error page; check the base URL")
		}
		return []Breach{}, nil
	case http.StatusTooManyRequests:
		return nil, &RateLimitError{RetryAfter: parseRetryAfter(response.Header.Get("Retry-After"))}
	default:
		return nil, fmt.Errorf("breach provider returned status %d", response.StatusCode)
	}
}

// escapeAddress percent-encodes every reserved character. url.PathEscape keeps
// "+", which some servers decode as a space.
func escapeAddress(address string) string {
	return strings.ReplaceAll(url.QueryEscape(address), "+", "%20")
}
