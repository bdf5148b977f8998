package entitlement

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"leaklight/server/internal/upstream"
)

const maxBodyBytes = 1 << 20

// normalizeBaseURL validates baseURL and removes its trailing slashes.
func normalizeBaseURL(baseURL string) (string, error) {
	parsedURL, err := url.Parse(baseURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "https" && parsedURL.Scheme != "http") {
		return "", fmt.Errorf("expected an absolute HTTP or HTTPS URL, got %q", baseURL)
	}
	return strings.TrimRight(baseURL, "/"), nil
}

func fetchStoreResponse(ctx context.Context, requestURL, bearerToken string) (*upstream.Response, error) {
	header := http.Header{"Authorization": {"Bearer " + bearerToken}}
	return upstream.FetchResponse(ctx, requestURL, header, maxBodyBytes)
}
