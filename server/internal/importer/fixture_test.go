package importer_test

import (
	"context"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/database"
	"leaklight/server/internal/dbtest"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/importer"
	"leaklight/server/internal/synthetic"
)

type hashCounts = map[hashrange.Prefix]int

// fixture imports into an empty store and records the reported events.
type fixture struct {
	t          *testing.T
	db         *database.DB
	onProgress func(rangeCount, totalRangeCount int)

	mutex      sync.Mutex
	rejections []string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return &fixture{t: t, db: dbtest.Open(t), onProgress: func(int, int) {}}
}

func (f *fixture) ReportProgress(rangeCount, totalRangeCount int) {
	f.onProgress(rangeCount, totalRangeCount)
}

func (f *fixture) ReportRejection(cause error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.rejections = append(f.rejections, cause.Error())
}

func (f *fixture) importPath(ctx context.Context, path string) (importer.Result, error) {
	return importer.ImportPath(ctx, corpus.NewStore(f.db), path, f)
}

func (f *fixture) importDirectory(contentByName map[string]string) (importer.Result, error) {
	return f.importPath(f.t.Context(), writeDirectory(f.t, contentByName))
}

func (f *fixture) importFile(content string) (importer.Result, error) {
	return f.importPath(f.t.Context(), writeFile(f.t, content))
}

// getHashCounts fails the test unless each stored range equals the synthetic range of its size.
func (f *fixture) getHashCounts() hashCounts {
	var storedRanges []corpus.Range
	require.NoError(f.t, f.db.Find(&storedRanges).Error)
	counts := hashCounts{}
	for _, stored := range storedRanges {
		require.Equal(f.t, encodeRange(stored.Prefix, stored.HashCount), stored.EncodedEntries)
		counts[stored.Prefix] = stored.HashCount
	}
	return counts
}

func writeDirectory(t *testing.T, contentByName map[string]string) string {
	t.Helper()
	directory := t.TempDir()
	for name, content := range contentByName {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(content), 0o600))
	}
	return directory
}

func writeFile(t *testing.T, content string) string {
	t.Helper()
	return filepath.Join(writeDirectory(t, map[string]string{"corpus.txt": content}), "corpus.txt")
}

func encodeRange(prefix hashrange.Prefix, hashCount int) []byte {
	return hashrange.Encode(synthetic.GenerateEntries(prefix, hashCount))
}

func generateRangeText(prefix hashrange.Prefix, hashCount int) string {
	return string(synthetic.GenerateRangeText(prefix, hashCount))
}

func generateCorpusText(counts hashCounts) string {
	var text []byte
	for _, prefix := range slices.Sorted(maps.Keys(counts)) {
		text = synthetic.AppendCorpusText(text, prefix, counts[prefix])
	}
	return string(text)
}

// generateHashCounts returns the last rangeCount prefixes, each with hashCount hashes.
func generateHashCounts(rangeCount, hashCount int) hashCounts {
	counts := hashCounts{}
	for prefix := hashrange.PrefixCount - rangeCount; prefix < hashrange.PrefixCount; prefix++ {
		counts[hashrange.Prefix(prefix)] = hashCount
	}
	return counts
}
