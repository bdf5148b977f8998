package httpapi_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/httpapi"
)

// countAllowedRequests sends 40 requests and counts those that are not rate limited.
func (f *fixture) countAllowedRequests(newRequest func(index int) *http.Request) int {
	allowedCount := 0
	for index := range 40 {
		if f.sendRequest(newRequest(index)).Code != http.StatusTooManyRequests {
			allowedCount++
		}
	}
	return allowedCount
}

func newEmailRequestFrom(remoteHost, forwardedFor string) *http.Request {
	request := newEmailRequest("name@example.com")
	request.RemoteAddr = remoteHost + ":1234"
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return request
}

func trustProxy(dependencies *httpapi.Dependencies) {
	dependencies.TrustedProxies = []string{"192.0.2.0/24"}
}

func TestClientGetsHalfOfTheProviderQuotaBetween1And20(t *testing.T) {
	for providerLimit, expectedLimit := range map[int]int{1: 1, 10: 5, 40: 20, 1000: 20} {
		assert.Equal(t, expectedLimit, httpapi.NewRateLimits(providerLimit).EmailPerClient)
	}
}

func TestForgedForwardedForDoesNotEvadeTheClientLimit(t *testing.T) {
	allowedCount := newFixture(t).countAllowedRequests(func(index int) *http.Request {
		return newEmailRequestFrom("192.0.2.1", fmt.Sprintf("203.0.113.%d", index))
	})

	assert.Equal(t, 5, allowedCount)
}

func TestForgedForwardedForDoesNotEvadeTheClientLimitBehindATrustedProxy(t *testing.T) {
	allowedCount := newFixture(t, trustProxy).countAllowedRequests(func(index int) *http.Request {
		return newEmailRequestFrom("192.0.2.1", fmt.Sprintf("203.0.113.%d, 198.51.100.1", index))
	})

	assert.Equal(t, 5, allowedCount)
}

func TestClientsOfATrustedProxyShareOnlyTheProviderQuota(t *testing.T) {
	allowedCount := newFixture(t, trustProxy).countAllowedRequests(func(index int) *http.Request {
		return newEmailRequestFrom("192.0.2.1", fmt.Sprintf("203.0.113.%d", index))
	})

	assert.Equal(t, 10, allowedCount)
}

func TestOneIPv6NetworkIsOneClient(t *testing.T) {
	allowedCount := newFixture(t).countAllowedRequests(func(index int) *http.Request {
		return newEmailRequestFrom(fmt.Sprintf("[2001:db8::%d]", index), "")
	})

	assert.Equal(t, 5, allowedCount)
}

func TestRefusedRequestsDoNotUseTheProviderQuota(t *testing.T) {
	fixture := newFixture(t)
	fixture.countAllowedRequests(func(int) *http.Request { return newEmailRequestFrom("192.0.2.1", "") })

	assert.Equal(t, http.StatusOK, fixture.sendRequest(newEmailRequestFrom("192.0.2.2", "")).Code)
}

func TestClientLimitSendsRetryAfter(t *testing.T) {
	fixture := newFixture(t)
	fixture.countAllowedRequests(func(int) *http.Request { return newEmailRequest("name@example.com") })

	retryAfterSeconds, err := strconv.Atoi(fixture.sendRequest(newEmailRequest("name@example.com")).Header().Get("Retry-After"))

	require.NoError(t, err)
	assert.InDelta(t, 45, retryAfterSeconds, 15)
}

func TestWaitlistIsLimitedPerClient(t *testing.T) {
	assert.Equal(t, 5, newFixture(t).countAllowedRequests(func(int) *http.Request { return newPostRequest("/waitlist", "") }))
}

func TestVerificationIsLimitedPerClient(t *testing.T) {
	assert.Equal(t, 30, newFixture(t).countAllowedRequests(func(int) *http.Request { return newPurchaseRequest("ios", "token") }))
}
