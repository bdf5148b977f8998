package hashrange

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
)

const (
	// maxEntryCount bounds the memory of one range. It is about 50 times today's range size.
	maxEntryCount        = 100_000
	initialEntryCapacity = 2500
	readBufferSize       = 64 << 10
)

var (
	// ErrUnordered means that a hash does not sort after the hash before it.
	ErrUnordered = errors.New("hash is out of order or repeated; the input must be ordered by hash, not by count")
	// ErrEmpty means that the input has no hash with a count above 0.
	ErrEmpty = errors.New("input is empty: it contains no hashes")

	errTooManyEntries = fmt.Errorf("range has more than %d hashes", maxEntryCount)
	errLineTooLong    = fmt.Errorf("no LF or CRLF line ending within %d bytes", readBufferSize)

	byteOrderMark = []byte("\uFEFF")
)

// ParsedRange is one range of a hash-ordered input.
type ParsedRange struct {
	Prefix Prefix
	// Entries is sorted and not empty.
	Entries         []Entry
	FirstLineNumber int
	// IsLast means that the end of the input terminated the range, rather than the next prefix.
	IsLast bool
}

// ParseRange parses the sorted SUFFIX:COUNT lines of one range. It accepts LF and CRLF, byte
// order marks, lowercase digits, blank lines and padded counts, and drops zero-count lines.
func ParseRange(input io.Reader) ([]Entry, error) {
	var entries []Entry
	err := scanRanges(input, suffixLength, func(parsed ParsedRange) error {
		entries = parsed.Entries
		return nil
	})
	return entries, err
}

// ScanCorpus parses sorted HASH:COUNT lines by the rules of ParseRange and calls handleRange for
// each prefix. The entries are valid only until handleRange returns.
func ScanCorpus(input io.Reader, handleRange func(ParsedRange) error) error {
	return scanRanges(input, hashLength, handleRange)
}

func scanRanges(input io.Reader, digitCount int, handleRange func(ParsedRange) error) error {
	scanner := bufio.NewScanner(input)
	scanner.Buffer(make([]byte, readBufferSize), readBufferSize)
	current := ParsedRange{Entries: make([]Entry, 0, initialEntryCapacity)}
	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		// Some downloads have a byte order mark before each range, not only at the start.
		line := bytes.TrimSpace(bytes.TrimPrefix(scanner.Bytes(), byteOrderMark))
		if len(line) == 0 {
			continue
		}
		var entry Entry
		prefix, err := parseLine(line, digitCount, &entry)
		if err != nil {
			return newLineError(lineNumber, err)
		}
		if entry.Count == 0 {
			continue
		}
		if len(current.Entries) > 0 && prefix > current.Prefix {
			if err := handleRange(current); err != nil {
				return err
			}
			current.Entries = current.Entries[:0]
		}
		if err := current.appendEntry(prefix, &entry, lineNumber); err != nil {
			return newLineError(lineNumber, err)
		}
	}
	switch err := scanner.Err(); {
	case errors.Is(err, bufio.ErrTooLong):
		return newLineError(lineNumber, errLineTooLong)
	case err != nil:
		return newLineError(lineNumber, err)
	case len(current.Entries) == 0:
		return newLineError(1, ErrEmpty)
	}
	current.IsLast = true
	return handleRange(current)
}

func (r *ParsedRange) appendEntry(prefix Prefix, entry *Entry, lineNumber int) error {
	switch entryCount := len(r.Entries); {
	case entryCount == 0:
		r.Prefix, r.FirstLineNumber = prefix, lineNumber
	case prefix < r.Prefix || !r.Entries[entryCount-1].Suffix.isBefore(&entry.Suffix):
		return ErrUnordered
	case entryCount == maxEntryCount:
		return errTooManyEntries
	}
	r.Entries = append(r.Entries, *entry)
	return nil
}

func newLineError(lineNumber int, cause error) error {
	return fmt.Errorf("line %d: %w", lineNumber, cause)
}
