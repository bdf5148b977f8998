package corpus

import (
	"context"
	"fmt"
	"time"
)

// Statistics summarizes the stored corpus. The times are zero if no range is stored.
type Statistics struct {
	RangeCount      int
	StaleRangeCount int
	HashCount       int64
	// SizeBytes includes indexes and unvacuumed rows.
	SizeBytes         int64
	OldestRefreshedAt time.Time
	NewestRefreshedAt time.Time
}

// GetStatistics scans the row metadata of the whole table.
func (s *Store) GetStatistics(ctx context.Context) (Statistics, error) {
	var statistics Statistics
	err := s.db.WithContext(ctx).Model(&Range{}).Select(`
		count(*) AS range_count,
		count(*) FILTER (WHERE refreshed_at < ?) AS stale_range_count,
		coalesce(sum(hash_count), 0) AS hash_count,
		pg_total_relation_size('ranges') AS size_bytes,
		min(refreshed_at) AS oldest_refreshed_at,
		max(refreshed_at) AS newest_refreshed_at`,
		time.Now().Add(-maxRangeAge),
	).Scan(&statistics).Error
	if err != nil {
		return Statistics{}, fmt.Errorf("read corpus statistics: %w", err)
	}
	return statistics, nil
}
