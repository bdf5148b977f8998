package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"leaklight/server/internal/emailbreach"
	"leaklight/server/internal/httpapi"
)

func TestBreachesAreRelayed(t *testing.T) {
	fixture := newFixture(t)
	fixture.breaches = []emailbreach.Breach{{
		Name: "Example", Title: "Example Forum", BreachDate: time.Date(2013, 10, 4, 0, 0, 0, 0, time.UTC), DataClasses: []string{"Passwords"},
	}}

	response := fixture.sendRequest(newEmailRequest("name@example.com"))

	assert.JSONEq(t, `[{"name":"Example","title":"Example Forum","breachDate":"2013-10-04","dataClasses":["Passwords"]}]`, response.Body.String())
}

func TestNoBreachesIsAnEmptyList(t *testing.T) {
	response := newFixture(t).sendRequest(newEmailRequest("name@example.com"))

	assert.Equal(t, http.StatusOK, response.Code)
	assert.JSONEq(t, `[]`, response.Body.String())
}

func TestProviderReceivesTheTrimmedLowercaseAddress(t *testing.T) {
	fixture := newFixture(t)

	fixture.sendRequest(newEmailRequest(" Name@Example.com "))

	assert.Equal(t, []string{"name@example.com"}, fixture.arguments)
}

func TestUnusualAddressesReachTheProviderUnchanged(t *testing.T) {
	fixture := newFixture(t)
	addresses := []string{"a+b@example.com", "#a@example.com", "o'neil@example.com", "a@xn--mnchen-3ya.de"}

	for _, address := range addresses {
		fixture.sendRequest(newEmailRequest(address))
	}

	assert.Equal(t, addresses, fixture.arguments)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	fixture := newFixture(t)
	for _, address := range []string{"", "name", "name@example", "a b@example.com", "a..b@example.com", `a@example.com\nb`, strings.Repeat("a", 243) + "@example.com"} {
		assert.Equal(t, http.StatusBadRequest, fixture.sendRequest(newEmailRequest(address)).Code, address)
	}
	assert.Empty(t, fixture.arguments)
}

func TestMalformedEmailBodyIsRefused(t *testing.T) {
	fixture := newFixture(t)
	for _, body := range []string{"", "{", "null", "[]", "{}", `{"address":1}`, `{"address":"a@example.com"}x`} {
		assert.Equal(t, http.StatusBadRequest, fixture.sendRequest(newPostRequest("/email/breaches", body)).Code, body)
	}
}

func TestOversizedEmailBodyIsRefused(t *testing.T) {
	response := newFixture(t).sendRequest(newEmailRequest(strings.Repeat("a", 5000)))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
}

func TestProviderRateLimitIsRelayedWithRetryAfter(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = &emailbreach.RateLimitError{RetryAfter: 6500 * time.Millisecond}

	response := fixture.sendRequest(newEmailRequest("name@example.com"))

	assert.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.Equal(t, "7", response.Header().Get("Retry-After"))
}

func TestProviderFailureIsA502(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = assert.AnError

	assert.Equal(t, http.StatusBadGateway, fixture.sendRequest(newEmailRequest("name@example.com")).Code)
}

func TestMissingProviderIsA503(t *testing.T) {
	fixture := newFixture(t, func(dependencies *httpapi.Dependencies) { dependencies.BreachProvider = nil })

	assert.Equal(t, http.StatusServiceUnavailable, fixture.sendRequest(newEmailRequest("name@example.com")).Code)
}
