package emailbreach

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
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

// redactHTTPError reduces a net/http error to a cause that cannot contain the
// request URL. Unwrapping url.Error is not sufficient: its cause can quote a
// malformed response line that echoes the URL.
func redactHTTPError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if networkErr, ok := errors.AsType[*net.OpError](err); ok {
		return networkErr
	}
	if certificateErr, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateErr
	}
	return errors.New("invalid base URL or API key format, or a malformed or truncated HTTP response")
}
