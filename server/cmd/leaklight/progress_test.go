package main

import (
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestProgressPrintsTheRateAndTimeLeftOncePerInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var output strings.Builder
		reporter := &progressReporter{output: &output}

		for rangeCount := 1000; rangeCount <= 4000; rangeCount += 1000 {
			reporter.ReportProgress(rangeCount, 100_000)
			time.Sleep(time.Second)
		}

		assert.Equal(t, "  3.0%  3,000 of 100,000 ranges, 1,000 ranges/s, 1m37s left\n", output.String())
	})
}
