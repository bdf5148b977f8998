package emailbreach

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	testLocalPart = "private.name"
	testAddress   = testLocalPart + "@example.com"
	testAPIKey    = "test-api-key"
)

func startProvider(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func newTestClient(t *testing.T, handler http.HandlerFunc) *Client {
	t.Helper()
	return NewClient(startProvider(t, handler).URL, testAPIKey)
}

func newFixedHandler(statusCode int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, body)
	}
}

// captureRequest returns the request that a provider at basePath receives.
func captureRequest(t *testing.T, basePath, apiKey, address string) *http.Request {
	t.Helper()
	requests := make(chan *http.Request, 1)
	provider := startProvider(t, func(w http.ResponseWriter, r *http.Request) {
		requests <- r
		w.WriteHeader(http.StatusNotFound)
	})
	_, err := NewClient(provider.URL+basePath, apiKey).ListBreaches(t.Context(), address)
	require.NoError(t, err)
	return <-requests
}

func TestListBreachesSendsDocumentedRequest(t *testing.T) {
	request := captureRequest(t, "/api/v3", testAPIKey, testAddress)

	assert.Equal(t, http.MethodGet, request.Method)
	assert.Equal(t, "/api/v3/breachedaccount/private.name%40example.com?truncateResponse=false", request.RequestURI)
	assert.Equal(t, testAPIKey, request.Header.Get("Hibp-Api-Key"))
	assert.Equal(t, "Leaklight", request.UserAgent())
}

func TestNewClientIgnoresTrailingSlashAndWhitespace(t *testing.T) {
	request := captureRequest(t, "/api/v3/\n", testAPIKey+"\r\n", testAddress)

	assert.Equal(t, "/api/v3/breachedaccount/"+testAddress, request.URL.Path)
	assert.Equal(t, testAPIKey, request.Header.Get("Hibp-Api-Key"))
}

func TestListBreachesSendsExactAddress(t *testing.T) {
	for _, address := range []string{
		"a+b@example.com",
		"#a@example.com",
		"o'neil@example.com",
		"a@xn--mnchen-3ya.de",
		"a/b?c=d&e@example.com",
		"a%2Fb@example.com",
		"!$*^_`{|}~-@example.com",
		`"a b"@example.com`,
	} {
		t.Run(address, func(t *testing.T) {
			request := captureRequest(t, "", testAPIKey, address)

			assert.Equal(t, "/breachedaccount/"+address, request.URL.Path)
			formDecodedAddress, err := url.QueryUnescape(path.Base(request.URL.EscapedPath()))
			require.NoError(t, err)
			assert.Equal(t, address, formDecodedAddress)
		})
	}
}

func TestListBreachesDecodesRecordsAndIgnoresUnknownFields(t *testing.T) {
	client := newTestClient(t, newFixedHandler(http.StatusOK, `[
		{"Name": "Forum", "Title": "Café Forum", "BreachDate": "2013-10-04", "DataClasses": ["Names", "Passwords"]},
		{"Name": "Shop", "Title": "Shop", "BreachDate": "2020-02-29", "DataClasses": ["Names"], "NewField": {}}
	]`))

	breaches, err := client.ListBreaches(t.Context(), testAddress)

	require.NoError(t, err)
	assert.Equal(t, []Breach{
		{"Forum", "Café Forum", time.Date(2013, 10, 4, 0, 0, 0, 0, time.UTC), []string{"Names", "Passwords"}},
		{"Shop", "Shop", time.Date(2020, 2, 29, 0, 0, 0, 0, time.UTC), []string{"Names"}},
	}, breaches)
}

func TestListBreachesDefaultsMissingDisplayFields(t *testing.T) {
	client := newTestClient(t, newFixedHandler(http.StatusOK, `[{"Name": "Forum", "BreachDate": "2013-10-04"}]`))

	breaches, err := client.ListBreaches(t.Context(), testAddress)

	require.NoError(t, err)
	require.Len(t, breaches, 1)
	assert.Equal(t, "Forum", breaches[0].Title)
	assert.Equal(t, []string{}, breaches[0].DataClasses)
}

func TestListBreachesReturnsEmptyListForUnbreachedAddress(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 404":           newFixedHandler(http.StatusNotFound, ""),
		"status 404 with text": newFixedHandler(http.StatusNotFound, "Not found"),
		"empty array":          newFixedHandler(http.StatusOK, "[]"),
	} {
		t.Run(name, func(t *testing.T) {
			breaches, err := newTestClient(t, handler).ListBreaches(t.Context(), testAddress)

			require.NoError(t, err)
			assert.Equal(t, []Breach{}, breaches)
		})
	}
}
