package httpapi_test

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"leaklight/server/api"
	"leaklight/server/internal/corpus"
	"leaklight/server/internal/emailbreach"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/httpapi"
)

// stubServices implements every dependency of the router. Each method fails with err if it is set.
type stubServices struct {
	err         error
	storedRange corpus.Range
	breaches    []emailbreach.Breach
	isPro       bool

	// arguments has the prefix, address or token of each call.
	arguments   []string
	signupCount int
}

func (s *stubServices) Ping(context.Context) error {
	return s.err
}

func (s *stubServices) GetRange(_ context.Context, prefix hashrange.Prefix) (corpus.Range, error) {
	s.arguments = append(s.arguments, prefix.Hex())
	return s.storedRange, s.err
}

func (s *stubServices) AddSignup(context.Context) error {
	s.signupCount++
	return s.err
}

func (s *stubServices) ListBreaches(_ context.Context, address string) ([]emailbreach.Breach, error) {
	s.arguments = append(s.arguments, address)
	return s.breaches, s.err
}

func (s *stubServices) VerifyPurchase(_ context.Context, token string) (bool, error) {
	s.arguments = append(s.arguments, token)
	return s.isPro, s.err
}

// fixture is a router on stubServices.
type fixture struct {
	stubServices
	t          *testing.T
	router     http.Handler
	operations routers.Router
	log        bytes.Buffer
}

func newFixture(t *testing.T, overrides ...func(*httpapi.Dependencies)) *fixture {
	t.Helper()
	f := &fixture{t: t}
	dependencies := httpapi.Dependencies{
		Logger:            slog.New(slog.NewTextHandler(&f.log, nil)),
		Database:          f,
		Ranges:            f,
		Waitlist:          f,
		BreachProvider:    f,
		PurchaseVerifiers: map[api.PurchasePlatform]httpapi.PurchaseVerifier{api.PurchasePlatformIos: f},
		RateLimits:        httpapi.NewRateLimits(10),
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	document, err := api.LoadDocument()
	require.NoError(t, err)
	f.operations, err = legacy.NewRouter(document)
	require.NoError(t, err)
	f.router, err = httpapi.NewRouter(t.Context(), dependencies)
	require.NoError(t, err)
	return f
}

// sendRequest fails the test unless the response conforms to the OpenAPI document.
func (f *fixture) sendRequest(request *http.Request) *httptest.ResponseRecorder {
	f.t.Helper()
	response := f.sendUndocumentedRequest(request)
	operation, _, err := f.operations.FindRoute(request)
	require.NoError(f.t, err)
	require.NoError(f.t, openapi3filter.ValidateResponse(f.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation},
		Status:                 response.Code,
		Header:                 response.Header(),
		Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return response
}

func (f *fixture) sendUndocumentedRequest(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	f.router.ServeHTTP(response, request)
	return response
}

type headers = map[string]string

func newGetRequest(path string, requestHeaders headers) *http.Request {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	for name, value := range requestHeaders {
		request.Header.Set(name, value)
	}
	return request
}

func newPostRequest(path, body string) *http.Request {
	return httptest.NewRequest(http.MethodPost, path, strings.NewReader(body))
}

func newEmailRequest(address string) *http.Request {
	return newPostRequest("/email/breaches", `{"address":"`+address+`"}`)
}

func newPurchaseRequest(platform, token string) *http.Request {
	return newPostRequest("/entitlement/verify", `{"platform":"`+platform+`","token":"`+token+`"}`)
}
