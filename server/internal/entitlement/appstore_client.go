package entitlement

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"leaklight/server/internal/upstream"
)

const (
	bearerTokenAudience = "appstoreconnect-v1"
	// bearerTokenLifetime must not exceed the App Store's limit of 60 minutes.
	bearerTokenLifetime          = 5 * time.Minute
	transactionNotFoundErrorCode = 4040010
)

// appStoreClient calls the App Store Server API.
type appStoreClient struct {
	bundleID      string
	issuerID      string
	keyID         string
	privateKey    *ecdsa.PrivateKey
	productionURL string
	sandboxURL    string
}

func newAppStoreClient(config AppStoreConfig) (*appStoreClient, error) {
	switch {
	case config.BundleID == "":
		return nil, errors.New("BundleID is required")
	case config.IssuerID == "":
		return nil, errors.New("IssuerID is required")
	case config.KeyID == "":
		return nil, errors.New("KeyID is required")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(config.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("parse PrivateKey: %w", err)
	}
	if privateKey.Curve != elliptic.P256() {
		return nil, fmt.Errorf("PrivateKey must use curve P-256, got %s", privateKey.Params().Name)
	}
	productionURL, err := normalizeBaseURL(config.ProductionURL)
	if err != nil {
		return nil, fmt.Errorf("parse ProductionURL: %w", err)
	}
	sandboxURL, err := normalizeBaseURL(config.SandboxURL)
	if err != nil {
		return nil, fmt.Errorf("parse SandboxURL: %w", err)
	}
	return &appStoreClient{
		bundleID:      config.BundleID,
		issuerID:      config.IssuerID,
		keyID:         config.KeyID,
		privateKey:    privateKey,
		productionURL: productionURL,
		sandboxURL:    sandboxURL,
	}, nil
}

// fetchSignedTransaction returns the store's current, unverified JWS for
// transactionID, or ErrInvalidToken if both environments report it as unknown.
func (c *appStoreClient) fetchSignedTransaction(ctx context.Context, transactionID string) (string, error) {
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return "", fmt.Errorf("sign bearer token: %w", err)
	}
	path := "/inApps/v1/transactions/" + url.PathEscape(transactionID)

	productionResponse, err := fetchStoreResponse(ctx, c.productionURL+path, bearerToken)
	if err != nil {
		return "", fmt.Errorf("query production: %w", err)
	}
	// App Review buys in the sandbox, and production returns 401 for an app that
	// has never shipped.
	isAbsentFromProduction := isTransactionNotFound(productionResponse)
	if !isAbsentFromProduction && productionResponse.StatusCode != http.StatusUnauthorized {
		return parseTransactionResponse(productionResponse)
	}

	sandboxResponse, err := fetchStoreResponse(ctx, c.sandboxURL+path, bearerToken)
	if err != nil {
		return "", fmt.Errorf("query sandbox: %w", err)
	}
	if !isTransactionNotFound(sandboxResponse) {
		return parseTransactionResponse(sandboxResponse)
	}
	if isAbsentFromProduction {
		return "", fmt.Errorf("%w: transactionId is in neither production nor the sandbox", ErrInvalidToken)
	}
	return "", errors.New("production returned status 401, and transactionId is not in the sandbox")
}

func (c *appStoreClient) signBearerToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.issuerID,
		"iat": now.Unix(),
		"exp": now.Add(bearerTokenLifetime).Unix(),
		"aud": bearerTokenAudience,
		"bid": c.bundleID,
	})
	token.Header["kid"] = c.keyID
	return token.SignedString(c.privateKey)
}

func isTransactionNotFound(response *upstream.Response) bool {
	var body struct {
		ErrorCode int `json:"errorCode"`
	}
	return response.StatusCode == http.StatusNotFound &&
		json.Unmarshal(response.Body, &body) == nil &&
		body.ErrorCode == transactionNotFoundErrorCode
}

func parseTransactionResponse(response *upstream.Response) (string, error) {
	if response.StatusCode != http.StatusOK {
		return "", newAppStoreStatusError(response)
	}
	var body struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	if err := json.Unmarshal(response.Body, &body); err != nil || body.SignedTransactionInfo == "" {
		return "", errors.New("response body is not a JSON object with signedTransactionInfo")
	}
	return body.SignedTransactionInfo, nil
}

func newAppStoreStatusError(response *upstream.Response) error {
	// The App Store's Retry-After is a UNIX time in milliseconds, not a delay.
	retryAtMs, err := strconv.ParseInt(response.Header.Get("Retry-After"), 10, 64)
	if response.StatusCode == http.StatusTooManyRequests && err == nil {
		retryAt := time.UnixMilli(retryAtMs).UTC()
		return fmt.Errorf("store returned status 429, retry at %s", retryAt.Format(time.RFC3339))
	}
	return fmt.Errorf("store returned status %d", response.StatusCode)
}
