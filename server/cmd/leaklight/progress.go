package main

import (
	"io"
	"sync"
	"time"
)

const progressInterval = 2 * time.Second

// progressReporter prints whole lines, which suit both a terminal and a job's log.
type progressReporter struct {
	output io.Writer

	mutex           sync.Mutex
	startTime       time.Time
	startRangeCount int
	lastPrintTime   time.Time
}

func (r *progressReporter) ReportProgress(rangeCount, totalRangeCount int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	now := time.Now()
	if r.startTime.IsZero() {
		r.startTime, r.lastPrintTime, r.startRangeCount = now, now, rangeCount
	}
	if now.Sub(r.lastPrintTime) < progressInterval {
		return
	}
	r.lastPrintTime = now
	rangesPerSecond := float64(rangeCount-r.startRangeCount) / now.Sub(r.startTime).Seconds()
	remainingTime := time.Duration(float64(totalRangeCount-rangeCount)/rangesPerSecond) * time.Second
	printLine(r.output, "%5.1f%%  %d of %d ranges, %.0f ranges/s, %s left",
		100*float64(rangeCount)/float64(totalRangeCount), rangeCount, totalRangeCount, rangesPerSecond, remainingTime)
}

func (r *progressReporter) ReportRejection(cause error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	printLine(r.output, "Rejected: %v", cause)
}
