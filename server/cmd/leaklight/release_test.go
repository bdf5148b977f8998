package main

import (
	"bytes"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReleaseBinaryImportsNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	importPaths := strings.Fields(string(output))

	require.Contains(t, importPaths, "leaklight/server/internal/httpapi")
	for _, importPath := range importPaths {
		assert.NotRegexp(t, `^leaklight/server/(dev|bench|internal/(devdb|synthetic|.*test))\b|testify|rapid`, importPath)
	}
}

func TestReleaseBinaryContainsNoSampleData(t *testing.T) {
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)

	for _, sample := range []string{"sample-pro", "many@example.com", "leaklight_sample", "leaklight_test_"} {
		assert.False(t, bytes.Contains(binary, []byte(sample)), sample)
	}
}
