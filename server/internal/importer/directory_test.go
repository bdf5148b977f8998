package importer_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/importer"
)

func TestDirectoryImportReadsRangeFilesAndIgnoresOtherFiles(t *testing.T) {
	fixture := newFixture(t)

	result, err := fixture.importDirectory(map[string]string{
		"00000.txt":           generateRangeText(0, 1),
		"5baa6":               generateRangeText(0x5BAA6, 2),
		"FFFFF.TXT":           generateRangeText(0xFFFFF, 3),
		"sha1.index":          "not a range",
		".00001.0f3a9c1e.tmp": generateRangeText(1, 1),
		"._00000.txt":         "\x00\x05",
	})

	require.NoError(t, err)
	assert.Equal(t, importer.Result{ImportedRangeCount: 3, ImportedHashCount: 6}, result)
	assert.Equal(t, hashCounts{0: 1, 0x5BAA6: 2, 0xFFFFF: 3}, fixture.getHashCounts())
}

func TestRejectedFileKeepsTheStoredRangeAndDoesNotStopTheImport(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expectedRejection string }{
		"empty":              {"", "00001.txt: line 1: input is empty"},
		"truncated mid-line": {generateRangeText(1, 99) + "\r\nFFFF", "00001.txt: line 100: expected HASH:COUNT"},
		"NTLM":               {"7EAEE8FB117AD06BDD830B7586C:3", "00001.txt: line 1: expected 35 SHA-1 digits, got 27: NTLM"},
		"11% shorter":        {generateRangeText(1, 89), "00001.txt: line 1: range is more than 10% shorter"},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			_, err := fixture.importDirectory(map[string]string{"00001.txt": generateRangeText(1, 100)})
			require.NoError(t, err)

			result, err := fixture.importDirectory(map[string]string{"00001.txt": testCase.content, "00002.txt": generateRangeText(2, 5)})

			require.ErrorContains(t, err, "rejected 1 of 2 ranges")
			assert.Equal(t, importer.Result{ImportedRangeCount: 1, ImportedHashCount: 5, RejectedRangeCount: 1}, result)
			require.Len(t, fixture.rejections, 1)
			assert.Contains(t, fixture.rejections[0], testCase.expectedRejection)
			assert.Equal(t, hashCounts{1: 100, 2: 5}, fixture.getHashCounts())
		})
	}
}

func TestDirectoryWithoutRangeFilesIsAnError(t *testing.T) {
	_, err := newFixture(t).importDirectory(map[string]string{"sha1.index": ""})

	assert.ErrorContains(t, err, "directory contains no range files")
}

func TestTwoFilesForOneRangeAreAnError(t *testing.T) {
	_, err := newFixture(t).importDirectory(map[string]string{"00001": generateRangeText(1, 1), "00001.txt": generateRangeText(1, 2)})

	assert.ErrorContains(t, err, "files 00001 and 00001.txt are both range 00001")
}

func TestMissingPathIsAnError(t *testing.T) {
	_, err := newFixture(t).importPath(t.Context(), filepath.Join(t.TempDir(), "missing"))

	assert.ErrorIs(t, err, os.ErrNotExist)
}

func TestDirectoryProgressCountsRangeFiles(t *testing.T) {
	fixture := newFixture(t)
	var progress [][2]int
	fixture.onProgress = func(rangeCount, totalRangeCount int) {
		progress = append(progress, [2]int{rangeCount, totalRangeCount})
	}

	_, err := fixture.importDirectory(map[string]string{"00001": generateRangeText(1, 1), "00002": generateRangeText(2, 1), "sha1.index": ""})

	require.NoError(t, err)
	assert.Equal(t, [][2]int{{1, 2}, {2, 2}}, progress)
}
