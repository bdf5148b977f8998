package entitlement

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	transactionNotFoundHandler = newFixedHandler(http.StatusNotFound, `{"errorCode": 4040010}`)
	unauthorizedHandler        = newFixedHandler(http.StatusUnauthorized, "")
)

func TestAppStoreSendsDocumentedRequest(t *testing.T) {
	chain := generateChain(t)
	token := chain.signTransaction(t, nil)
	requests := make(chan *http.Request, 1)
	config := startAppStore(t, chain, func(w http.ResponseWriter, r *http.Request) {
		requests <- r
		newTransactionHandler(token)(w, r)
	}, newUnexpectedRequestHandler(t))
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(config.PrivateKey)
	require.NoError(t, err)

	assertProStatus(t, requireAppStoreVerifier(t, config), token, true)

	request := <-requests
	assert.Equal(t, http.MethodGet, request.Method)
	assert.Equal(t, "/inApps/v1/transactions/"+testTransactionID, request.RequestURI)
	scheme, credentials, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	assert.Equal(t, "Bearer", scheme)
	claims := jwt.MapClaims{}
	bearerToken, err := jwt.ParseWithClaims(credentials, claims, func(*jwt.Token) (any, error) {
		return privateKey.Public(), nil
	})
	require.NoError(t, err)
	assert.Equal(t, map[string]any{"alg": "ES256", "kid": config.KeyID, "typ": "JWT"}, bearerToken.Header)
	assert.Subset(t, claims, jwt.MapClaims{"iss": config.IssuerID, "aud": "appstoreconnect-v1", "bid": testAppID})
	assert.InDelta(t, claims["iat"], claims["exp"], time.Hour.Seconds())
}

func TestAppStoreFallsBackToSandbox(t *testing.T) {
	chain := generateChain(t)
	token := chain.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"})
	for name, production := range map[string]http.HandlerFunc{
		"error 4040010": transactionNotFoundHandler,
		"status 401":    unauthorizedHandler,
	} {
		t.Run(name, func(t *testing.T) {
			config := startAppStore(t, chain, production, newTransactionHandler(token))

			assertProStatus(t, requireAppStoreVerifier(t, config), token, true)
		})
	}
}

func TestAppStoreDoesNotFallBackOnProductionOutage(t *testing.T) {
	chain := generateChain(t)
	config := startAppStore(t, chain, newFixedHandler(http.StatusServiceUnavailable, ""), newUnexpectedRequestHandler(t))

	assertServerFault(t, requireAppStoreVerifier(t, config), chain.signTransaction(t, nil), "status 503")
}

func TestAppStoreRejectsTransactionUnknownToBothEnvironments(t *testing.T) {
	chain := generateChain(t)
	config := startAppStore(t, chain, transactionNotFoundHandler, transactionNotFoundHandler)

	assertInvalidToken(t, requireAppStoreVerifier(t, config), chain.signTransaction(t, nil), "neither production")
}

func TestAppStoreReportsUnauthorizedProductionLookupAsServerFault(t *testing.T) {
	chain := generateChain(t)
	config := startAppStore(t, chain, unauthorizedHandler, transactionNotFoundHandler)

	assertServerFault(t, requireAppStoreVerifier(t, config), chain.signTransaction(t, nil), "status 401")
}

func TestAppStoreReportsStoreFailureAsServerFault(t *testing.T) {
	chain := generateChain(t)
	token := chain.signTransaction(t, nil)
	testCases := newCommonFaultCases()
	testCases["unknown app"] = faultCase{newFixedHandler(http.StatusNotFound, `{"errorCode": 4040003}`), "status 404"}
	testCases["rate limit with Retry-After"] = faultCase{func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", "1717200000000")
		w.WriteHeader(http.StatusTooManyRequests)
	}, "retry at 2024-06-01T00:00:00Z"}

	for name, testCase := range testCases {
		t.Run("both environments/"+name, func(t *testing.T) {
			config := startAppStore(t, chain, testCase.handler, testCase.handler)

			assertServerFault(t, requireAppStoreVerifier(t, config), token, testCase.expectedMessage)
		})
		t.Run("sandbox only/"+name, func(t *testing.T) {
			config := startAppStore(t, chain, transactionNotFoundHandler, testCase.handler)

			assertServerFault(t, requireAppStoreVerifier(t, config), token, testCase.expectedMessage)
		})
	}
}

func TestAppStoreFailsOnTimeout(t *testing.T) {
	chain := generateChain(t)
	config := startAppStore(t, chain, newBlockingHandler(t), newUnexpectedRequestHandler(t))

	assertTimeout(t, requireAppStoreVerifier(t, config), chain.signTransaction(t, nil))
}
