package entitlement

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testAppID = "com.example.leaklight"

type purchaseVerifier interface {
	VerifyPurchase(ctx context.Context, token string) (isPro bool, err error)
}

type faultCase struct {
	handler         http.HandlerFunc
	expectedMessage string
}

// newCommonFaultCases returns the failures that apply to both stores.
func newCommonFaultCases() map[string]faultCase {
	return map[string]faultCase{
		"bad credentials":    {newFixedHandler(http.StatusUnauthorized, ""), "status 401"},
		"missing permission": {newFixedHandler(http.StatusForbidden, ""), "status 403"},
		"rate limit":         {newFixedHandler(http.StatusTooManyRequests, ""), "status 429"},
		"outage":             {newFixedHandler(http.StatusServiceUnavailable, ""), "status 503"},
		"HTML 404":           {newFixedHandler(http.StatusNotFound, "<html></html>"), "status 404"},
		"HTML 200":           {newFixedHandler(http.StatusOK, "<html></html>"), "not a JSON object"},
		"JSON null":          {newFixedHandler(http.StatusOK, "null"), "not a JSON object"},
		"oversized body":     {newFixedHandler(http.StatusOK, strings.Repeat(" ", maxBodyBytes+1)), "exceeds 1048576 bytes"},
		"redirect":           {http.RedirectHandler("/target", http.StatusFound).ServeHTTP, "status 302"},
		"error body that echoes the URL": {func(w http.ResponseWriter, r *http.Request) {
			http.Error(w, r.RequestURI, http.StatusInternalServerError)
		}, "status 500"},
		"invalid Location that echoes the URL": {func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set("Location", "/%zz"+r.RequestURI)
			w.WriteHeader(http.StatusFound)
		}, "malformed or truncated HTTP response"},
	}
}

func startServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func newFixedHandler(statusCode int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, body)
	}
}

// newUnexpectedRequestHandler returns a handler that fails the test.
func newUnexpectedRequestHandler(t *testing.T) http.HandlerFunc {
	return func(_ http.ResponseWriter, r *http.Request) {
		t.Errorf("unexpected request %s %s", r.Method, r.URL)
	}
}

// newBlockingHandler returns a handler that blocks until the test ends.
func newBlockingHandler(t *testing.T) http.HandlerFunc {
	ctx := t.Context()
	return func(http.ResponseWriter, *http.Request) { <-ctx.Done() }
}

func encodePrivateKey(t *testing.T, privateKey any) []byte {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})
}

func assertProStatus(t *testing.T, verifier purchaseVerifier, token string, expectedIsPro bool) {
	t.Helper()
	isPro, err := verifier.VerifyPurchase(t.Context(), token)

	require.NoError(t, err)
	assert.Equal(t, expectedIsPro, isPro)
}

func assertInvalidToken(t *testing.T, verifier purchaseVerifier, token, expectedMessage string) {
	t.Helper()
	assert.ErrorIs(t, requireVerificationError(t, verifier, token, expectedMessage), ErrInvalidToken)
}

func assertServerFault(t *testing.T, verifier purchaseVerifier, token, expectedMessage string) {
	t.Helper()
	assert.NotErrorIs(t, requireVerificationError(t, verifier, token, expectedMessage), ErrInvalidToken)
}

// requireVerificationError also checks that the error does not contain token.
func requireVerificationError(t *testing.T, verifier purchaseVerifier, token, expectedMessage string) error {
	t.Helper()
	isPro, err := verifier.VerifyPurchase(t.Context(), token)

	require.ErrorContains(t, err, expectedMessage)
	assert.False(t, isPro)
	if token != "" {
		assert.NotContains(t, err.Error(), token)
	}
	return err
}

func assertTimeout(t *testing.T, verifier purchaseVerifier, token string) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	isPro, err := verifier.VerifyPurchase(ctx, token)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.False(t, isPro)
	assert.NotContains(t, err.Error(), token)
}
