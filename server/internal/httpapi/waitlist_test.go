package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSignupIsStored(t *testing.T) {
	fixture := newFixture(t)

	response := fixture.sendRequest(newPostRequest("/waitlist", ""))

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, 1, fixture.signupCount)
}

func TestFailedSignupIsA503(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = assert.AnError

	assert.Equal(t, http.StatusServiceUnavailable, fixture.sendRequest(newPostRequest("/waitlist", "")).Code)
}
