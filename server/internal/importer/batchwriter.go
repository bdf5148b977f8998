package importer

import (
	"context"
	"fmt"
	"sync"

	"golang.org/x/sync/errgroup"

	"leaklight/server/internal/corpus"
)

// These limits bound the memory of an import: a full batch is about 500 KB.
const (
	maxBatchHashCount   = 25_000
	maxBatchRangeCount  = 1000
	maxConcurrentWrites = 3
)

// location is the position of a range's first line in the input.
type location struct {
	path       string
	lineNumber int
}

type batch struct {
	ranges    []corpus.Range
	locations []location
	hashCount int
}

// batchWriter groups ranges into batches and writes them while the caller reads further input.
type batchWriter struct {
	// ctx is canceled by the caller or by the first failed write.
	ctx      context.Context
	store    *corpus.Store
	reporter Reporter
	writes   *errgroup.Group
	pending  batch

	resultMutex    sync.Mutex
	result         Result
	firstRejection error
}

func newBatchWriter(ctx context.Context, store *corpus.Store, reporter Reporter) *batchWriter {
	writes, ctx := errgroup.WithContext(ctx)
	writes.SetLimit(maxConcurrentWrites)
	return &batchWriter{ctx: ctx, store: store, reporter: reporter, writes: writes}
}

// addRange flushes before it appends, so discardPending always covers the latest range.
// An error means that the caller must stop reading.
func (w *batchWriter) addRange(parsed corpus.Range, start location) error {
	if w.pending.hashCount >= maxBatchHashCount || len(w.pending.ranges) >= maxBatchRangeCount {
		w.flushPending()
	}
	w.pending.ranges = append(w.pending.ranges, parsed)
	w.pending.locations = append(w.pending.locations, start)
	w.pending.hashCount += parsed.HashCount
	return w.ctx.Err()
}

// rejectRange records a range that could not be read.
// An error means that the caller must stop reading.
func (w *batchWriter) rejectRange(cause error) error {
	w.recordRejection(cause)
	return w.ctx.Err()
}

func (w *batchWriter) discardPending() {
	w.pending = batch{}
}

// close writes the pending ranges and waits for all writes, after which result is final.
func (w *batchWriter) close() error {
	if len(w.pending.ranges) > 0 {
		w.flushPending()
	}
	return w.writes.Wait()
}

// flushPending blocks while maxConcurrentWrites writes are running.
func (w *batchWriter) flushPending() {
	flushed := w.pending
	w.pending = batch{}
	w.writes.Go(func() error { return w.writeBatch(flushed) })
}

func (w *batchWriter) writeBatch(flushed batch) error {
	skipped, err := w.store.SaveRanges(w.ctx, flushed.ranges)
	if err != nil {
		return err
	}
	importedHashCount := flushed.hashCount
	for _, shortRange := range skipped {
		start := flushed.locations[shortRange.Index]
		w.recordRejection(fmt.Errorf("%s: line %d: %w", start.path, start.lineNumber, shortRange))
		importedHashCount -= shortRange.HashCount
	}
	w.resultMutex.Lock()
	defer w.resultMutex.Unlock()
	w.result.ImportedRangeCount += len(flushed.ranges) - len(skipped)
	w.result.ImportedHashCount += int64(importedHashCount)
	return nil
}

func (w *batchWriter) recordRejection(cause error) {
	w.reporter.ReportRejection(cause)
	w.resultMutex.Lock()
	defer w.resultMutex.Unlock()
	w.result.RejectedRangeCount++
	if w.firstRejection == nil {
		w.firstRejection = cause
	}
}
