package database_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leaklight/server/internal/database"
	"leaklight/server/internal/dbtest"
)

func TestConcurrentReplicasApplyEachMigrationOnce(t *testing.T) {
	schemaURL := dbtest.CreateSchema(t)

	var replicas errgroup.Group
	for range 4 {
		replicas.Go(func() error {
			db, err := database.Open(t.Context(), schemaURL)
			if err != nil {
				return err
			}
			return db.Close()
		})
	}

	require.NoError(t, replicas.Wait())
	var versions []int
	require.NoError(t, dbtest.OpenURL(t, schemaURL).Table("goose_db_version").Order("id").Pluck("version_id", &versions).Error)
	assert.Equal(t, []int{0, 1, 2}, versions)
}

func TestUnreachableDatabaseGivesOneLineThatNamesTheVariable(t *testing.T) {
	proxy := dbtest.StartProxy(t, dbtest.CreateSchema(t))
	proxy.StartOutage()

	_, err := database.Open(t.Context(), proxy.URL)

	require.ErrorContains(t, err, "start it or correct DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://user:secret@localhost:port/leaklight")

	require.ErrorContains(t, err, "DATABASE_URL is invalid")
	assert.NotContains(t, err.Error(), "secret")
}

func TestMissingSchemaIsNamedAsTheCause(t *testing.T) {
	missingSchemaURL := strings.Replace(dbtest.CreateSchema(t), "leaklight_test_", "leaklight_missing_", 1)

	_, err := database.Open(t.Context(), missingSchemaURL)

	assert.ErrorContains(t, err, "no schema in search_path exists")
}
