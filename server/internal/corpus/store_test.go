package corpus_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/dbtest"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

const (
	testPrefix hashrange.Prefix = 0x5BAA6
	day                         = 24 * time.Hour
)

func generateRange(prefix hashrange.Prefix, hashCount int) corpus.Range {
	return corpus.NewRange(prefix, synthetic.GenerateEntries(prefix, hashCount))
}

func saveRanges(t *testing.T, store *corpus.Store, ranges ...corpus.Range) []corpus.ShortRangeError {
	t.Helper()
	skipped, err := store.SaveRanges(t.Context(), ranges)
	require.NoError(t, err)
	return skipped
}

func getStoredRange(t *testing.T, store *corpus.Store, prefix hashrange.Prefix) corpus.Range {
	t.Helper()
	stored, err := store.GetRange(t.Context(), prefix)
	require.NoError(t, err)
	return stored
}

func getStatistics(t *testing.T, store *corpus.Store) corpus.Statistics {
	t.Helper()
	statistics, err := store.GetStatistics(t.Context())
	require.NoError(t, err)
	return statistics
}

func TestStoreReturnsEachSavedRange(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	ranges := []corpus.Range{generateRange(0, 1), generateRange(0x10, 2000), generateRange(0xFFFFF, 3)}

	saveRanges(t, store, ranges...)

	for _, expected := range ranges {
		assert.Equal(t, expected.EncodedEntries, getStoredRange(t, store, expected.Prefix).EncodedEntries)
	}
}

func TestStoreReportsAMissingRange(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	saveRanges(t, store, generateRange(1, 1))

	_, err := store.GetRange(t.Context(), 0)

	assert.ErrorIs(t, err, corpus.ErrRangeNotFound)
}

func TestStoreSkipsOnlyRangesThatAreMoreThanTenPercentShorter(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	saveRanges(t, store, generateRange(1, 100), generateRange(2, 100))

	skipped := saveRanges(t, store, generateRange(1, 90), generateRange(2, 89))

	assert.Equal(t, []corpus.ShortRangeError{{Index: 1, HashCount: 89, StoredHashCount: 100}}, skipped)
	assert.Equal(t, generateRange(1, 90).EncodedEntries, getStoredRange(t, store, 1).EncodedEntries)
	assert.Equal(t, generateRange(2, 100).EncodedEntries, getStoredRange(t, store, 2).EncodedEntries)
}

func TestSavingAnUnchangedRangeUsesNoDiskSpace(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	saveRanges(t, store, generateRange(testPrefix, 2000))
	expectedSizeBytes := getStatistics(t, store).SizeBytes

	saveRanges(t, store, generateRange(testPrefix, 2000))

	assert.Equal(t, expectedSizeBytes, getStatistics(t, store).SizeBytes)
}

func TestStorageTakesAtMost22BytesPerHash(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	var ranges []corpus.Range
	for prefix := range hashrange.Prefix(100) {
		ranges = append(ranges, generateRange(prefix, 2000))
	}

	saveRanges(t, store, ranges...)

	assert.LessOrEqual(t, getStatistics(t, store).SizeBytes, int64(22*100*2000))
}

func TestStatisticsGiveCountsAndAges(t *testing.T) {
	store := corpus.NewStore(dbtest.Open(t))
	fresh, stale := generateRange(1, 10), generateRange(2, 5)
	stale.RefreshedAt = time.Now().Add(-8 * day)
	saveRanges(t, store, fresh, stale)

	statistics := getStatistics(t, store)

	assert.Equal(t, 2, statistics.RangeCount)
	assert.Equal(t, 1, statistics.StaleRangeCount)
	assert.EqualValues(t, 15, statistics.HashCount)
	assert.WithinDuration(t, stale.RefreshedAt, statistics.OldestRefreshedAt, time.Millisecond)
	assert.WithinDuration(t, fresh.RefreshedAt, statistics.NewestRefreshedAt, time.Millisecond)
}
