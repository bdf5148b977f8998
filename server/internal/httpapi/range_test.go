package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/synthetic"
)

var expectedRangeText = string(synthetic.GenerateRangeText(0x5BAA6, 2000))

func newRangeFixture(t *testing.T) *fixture {
	t.Helper()
	fixture := newFixture(t)
	fixture.storedRange = corpus.NewRange(0x5BAA6, synthetic.GenerateEntries(0x5BAA6, 2000))
	return fixture
}

func (f *fixture) requestRange(requestHeaders headers) *httptest.ResponseRecorder {
	return f.sendRequest(newGetRequest("/range/5BAA6", requestHeaders))
}

func decompressBody(t *testing.T, response *httptest.ResponseRecorder) string {
	t.Helper()
	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(body)
}

func TestRangeIsServedAsPlainText(t *testing.T) {
	response := newRangeFixture(t).requestRange(nil)

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, expectedRangeText, response.Body.String())
	assert.Equal(t, strconv.Itoa(len(expectedRangeText)), response.Header().Get("Content-Length"))
}

func TestRangeAcceptsALowercasePrefixAndModeSHA1(t *testing.T) {
	fixture := newRangeFixture(t)

	response := fixture.sendRequest(newGetRequest("/range/5baa6?mode=sha1", nil))

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, []string{"5BAA6"}, fixture.arguments)
}

func TestInvalidRangeRequestIsRefused(t *testing.T) {
	fixture := newRangeFixture(t)
	for _, suffix := range []string{"", "5BAA", "5BAA61", "5BAAG", "5BAA6/", "5BAA6?mode=ntlm", "5BAA6?mode=NTLM"} {
		response := fixture.sendUndocumentedRequest(newGetRequest("/range/"+suffix, nil))

		assert.Equal(t, http.StatusBadRequest, response.Code, suffix)
	}
}

func TestUnavailableRangeIsAnUncacheable503(t *testing.T) {
	fixture := newFixture(t)
	fixture.err = corpus.ErrRangeNotFound

	response := fixture.requestRange(nil)

	assert.Equal(t, http.StatusServiceUnavailable, response.Code)
	assert.Equal(t, "no-store", response.Header().Get("Cache-Control"))
}

func TestCorruptRangeIsA503(t *testing.T) {
	for _, byteCount := range []int{0, 25} {
		fixture := newRangeFixture(t)
		fixture.storedRange.EncodedEntries = fixture.storedRange.EncodedEntries[:byteCount]

		assert.Equal(t, http.StatusServiceUnavailable, fixture.requestRange(headers{"Accept-Encoding": "gzip"}).Code)
	}
}

func TestRangeIsGzippedWhenAccepted(t *testing.T) {
	fixture := newRangeFixture(t)
	for _, acceptEncoding := range []string{"gzip", "GZIP", "br, gzip, deflate", "br;q=1.0, gzip; q=0.5"} {
		response := fixture.requestRange(headers{"Accept-Encoding": acceptEncoding})

		assert.Equal(t, strconv.Itoa(response.Body.Len()), response.Header().Get("Content-Length"))
		assert.Equal(t, expectedRangeText, decompressBody(t, response))
	}
}

func TestRangeIsNotGzippedWhenNotAccepted(t *testing.T) {
	fixture := newRangeFixture(t)
	for _, acceptEncoding := range []string{"identity", "br", "gzip;q=0", "gzip; q=0.0"} {
		assert.Equal(t, expectedRangeText, fixture.requestRange(headers{"Accept-Encoding": acceptEncoding}).Body.String())
	}
}

func TestPaddedRangeHasTheRealLinesAmong2500(t *testing.T) {
	response := newRangeFixture(t).requestRange(headers{"Add-Padding": "true", "Accept-Encoding": "gzip"})

	lines := strings.Split(decompressBody(t, response), "\r\n")
	assert.Len(t, lines, 2500)
	assert.True(t, slices.IsSorted(lines))
	realLines := slices.DeleteFunc(lines, func(line string) bool { return strings.HasSuffix(line, ":0") })
	assert.Equal(t, expectedRangeText, strings.Join(realLines, "\r\n"))
}

func TestPaddedRangeIsNeverCached(t *testing.T) {
	fixture := newRangeFixture(t)
	etag := fixture.requestRange(nil).Header().Get("ETag")

	response := fixture.requestRange(headers{"Add-Padding": "True", "If-None-Match": etag})

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Equal(t, "no-store", response.Header().Get("Cache-Control"))
	assert.Empty(t, response.Header().Get("ETag"))
}

func TestUnpaddedRangeIsCacheableByASharedCache(t *testing.T) {
	response := newRangeFixture(t).requestRange(nil)

	assert.Equal(t, "public, max-age=86400", response.Header().Get("Cache-Control"))
	assert.Equal(t, "Accept-Encoding, Add-Padding", response.Header().Get("Vary"))
}

func TestMatchingETagGives304(t *testing.T) {
	fixture := newRangeFixture(t)
	etag := fixture.requestRange(nil).Header().Get("ETag")
	for _, ifNoneMatch := range []string{etag, strings.TrimPrefix(etag, "W/"), `"other", ` + etag, "*"} {
		response := fixture.requestRange(headers{"If-None-Match": ifNoneMatch})

		assert.Equal(t, http.StatusNotModified, response.Code, ifNoneMatch)
		assert.Equal(t, etag, response.Header().Get("ETag"))
	}
}

func TestChangedRangeDoesNotMatchTheOldETag(t *testing.T) {
	fixture := newRangeFixture(t)
	etag := fixture.requestRange(nil).Header().Get("ETag")
	fixture.storedRange = corpus.NewRange(0x5BAA6, synthetic.GenerateEntries(0x5BAA6, 2001))

	assert.Equal(t, http.StatusOK, fixture.requestRange(headers{"If-None-Match": etag}).Code)
}
