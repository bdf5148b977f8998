// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	// maxConnectionCount bounds the connection pool of one process. On 4 cores, a pool of 16
	// serves fewer requests.
	maxConnectionCount = 8

	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// DB is a GORM handle and the connection pool behind it.
type DB struct {
	*gorm.DB
	pool *sql.DB
}

// Connect returns a connection pool after verifying that databaseURL is reachable.
func Connect(ctx context.Context, databaseURL string) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db := &DB{pool: pool}
	if err := db.Ping(ctx); err != nil {
		pool.Close()
		// pgx reports each connection attempt on its own line, and the last one has the final cause.
		attempts := strings.Split(err.Error(), "\n\t")
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or correct DATABASE_URL: %s", attempts[len(attempts)-1])
	}
	db.DB, err = gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// The query log would contain prefixes.
		Logger: logger.Discard,
		// Every write is a single statement, which is already atomic.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("initialize GORM: %w", err)
	}
	return db, nil
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	db, err := Connect(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := applyMigrations(ctx, db.pool); err != nil {
		db.Close()
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	return db, nil
}

// Ping returns an error if the database does not answer within connectTimeout.
func (db *DB) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return db.pool.PingContext(ctx)
}

// Close closes the connection pool.
func (db *DB) Close() error {
	return db.pool.Close()
}
