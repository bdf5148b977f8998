package entitlement

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

const expectedTokensPath = "/androidpublisher/v3/applications/" + testAppID + "/purchases/productsv2/tokens/"

func TestGooglePlayMapsPurchaseStateToProStatus(t *testing.T) {
	for purchaseState, expectedIsPro := range map[string]bool{"PURCHASED": true, "CANCELLED": false, "PENDING": false} {
		t.Run(purchaseState, func(t *testing.T) {
			config := startGooglePlay(t, accessTokenHandler, newPurchaseHandler("pro", purchaseState))

			assertProStatus(t, requireGooglePlayVerifier(t, config), testPurchaseToken, expectedIsPro)
		})
	}
}

func TestGooglePlaySendsDocumentedRequest(t *testing.T) {
	request := captureGooglePlayRequest(t, testPurchaseToken)

	assert.Equal(t, http.MethodGet, request.Method)
	assert.Equal(t, expectedTokensPath+testPurchaseToken, request.RequestURI)
	assert.Equal(t, "Bearer test-access-token", request.Header.Get("Authorization"))
}

func TestGooglePlaySendsTokenAsOnePathSegment(t *testing.T) {
	request := captureGooglePlayRequest(t, "../a?b#c")

	assert.Equal(t, expectedTokensPath+"..%2Fa%3Fb%23c", request.RequestURI)
}

func TestGooglePlayRejectsEmptyOrDotSegmentToken(t *testing.T) {
	handler := newUnexpectedRequestHandler(t)
	verifier := requireGooglePlayVerifier(t, startGooglePlay(t, handler, handler))

	for _, token := range []string{"", ".", ".."} {
		assertInvalidToken(t, verifier, token, "empty or has only dots")
	}
}

func TestGooglePlayRejectsWrongProduct(t *testing.T) {
	for _, purchaseState := range []string{"PURCHASED", "CANCELLED"} {
		t.Run(purchaseState, func(t *testing.T) {
			config := startGooglePlay(t, accessTokenHandler, newPurchaseHandler("other", purchaseState))

			assertInvalidToken(t, requireGooglePlayVerifier(t, config), testPurchaseToken, `productId "pro"`)
		})
	}
}

func TestGooglePlayRejectsTokenThatStoreRejects(t *testing.T) {
	for reason, statusCode := range map[string]int{
		"invalid":                              http.StatusBadRequest,
		"purchaseTokenDoesNotMatchPackageName": http.StatusBadRequest,
		"purchaseTokenDoesNotMatchProductId":   http.StatusBadRequest,
		"purchaseTokenNotFound":                http.StatusNotFound,
		"purchaseTokenNoLongerValid":           http.StatusGone,
	} {
		t.Run(reason, func(t *testing.T) {
			config := startGooglePlay(t, accessTokenHandler, newGoogleErrorHandler(statusCode, reason))

			assertInvalidToken(t, requireGooglePlayVerifier(t, config), testPurchaseToken, reason)
		})
	}
}

func TestGooglePlayReportsStoreFailureAsServerFault(t *testing.T) {
	testCases := newCommonFaultCases()
	testCases["unknown app"] = faultCase{newGoogleErrorHandler(http.StatusNotFound, "applicationNotFound"), "status 404"}
	testCases["invalid credentials"] = faultCase{newGoogleErrorHandler(http.StatusUnauthorized, "invalid"), "status 401"}
	testCases["empty state"] = faultCase{newPurchaseHandler("pro", ""), "purchaseState"}
	testCases["unspecified state"] = faultCase{newPurchaseHandler("pro", "PURCHASE_STATE_UNSPECIFIED"), "purchaseState"}

	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			config := startGooglePlay(t, accessTokenHandler, testCase.handler)

			assertServerFault(t, requireGooglePlayVerifier(t, config), testPurchaseToken, testCase.expectedMessage)
		})
	}
}

func TestGooglePlayReportsRefusedConnectionAsServerFault(t *testing.T) {
	config := startGooglePlay(t, accessTokenHandler, newUnexpectedRequestHandler(t))
	closedStore := startServer(t, newUnexpectedRequestHandler(t))
	closedStore.Close()
	config.BaseURL = closedStore.URL

	assertServerFault(t, requireGooglePlayVerifier(t, config), testPurchaseToken, "dial tcp")
}

func TestGooglePlayFailsOnStoreTimeout(t *testing.T) {
	config := startGooglePlay(t, accessTokenHandler, newBlockingHandler(t))

	assertTimeout(t, requireGooglePlayVerifier(t, config), testPurchaseToken)
}

func TestNewGooglePlayVerifierRejectsInvalidConfig(t *testing.T) {
	handler := newUnexpectedRequestHandler(t)
	validConfig := startGooglePlay(t, handler, handler)

	for expectedMessage, modifyConfig := range map[string]func(*GooglePlayConfig){
		"PackageName is required":  func(c *GooglePlayConfig) { c.PackageName = "" },
		"parse BaseURL":            func(c *GooglePlayConfig) { c.BaseURL = "" },
		"parse ServiceAccountJSON": func(c *GooglePlayConfig) { c.ServiceAccountJSON = nil },
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			config := validConfig
			modifyConfig(&config)

			_, err := NewGooglePlayVerifier(config)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
