package httpapi

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

func BenchmarkRenderRange(b *testing.B) {
	encodedEntries := hashrange.Encode(synthetic.GenerateEntries(0, 2000))
	for _, options := range []renderOptions{{}, {isGzipped: true}, {isPadded: true, isGzipped: true}} {
		b.Run(fmt.Sprintf("padded=%t/gzipped=%t", options.isPadded, options.isGzipped), func(b *testing.B) {
			renderer := rendererPool.Get().(*rangeRenderer)
			for b.Loop() {
				_, err := renderer.renderRange(encodedEntries, options)
				require.NoError(b, err)
			}
		})
	}
}
