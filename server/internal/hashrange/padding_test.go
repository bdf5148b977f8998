package hashrange_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

func TestPaddingFillsToTheNextMultipleOf2500(t *testing.T) {
	for entryCount, expectedCount := range map[int]int{1: 2500, 1970: 2500, 2499: 2500, 2500: 2500, 2501: 5000} {
		assert.Len(t, hashrange.AppendPadded(nil, synthetic.GenerateEntries(0, entryCount)), expectedCount)
	}
}

func TestPaddingDiffersOnEachCall(t *testing.T) {
	first := hashrange.AppendPadded(nil, synthetic.GenerateEntries(0, 2000))
	second := hashrange.AppendPadded(nil, synthetic.GenerateEntries(0, 2000))

	assert.NotEqual(t, first, second)
}
