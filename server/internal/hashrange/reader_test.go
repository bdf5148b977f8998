package hashrange_test

import (
	"bytes"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

const (
	firstSuffix  = "1E4C9B93F3F0682250B6CF8331B7EE68FD8"
	secondSuffix = "A94A8FE5CCB19BA61C4C0873D391E987982"
	cleanText    = firstSuffix + ":2203\r\n" + secondSuffix + ":1"
)

var equivalentTexts = map[string]string{
	"CRLF":                     cleanText,
	"LF":                       firstSuffix + ":2203\n" + secondSuffix + ":1\n",
	"byte order marks":         "\uFEFF" + firstSuffix + ":2203\r\n\uFEFF" + secondSuffix + ":1",
	"lowercase":                strings.ToLower(cleanText),
	"blank lines":              "\r\n" + firstSuffix + ":2203\n \n\n" + secondSuffix + ":1\r\n\r\n",
	"space-padded counts":      firstSuffix + ":2203    \r\n" + secondSuffix + ":       1",
	"zero-padded counts":       firstSuffix + ":002203\r\n" + secondSuffix + ":000001",
	"thousands separator":      firstSuffix + ":2,203\r\n" + secondSuffix + ":1",
	"unsorted zero-count line": cleanText + "\r\n" + strings.Repeat("0", 35) + ":0",
}

func TestParseRangeGivesTheSameEntriesForEquivalentTexts(t *testing.T) {
	for name, text := range equivalentTexts {
		t.Run(name, func(t *testing.T) {
			entries, err := hashrange.ParseRange(strings.NewReader(text))

			require.NoError(t, err)
			assert.Equal(t, cleanText, formatEntries(entries))
		})
	}
}

var malformedTexts = map[string]struct{ text, expectedError string }{
	"empty":            {"", "line 1: input is empty"},
	"only padding":     {firstSuffix + ":0", "line 1: input is empty"},
	"HTML":             {"<html>\n</html>", "line 1: expected HASH:COUNT"},
	"truncated suffix": {firstSuffix + ":1\n" + secondSuffix[:20], "line 2: expected HASH:COUNT"},
	"truncated count":  {firstSuffix + ":1\n" + secondSuffix + ":", "line 2: count must be an integer"},
	"truncated group":  {firstSuffix + ":2,20", "line 1: count must be an integer"},
	"negative count":   {firstSuffix + ":-1", "line 1: count must be an integer"},
	"count overflow":   {firstSuffix + ":4294967296", "line 1: count must be an integer"},
	"not hexadecimal":  {"G" + firstSuffix[1:] + ":1", "line 1: hash contains a character"},
	"NTLM":             {firstSuffix[:27] + ":1", "line 1: expected 35 SHA-1 digits, got 27: NTLM"},
	"full hash":        {"5BAA6" + firstSuffix + ":1", "line 1: expected 35 SHA-1 digits before the colon, got 40"},
	"unordered":        {secondSuffix + ":9\n" + firstSuffix + ":1", "line 2: hash is out of order"},
	"repeated":         {firstSuffix + ":1\n\n" + firstSuffix + ":1", "line 3: hash is out of order or repeated"},
	"CR line endings":  {firstSuffix + ":1\r" + secondSuffix + ":1", "line 1: lines end with CR alone"},
	"gzip":             {"\x1f\x8b\x08\x00", "line 1: content is not UTF-8 text"},
	"zero-filled tail": {firstSuffix + ":1\n\x00\x00\x00", "line 2: content is not UTF-8 text"},
}

func TestParseRangeNamesTheLineAndCauseOfAnError(t *testing.T) {
	for name, testCase := range malformedTexts {
		t.Run(name, func(t *testing.T) {
			entries, err := hashrange.ParseRange(strings.NewReader(testCase.text))

			require.ErrorContains(t, err, testCase.expectedError)
			assert.Empty(t, entries)
		})
	}
}

func TestParseRangeErrorsContainNoSuffix(t *testing.T) {
	for name, testCase := range malformedTexts {
		_, err := hashrange.ParseRange(strings.NewReader(testCase.text))

		assert.NotRegexp(t, firstSuffix[1:6]+"|"+secondSuffix[1:6], err.Error(), name)
	}
}

func TestParseRangeFailsWhenTheReadFailsAtALineBoundary(t *testing.T) {
	input := io.MultiReader(strings.NewReader(cleanText+"\r\n"), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := hashrange.ParseRange(input)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestParseRangeBoundsTheSizeOfALine(t *testing.T) {
	_, err := hashrange.ParseRange(strings.NewReader(strings.Repeat("A", 1<<20)))

	assert.EqualError(t, err, "line 1: no LF or CRLF line ending within 65536 bytes")
}

func TestParseRangeBoundsTheSizeOfARange(t *testing.T) {
	_, err := hashrange.ParseRange(bytes.NewReader(synthetic.GenerateRangeText(0, 100_001)))

	assert.EqualError(t, err, "line 100001: range has more than 100000 hashes")
}

func TestScanCorpusGroupsLinesByPrefix(t *testing.T) {
	type scannedRange struct {
		prefix, text    string
		firstLineNumber int
		isLast          bool
	}
	text := "00000" + firstSuffix + ":2203\n00000" + secondSuffix + ":1\n\n\uFEFF5baa6" + firstSuffix + ":7\n"

	var actual []scannedRange
	err := hashrange.ScanCorpus(strings.NewReader(text), func(parsed hashrange.ParsedRange) error {
		actual = append(actual, scannedRange{parsed.Prefix.Hex(), formatEntries(parsed.Entries), parsed.FirstLineNumber, parsed.IsLast})
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []scannedRange{{"00000", cleanText, 1, false}, {"5BAA6", firstSuffix + ":7", 4, true}}, actual)
}

func BenchmarkScanCorpus(b *testing.B) {
	const rangeCount, entryCount = 100, 2000
	var text []byte
	for prefix := range hashrange.Prefix(rangeCount) {
		text = synthetic.AppendCorpusText(text, prefix, entryCount)
	}
	for b.Loop() {
		require.NoError(b, hashrange.ScanCorpus(bytes.NewReader(text), func(hashrange.ParsedRange) error { return nil }))
	}
	b.ReportMetric(float64(b.N*rangeCount*entryCount)/b.Elapsed().Seconds(), "hashes/s")
}
