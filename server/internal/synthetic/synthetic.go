// Package synthetic generates deterministic ranges for sample data, tests and benchmarks.
// The release binary does not import it.
package synthetic

import (
	"encoding/binary"
	"math/rand/v2"
	"slices"

	"leaklight/server/internal/hashrange"
)

const maxCount = 50_000_000

// GenerateEntries returns entryCount sorted entries with uniformly random suffixes. As in the
// public corpus, a longer range of the same prefix contains every entry of a shorter one.
func GenerateEntries(prefix hashrange.Prefix, entryCount int) []hashrange.Entry {
	random := rand.New(rand.NewPCG(uint64(prefix), 0))
	entries := make([]hashrange.Entry, entryCount)
	for index := range entries {
		var hash [24]byte
		for offset := 0; offset < len(hash); offset += 8 {
			binary.LittleEndian.PutUint64(hash[offset:], random.Uint64())
		}
		// The counts follow a Pareto distribution: most have one digit, and a few have many.
		count := uint32(min(1.5/(1-random.Float64()), maxCount))
		entries[index] = hashrange.Entry{Suffix: hashrange.NewSuffix(hash[:]), Count: count}
	}
	slices.SortFunc(entries, hashrange.CompareEntries)
	return entries
}

// GenerateRangeText returns the entries of GenerateEntries as SUFFIX:COUNT lines.
func GenerateRangeText(prefix hashrange.Prefix, entryCount int) []byte {
	return hashrange.AppendText(nil, GenerateEntries(prefix, entryCount))
}

// AppendCorpusText appends the entries of GenerateEntries as the HASH:COUNT lines of a single file.
func AppendCorpusText(text []byte, prefix hashrange.Prefix, entryCount int) []byte {
	prefixDigits := prefix.Hex()
	for _, entry := range GenerateEntries(prefix, entryCount) {
		text = append(text, prefixDigits...)
		text = hashrange.AppendText(text, []hashrange.Entry{entry})
		text = append(text, "\r\n"...)
	}
	return text
}
