package emailbreach

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// assertLookupFails also checks that no error in the chain contains the address
// or the API key.
func assertLookupFails(t *testing.T, client *Client, expectedMessage string) {
	t.Helper()
	breaches, err := client.ListBreaches(t.Context(), testAddress)

	require.ErrorContains(t, err, expectedMessage)
	assert.Nil(t, breaches)
	for ; err != nil; err = errors.Unwrap(err) {
		assert.NotContains(t, err.Error(), testLocalPart)
		assert.NotContains(t, err.Error(), testAPIKey)
	}
}

func TestListBreachesFailsOnErrorStatus(t *testing.T) {
	for _, statusCode := range []int{204, 400, 401, 403, 500, 502, 503} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			client := newTestClient(t, newFixedHandler(statusCode, testAddress+" "+testAPIKey))

			assertLookupFails(t, client, fmt.Sprintf("status %d", statusCode))
		})
	}
}

func TestListBreachesFailsOnNotFoundPageOfWrongBaseURL(t *testing.T) {
	page := "<!doctype html><p>Cannot GET /breachedaccount/" + testAddress
	client := newTestClient(t, newFixedHandler(http.StatusNotFound, page))

	assertLookupFails(t, client, "check the base URL")
}

func TestListBreachesFailsOnInvalidBody(t *testing.T) {
	const validRecord = `{"Name": "Forum", "BreachDate": "2013-10-04"}`
	for name, testCase := range map[string]struct{ body, expectedMessage string }{
		"empty":               {"", "not a JSON array"},
		"HTML":                {"<html>" + testAddress + "</html>", "not a JSON array"},
		"null":                {"null", "not a JSON array"},
		"object":              {"{}", "not a JSON array"},
		"unterminated array":  {"[" + validRecord, "not a JSON array"},
		"trailing data":       {"[]<html>", "not a JSON array"},
		"null record":         {"[null]", "index 0 has no Name"},
		"record without Name": {"[" + validRecord + `, {"BreachDate": "2013-10-04"}]`, "index 1 has no Name"},
		"truncated record":    {`[{"Name": "Forum"}]`, "index 0 has no BreachDate"},
		"invalid BreachDate":  {`[{"Name": "Forum", "BreachDate": "` + testAddress + `"}]`, "index 0 has no BreachDate"},
		"oversized":           {"[]" + strings.Repeat(" ", maxBodyBytes), "exceeds 8388608 bytes"},
	} {
		t.Run(name, func(t *testing.T) {
			client := newTestClient(t, newFixedHandler(http.StatusOK, testCase.body))

			assertLookupFails(t, client, testCase.expectedMessage)
		})
	}
}

func TestListBreachesReturnsRateLimitError(t *testing.T) {
	for headerValue, expectedDelay := range map[string]time.Duration{
		"7":                    7 * time.Second,
		"":                     2 * time.Second,
		"-1":                   2 * time.Second,
		"invalid":              2 * time.Second,
		"99999999999999999999": 2 * time.Second,
	} {
		t.Run("Retry-After="+headerValue, func(t *testing.T) {
			client := newTestClient(t, func(w http.ResponseWriter, _ *http.Request) {
				w.Header().Set("Retry-After", headerValue)
				w.WriteHeader(http.StatusTooManyRequests)
			})

			_, err := client.ListBreaches(t.Context(), testAddress)

			var rateLimitErr *RateLimitError
			require.ErrorAs(t, err, &rateLimitErr)
			assert.Equal(t, expectedDelay, rateLimitErr.RetryAfter)
		})
	}
}

func TestListBreachesDoesNotFollowRedirect(t *testing.T) {
	var targetRequestCount atomic.Int32
	target := startProvider(t, func(http.ResponseWriter, *http.Request) { targetRequestCount.Add(1) })
	client := newTestClient(t, http.RedirectHandler(target.URL, http.StatusFound).ServeHTTP)

	assertLookupFails(t, client, "status 302")
	assert.Zero(t, targetRequestCount.Load())
}

func TestListBreachesFailsOnMalformedResponse(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"invalid Location that echoes the URL": func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set("Location", "/%zz"+r.RequestURI)
			w.WriteHeader(http.StatusFound)
		},
		"body shorter than Content-Length": func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Length", "100")
			_, _ = io.WriteString(w, "[]")
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertLookupFails(t, newTestClient(t, handler), "malformed or truncated HTTP response")
		})
	}
}

func TestListBreachesFailsOnInvalidBaseURL(t *testing.T) {
	assertLookupFails(t, NewClient("://", testAPIKey), "invalid base URL")
}

func TestListBreachesFailsOnRefusedConnection(t *testing.T) {
	provider := startProvider(t, http.NotFound)
	provider.Close()

	assertLookupFails(t, NewClient(provider.URL, testAPIKey), "dial tcp")
}

func TestListBreachesFailsOnUntrustedCertificate(t *testing.T) {
	provider := httptest.NewTLSServer(newFixedHandler(http.StatusOK, "[]"))
	t.Cleanup(provider.Close)

	assertLookupFails(t, NewClient(provider.URL, testAPIKey), "failed to verify certificate")
}

func TestListBreachesFailsOnTimeout(t *testing.T) {
	client := newTestClient(t, func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err := client.ListBreaches(ctx, testAddress)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), testLocalPart)
}
