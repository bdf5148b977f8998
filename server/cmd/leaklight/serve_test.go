package main

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/dbtest"
)

const (
	emailBody    = `{"address":"private@example.com"}`
	purchaseBody = `{"platform":"ios","token":"private-token"}`
)

func startUpstream(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	upstream := httptest.NewServer(handler)
	t.Cleanup(upstream.Close)
	return upstream.URL
}

func TestUnconfiguredFeaturesAnswer503AndAreLoggedOnce(t *testing.T) {
	server := startServer(t, dbtest.CreateSchema(t))

	assert.Equal(t, http.StatusServiceUnavailable, server.get("/range/5BAA6").status)
	assert.Equal(t, http.StatusServiceUnavailable, server.post("/email/breaches", emailBody).status)
	assert.Equal(t, http.StatusServiceUnavailable, server.post("/entitlement/verify", purchaseBody).status)
	for _, variableName := range []string{"RANGE_SOURCE_URL", "BREACH_PROVIDER_URL", "APP_STORE_*", "GOOGLE_PLAY_*"} {
		assert.Equal(t, 1, strings.Count(server.readLog(), variableName), variableName)
	}
}

func TestConfiguredSourceFillsAMissingRange(t *testing.T) {
	sourceURL := startUpstream(t, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, rangeText) })

	response := startServer(t, dbtest.CreateSchema(t), "RANGE_SOURCE_URL="+sourceURL).get("/range/5BAA6")

	assert.Equal(t, httpResponse{http.StatusOK, rangeText}, response)
}

func TestRelayMapsEachProviderStatus(t *testing.T) {
	providerURL := startUpstream(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "key", request.Header.Get("hibp-api-key"))
		var status int
		_, err := fmt.Sscanf(request.URL.Path, "/breachedaccount/%d@example.com", &status)
		assert.NoError(t, err)
		writer.WriteHeader(status)
	})
	server := startServer(t, dbtest.CreateSchema(t),
		"BREACH_PROVIDER_URL="+providerURL, "BREACH_PROVIDER_API_KEY=key", "BREACH_PROVIDER_REQUESTS_PER_MINUTE=40")

	for providerStatus, expectedStatus := range map[int]int{404: 200, 400: 502, 401: 502, 403: 502, 429: 429, 503: 502} {
		response := server.post("/email/breaches", fmt.Sprintf(`{"address":"%d@example.com"}`, providerStatus))

		assert.Equal(t, expectedStatus, response.status, "provider status %d", providerStatus)
	}
}

func TestUpstreamAndDatabaseErrorsAreLoggedWithoutPrivateData(t *testing.T) {
	upstreamURL := startUpstream(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	schemaURL := dbtest.CreateSchema(t)
	server := startServer(t, schemaURL, "RANGE_SOURCE_URL="+upstreamURL, "BREACH_PROVIDER_URL="+upstreamURL, "BREACH_PROVIDER_API_KEY=private-key")

	server.get("/range/5BAA6")
	server.post("/email/breaches", emailBody)
	require.NoError(t, dbtest.OpenURL(t, schemaURL).Exec("DROP TABLE ranges").Error)
	server.get("/range/5BAA6")

	assert.Equal(t, 3, strings.Count(server.readLog(), "level=ERROR"))
	// 375462 is prefix 5BAA6 as a query parameter.
	assert.NotRegexp(t, `(?i)5baa6|\b375462\b|private`, server.readLog())
}

func TestServerRecoversFromADatabaseOutage(t *testing.T) {
	proxy := dbtest.StartProxy(t, createSchemaWithRange(t))
	server := startServer(t, proxy.URL)
	require.Equal(t, http.StatusOK, server.get("/range/5BAA6").status)

	proxy.StartOutage()
	assert.Equal(t, http.StatusServiceUnavailable, server.get("/range/5BAA6").status)
	assert.Equal(t, http.StatusServiceUnavailable, server.get("/readyz").status)

	proxy.EndOutage()
	assert.Equal(t, httpResponse{http.StatusOK, rangeText}, server.get("/range/5BAA6"))
	assert.Equal(t, http.StatusOK, server.get("/readyz").status)
}

func TestShutdownCompletesARunningRequest(t *testing.T) {
	servers := make(chan *serverProcess, 1)
	sourceURL := startUpstream(t, func(writer http.ResponseWriter, _ *http.Request) {
		server := <-servers
		assert.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
		waitUntil(t, "the shutdown begins", func() bool { return strings.Contains(server.readLog(), "shutting down") })
		_, _ = io.WriteString(writer, rangeText)
	})
	server := startServer(t, dbtest.CreateSchema(t), "RANGE_SOURCE_URL="+sourceURL)
	servers <- server

	assert.Equal(t, httpResponse{http.StatusOK, rangeText}, server.get("/range/5BAA6"))
	assert.Zero(t, waitForExit(server.command))
}

func TestInvalidConfigurationStopsTheServerWithOneLine(t *testing.T) {
	for variable, expectedName := range map[string]string{
		"DATABASE_URL=":                        "DATABASE_URL",
		"LISTEN_ADDRESS=8080":                  "LISTEN_ADDRESS",
		"TRUSTED_PROXIES=proxy":                "TRUSTED_PROXIES",
		"APP_STORE_BUNDLE_ID=com.example":      "APP_STORE_",
		"GOOGLE_PLAY_PACKAGE_NAME=com.example": "GOOGLE_PLAY_",
	} {
		command := newCommand(t, dbtest.CreateSchema(t), "serve")
		command.Env = append(command.Env, variable)

		output, err := command.CombinedOutput()

		require.Error(t, err)
		assert.Regexp(t, `^Error: .*`+expectedName+`.*\n$`, string(output))
	}
}
