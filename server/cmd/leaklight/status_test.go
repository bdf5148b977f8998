package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leaklight/server/internal/dbtest"
)

func TestStatusPrintsCoverageHashCountSizeAndAge(t *testing.T) {
	result := runCommand(t, createSchemaWithRange(t), "status")

	assert.Regexp(t, `^Coverage: +1 of 1,048,576 ranges \(0\.00%\), 1,048,575 missing
Hashes: +2,000
Size: +[\d.]+ kB
Oldest range: +refreshed .+Z\)
Newest range: +refreshed .+Z\)
Stale ranges: +0
`, result.stdout)
}

func TestStatusCountsWaitlistSignups(t *testing.T) {
	schemaURL := dbtest.CreateSchema(t)
	startServer(t, schemaURL).post("/waitlist", "")

	assert.Contains(t, runCommand(t, schemaURL, "status").stdout, "Waitlist signups: 1\n")
}
