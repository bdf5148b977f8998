package main

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/dbtest"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/synthetic"
)

var rangeText = string(synthetic.GenerateRangeText(0x5BAA6, 2000))

func writeRangeDirectory(t *testing.T, content string) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "5BAA6.txt"), []byte(content), 0o600))
	return directory
}

func createSchemaWithRange(t *testing.T) string {
	t.Helper()
	schemaURL := dbtest.CreateSchema(t)
	require.Zero(t, runCommand(t, schemaURL, "import", writeRangeDirectory(t, rangeText)).exitCode)
	return schemaURL
}

func TestImportedRangeIsServedByteForByte(t *testing.T) {
	response := startServer(t, createSchemaWithRange(t)).get("/range/5BAA6")

	assert.Equal(t, httpResponse{http.StatusOK, rangeText}, response)
}

func TestImportEndsWithTheStoredAndMissingRangeCounts(t *testing.T) {
	result := runCommand(t, dbtest.CreateSchema(t), "import", writeRangeDirectory(t, rangeText))

	assert.Equal(t, commandResult{stdout: "Ranges imported: 1 (2,000 hashes)\nRanges stored:   1 of 1,048,576 (1,048,575 missing)\n"}, result)
}

func TestRejectedInputGivesANonZeroExitWithTheFileLineAndCause(t *testing.T) {
	result := runCommand(t, dbtest.CreateSchema(t), "import", writeRangeDirectory(t, rangeText+"\r\nFFF"))

	assert.Equal(t, 1, result.exitCode)
	assert.Contains(t, result.stderr, "5BAA6.txt: line 2001: expected HASH:COUNT")
	assert.Contains(t, result.stdout, "0 of 1,048,576")
}

const (
	signaledRangeCount = 500
	oldHashCount       = 1900
	newHashCount       = 2000
)

// signalImport pipes new ranges into an import and sends signal while its writes are running.
func signalImport(t *testing.T, schemaURL string, signal os.Signal) commandResult {
	t.Helper()
	var stderr bytes.Buffer
	command := newCommand(t, schemaURL, "import", "/dev/stdin")
	command.Stderr = &stderr
	stdin, err := command.StdinPipe()
	require.NoError(t, err)
	var text []byte
	for prefix := range hashrange.Prefix(signaledRangeCount) {
		text = synthetic.AppendCorpusText(text, prefix, newHashCount)
	}
	require.NoError(t, command.Start())

	// The input exceeds what the importer buffers, so at least one batch is stored after the write.
	_, err = stdin.Write(text)
	require.NoError(t, err)
	require.NoError(t, command.Process.Signal(signal))
	return commandResult{exitCode: waitForExit(command), stderr: stderr.String()}
}

func TestKilledImportLeavesEachRangeOldOrNew(t *testing.T) {
	schemaURL := dbtest.CreateSchema(t)
	store := corpus.NewStore(dbtest.OpenURL(t, schemaURL))
	var oldRanges []corpus.Range
	for prefix := range hashrange.Prefix(signaledRangeCount) {
		oldRanges = append(oldRanges, corpus.NewRange(prefix, synthetic.GenerateEntries(prefix, oldHashCount)))
	}
	_, err := store.SaveRanges(t.Context(), oldRanges)
	require.NoError(t, err)

	signalImport(t, schemaURL, os.Kill)

	hashCounts := map[int]bool{}
	for prefix := range hashrange.Prefix(signaledRangeCount) {
		stored, err := store.GetRange(t.Context(), prefix)
		require.NoError(t, err)
		require.Equal(t, hashrange.Encode(synthetic.GenerateEntries(prefix, stored.HashCount)), stored.EncodedEntries)
		hashCounts[stored.HashCount] = true
	}
	assert.Equal(t, map[int]bool{oldHashCount: true, newHashCount: true}, hashCounts)
}

func TestInterruptedImportSaysToRunItAgain(t *testing.T) {
	result := signalImport(t, dbtest.CreateSchema(t), os.Interrupt)

	assert.Equal(t, 1, result.exitCode)
	assert.Contains(t, result.stderr, "run it again")
}
