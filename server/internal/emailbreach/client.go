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
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	// requestTimeout is below the app's 10-second timeout.
	requestTimeout = 8 * time.Second
	// maxBodyBytes is several times the size of the provider's whole catalog.
	maxBodyBytes = 8 << 20
	userAgent    = "Leaklight"
)

// Client queries a breach provider. It is safe for concurrent use.
type Client struct {
	baseURL    string
	apiKey     string
	httpClient *http.Client
}

type providerResponse struct {
	statusCode int
	header     http.Header
	body       []byte
}

// NewClient returns a Client for the provider at baseURL, which is the part of
// the URL before "/breachedaccount".
func NewClient(baseURL, apiKey string) *Client {
	return &Client{
		baseURL: strings.TrimRight(strings.TrimSpace(baseURL), "/"),
		apiKey:  strings.TrimSpace(apiKey),
		httpClient: &http.Client{
			// Following a redirect would send the API key to its target.
			CheckRedirect: func(*http.Request, []*http.Request) error {
				return http.ErrUseLastResponse
			},
		},
	}
}

// ListBreaches returns the breaches that contain address, in the provider's
// order. The list is empty and non-nil only when the provider reports no
// breach; every failure is an error. Status 429 is a *RateLimitError.
func (c *Client) ListBreaches(ctx context.Context, address string) ([]Breach, error) {
	response, err := c.fetchBreachedAccount(ctx, address)
	if err != nil {
		return nil, fmt.Errorf("query breach provider: %w", err)
	}

	switch response.statusCode {
	case http.StatusOK:
		breaches, err := parseBreaches(response.body)
		if err != nil {
			return nil, fmt.Errorf("parse breach provider response: %w", err)
		}
		return breaches, nil
	case http.StatusNotFound:
		// The provider's "no breach" response has no body. A 404 with an HTML,
		// text or JSON body is a web server's error page for an unknown route.
		if len(response.body) > 0 {
			return nil, errors.New("breach provider returned status 404 with an error page; check the base URL")
		}
		return []Breach{}, nil
	case http.StatusTooManyRequests:
		return nil, &RateLimitError{RetryAfter: parseRetryAfter(response.header.Get("Retry-After"))}
	default:
		return nil, fmt.Errorf("breach provider returned status %d", response.statusCode)
	}
}

func (c *Client) fetchBreachedAccount(ctx context.Context, address string) (*providerResponse, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()

	requestURL := c.baseURL + "/breachedaccount/" + escapeAddress(address) + "?truncateResponse=false"
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	request.Header.Set("Hibp-Api-Key", c.apiKey)
	request.Header.Set("User-Agent", userAgent)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxBodyBytes+1))
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("response body exceeds %d bytes", maxBodyBytes)
	}
	return &providerResponse{statusCode: response.StatusCode, header: response.Header, body: body}, nil
}

// escapeAddress percent-encodes every reserved character. url.PathEscape keeps
// "+", which some servers decode as a space.
func escapeAddress(address string) string {
	return strings.ReplaceAll(url.QueryEscape(address), "+", "%20")
}
