package corpus

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"leaklight/server/internal/database"
	"leaklight/server/internal/hashrange"
)

const readTimeout = 5 * time.Second

// ErrRangeNotFound means that a range is not stored.
var ErrRangeNotFound = errors.New("range is not stored")

// ShortRangeError describes a range that was not saved because it is probably truncated.
type ShortRangeError struct {
	// Index is the position of the range in the argument of SaveRanges.
	Index           int
	HashCount       int
	StoredHashCount int
}

func (e ShortRangeError) Error() string {
	return fmt.Sprintf("range is more than 10%% shorter than the stored range (%d hashes against %d)", e.HashCount, e.StoredHashCount)
}

// replaceUnlessShorter is part of the write statement, so concurrent writers cannot bypass it.
var replaceUnlessShorter = clause.OnConflict{
	Columns: []clause.Column{{Name: "prefix"}},
	DoUpdates: append(
		clause.AssignmentColumns([]string{"hash_count", "refreshed_at", "checksum", "source_etag"}),
		// PostgreSQL does not rewrite a large value that is assigned to itself, so a repeated
		// import needs no additional disk space for unchanged ranges.
		clause.Assignment{
			Column: clause.Column{Name: "encoded_entries"},
			Value: gorm.Expr(`CASE WHEN ranges.checksum = excluded.checksum
				THEN ranges.encoded_entries ELSE excluded.encoded_entries END`),
		},
	),
	Where: clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.hash_count >= 0.9 * ranges.hash_count")}},
}

// Store reads and writes the ranges table.
type Store struct {
	db *database.DB
}

// NewStore returns a store on db.
func NewStore(db *database.DB) *Store {
	return &Store{db: db}
}

// GetRange returns a stored range or ErrRangeNotFound.
func (s *Store) GetRange(ctx context.Context, prefix hashrange.Prefix) (Range, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	stored := Range{Prefix: prefix}
	// This runs for every request, so it skips GORM's query builder and reflective scan.
	err := s.db.WithContext(ctx).
		Raw("SELECT hash_count, refreshed_at, checksum, source_etag, encoded_entries FROM ranges WHERE prefix = ?", prefix).
		Row().
		Scan(&stored.HashCount, &stored.RefreshedAt, &stored.Checksum, &stored.SourceETag, &stored.EncodedEntries)
	if errors.Is(err, sql.ErrNoRows) {
		return Range{}, ErrRangeNotFound
	}
	if err != nil {
		return Range{}, fmt.Errorf("read range: %w", err)
	}
	return stored, nil
}

// SaveRanges inserts or replaces ranges with distinct prefixes in one atomic statement. It skips
// and returns those that are more than 10% shorter than the stored range.
func (s *Store) SaveRanges(ctx context.Context, ranges []Range) ([]ShortRangeError, error) {
	result := s.db.WithContext(ctx).Clauses(replaceUnlessShorter).Create(ranges)
	if result.Error != nil {
		return nil, fmt.Errorf("write ranges: %w", result.Error)
	}
	if result.RowsAffected == int64(len(ranges)) {
		return nil, nil
	}
	return s.findSkippedRanges(ctx, ranges)
}

func (s *Store) findSkippedRanges(ctx context.Context, ranges []Range) ([]ShortRangeError, error) {
	prefixes := make([]hashrange.Prefix, len(ranges))
	indexByPrefix := make(map[hashrange.Prefix]int, len(ranges))
	for index, candidate := range ranges {
		prefixes[index] = candidate.Prefix
		indexByPrefix[candidate.Prefix] = index
	}
	var storedRanges []Range
	err := s.db.WithContext(ctx).Omit("encoded_entries").Where("prefix IN ?", prefixes).Order("prefix").Find(&storedRanges).Error
	if err != nil {
		return nil, fmt.Errorf("read skipped ranges: %w", err)
	}
	var skipped []ShortRangeError
	for _, stored := range storedRanges {
		if index := indexByPrefix[stored.Prefix]; ranges[index].Checksum != stored.Checksum {
			skipped = append(skipped, ShortRangeError{Index: index, HashCount: ranges[index].HashCount, StoredHashCount: stored.HashCount})
		}
	}
	return skipped, nil
}

// markRefreshed has no effect if an import has replaced the range since it was read.
func (s *Store) markRefreshed(ctx context.Context, stored Range) error {
	err := s.db.WithContext(ctx).Model(&Range{}).
		Where("prefix = ? AND checksum = ?", stored.Prefix, stored.Checksum).
		Update("refreshed_at", time.Now()).Error
	if err != nil {
		return fmt.Errorf("update refresh time: %w", err)
	}
	return nil
}
