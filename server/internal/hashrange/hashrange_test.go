package hashrange_test

import (
	"crypto/sha1"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/hashrange"
)

func TestParsePrefixAcceptsEitherCase(t *testing.T) {
	for text, expected := range map[string]string{"5BAA6": "5BAA6", "5baa6": "5BAA6", "00000": "00000", "fffff": "FFFFF"} {
		prefix, err := hashrange.ParsePrefix(text)

		require.NoError(t, err)
		assert.Equal(t, expected, prefix.Hex())
	}
}

func TestParsePrefixRejectsAnythingButFiveHexDigits(t *testing.T) {
	for _, text := range []string{"", "5BAA", "5BAA61", "5BAAG", "+5BAA", "-5BAA", "0x5BA", "5B_AA", " 5BAA"} {
		_, err := hashrange.ParsePrefix(text)

		assert.Error(t, err, text)
	}
}

func TestHashSplitsIntoPrefixAndSuffix(t *testing.T) {
	hash := sha1.Sum([]byte("password"))
	entry := hashrange.Entry{Suffix: hashrange.NewSuffix(hash[:]), Count: 3}

	assert.Equal(t, "5BAA6", hashrange.NewPrefix(hash[:]).Hex())
	assert.Equal(t, "1E4C9B93F3F0682250B6CF8331B7EE68FD8:3", formatEntries([]hashrange.Entry{entry}))
}

func formatEntries(entries []hashrange.Entry) string {
	return string(hashrange.AppendText(nil, entries))
}
