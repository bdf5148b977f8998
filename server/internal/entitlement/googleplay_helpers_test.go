package entitlement

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	testPurchaseToken       = "abcdefghijklmnop.AO-J1Oy_test"
	testServiceAccountEmail = "verifier@example.com"
)

var (
	// RSA key generation is slow, so all tests share one key.
	getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) {
		return rsa.GenerateKey(rand.Reader, 2048)
	})

	accessTokenHandler = newFixedHandler(http.StatusOK,
		`{"access_token": "test-access-token", "token_type": "Bearer", "expires_in": 3600}`)
)

func newPurchaseHandler(productID, purchaseState string) http.HandlerFunc {
	return newFixedHandler(http.StatusOK, fmt.Sprintf(
		`{"productLineItem": [{"productId": %q}], "purchaseStateContext": {"purchaseState": %q}}`,
		productID, purchaseState))
}

// newGoogleErrorHandler returns an API error whose message echoes the token.
func newGoogleErrorHandler(statusCode int, reason string) http.HandlerFunc {
	return newFixedHandler(statusCode, fmt.Sprintf(
		`{"error": {"code": %d, "message": %q, "errors": [{"reason": %q}]}}`,
		statusCode, testPurchaseToken, reason))
}

func encodeServiceAccount(t *testing.T, tokenURL string, overrides map[string]string) []byte {
	t.Helper()
	privateKey, err := getServiceAccountKey()
	require.NoError(t, err)
	fields := map[string]string{
		"type":         "service_account",
		"client_email": testServiceAccountEmail,
		"private_key":  string(encodePrivateKey(t, privateKey)),
		"token_uri":    tokenURL,
	}
	maps.Copy(fields, overrides)
	keyJSON, err := json.Marshal(fields)
	require.NoError(t, err)
	return keyJSON
}

// startGooglePlay starts the token endpoint and the store on loopback, and
// returns a configuration that uses them.
func startGooglePlay(t *testing.T, tokenEndpoint, store http.HandlerFunc) GooglePlayConfig {
	t.Helper()
	return GooglePlayConfig{
		PackageName:        testAppID,
		ServiceAccountJSON: encodeServiceAccount(t, startServer(t, tokenEndpoint).URL, nil),
		BaseURL:            startServer(t, store).URL,
	}
}

func requireGooglePlayVerifier(t *testing.T, config GooglePlayConfig) *GooglePlayVerifier {
	t.Helper()
	verifier, err := NewGooglePlayVerifier(config)
	require.NoError(t, err)
	return verifier
}

// captureGooglePlayRequest returns the request that the store receives for token.
func captureGooglePlayRequest(t *testing.T, token string) *http.Request {
	t.Helper()
	requests := make(chan *http.Request, 1)
	config := startGooglePlay(t, accessTokenHandler, func(w http.ResponseWriter, r *http.Request) {
		requests <- r
		newPurchaseHandler("pro", "PURCHASED")(w, r)
	})
	assertProStatus(t, requireGooglePlayVerifier(t, config), token, true)
	return <-requests
}
