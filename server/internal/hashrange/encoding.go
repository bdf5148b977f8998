package hashrange

import (
	"encoding/binary"
	"errors"
	"math"
)

var errCorruptEncoding = errors.New("encoded range is corrupt")

// Encode returns the storage format of entries: for each, the 18 suffix bytes and then the
// count as an unsigned varint. Changing this format requires a migration.
func Encode(entries []Entry) []byte {
	const typicalCountSize = 2
	encoded := make([]byte, 0, len(entries)*(suffixSize+typicalCountSize))
	for index := range entries {
		encoded = append(encoded, entries[index].Suffix[:]...)
		encoded = binary.AppendUvarint(encoded, uint64(entries[index].Count))
	}
	return encoded
}

// AppendDecoded decodes the output of Encode and appends it to entries. No range is empty, so
// empty input is an error.
func AppendDecoded(entries []Entry, encoded []byte) ([]Entry, error) {
	for len(encoded) > suffixSize {
		count, countSize := binary.Uvarint(encoded[suffixSize:])
		if countSize <= 0 || count > math.MaxUint32 {
			break
		}
		// Assigning in place avoids copying a temporary Entry, which would dominate this loop.
		entries = append(entries, Entry{})
		entry := &entries[len(entries)-1]
		entry.Suffix = Suffix(encoded)
		entry.Count = uint32(count)
		encoded = encoded[suffixSize+countSize:]
		if len(encoded) == 0 {
			return entries, nil
		}
	}
	return nil, errCorruptEncoding
}
