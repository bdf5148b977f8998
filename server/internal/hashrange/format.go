package hashrange

import "strconv"

const uppercaseHexDigits = "0123456789ABCDEF"

// AppendText appends the wire format of entries to text: uppercase SUFFIX:COUNT lines separated
// by CRLF, with no trailing newline.
func AppendText(text []byte, entries []Entry) []byte {
	for index, entry := range entries {
		if index > 0 {
			text = append(text, "\r\n"...)
		}
		text = appendSuffix(text, &entry.Suffix)
		text = append(text, ':')
		text = strconv.AppendUint(text, uint64(entry.Count), 10)
	}
	return text
}

// appendSuffix does not use encoding/hex, which writes only lowercase.
func appendSuffix(text []byte, suffix *Suffix) []byte {
	var digits [2 * suffixSize]byte
	for index, value := range suffix {
		digits[2*index] = uppercaseHexDigits[value>>4]
		digits[2*index+1] = uppercaseHexDigits[value&0x0F]
	}
	return append(text, digits[1:]...)
}
