// Package waitlist counts anonymous signups for email monitoring.
package waitlist

import (
	"context"
	"fmt"
	"time"

	"leaklight/server/internal/database"
)

type waitlistSignup struct {
	ID        int64
	CreatedAt time.Time
}

// Store reads and writes the waitlist_signups table.
type Store struct {
	db *database.DB
}

// NewStore returns a store on db.
func NewStore(db *database.DB) *Store {
	return &Store{db: db}
}

// AddSignup stores one signup, which consists only of the current time.
func (s *Store) AddSignup(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Create(&waitlistSignup{}).Error; err != nil {
		return fmt.Errorf("write waitlist signup: %w", err)
	}
	return nil
}

// CountSignups returns the number of stored signups.
func (s *Store) CountSignups(ctx context.Context) (int64, error) {
	var signupCount int64
	if err := s.db.WithContext(ctx).Model(&waitlistSignup{}).Count(&signupCount).Error; err != nil {
		return 0, fmt.Errorf("count waitlist signups: %w", err)
	}
	return signupCount, nil
}
