package corpus

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/upstream"
)

const maxSourceBodyBytes = 8 << 20

var errNotModified = errors.New("range source answered 304")

// Source provides the ranges that are missing or stale.
type Source interface {
	// FetchRange returns a complete range. If etag is not empty, it is the SourceETag of the
	// stored range. Errors must not contain the prefix, because they are logged.
	FetchRange(ctx context.Context, prefix hashrange.Prefix, etag string) (Range, error)
}

// HTTPSource is a client of a range API in the Pwned Passwords format.
type HTTPSource struct {
	baseURL string
}

// NewHTTPSource returns a source that requests baseURL/range/{prefix}.
func NewHTTPSource(baseURL string) *HTTPSource {
	return &HTTPSource{baseURL: strings.TrimRight(baseURL, "/")}
}

// FetchRange implements Source.
func (s *HTTPSource) FetchRange(ctx context.Context, prefix hashrange.Prefix, etag string) (Range, error) {
	header := http.Header{"User-Agent": {"Leaklight"}}
	if etag != "" {
		header.Set("If-None-Match", etag)
	}
	response, err := upstream.FetchResponse(ctx, s.baseURL+"/range/"+prefix.Hex(), header, maxSourceBodyBytes)
	if err != nil {
		return Range{}, fmt.Errorf("request to range source: %w", err)
	}
	if response.StatusCode == http.StatusNotModified {
		return Range{}, errNotModified
	}
	if response.StatusCode != http.StatusOK {
		return Range{}, fmt.Errorf("range source answered %d", response.StatusCode)
	}
	entries, err := hashrange.ParseRange(bytes.NewReader(response.Body))
	if err != nil {
		return Range{}, fmt.Errorf("body from range source: %w", err)
	}
	fetched := NewRange(prefix, entries)
	fetched.SourceETag = response.Header.Get("ETag")
	return fetched, nil
}
