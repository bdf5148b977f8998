package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReadinessFollowsTheDatabase(t *testing.T) {
	fixture := newFixture(t)
	assert.Equal(t, http.StatusOK, fixture.sendRequest(newGetRequest("/readyz", nil)).Code)

	fixture.err = assert.AnError

	assert.Equal(t, http.StatusServiceUnavailable, fixture.sendRequest(newGetRequest("/readyz", nil)).Code)
}

func TestHealthIgnoresTheDatabase(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = assert.AnError

	assert.Equal(t, http.StatusOK, fixture.sendRequest(newGetRequest("/healthz", nil)).Code)
}
