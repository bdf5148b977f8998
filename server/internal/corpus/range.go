// Package corpus stores ranges in PostgreSQL and fills and refreshes them from a range source.
package corpus

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"leaklight/server/internal/hashrange"
)

const checksumSize = 12

// Range is one row of the ranges table.
type Range struct {
	Prefix    hashrange.Prefix `gorm:"primaryKey;autoIncrement:false"`
	HashCount int
	// RefreshedAt is the time of the last import or successful source request.
	RefreshedAt time.Time
	// Checksum identifies the content of EncodedEntries.
	Checksum string
	// SourceETag is empty for an imported range.
	SourceETag string `gorm:"column:source_etag"`
	// EncodedEntries is the output of hashrange.Encode.
	EncodedEntries []byte
}

// NewRange encodes sorted entries as a range that was refreshed now.
func NewRange(prefix hashrange.Prefix, entries []hashrange.Entry) Range {
	encodedEntries := hashrange.Encode(entries)
	digest := sha256.Sum256(encodedEntries)
	return Range{
		Prefix:         prefix,
		HashCount:      len(entries),
		RefreshedAt:    time.Now(),
		Checksum:       hex.EncodeToString(digest[:checksumSize]),
		EncodedEntries: encodedEntries,
	}
}
