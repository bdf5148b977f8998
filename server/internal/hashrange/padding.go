package hashrange

import (
	"encoding/binary"
	"math/rand/v2"
	"slices"
)

// paddingMultiple exceeds the size of today's ranges, so they all get the same line count.
const paddingMultiple = 2500

// AppendPadded appends sorted entries to padded, merged with random zero-count entries up to the
// next multiple of 2,500.
//
// The padding is random because gzip would shrink repetitive lines, and the response size would
// then reveal the number of real entries. It is no secret: a count of 0 marks it.
func AppendPadded(padded, entries []Entry) []Entry {
	paddingCount := (paddingMultiple - len(entries)%paddingMultiple) % paddingMultiple
	for _, leadingBytes := range generateSortedLeadingBytes(paddingCount) {
		suffix := generateSuffix(leadingBytes)
		for len(entries) > 0 && entries[0].Suffix.isBefore(&suffix) {
			padded, entries = append(padded, entries[0]), entries[1:]
		}
		padded = append(padded, Entry{Suffix: suffix})
	}
	return append(padded, entries...)
}

// generateSortedLeadingBytes returns the first 8 bytes of random suffixes. Sorting these integers
// is several times faster than sorting whole suffixes.
func generateSortedLeadingBytes(count int) []uint64 {
	values := make([]uint64, count)
	for index := range values {
		values[index] = rand.Uint64() >> 4
	}
	slices.Sort(values)
	return values
}

func generateSuffix(leadingBytes uint64) (suffix Suffix) {
	binary.BigEndian.PutUint64(suffix[0:], leadingBytes)
	binary.BigEndian.PutUint64(suffix[8:], rand.Uint64())
	binary.BigEndian.PutUint16(suffix[16:], uint16(rand.Uint32()))
	return suffix
}
