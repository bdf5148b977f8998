// Package upstream sends requests whose URL or headers contain user data or credentials.
// No error from this package contains either, so callers can log every error.
package upstream

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"
)

// Timeout is below the app's 10-second timeout.
const Timeout = 8 * time.Second

// HTTPClient follows no redirect, because that could send a credential to its target.
var HTTPClient = &http.Client{
	Timeout: Timeout,
	CheckRedirect: func(*http.Request, []*http.Request) error {
		return http.ErrUseLastResponse
	},
}

// Response is an HTTP response with its whole body.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// IsHTTPURL reports whether value is an absolute HTTP or HTTPS URL.
func IsHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "https" || parsed.Scheme == "http")
}

// FetchResponse sends a GET request and returns the response, whatever its status.
func FetchResponse(ctx context.Context, requestURL string, header http.Header, maxBodyBytes int) (*Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	request.Header = header

	response, err := HTTPClient.Do(request)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, int64(maxBodyBytes)+1))
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("response body exceeds %d bytes", maxBodyBytes)
	}
	return &Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, nil
}

// redactHTTPError reduces a net/http error to a cause that cannot contain the
// request URL. Unwrapping url.Error is not sufficient: its cause can quote a
// malformed response line that echoes the URL.
func redactHTTPError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return context.DeadlineExceeded
	}
	if networkErr, ok := errors.AsType[*net.OpError](err); ok {
		return networkErr
	}
	if certificateErr, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateErr
	}
	return errors.New("invalid base URL or header value, or a malformed or truncated HTTP response")
}
