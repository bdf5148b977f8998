package hashrange_test

import (
	"bytes"
	"flag"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"leaklight/server/internal/hashrange"
)

// TestMain seeds the property tests. Pass -rapid.seed=0 for random cases.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

func drawSortedEntries(t *rapid.T) []hashrange.Entry {
	entryGenerator := rapid.Custom(func(t *rapid.T) hashrange.Entry {
		hash := rapid.SliceOfN(rapid.Byte(), 20, 20).Draw(t, "hash")
		return hashrange.Entry{Suffix: hashrange.NewSuffix(hash), Count: rapid.Uint32Min(1).Draw(t, "count")}
	})
	getSuffix := func(entry hashrange.Entry) hashrange.Suffix { return entry.Suffix }
	entries := rapid.SliceOfNDistinct(entryGenerator, 1, 50, getSuffix).Draw(t, "entries")
	slices.SortFunc(entries, hashrange.CompareEntries)
	return entries
}

func requireRoundTrip(t require.TestingT, entries []hashrange.Entry) {
	decoded, err := hashrange.AppendDecoded(nil, hashrange.Encode(entries))
	require.NoError(t, err)
	parsed, err := hashrange.ParseRange(bytes.NewReader(hashrange.AppendText(nil, decoded)))
	require.NoError(t, err)
	require.Equal(t, entries, parsed)
}

func TestEntriesRoundTripThroughStorageAndText(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		requireRoundTrip(t, drawSortedEntries(t))
	})
}

func TestDecodingRejectsATruncatedEntry(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		encoded := hashrange.Encode(drawSortedEntries(t))
		removedByteCount := rapid.IntRange(1, 18).Draw(t, "removedByteCount")

		_, err := hashrange.AppendDecoded(nil, encoded[:len(encoded)-removedByteCount])

		assert.Error(t, err)
	})
}

func TestPaddingKeepsEveryEntryInSortedOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		entries := drawSortedEntries(t)

		padded := hashrange.AppendPadded(nil, entries)

		assert.True(t, slices.IsSortedFunc(padded, hashrange.CompareEntries))
		assert.Equal(t, entries, slices.DeleteFunc(padded, func(entry hashrange.Entry) bool { return entry.Count == 0 }))
	})
}

func FuzzParseRange(f *testing.F) {
	for _, text := range equivalentTexts {
		f.Add([]byte(text))
	}
	for _, testCase := range malformedTexts {
		f.Add([]byte(testCase.text))
	}
	f.Fuzz(func(t *testing.T, text []byte) {
		entries, err := hashrange.ParseRange(bytes.NewReader(text))
		if err != nil {
			require.Empty(t, entries)
			return
		}
		requireRoundTrip(t, entries)
	})
}
