package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leaklight/server/internal/entitlement"
)

func TestEntitlementHasTheAnswerOfTheStoreAndAUTCTime(t *testing.T) {
	for _, isPro := range []bool{true, false} {
		fixture := newFixture(t)
		fixture.isPro = isPro

		response := fixture.sendRequest(newPurchaseRequest("ios", "token"))

		assert.Equal(t, []string{"token"}, fixture.arguments)
		assert.Regexp(t, fmt.Sprintf(`^{"isPro":%t,"productId":"pro","verifiedAt":"[\d-]+T[\d:]+Z"}$`, isPro), response.Body.String())
	}
}

func TestInvalidTokenIsA422(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = fmt.Errorf("wrong product: %w", entitlement.ErrInvalidToken)

	assert.Equal(t, http.StatusUnprocessableEntity, fixture.sendRequest(newPurchaseRequest("ios", "token")).Code)
}

func TestStoreFailureIsA502(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = assert.AnError

	assert.Equal(t, http.StatusBadGateway, fixture.sendRequest(newPurchaseRequest("ios", "token")).Code)
}

func TestPlatformWithoutAVerifierIsA503(t *testing.T) {
	assert.Equal(t, http.StatusServiceUnavailable, newFixture(t).sendRequest(newPurchaseRequest("android", "token")).Code)
}

func TestUnknownPlatformIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, newFixture(t).sendRequest(newPurchaseRequest("web", "token")).Code)
}

func TestEmptyTokenIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, newFixture(t).sendRequest(newPurchaseRequest("ios", "")).Code)
}

func TestOversizedPurchaseBodyIsRefused(t *testing.T) {
	response := newFixture(t).sendRequest(newPurchaseRequest("ios", strings.Repeat("a", 40_000)))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
}
