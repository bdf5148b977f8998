// Package synthetic generates deterministic ranges for sample data, tests and benchmarks.
// The release binary does not import it.
package synthetic

import (
	"bytes"
	"encoding/binary"
	"math/rand/v2"
	"slices"

	"leaklight/server/internal/hashrange"
)

const (
	maxCount        = 50_000_000
	typicalLineSize = 40
)

// GenerateEntries returns entryCount sorted entries with uniformly random suffixes.
func GenerateEntries(prefix hashrange.Prefix, entryCount int) []hashrange.Entry {
	random := rand.New(rand.NewPCG(uint64(prefix), 0))
	// Sorting the first 60 bits as integers keeps the generator faster than the importer.
	sortKeys := make([]uint64, entryCount)
	for index := range sortKeys {
		sortKeys[index] = random.Uint64N(1 << 60)
	}
	slices.Sort(sortKeys)

	entries := make([]hashrange.Entry, entryCount)
	for index, sortKey := range sortKeys {
		entry := &entries[index]
		binary.BigEndian.PutUint64(entry.Suffix[0:], sortKey)
		binary.BigEndian.PutUint64(entry.Suffix[8:], random.Uint64())
		binary.BigEndian.PutUint16(entry.Suffix[16:], uint16(random.Uint32()))
		// The counts follow a Pareto distribution: most have one digit, and a few have many.
		entry.Count = uint32(min(1.5/(1-random.Float64()), maxCount))
	}
	return entries
}

// GenerateRangeText returns the entries of GenerateEntries as SUFFIX:COUNT lines.
func GenerateRangeText(prefix hashrange.Prefix, entryCount int) []byte {
	return hashrange.AppendText(make([]byte, 0, entryCount*typicalLineSize), GenerateEntries(prefix, entryCount))
}

// AppendCorpusText appends the entries of GenerateEntries as the HASH:COUNT lines of a single file.
func AppendCorpusText(text []byte, prefix hashrange.Prefix, entryCount int) []byte {
	prefixDigits := prefix.Hex()
	for line := range bytes.Lines(GenerateRangeText(prefix, entryCount)) {
		text = append(append(text, prefixDigits...), line...)
	}
	return append(text, "\r\n"...)
}
