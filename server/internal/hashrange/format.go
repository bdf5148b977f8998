package hashrange

import (
	"fmt"
	"slices"
	"strconv"
)

// maxLineSize is a suffix, a colon, the largest count and CRLF.
const maxLineSize = suffixLength + len(":4294967295\r\n")

// hexDigitsByByte replaces encoding/hex, which writes only lowercase.
var hexDigitsByByte = func() (table [256][2]byte) {
	for value := range table {
		copy(table[value][:], fmt.Sprintf("%02X", value))
	}
	return table
}()

// AppendText appends the wire format of entries to text: uppercase SUFFIX:COUNT lines separated
// by CRLF, with no trailing newline.
func AppendText(text []byte, entries []Entry) []byte {
	text = slices.Grow(text, len(entries)*maxLineSize)
	for index := range entries {
		if index > 0 {
			text = append(text, '\r', '\n')
		}
		lineStart := len(text)
		text = text[:lineStart+suffixLength]
		formatSuffix((*[suffixLength]byte)(text[lineStart:]), &entries[index].Suffix)
		text = append(text, ':')
		text = strconv.AppendUint(text, uint64(entries[index].Count), 10)
	}
	return text
}

// formatSuffix takes array pointers, which let the compiler remove all bounds checks.
func formatSuffix(digits *[suffixLength]byte, suffix *Suffix) {
	digits[0] = hexDigitsByByte[suffix[0]][1]
	for index := 1; index < suffixSize; index++ {
		*(*[2]byte)(digits[2*index-1:]) = hexDigitsByByte[suffix[index]]
	}
}
