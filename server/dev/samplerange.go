package main

import (
	"bufio"
	"context"
	"crypto/sha1"
	"fmt"
	"io"
	"os"
	"slices"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

const (
	// The count at rank n is topRankCount / n, so "password", at rank 2, has 3,861,493.
	topRankCount     = 2 * 3_861_493
	fillerEntryCount = 800
)

// sampleRangeSource serves the hashes of a password list among deterministic filler entries.
type sampleRangeSource struct {
	entriesByPrefix [][]hashrange.Entry
}

func loadSampleRangeSource(passwordListPath string) (sampleRangeSource, error) {
	file, err := os.Open(passwordListPath)
	if err != nil {
		return sampleRangeSource{}, fmt.Errorf("read --password-list: %w", err)
	}
	defer file.Close()
	return newSampleRangeSource(file)
}

func newSampleRangeSource(passwordList io.Reader) (sampleRangeSource, error) {
	entriesByPrefix := make([][]hashrange.Entry, hashrange.PrefixCount)
	scanner := bufio.NewScanner(passwordList)
	for rank := uint32(1); scanner.Scan(); rank++ {
		hash := sha1.Sum(scanner.Bytes())
		prefix := hashrange.NewPrefix(hash[:])
		entry := hashrange.Entry{Suffix: hashrange.NewSuffix(hash[:]), Count: max(topRankCount/rank, 1)}
		entriesByPrefix[prefix] = append(entriesByPrefix[prefix], entry)
	}
	return sampleRangeSource{entriesByPrefix: entriesByPrefix}, scanner.Err()
}

func (s sampleRangeSource) FetchRange(_ context.Context, prefix hashrange.Prefix, _ string) (corpus.Range, error) {
	entries := slices.Concat(s.entriesByPrefix[prefix], synthetic.GenerateEntries(prefix, fillerEntryCount))
	// The sort is stable, so a password that the list repeats keeps the count of its first rank.
	slices.SortStableFunc(entries, hashrange.CompareEntries)
	entries = slices.CompactFunc(entries, func(a, b hashrange.Entry) bool { return a.Suffix == b.Suffix })
	return corpus.NewRange(prefix, entries), nil
}
