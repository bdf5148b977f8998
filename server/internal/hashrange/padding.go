package hashrange

import (
	"crypto/rand"
	"slices"
)

// paddingMultiple exceeds the size of today's ranges, so they all get the same line count.
const paddingMultiple = 2500

// AddPadding merges random zero-count entries into sorted entries, up to the next multiple of
// 2,500. Like append, it reuses the capacity of entries.
func AddPadding(entries []Entry) []Entry {
	padding := generatePadding((paddingMultiple - len(entries)%paddingMultiple) % paddingMultiple)
	entryIndex, paddingIndex := len(entries)-1, len(padding)-1
	entries = append(entries, padding...)
	// Merging from the end never overwrites an entry that is still unread.
	for index := len(entries) - 1; paddingIndex >= 0; index-- {
		if entryIndex >= 0 && CompareEntries(entries[entryIndex], padding[paddingIndex]) > 0 {
			entries[index] = entries[entryIndex]
			entryIndex--
		} else {
			entries[index] = padding[paddingIndex]
			paddingIndex--
		}
	}
	return entries
}

// generatePadding uses random suffixes because gzip would shrink repetitive ones, and the
// response size would then reveal the number of real entries.
func generatePadding(entryCount int) []Entry {
	randomBytes := make([]byte, entryCount*suffixSize)
	rand.Read(randomBytes)
	padding := make([]Entry, 0, entryCount)
	for chunk := range slices.Chunk(randomBytes, suffixSize) {
		padding = append(padding, Entry{Suffix: NewSuffix(chunk)})
	}
	slices.SortFunc(padding, CompareEntries)
	return padding
}
