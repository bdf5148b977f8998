package entitlement

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"leaklight/server/internal/upstream"
)

const maxBodyBytes = 1 << 20

// normalizeBaseURL validates baseURL and removes its trailing slashes.
func normalizeBaseURL(baseURL string) (string, error) {
	if !upstream.IsHTTPURL(baseURL) {
		return "", fmt.Errorf("expected an absolute HTTP or HTTPS URL, got %q", baseURL)
	}
	return strings.TrimRight(baseURL, "/"), nil
}

func fetchStoreResponse(ctx context.Context, requestURL, bearerToken string) (*upstream.Response, error) {
	header := http.Header{"Authorization": {"Bearer " + bearerToken}}
	return upstream.FetchResponse(ctx, requestURL, header, maxBodyBytes)
}
