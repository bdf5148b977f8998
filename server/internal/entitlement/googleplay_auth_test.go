package entitlement

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGooglePlayRequestsAndroidPublisherScope(t *testing.T) {
	assertions := make(chan string, 1)
	config := startGooglePlay(t, func(w http.ResponseWriter, r *http.Request) {
		assertions <- r.PostFormValue("assertion")
		accessTokenHandler(w, r)
	}, newPurchaseHandler("pro", "PURCHASED"))
	privateKey, err := getServiceAccountKey()
	require.NoError(t, err)

	assertProStatus(t, requireGooglePlayVerifier(t, config), testPurchaseToken, true)

	assertion, err := jwt.Parse(<-assertions, func(*jwt.Token) (any, error) { return privateKey.Public(), nil })
	require.NoError(t, err)
	assert.Subset(t, assertion.Claims, jwt.MapClaims{
		"iss":   testServiceAccountEmail,
		"scope": "https://www.googleapis.com/auth/androidpublisher",
	})
}

func TestGooglePlayReusesAccessToken(t *testing.T) {
	var tokenRequestCount atomic.Int32
	verifier := requireGooglePlayVerifier(t, startGooglePlay(t, func(w http.ResponseWriter, r *http.Request) {
		tokenRequestCount.Add(1)
		accessTokenHandler(w, r)
	}, newPurchaseHandler("pro", "PURCHASED")))

	assertProStatus(t, verifier, testPurchaseToken, true)
	assertProStatus(t, verifier, testPurchaseToken, true)

	assert.EqualValues(t, 1, tokenRequestCount.Load())
}

func TestGooglePlayReportsRejectedServiceAccountAsServerFault(t *testing.T) {
	tokenEndpoint := newFixedHandler(http.StatusBadRequest, `{"error": "invalid_grant"}`)
	config := startGooglePlay(t, tokenEndpoint, newUnexpectedRequestHandler(t))

	assertServerFault(t, requireGooglePlayVerifier(t, config), testPurchaseToken, "token endpoint returned status 400")
}

func TestGooglePlayReportsInvalidTokenEndpointBodyAsServerFault(t *testing.T) {
	config := startGooglePlay(t, newFixedHandler(http.StatusOK, "<html></html>"), newUnexpectedRequestHandler(t))

	assertServerFault(t, requireGooglePlayVerifier(t, config), testPurchaseToken, "get Google Play access token")
}

func TestGooglePlayFailsOnTokenEndpointTimeout(t *testing.T) {
	config := startGooglePlay(t, newBlockingHandler(t), newUnexpectedRequestHandler(t))

	assertTimeout(t, requireGooglePlayVerifier(t, config), testPurchaseToken)
}

func TestParseServiceAccountNamesInvalidField(t *testing.T) {
	tokenURL := startServer(t, newUnexpectedRequestHandler(t)).URL
	for field, value := range map[string]string{"type": "authorized_user", "client_email": "", "private_key": "invalid"} {
		t.Run(field, func(t *testing.T) {
			_, err := parseServiceAccount(encodeServiceAccount(t, tokenURL, map[string]string{field: value}))

			assert.ErrorContains(t, err, field)
		})
	}
}
