package emailbreach

import (
	"fmt"
	"strconv"
	"time"
)

// defaultRetryAfter applies to a 429 without a usable Retry-After header.
const defaultRetryAfter = 2 * time.Second

// RateLimitError reports that the provider returned status 429.
type RateLimitError struct {
	// RetryAfter is the delay before a retry can succeed.
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("breach provider rate limit exceeded, retry after %s", e.RetryAfter)
}

func parseRetryAfter(headerValue string) time.Duration {
	seconds, err := strconv.ParseInt(headerValue, 10, 32)
	if err != nil || seconds < 1 {
		return defaultRetryAfter
	}
	return time.Duration(seconds) * time.Second
}
