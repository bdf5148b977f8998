package config_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/config"
)

const databaseURL = "postgres://localhost/leaklight"

func loadConfig(variables ...string) (config.Config, error) {
	return config.Load(append([]string{"DATABASE_URL=" + databaseURL}, variables...))
}

func TestDefaultsListenOnLoopbackAndNameNoService(t *testing.T) {
	actual, err := loadConfig()

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL:    databaseURL,
		ListenAddress:  "127.0.0.1:8080",
		BreachProvider: config.BreachProvider{RequestsPerMinute: 10},
	}, actual)
}

func TestEmptyVariablesAreTreatedAsUnset(t *testing.T) {
	expected, err := loadConfig()
	require.NoError(t, err)

	actual, err := loadConfig("LISTEN_ADDRESS=", "TRUSTED_PROXIES=", "BREACH_PROVIDER_REQUESTS_PER_MINUTE=", "APP_STORE_PRIVATE_KEY_FILE=")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	actual, err := loadConfig("TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, actual.TrustedProxies)
}

func TestFileVariablesHoldTheFileContent(t *testing.T) {
	path := filepath.Join(t.TempDir(), "root.cer")
	require.NoError(t, os.WriteFile(path, []byte("\x30\x82\x00\xff"), 0o600))

	actual, err := loadConfig("APP_STORE_ROOT_CERTIFICATE_FILE=" + path)

	require.NoError(t, err)
	assert.Equal(t, "\x30\x82\x00\xff", actual.AppStore.RootCertificate)
}

func TestAnInvalidValueIsReportedWithItsVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"RANGE_SOURCE_URL", "ranges.example"},
		{"BREACH_PROVIDER_URL", "https://provider.example"},
		{"BREACH_PROVIDER_API_KEY", "key-without-url"},
		{"BREACH_PROVIDER_REQUESTS_PER_MINUTE", "0"},
		{"BREACH_PROVIDER_REQUESTS_PER_MINUTE", "ten"},
		{"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", filepath.Join(t.TempDir(), "missing.json")},
	} {
		_, err := loadConfig(testCase.name + "=" + testCase.value)

		assert.ErrorContains(t, err, testCase.name)
	}
}

func TestExampleFileListsEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../../.env.example")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.Contains(t, string(example), field.Key+"=")
	}
}
