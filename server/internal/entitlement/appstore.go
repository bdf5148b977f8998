package entitlement

import (
	"context"
	"crypto/x509"
	"errors"
	"fmt"
)

// Base URLs of the App Store Server API.
const (
	AppStoreProductionURL = "https://api.storekit.apple.com"
	AppStoreSandboxURL    = "https://api.storekit-sandbox.apple.com"
)

// AppStoreConfig configures an AppStoreVerifier. Every field is required.
type AppStoreConfig struct {
	// BundleID is the bundle identifier of the iOS app.
	BundleID string
	// IssuerID and KeyID identify an In-App Purchase key of App Store Connect.
	IssuerID string
	KeyID    string
	// PrivateKey is the content of that key's .p8 file.
	PrivateKey []byte
	// RootCertificate is Apple Root CA - G3, in DER or PEM.
	RootCertificate []byte
	// ProductionURL is normally AppStoreProductionURL.
	ProductionURL string
	// SandboxURL is normally AppStoreSandboxURL.
	SandboxURL string
}

// AppStoreVerifier verifies StoreKit 2 transactions. It is safe for concurrent
// use.
type AppStoreVerifier struct {
	bundleID string
	roots    *x509.CertPool
	client   *appStoreClient
}

// NewAppStoreVerifier validates config and returns a verifier. It sends no
// request.
func NewAppStoreVerifier(config AppStoreConfig) (*AppStoreVerifier, error) {
	client, err := newAppStoreClient(config)
	if err != nil {
		return nil, fmt.Errorf("invalid App Store configuration: %w", err)
	}
	roots, err := parseRootPool(config.RootCertificate)
	if err != nil {
		return nil, fmt.Errorf("invalid App Store configuration: parse RootCertificate: %w", err)
	}
	return &AppStoreVerifier{bundleID: config.BundleID, roots: roots, client: client}, nil
}

// VerifyPurchase reports whether token, the JWS of a StoreKit 2 transaction, is
// a purchase of Pro that the App Store has not revoked.
func (v *AppStoreVerifier) VerifyPurchase(ctx context.Context, token string) (isPro bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()

	submitted, err := v.verifyProTransaction(token)
	if err != nil {
		return false, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}
	if submitted.isRevoked() {
		return false, nil
	}

	// A JWS signed before a refund stays valid, so only the store's current
	// record shows the refund.
	signedTransaction, err := v.client.fetchSignedTransaction(ctx, submitted.TransactionID)
	if err != nil {
		return false, fmt.Errorf("fetch App Store transaction: %w", err)
	}
	current, err := v.verifyProTransaction(signedTransaction)
	if err != nil {
		return false, fmt.Errorf("verify App Store signedTransactionInfo: %w", err)
	}
	if current.TransactionID != submitted.TransactionID || current.Environment != submitted.Environment {
		return false, errors.New("signedTransactionInfo differs from the token in transactionId or environment")
	}
	return !current.isRevoked(), nil
}

// verifyProTransaction checks that the App Store signed signedTransaction, and
// that it is for this app's Pro product.
func (v *AppStoreVerifier) verifyProTransaction(signedTransaction string) (*transactionClaims, error) {
	transaction, err := verifySignedTransaction(signedTransaction, v.roots)
	if err != nil {
		return nil, err
	}
	switch {
	case transaction.BundleID != v.bundleID:
		return nil, fmt.Errorf("bundleId must be %q, got %q", v.bundleID, transaction.BundleID)
	case transaction.ProductID != ProductID:
		return nil, fmt.Errorf("productId must be %q, got %q", ProductID, transaction.ProductID)
	case transaction.TransactionID == "":
		return nil, errors.New("transactionId is missing")
	}
	return transaction, nil
}
