package entitlement

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
)

const maxBodyBytes = 1 << 20

var httpClient = &http.Client{
	// Timeout bounds the OAuth token request, which takes no context.
	Timeout: verificationTimeout,
	// Following a redirect could send a credential to its target.
	CheckRedirect: func(*http.Request, []*http.Request) error {
		return http.ErrUseLastResponse
	},
}

type storeResponse struct {
	statusCode int
	header     http.Header
	body       []byte
}

// normalizeBaseURL validates baseURL and removes its trailing slashes.
func normalizeBaseURL(baseURL string) (string, error) {
	parsedURL, err := url.Parse(baseURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "https" && parsedURL.Scheme != "http") {
		return "", fmt.Errorf("expected an absolute HTTP or HTTPS URL, got %q", baseURL)
	}
	return strings.TrimRight(baseURL, "/"), nil
}

// fetchStoreResponse sends an authorized GET request and returns the response,
// whatever its status.
func fetchStoreResponse(ctx context.Context, requestURL, bearerToken string) (*storeResponse, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)

	response, err := httpClient.Do(request)
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxBodyBytes+1))
	if err != nil {
		return nil, redactHTTPError(ctx, err)
	}
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("response body exceeds %d bytes", maxBodyBytes)
	}
	return &storeResponse{statusCode: response.StatusCode, header: response.Header, body: body}, nil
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
	return errors.New("invalid HTTP request, or a malformed or truncated HTTP response")
}
