package database

import (
	"context"
	"database/sql"
	"errors"
	"hash/crc32"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"leaklight/server/migrations"
)

const (
	lockRetryIntervalSeconds = 1
	lockRetryCount           = 300
)

// applyMigrations holds an advisory lock for the current schema, so replicas can start at once.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	var schemaName sql.NullString
	if err := pool.QueryRowContext(ctx, "SELECT current_schema()").Scan(&schemaName); err != nil {
		return err
	}
	if !schemaName.Valid {
		return errors.New("no schema in search_path exists")
	}
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockID(int64(crc32.ChecksumIEEE([]byte("leaklight."+schemaName.String)))),
		lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount),
	)
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
