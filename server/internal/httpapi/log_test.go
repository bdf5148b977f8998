package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/httpapi"
)

// privateDataPattern matches the prefix in hexadecimal, the email address, the token and the
// client address of the requests below.
const privateDataPattern = `(?i)5baa6|secret|192\.0\.2\.1`

func TestRequestLogHasOnlyTheRouteStatusAndDuration(t *testing.T) {
	fixture := newRangeFixture(t)

	fixture.requestRange(nil)

	assert.Regexp(t, `^time=\S+ level=INFO msg=request route=/range/\*prefix status=200 duration=\S+\n$`, fixture.log.String())
}

func TestLogHasNoPrivateData(t *testing.T) {
	for _, err := range []error{nil, assert.AnError} {
		fixture := newRangeFixture(t)
		fixture.err = err

		for _, request := range []*http.Request{
			newGetRequest("/range/5BAA6", nil),
			newGetRequest("/range/5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8", nil),
			newGetRequest("/unknown/5BAA6?address=secret", nil),
			newPostRequest("/range/5BAA6", ""),
			newPostRequest("/waitlist", ""),
			newEmailRequest("secret@example.com"),
			newEmailRequest("secret"),
			newPurchaseRequest("ios", "secret-token"),
		} {
			fixture.sendUndocumentedRequest(request)
		}

		assert.Contains(t, fixture.log.String(), "route=/entitlement/verify")
		assert.NotRegexp(t, privateDataPattern, fixture.log.String())
	}
}

func TestCauseOfAFailureIsLoggedAndNotSent(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = assert.AnError

	response := fixture.requestRange(nil)

	assert.Contains(t, fixture.log.String(), assert.AnError.Error())
	assert.NotContains(t, response.Body.String(), assert.AnError.Error())
}

type panickingRanges struct{}

func (panickingRanges) GetRange(_ context.Context, prefix hashrange.Prefix) (corpus.Range, error) {
	panic("range " + prefix.Hex())
}

func TestPanicIsLoggedWithItsStackAndNoPrivateData(t *testing.T) {
	fixture := newFixture(t, func(dependencies *httpapi.Dependencies) { dependencies.Ranges = panickingRanges{} })

	response := fixture.sendUndocumentedRequest(newGetRequest("/range/5BAA6", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Contains(t, fixture.log.String(), "panickingRanges.GetRange")
	assert.NotRegexp(t, privateDataPattern, fixture.log.String())
}
