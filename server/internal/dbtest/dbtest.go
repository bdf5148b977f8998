// Package dbtest gives each test its own PostgreSQL schema.
package dbtest

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leaklight/server/internal/database"
	"leaklight/server/internal/devdb"
)

// CreateSchema returns the URL of an empty schema that is dropped when the test ends.
func CreateSchema(t testing.TB) string {
	t.Helper()
	name := "leaklight_test_" + strings.ToLower(rand.Text())
	schemaURL, err := devdb.CreateSchema(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, devdb.DropSchema(context.WithoutCancel(t.Context()), name))
	})
	return schemaURL
}

// OpenURL connects to databaseURL and migrates it. The pool is closed when the test ends.
func OpenURL(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	return db
}

// Open connects to a new, migrated schema.
func Open(t testing.TB) *database.DB {
	t.Helper()
	return OpenURL(t, CreateSchema(t))
}
