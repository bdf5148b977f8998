package corpus_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/dbtest"
	"leaklight/server/internal/synthetic"
)

const sourceETag = `W/"source"`

// serviceFixture is a service on an empty store and a loopback source.
type serviceFixture struct {
	*corpus.Service
	store        *corpus.Store
	requestCount atomic.Int64
	lastRequest  atomic.Pointer[http.Request]
}

func newServiceFixture(t *testing.T, handler http.HandlerFunc) *serviceFixture {
	t.Helper()
	fixture := &serviceFixture{store: corpus.NewStore(dbtest.Open(t))}
	source := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		fixture.requestCount.Add(1)
		fixture.lastRequest.Store(request)
		handler(writer, request)
	}))
	t.Cleanup(source.Close)
	fixture.Service = corpus.NewService(fixture.store, corpus.NewHTTPSource(source.URL+"/"), slog.New(slog.DiscardHandler))
	return fixture
}

func (f *serviceFixture) getHashCount(t *testing.T) int {
	t.Helper()
	served, err := f.GetRange(t.Context(), testPrefix)
	require.NoError(t, err)
	return served.HashCount
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("ETag", sourceETag)
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func respondWithRange(hashCount int) http.HandlerFunc {
	return respondWith(http.StatusOK, string(synthetic.GenerateRangeText(testPrefix, hashCount)))
}

func respondAfter(release <-chan struct{}, handler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		<-release
		handler(writer, request)
	}
}

var sourceFailures = map[string]http.HandlerFunc{
	"empty body": respondWith(http.StatusOK, ""),
	"HTML body":  respondWith(http.StatusOK, "<html>/range/5BAA6</html>"),
	"NTLM body":  respondWith(http.StatusOK, "7EAEE8FB117AD06BDD830B7586C:3"),
	"status 404": respondWith(http.StatusNotFound, ""),
	"status 502": respondWith(http.StatusBadGateway, ""),
	"body shorter than Content-Length": func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Length", "100000")
		respondWithRange(99)(writer, request)
	},
	"malformed redirect that echoes the path": func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Location", "%"+request.URL.Path)
		writer.WriteHeader(http.StatusFound)
	},
	"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
}

func TestMissingRangeIsFetchedOnceAndStored(t *testing.T) {
	fixture := newServiceFixture(t, respondWithRange(100))

	assert.Equal(t, 100, fixture.getHashCount(t))
	assert.Equal(t, 100, fixture.getHashCount(t))

	assert.EqualValues(t, 1, fixture.requestCount.Load())
	assert.Equal(t, sourceETag, getStoredRange(t, fixture.store, testPrefix).SourceETag)
}

func TestSourceRequestHasThePrefixAndAUserAgent(t *testing.T) {
	fixture := newServiceFixture(t, respondWithRange(1))

	fixture.getHashCount(t)

	assert.Equal(t, "/range/5BAA6", fixture.lastRequest.Load().RequestURI)
	assert.Equal(t, "Leaklight", fixture.lastRequest.Load().UserAgent())
}

func TestMissingRangeWithoutASourceIsAnError(t *testing.T) {
	service := corpus.NewService(corpus.NewStore(dbtest.Open(t)), nil, slog.New(slog.DiscardHandler))

	_, err := service.GetRange(t.Context(), testPrefix)

	assert.ErrorIs(t, err, corpus.ErrRangeNotFound)
}

func TestConcurrentRequestsShareOneSourceRequest(t *testing.T) {
	fixture := newServiceFixture(t, respondWithRange(2000))

	var requests errgroup.Group
	for range 50 {
		requests.Go(func() error {
			_, err := fixture.GetRange(t.Context(), testPrefix)
			return err
		})
	}

	require.NoError(t, requests.Wait())
	assert.EqualValues(t, 1, fixture.requestCount.Load())
}

func TestFetchContinuesWhenItsFirstCallerDisconnects(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	fixture := newServiceFixture(t, func(writer http.ResponseWriter, request *http.Request) {
		cancel()
		respondWithRange(100)(writer, request)
	})

	_, err := fixture.GetRange(ctx, testPrefix)

	require.NoError(t, err)
	assert.Equal(t, 100, getStoredRange(t, fixture.store, testPrefix).HashCount)
}

func TestSourceFailureStoresNothingAndOmitsThePrefix(t *testing.T) {
	for name, handler := range sourceFailures {
		t.Run(name, func(t *testing.T) {
			fixture := newServiceFixture(t, handler)

			_, err := fixture.GetRange(t.Context(), testPrefix)

			require.Error(t, err)
			assert.NotContains(t, err.Error(), "5BAA6")
			assert.Zero(t, getStatistics(t, fixture.store).RangeCount)
		})
	}
}
