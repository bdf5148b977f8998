package main

import (
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/app"
	"leaklight/server/internal/config"
	"leaklight/server/internal/emailbreach"
	"leaklight/server/internal/entitlement"
	"leaklight/server/internal/hashrange"
)

func fetchSampleText(t *testing.T, prefix hashrange.Prefix) string {
	t.Helper()
	source, err := newSampleRangeSource(strings.NewReader("123456\npassword\npassword\n"))
	require.NoError(t, err)
	fetched, err := source.FetchRange(t.Context(), prefix, "")
	require.NoError(t, err)
	entries, err := hashrange.AppendDecoded(nil, fetched.EncodedEntries)
	require.NoError(t, err)
	return string(hashrange.AppendText(nil, entries))
}

func TestSampleRangeHasOneLineForPassword(t *testing.T) {
	text := fetchSampleText(t, 0x5BAA6)

	assert.Contains(t, text, "1E4C9B93F3F0682250B6CF8331B7EE68FD8:3861493\r\n")
	assert.Equal(t, 1, strings.Count(text, "1E4C9B93F3F0682250B6CF8331B7EE68FD8"))
}

func TestSampleRangeWithoutAListedPasswordHasFillerLines(t *testing.T) {
	assert.Len(t, strings.Split(fetchSampleText(t, 0), "\r\n"), fillerEntryCount)
}

func TestSampleAddressesHaveDistinctBreaches(t *testing.T) {
	for address, expectedCount := range map[string]int{"none@example.com": 0, "one@example.com": 1, "many@example.com": 300, "other@example.com": 3} {
		breaches, err := new(sampleBreachProvider).ListBreaches(t.Context(), address)
		require.NoError(t, err)

		titles := map[string]bool{}
		for _, breach := range breaches {
			titles[breach.Title] = true
		}
		assert.Len(t, titles, expectedCount, address)
	}
}

func TestGrowingAddressGainsOneBreachPerLookup(t *testing.T) {
	var provider sampleBreachProvider
	first, err := provider.ListBreaches(t.Context(), "growing@example.com")
	require.NoError(t, err)

	second, err := provider.ListBreaches(t.Context(), "growing@example.com")

	require.NoError(t, err)
	assert.Equal(t, first, second[:len(second)-1])
}

func TestSlowAddressExceedsTheAppTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()

		_, err := new(sampleBreachProvider).ListBreaches(t.Context(), "slow@example.com")

		require.NoError(t, err)
		assert.Greater(t, time.Since(startTime), 10*time.Second)
	})
}

func TestFixedVerifierGrantsProOnlyForTheProToken(t *testing.T) {
	for token, expectedIsPro := range map[string]bool{"sample-pro": true, "sample-refunded": false} {
		isPro, err := fixedVerifier{}.VerifyPurchase(t.Context(), token)

		require.NoError(t, err)
		assert.Equal(t, expectedIsPro, isPro)
	}
}

func TestFixedVerifierDistinguishesAnOutageFromAnInvalidToken(t *testing.T) {
	_, outageErr := fixedVerifier{}.VerifyPurchase(t.Context(), "sample-outage")
	_, invalidErr := fixedVerifier{}.VerifyPurchase(t.Context(), "other")

	require.Error(t, outageErr)
	require.NotErrorIs(t, outageErr, entitlement.ErrInvalidToken)
	assert.ErrorIs(t, invalidErr, entitlement.ErrInvalidToken)
}

func TestConfiguredProviderKeepsItsClientAndRateLimit(t *testing.T) {
	cfg := config.Config{BreachProvider: config.BreachProvider{URL: "https://provider.example", APIKey: "key", RequestsPerMinute: 10}}
	dependencies, err := app.NewDependencies(cfg, nil, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	addStandIns(&dependencies)

	assert.IsType(t, &emailbreach.Client{}, dependencies.BreachProvider)
	assert.Equal(t, 10, dependencies.RateLimits.EmailOverall)
}
