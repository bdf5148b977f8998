// Package hashrange implements the text and storage formats of a range: the breached SHA-1
// hashes that share their first 5 hexadecimal digits.
//
// No error of this package contains a prefix or a suffix, so errors are safe to log.
package hashrange

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"
)

const (
	// PrefixLength is the number of hexadecimal digits that identify a range.
	PrefixLength = 5
	// PrefixCount is the number of ranges in a complete corpus.
	PrefixCount = 1 << (4 * PrefixLength)

	suffixLength = 35
	suffixSize   = (suffixLength + 1) / 2
)

var errInvalidPrefix = errors.New("prefix must be 5 hexadecimal digits")

// Prefix is the first 20 bits of a SHA-1 hash.
type Prefix int32

// NewPrefix returns the first 20 bits of hash.
func NewPrefix(hash []byte) Prefix {
	return Prefix(hash[0])<<12 | Prefix(hash[1])<<4 | Prefix(hash[2])>>4
}

// ParsePrefix parses 5 hexadecimal digits in either case.
func ParsePrefix(text string) (Prefix, error) {
	value, err := strconv.ParseUint(text, 16, 32)
	if err != nil || len(text) != PrefixLength {
		return 0, errInvalidPrefix
	}
	return Prefix(value), nil
}

// Hex returns 5 uppercase hexadecimal digits.
func (p Prefix) Hex() string {
	return fmt.Sprintf("%05X", int32(p))
}

// Suffix is the last 140 bits of a SHA-1 hash, preceded by 4 zero bits.
type Suffix [suffixSize]byte

// NewSuffix returns the last 140 bits of hash, which must have at least 18 bytes.
func NewSuffix(hash []byte) Suffix {
	suffix := Suffix(hash[len(hash)-suffixSize:])
	suffix[0] &= 0x0F
	return suffix
}

func (s *Suffix) isBefore(other *Suffix) bool {
	return bytes.Compare(s[:], other[:]) < 0
}

// Entry is one hash of a range and its number of occurrences in breaches.
type Entry struct {
	Suffix Suffix
	Count  uint32
}

// CompareEntries orders entries by suffix.
func CompareEntries(a, b Entry) int {
	return bytes.Compare(a.Suffix[:], b.Suffix[:])
}
