package corpus

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"leaklight/server/internal/hashrange"
)

const (
	maxSourceBodyBytes     = 8 << 20
	maxIdleConnectionCount = 64
)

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
	client  *http.Client
}

// NewHTTPSource returns a source that requests baseURL/range/{prefix}.
func NewHTTPSource(baseURL string) *HTTPSource {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	return &HTTPSource{baseURL: strings.TrimRight(baseURL, "/"), client: &http.Client{Transport: transport}}
}

// FetchRange implements Source.
func (s *HTTPSource) FetchRange(ctx context.Context, prefix hashrange.Prefix, etag string) (Range, error) {
	response, err := s.sendRequest(ctx, prefix, etag)
	if err != nil {
		// The text of a url.Error contains the URL, and so the prefix.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return Range{}, fmt.Errorf("request to range source: %w", err)
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotModified {
		return Range{}, errNotModified
	}
	if response.StatusCode != http.StatusOK {
		return Range{}, fmt.Errorf("range source answered %d", response.StatusCode)
	}
	// Unlike io.LimitReader, MaxBytesReader fails at the limit instead of truncating the range.
	entries, err := hashrange.ParseRange(http.MaxBytesReader(nil, response.Body, maxSourceBodyBytes))
	if err != nil {
		return Range{}, fmt.Errorf("body from range source: %w", err)
	}
	fetched := NewRange(prefix, entries)
	fetched.SourceETag = response.Header.Get("ETag")
	return fetched, nil
}

func (s *HTTPSource) sendRequest(ctx context.Context, prefix hashrange.Prefix, etag string) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.baseURL+"/range/"+prefix.Hex(), nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", "Leaklight")
	if etag != "" {
		request.Header.Set("If-None-Match", etag)
	}
	return s.client.Do(request)
}
