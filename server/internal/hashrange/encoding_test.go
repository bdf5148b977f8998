package hashrange_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/hashrange"
)

func TestEncodeKeepsTheStoredFormat(t *testing.T) {
	entries, err := hashrange.ParseRange(strings.NewReader(cleanText))
	require.NoError(t, err)

	actual := fmt.Sprintf("%X", hashrange.Encode(entries))

	assert.Equal(t, "0"+firstSuffix+"9B11"+"0"+secondSuffix+"01", actual)
}
