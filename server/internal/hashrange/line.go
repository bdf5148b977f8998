package hashrange

import (
	"bytes"
	"encoding/hex"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"unicode/utf8"
)

const (
	hashLength     = PrefixLength + suffixLength
	ntlmHashLength = 32
)

var (
	errNotText        = errors.New("content is not UTF-8 text; extract an archive or convert UTF-16 first")
	errNoSeparator    = errors.New("expected HASH:COUNT, got a line without a colon")
	errNotHexadecimal = errors.New("hash contains a character that is not a hexadecimal digit")
	errInvalidCount   = errors.New("count must be an integer between 0 and 4294967295")
	errCRLineEnding   = errors.New("lines end with CR alone; convert them to LF or CRLF")

	// The public range API has sent counts with thousands separators, such as 2,203.
	groupedCountPattern = regexp.MustCompile(`^\d{1,3}(,\d{3})+$`)
)

// parseLine parses HASH:COUNT into entry. HASH has digitCount digits: hashLength or suffixLength.
// With suffixLength, the returned prefix is 0.
func parseLine(line []byte, digitCount int, entry *Entry) (Prefix, error) {
	if bytes.IndexByte(line, ':') != digitCount {
		return 0, describeLayoutError(line, digitCount)
	}
	prefix, err := parseHash(line[:digitCount], &entry.Suffix)
	if err != nil {
		return 0, err
	}
	entry.Count, err = parseCount(bytes.TrimSpace(line[digitCount+1:]))
	return prefix, err
}

func describeLayoutError(line []byte, expectedLength int) error {
	switch actualLength := bytes.IndexByte(line, ':'); {
	case !utf8.Valid(line) || bytes.IndexByte(line, 0) >= 0:
		return errNotText
	case actualLength < 0:
		return errNoSeparator
	case actualLength == ntlmHashLength || actualLength == ntlmHashLength-PrefixLength:
		return fmt.Errorf("expected %d SHA-1 digits, got %d: NTLM hashes are not supported", expectedLength, actualLength)
	case actualLength == suffixLength:
		return fmt.Errorf("expected %d SHA-1 digits, got %d: this is a range file, so import its directory", expectedLength, actualLength)
	default:
		return fmt.Errorf("expected %d SHA-1 digits before the colon, got %d characters", expectedLength, actualLength)
	}
}

// parseHash decodes the last 34 digits as bytes. The digits before them are the prefix, if
// there is one, and the first digit of the suffix.
func parseHash(digits []byte, suffix *Suffix) (Prefix, error) {
	leadingDigitCount := len(digits) - (suffixLength - 1)
	leadingValue, leadingErr := strconv.ParseUint(string(digits[:leadingDigitCount]), 16, 32)
	_, trailingErr := hex.Decode(suffix[1:], digits[leadingDigitCount:])
	if leadingErr != nil || trailingErr != nil {
		return 0, errNotHexadecimal
	}
	suffix[0] = byte(leadingValue & 0x0F)
	return Prefix(leadingValue >> 4), nil
}

func parseCount(digits []byte) (uint32, error) {
	if bytes.IndexByte(digits, ',') >= 0 && groupedCountPattern.Match(digits) {
		digits = bytes.ReplaceAll(digits, []byte(","), nil)
	}
	count, err := strconv.ParseUint(string(digits), 10, 32)
	switch {
	case err == nil:
		return uint32(count), nil
	case bytes.IndexByte(digits, '\r') >= 0:
		return 0, errCRLineEnding
	default:
		return 0, errInvalidCount
	}
}
