package corpus

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/singleflight"

	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/upstream"
)

const (
	maxRangeAge                = 7 * 24 * time.Hour
	maxConcurrentRevalidations = 8
)

// Service is a read-through cache of a Source in a Store.
type Service struct {
	store  *Store
	source Source
	logger *slog.Logger

	fetches              singleflight.Group
	revalidations        errgroup.Group
	revalidatingPrefixes sync.Map
}

// NewService returns a service. With a nil source, it serves only the stored ranges.
func NewService(store *Store, source Source, logger *slog.Logger) *Service {
	service := &Service{store: store, source: source, logger: logger}
	service.revalidations.SetLimit(maxConcurrentRevalidations)
	return service
}

// GetRange returns the stored range, or fetches and stores a missing one. A stale range is
// returned at once and revalidated in the background.
func (s *Service) GetRange(ctx context.Context, prefix hashrange.Prefix) (Range, error) {
	stored, err := s.store.GetRange(ctx, prefix)
	if s.source == nil {
		return stored, err
	}
	if errors.Is(err, ErrRangeNotFound) {
		// Other requests share this fetch, so it must outlive the request that started it.
		fetched, err, _ := s.fetches.Do(prefix.Hex(), func() (any, error) {
			return s.fetchMissingRange(context.WithoutCancel(ctx), prefix)
		})
		return fetched.(Range), err
	}
	if err == nil && time.Since(stored.RefreshedAt) > maxRangeAge {
		s.startRevalidation(context.WithoutCancel(ctx), stored)
	}
	return stored, err
}

// WaitForRevalidations blocks until the background revalidations have ended.
func (s *Service) WaitForRevalidations() {
	_ = s.revalidations.Wait() // Revalidations log their errors and return nil.
}

func (s *Service) fetchMissingRange(ctx context.Context, prefix hashrange.Prefix) (Range, error) {
	ctx, cancel := context.WithTimeout(ctx, upstream.Timeout)
	defer cancel()
	// A fetch that ended after the caller's read may have stored the range.
	if stored, err := s.store.GetRange(ctx, prefix); !errors.Is(err, ErrRangeNotFound) {
		return stored, err
	}
	fetched, err := s.source.FetchRange(ctx, prefix, "")
	if err != nil {
		return Range{}, err
	}
	if err := s.saveRange(ctx, fetched); err != nil {
		s.logger.Warn("fetched range was served but not stored", "error", err)
	}
	return fetched, nil
}

// startRevalidation does nothing at the concurrency limit. A later request starts it again.
func (s *Service) startRevalidation(ctx context.Context, stale Range) {
	if _, isRunning := s.revalidatingPrefixes.LoadOrStore(stale.Prefix, true); isRunning {
		return
	}
	isStarted := s.revalidations.TryGo(func() error {
		defer s.revalidatingPrefixes.Delete(stale.Prefix)
		if err := s.revalidateRange(ctx, stale); err != nil {
			s.logger.Warn("range revalidation failed", "error", err)
		}
		return nil
	})
	if !isStarted {
		s.revalidatingPrefixes.Delete(stale.Prefix)
	}
}

func (s *Service) revalidateRange(ctx context.Context, stale Range) error {
	ctx, cancel := context.WithTimeout(ctx, upstream.Timeout)
	defer cancel()
	fetched, err := s.source.FetchRange(ctx, stale.Prefix, stale.SourceETag)
	if errors.Is(err, errNotModified) {
		return s.store.markRefreshed(ctx, stale)
	}
	if err != nil {
		return err
	}
	return s.saveRange(ctx, fetched)
}

func (s *Service) saveRange(ctx context.Context, fetched Range) error {
	skipped, err := s.store.SaveRanges(ctx, []Range{fetched})
	if len(skipped) > 0 {
		return skipped[0]
	}
	return err
}
