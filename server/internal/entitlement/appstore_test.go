package entitlement

import (
	"crypto/elliptic"
	"encoding/pem"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
)

func TestAppStoreGrantsProForValidPurchase(t *testing.T) {
	chain := generateChain(t)
	token := chain.signTransaction(t, nil)
	config := startAppStore(t, chain, newTransactionHandler(token), newUnexpectedRequestHandler(t))

	assertProStatus(t, requireAppStoreVerifier(t, config), token, true)
}

func TestAppStoreEndsProForTokenSignedBeforeRefund(t *testing.T) {
	chain := generateChain(t)
	refunded := chain.signTransaction(t, jwt.MapClaims{"revocationDate": testSignedDate.UnixMilli()})
	config := startAppStore(t, chain, newTransactionHandler(refunded), newUnexpectedRequestHandler(t))

	assertProStatus(t, requireAppStoreVerifier(t, config), chain.signTransaction(t, nil), false)
}

func TestAppStoreEndsProForTokenWithRevocationDate(t *testing.T) {
	chain := generateChain(t)
	refunded := chain.signTransaction(t, jwt.MapClaims{"revocationDate": testSignedDate.UnixMilli()})
	store := newUnexpectedRequestHandler(t)

	assertProStatus(t, requireAppStoreVerifier(t, startAppStore(t, chain, store, store)), refunded, false)
}

func TestAppStoreReportsInvalidStoreTransactionAsServerFault(t *testing.T) {
	chain := generateChain(t)
	for name, testCase := range map[string]struct{ signedTransaction, expectedMessage string }{
		"wrong root":        {generateChain(t).signTransaction(t, nil), "unknown authority"},
		"wrong product":     {chain.signTransaction(t, jwt.MapClaims{"productId": "other"}), "productId must be"},
		"wrong transaction": {chain.signTransaction(t, jwt.MapClaims{"transactionId": "1"}), "differs from the token"},
		"wrong environment": {chain.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"}), "differs from the token"},
	} {
		t.Run(name, func(t *testing.T) {
			store := newTransactionHandler(testCase.signedTransaction)
			verifier := requireAppStoreVerifier(t, startAppStore(t, chain, store, store))

			assertServerFault(t, verifier, chain.signTransaction(t, nil), testCase.expectedMessage)
		})
	}
}

func TestNewAppStoreVerifierAcceptsPEMRoot(t *testing.T) {
	chain := generateChain(t)
	token := chain.signTransaction(t, nil)
	config := startAppStore(t, chain, newTransactionHandler(token), newUnexpectedRequestHandler(t))
	config.RootCertificate = pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: chain.root.Raw})

	assertProStatus(t, requireAppStoreVerifier(t, config), token, true)
}

func TestNewAppStoreVerifierRejectsInvalidConfig(t *testing.T) {
	store := newUnexpectedRequestHandler(t)
	validConfig := startAppStore(t, generateChain(t), store, store)
	p384Key := encodePrivateKey(t, generateECKey(t, elliptic.P384()))

	for expectedMessage, modifyConfig := range map[string]func(*AppStoreConfig){
		"BundleID is required":  func(c *AppStoreConfig) { c.BundleID = "" },
		"IssuerID is required":  func(c *AppStoreConfig) { c.IssuerID = "" },
		"KeyID is required":     func(c *AppStoreConfig) { c.KeyID = "" },
		"parse PrivateKey":      func(c *AppStoreConfig) { c.PrivateKey = []byte("invalid") },
		"P-256, got P-384":      func(c *AppStoreConfig) { c.PrivateKey = p384Key },
		"parse RootCertificate": func(c *AppStoreConfig) { c.RootCertificate = nil },
		"parse ProductionURL":   func(c *AppStoreConfig) { c.ProductionURL = "" },
		"parse SandboxURL":      func(c *AppStoreConfig) { c.SandboxURL = "/relative" },
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			config := validConfig
			modifyConfig(&config)

			_, err := NewAppStoreVerifier(config)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
