package importer_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
)

func TestSingleFileImportStoresEveryRangeOfSeveralBatches(t *testing.T) {
	fixture := newFixture(t)
	expected := generateHashCounts(2500, 3)

	_, err := fixture.importFile(generateCorpusText(expected))

	require.NoError(t, err)
	assert.Equal(t, expected, fixture.getHashCounts())
}

func TestFileThatEndsBeforeFFFFFSkipsItsLastRange(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.importFile(generateCorpusText(hashCounts{0: 3, 1: 3, 2: 3}))

	require.ErrorContains(t, err, "corpus.txt: line 7: the file ends before prefix FFFFF, so its last range, 00002, may be incomplete")
	assert.Equal(t, hashCounts{0: 3, 1: 3}, fixture.getHashCounts())
}

func TestMalformedLineStopsTheImportBeforeItsRange(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.importFile(generateCorpusText(hashCounts{0: 3, 1: 3}) + "00001FF\r\n" + generateCorpusText(hashCounts{0xFFFFF: 3}))

	require.ErrorContains(t, err, "corpus.txt: line 7: expected HASH:COUNT")
	assert.Equal(t, hashCounts{0: 3}, fixture.getHashCounts())
}

func TestUnsupportedFileStoresNothing(t *testing.T) {
	const countOrderedText = "7C4A8D09CA3762AF61E59520943DC26494F8941B:300\n" +
		"F7C3BC1D808E04732ADF679965CCC34CA7AE3441:200\n" +
		"B1B3773A05C0ED0176787A4F1574FF0075F7521E:100\n"
	for name, testCase := range map[string]struct{ content, expectedError string }{
		"ordered by count": {countOrderedText, "line 3: hash is out of order or repeated; the input must be ordered by hash, not by count"},
		"NTLM":             {"8846F7EAEE8FB117AD06BDD830B7586C:3\n", "line 1: expected 40 SHA-1 digits, got 32: NTLM"},
		"range file":       {generateRangeText(1, 3), "line 1: expected 40 SHA-1 digits, got 35: this is a range file"},
		"empty":            {"", "line 1: input is empty"},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)

			_, err := fixture.importFile(testCase.content)

			require.ErrorContains(t, err, "corpus.txt: "+testCase.expectedError)
			assert.Empty(t, fixture.getHashCounts())
		})
	}
}

func TestCorruptPrefixAtABatchBoundaryStoresNoPartialRange(t *testing.T) {
	fixture := newFixture(t)
	firstBatch := hashCounts{}
	for prefix := range hashrange.Prefix(1000) {
		firstBatch[prefix] = 1
	}
	corruptLine := generateCorpusText(hashCounts{0x80000: 1})
	remainingLine := "003E7" + strings.Repeat("F", 35) + ":1\n"

	_, err := fixture.importFile(generateCorpusText(firstBatch) + corruptLine + remainingLine)

	require.ErrorIs(t, err, hashrange.ErrUnordered)
	assert.NotContains(t, fixture.getHashCounts(), hashrange.Prefix(0x003E7))
}

func TestShortRangeInASingleFileIsRejectedWithItsLine(t *testing.T) {
	fixture := newFixture(t)
	_, err := fixture.importFile(generateCorpusText(hashCounts{0: 10, 0xFFFFF: 10}))
	require.NoError(t, err)

	_, err = fixture.importFile(generateCorpusText(hashCounts{0: 11, 0xFFFFF: 5}))

	require.Error(t, err)
	require.Len(t, fixture.rejections, 1)
	assert.Contains(t, fixture.rejections[0], "corpus.txt: line 12: range is more than 10% shorter than the stored range (5 hashes against 10)")
	assert.Equal(t, hashCounts{0: 11, 0xFFFFF: 10}, fixture.getHashCounts())
}

func TestCanceledImportCompletesWhenRunAgain(t *testing.T) {
	fixture := newFixture(t)
	expected := generateHashCounts(2500, 3)
	path := writeFile(t, generateCorpusText(expected))
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	fixture.onProgress = func(rangeCount, totalRangeCount int) {
		if totalRangeCount-rangeCount == 100 {
			cancel()
		}
	}
	_, err := fixture.importPath(ctx, path)
	require.ErrorIs(t, err, context.Canceled)

	_, err = fixture.importPath(t.Context(), path)

	require.NoError(t, err)
	assert.Equal(t, expected, fixture.getHashCounts())
}

func TestReadsDuringAnImportGiveTheOldOrTheNewRange(t *testing.T) {
	const rangeCount, oldHashCount, newHashCount = 400, 1900, 2000
	fixture := newFixture(t)
	_, err := fixture.importFile(generateCorpusText(generateHashCounts(rangeCount, oldHashCount)))
	require.NoError(t, err)
	path := writeFile(t, generateCorpusText(generateHashCounts(rangeCount, newHashCount)))

	importErrors := make(chan error, 1)
	go func() {
		_, err := fixture.importPath(t.Context(), path)
		importErrors <- err
	}()
	for readCount := 0; len(importErrors) == 0; readCount++ {
		prefix := hashrange.Prefix(hashrange.PrefixCount - 1 - readCount*37%rangeCount)
		stored, err := corpus.NewStore(fixture.db).GetRange(t.Context(), prefix)
		require.NoError(t, err)
		require.Contains(t, [][]byte{encodeRange(prefix, oldHashCount), encodeRange(prefix, newHashCount)}, stored.EncodedEntries)
	}

	require.NoError(t, <-importErrors)
}
