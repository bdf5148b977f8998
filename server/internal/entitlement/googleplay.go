package entitlement

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"leaklight/server/internal/upstream"
)

// GooglePlayURL is the base URL of the Google Play Developer API.
const GooglePlayURL = "https://androidpublisher.googleapis.com"

// Google Play rejects a purchase token with one of these statuses and one of
// these reasons. The status alone is not sufficient: a wrong PackageName or
// BaseURL also gives a 404.
var (
	invalidTokenStatusCodes = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}
	invalidTokenReasons     = []string{
		"invalid",
		"purchaseTokenDoesNotMatchPackageName",
		"purchaseTokenDoesNotMatchProductId",
		"purchaseTokenNoLongerValid",
		"purchaseTokenNotFound",
	}
)

// isProByPurchaseState omits PURCHASE_STATE_UNSPECIFIED, which confirms nothing.
var isProByPurchaseState = map[string]bool{
	"PURCHASED": true,
	"CANCELLED": false,
	"PENDING":   false,
}

// GooglePlayConfig configures a GooglePlayVerifier. Every field is required.
type GooglePlayConfig struct {
	// PackageName is the application ID of the Android app.
	PackageName string
	// ServiceAccountJSON is the content of a service account's key file. Access
	// tokens are requested from its token_uri.
	ServiceAccountJSON []byte
	// BaseURL is normally GooglePlayURL.
	BaseURL string
}

// GooglePlayVerifier verifies Google Play purchase tokens. It is safe for
// concurrent use.
type GooglePlayVerifier struct {
	purchasesURL   string
	serviceAccount *serviceAccount
}

type productPurchase struct {
	ProductLineItems     []productLineItem `json:"productLineItem"`
	PurchaseStateContext struct {
		PurchaseState string `json:"purchaseState"`
	} `json:"purchaseStateContext"`
}

type productLineItem struct {
	ProductID string `json:"productId"`
}

// NewGooglePlayVerifier validates config and returns a verifier. It sends no
// request.
func NewGooglePlayVerifier(config GooglePlayConfig) (*GooglePlayVerifier, error) {
	if config.PackageName == "" {
		return nil, errors.New("invalid Google Play configuration: PackageName is required")
	}
	baseURL, err := normalizeBaseURL(config.BaseURL)
	if err != nil {
		return nil, fmt.Errorf("invalid Google Play configuration: parse BaseURL: %w", err)
	}
	account, err := parseServiceAccount(config.ServiceAccountJSON)
	if err != nil {
		return nil, fmt.Errorf("invalid Google Play configuration: parse ServiceAccountJSON: %w", err)
	}
	return &GooglePlayVerifier{
		purchasesURL:   baseURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		serviceAccount: account,
	}, nil
}

// VerifyPurchase reports whether token is a paid purchase of Pro. It does not
// acknowledge the purchase: the app does.
func (v *GooglePlayVerifier) VerifyPurchase(ctx context.Context, token string) (isPro bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()

	// As a path segment, "", "." or ".." would address another resource.
	if strings.Trim(token, ".") == "" {
		return false, fmt.Errorf("%w: token is empty or has only dots", ErrInvalidToken)
	}
	accessToken, err := v.serviceAccount.getAccessToken(ctx)
	if err != nil {
		return false, fmt.Errorf("get Google Play access token: %w", err)
	}
	purchase, err := v.fetchPurchase(ctx, token, accessToken)
	if err != nil {
		return false, fmt.Errorf("fetch Google Play purchase: %w", err)
	}

	if !slices.Contains(purchase.ProductLineItems, productLineItem{ProductID: ProductID}) {
		return false, fmt.Errorf("%w: no productLineItem has productId %q", ErrInvalidToken, ProductID)
	}
	isPro, isKnownState := isProByPurchaseState[purchase.PurchaseStateContext.PurchaseState]
	if !isKnownState {
		return false, errors.New("purchaseState from Google Play is not PURCHASED, CANCELLED or PENDING")
	}
	return isPro, nil
}

// fetchPurchase returns the store's record of purchaseToken. Its errors quote
// no free text of the response, which can echo the token.
func (v *GooglePlayVerifier) fetchPurchase(ctx context.Context, purchaseToken, accessToken string) (*productPurchase, error) {
	requestURL := v.purchasesURL + "/productsv2/tokens/" + url.PathEscape(purchaseToken)
	response, err := fetchStoreResponse(ctx, requestURL, accessToken)
	if err != nil {
		return nil, err
	}
	if reason, found := findInvalidTokenReason(response); found {
		return nil, fmt.Errorf("%w: store returned reason %q", ErrInvalidToken, reason)
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("store returned status %d", response.StatusCode)
	}

	var purchase productPurchase
	if err := json.Unmarshal(response.Body, &purchase); err != nil || len(purchase.ProductLineItems) == 0 {
		return nil, errors.New("response body is not a JSON object with productLineItem")
	}
	return &purchase, nil
}

func findInvalidTokenReason(response *upstream.Response) (reason string, found bool) {
	if !slices.Contains(invalidTokenStatusCodes, response.StatusCode) {
		return "", false
	}
	var body struct {
		Error struct {
			Errors []struct {
				Reason string `json:"reason"`
			} `json:"errors"`
		} `json:"error"`
	}
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return "", false
	}
	for _, detail := range body.Error.Errors {
		if slices.Contains(invalidTokenReasons, detail.Reason) {
			return detail.Reason, true
		}
	}
	return "", false
}
