// Package devdb manages the PostgreSQL schemas that isolate sample, test and benchmark data.
// The release binary does not import it.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"gorm.io/gorm/clause"

	"leaklight/server/internal/database"
)

// GetURL returns DATABASE_URL, or the URL of a local server if it is not set.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres")
}

// CreateSchema creates a schema unless it exists, and returns a database URL that selects it.
func CreateSchema(ctx context.Context, name string) (string, error) {
	schemaURL, err := url.Parse(GetURL())
	if err != nil || schemaURL.Scheme == "" {
		// The parse error would contain the password.
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	query := schemaURL.Query()
	query.Set("search_path", name)
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String(), executeSchemaStatement(ctx, "CREATE SCHEMA IF NOT EXISTS ?", name)
}

// DropSchema drops a schema and its tables.
func DropSchema(ctx context.Context, name string) error {
	return executeSchemaStatement(ctx, "DROP SCHEMA ? CASCADE", name)
}

func executeSchemaStatement(ctx context.Context, statement, schemaName string) error {
	db, err := database.Connect(ctx, GetURL())
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.WithContext(ctx).Exec(statement, clause.Table{Name: schemaName}).Error; err != nil {
		return fmt.Errorf("schema %s at DATABASE_URL: %w", schemaName, err)
	}
	return nil
}
