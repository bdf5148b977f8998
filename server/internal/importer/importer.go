// Package importer loads a downloaded corpus into the store.
package importer

import (
	"context"
	"fmt"
	"os"

	"leaklight/server/internal/corpus"
)

// Reporter receives the events of an import. Its methods are called concurrently.
type Reporter interface {
	// ReportProgress is called for each range that has been read.
	ReportProgress(rangeCount, totalRangeCount int)
	// ReportRejection is called for each range that is rejected without ending the import.
	ReportRejection(cause error)
}

// Result counts the ranges of an import, also if it failed or was canceled.
type Result struct {
	ImportedRangeCount int
	ImportedHashCount  int64
	RejectedRangeCount int
}

// ImportPath loads a directory of range files or a single hash-ordered file. Each range is
// replaced atomically. The error is nil only if every range of the input was stored.
func ImportPath(ctx context.Context, store *corpus.Store, path string, reporter Reporter) (Result, error) {
	input, err := os.Open(path)
	if err != nil {
		return Result{}, err
	}
	defer input.Close()
	// Closing the input interrupts a read that is blocked on a pipe.
	defer context.AfterFunc(ctx, func() { input.Close() })()
	info, err := input.Stat()
	if err != nil {
		return Result{}, err
	}

	readInput := readSingleFile
	if info.IsDir() {
		readInput = readDirectory
	}
	writer := newBatchWriter(ctx, store, reporter)
	readErr := readInput(input, writer, reporter)
	writeErr := writer.close()
	result := writer.result
	switch {
	case ctx.Err() != nil:
		return result, ctx.Err()
	case writeErr != nil:
		return result, writeErr
	case readErr != nil:
		return result, fmt.Errorf("%s: %w", path, readErr)
	case result.RejectedRangeCount > 0:
		rangeCount := result.RejectedRangeCount + result.ImportedRangeCount
		return result, fmt.Errorf("rejected %d of %d ranges, starting with %w", result.RejectedRangeCount, rangeCount, writer.firstRejection)
	}
	return result, nil
}
