package hashrange

import (
	"encoding/binary"
	"fmt"
	"strconv"
)

// hexPairs holds the two ASCII digits of each byte value. encoding/hex writes only lowercase.
var hexPairs = func() (table [256]uint16) {
	for value := range table {
		table[value] = binary.LittleEndian.Uint16(fmt.Appendf(nil, "%02X", value))
	}
	return table
}()

// AppendText appends the wire format of entries to text: uppercase SUFFIX:COUNT lines separated
// by CRLF, with no trailing newline.
func AppendText(text []byte, entries []Entry) []byte {
	for index := range entries {
		if index > 0 {
			text = append(text, '\r', '\n')
		}
		text = appendSuffix(text, &entries[index].Suffix)
		text = append(text, ':')
		text = strconv.AppendUint(text, uint64(entries[index].Count), 10)
	}
	return text
}

// appendSuffix appends the first 3 digits, then the other 32 in groups of 8.
func appendSuffix(text []byte, suffix *Suffix) []byte {
	text = append(text, byte(hexPairs[suffix[0]]>>8))
	text = binary.LittleEndian.AppendUint16(text, hexPairs[suffix[1]])
	for group := suffix[2:]; len(group) >= 4; group = group[4:] {
		text = binary.LittleEndian.AppendUint64(text, uint64(hexPairs[group[0]])|
			uint64(hexPairs[group[1]])<<16|
			uint64(hexPairs[group[2]])<<32|
			uint64(hexPairs[group[3]])<<48)
	}
	return text
}
