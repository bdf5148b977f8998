package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leaklight/server/internal/database"
	"leaklight/server/internal/dbtest"
)

func TestMigrateCreatesTheTables(t *testing.T) {
	schemaURL := dbtest.CreateSchema(t)

	require.Zero(t, runCommand(t, schemaURL, "migrate").exitCode)

	db, err := database.Connect(t.Context(), schemaURL)
	require.NoError(t, err)
	defer db.Close()
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	assert.Subset(t, tableNames, []string{"ranges", "waitlist_signups"})
}
