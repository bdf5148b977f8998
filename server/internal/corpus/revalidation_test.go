package corpus_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

const (
	storedETag      = `"stored"`
	storedHashCount = 100
)

func newFixtureWithRange(t *testing.T, age time.Duration, handler http.HandlerFunc) *serviceFixture {
	t.Helper()
	fixture := newServiceFixture(t, handler)
	stored := generateRange(testPrefix, storedHashCount)
	stored.RefreshedAt = time.Now().Add(-age)
	stored.SourceETag = storedETag
	saveRanges(t, fixture.store, stored)
	return fixture
}

func (f *serviceFixture) requestAndRevalidate(t *testing.T) int {
	t.Helper()
	defer f.WaitForRevalidations()
	return f.getHashCount(t)
}

func TestFreshRangeIsNotRevalidated(t *testing.T) {
	fixture := newFixtureWithRange(t, 6*day, respondWithRange(110))

	fixture.requestAndRevalidate(t)

	assert.Zero(t, fixture.requestCount.Load())
}

func TestStaleRangeIsServedDuringOneRevalidation(t *testing.T) {
	release := make(chan struct{})
	fixture := newFixtureWithRange(t, 8*day, respondAfter(release, respondWithRange(110)))

	for range 20 {
		assert.Equal(t, storedHashCount, fixture.getHashCount(t))
	}
	close(release)
	fixture.WaitForRevalidations()

	assert.EqualValues(t, 1, fixture.requestCount.Load())
}

func TestChangedRangeReplacesTheStaleOne(t *testing.T) {
	fixture := newFixtureWithRange(t, 8*day, respondWithRange(110))

	fixture.requestAndRevalidate(t)

	assert.Equal(t, 110, fixture.getHashCount(t))
}

func TestNotModifiedMakesTheStaleRangeFresh(t *testing.T) {
	fixture := newFixtureWithRange(t, 8*day, respondWith(http.StatusNotModified, ""))

	fixture.requestAndRevalidate(t)
	fixture.requestAndRevalidate(t)

	assert.Equal(t, storedETag, fixture.lastRequest.Load().Header.Get("If-None-Match"))
	assert.EqualValues(t, 1, fixture.requestCount.Load())
}

func TestFailedRevalidationKeepsTheStaleRangeAndIsRetried(t *testing.T) {
	failures := maps.Clone(sourceFailures)
	failures["range 11% shorter"] = respondWithRange(89)
	for name, handler := range failures {
		t.Run(name, func(t *testing.T) {
			fixture := newFixtureWithRange(t, 8*day, handler)

			fixture.requestAndRevalidate(t)

			assert.Equal(t, storedHashCount, fixture.requestAndRevalidate(t))
			assert.EqualValues(t, 2, fixture.requestCount.Load())
		})
	}
}
