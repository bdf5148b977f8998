package entitlement

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const testTransactionID = "2000000123456789"

var (
	// Test certificates expire one month after testSignedDate, so every accepted
	// token also shows that the chain is verified at signedDate.
	testSignedDate = time.Date(2024, 6, 1, 0, 0, 0, 0, time.UTC)

	testLeafExtension         = pkix.Extension{Id: []int{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}
	testIntermediateExtension = pkix.Extension{Id: []int{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}
)

type testCertificate struct {
	*x509.Certificate
	privateKey *ecdsa.PrivateKey
}

type testChain struct {
	leaf, intermediate, root *testCertificate
}

func generateECKey(t *testing.T, curve elliptic.Curve) *ecdsa.PrivateKey {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(curve, rand.Reader)
	require.NoError(t, err)
	return privateKey
}

// issueCertificate signs template with issuer, or with its own key if issuer is
// nil.
func issueCertificate(t *testing.T, issuer *testCertificate, template *x509.Certificate) *testCertificate {
	t.Helper()
	privateKey := generateECKey(t, elliptic.P256())
	template.NotBefore = testSignedDate.AddDate(0, -1, 0)
	template.NotAfter = testSignedDate.AddDate(0, 1, 0)
	template.BasicConstraintsValid = true
	if issuer == nil {
		issuer = &testCertificate{template, privateKey}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, privateKey.Public(), issuer.privateKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &testCertificate{certificate, privateKey}
}

func issueAuthority(t *testing.T, name string, issuer *testCertificate, extensions ...pkix.Extension) *testCertificate {
	t.Helper()
	return issueCertificate(t, issuer, &x509.Certificate{
		Subject:         pkix.Name{CommonName: name},
		IsCA:            true,
		KeyUsage:        x509.KeyUsageCertSign,
		ExtraExtensions: extensions,
	})
}

func issueLeaf(t *testing.T, issuer *testCertificate, extensions ...pkix.Extension) *testCertificate {
	t.Helper()
	return issueCertificate(t, issuer, &x509.Certificate{
		Subject:         pkix.Name{CommonName: "Leaf"},
		KeyUsage:        x509.KeyUsageDigitalSignature,
		ExtraExtensions: extensions,
	})
}

func generateChain(t *testing.T) testChain {
	t.Helper()
	root := issueAuthority(t, "Root", nil)
	intermediate := issueAuthority(t, "Intermediate", root, testIntermediateExtension)
	return testChain{issueLeaf(t, intermediate, testLeafExtension), intermediate, root}
}

// newTransaction returns an unsigned production purchase of Pro, with overrides
// applied to its payload.
func (c testChain) newTransaction(overrides jwt.MapClaims) *jwt.Token {
	claims := jwt.MapClaims{
		"transactionId": testTransactionID,
		"bundleId":      testAppID,
		"productId":     "pro",
		"type":          "Non-Consumable",
		"environment":   "Production",
		"signedDate":    testSignedDate.UnixMilli(),
	}
	maps.Copy(claims, overrides)
	transaction := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	transaction.Header["x5c"] = []string{
		base64.StdEncoding.EncodeToString(c.leaf.Raw),
		base64.StdEncoding.EncodeToString(c.intermediate.Raw),
		base64.StdEncoding.EncodeToString(c.root.Raw),
	}
	return transaction
}

func (c testChain) signTransaction(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	return signToken(t, c.newTransaction(overrides), c.leaf.privateKey)
}

func signToken(t *testing.T, token *jwt.Token, key any) string {
	t.Helper()
	signedToken, err := token.SignedString(key)
	require.NoError(t, err)
	return signedToken
}

func newTransactionHandler(signedTransaction string) http.HandlerFunc {
	return newFixedHandler(http.StatusOK, `{"signedTransactionInfo": "`+signedTransaction+`"}`)
}

// startAppStore starts both environments on loopback, and returns a
// configuration that uses them and trusts the root of chain.
func startAppStore(t *testing.T, chain testChain, production, sandbox http.HandlerFunc) AppStoreConfig {
	t.Helper()
	return AppStoreConfig{
		BundleID:        testAppID,
		IssuerID:        "test-issuer-id",
		KeyID:           "test-key-id",
		PrivateKey:      encodePrivateKey(t, generateECKey(t, elliptic.P256())),
		RootCertificate: chain.root.Raw,
		ProductionURL:   startServer(t, production).URL,
		SandboxURL:      startServer(t, sandbox).URL,
	}
}

func requireAppStoreVerifier(t *testing.T, config AppStoreConfig) *AppStoreVerifier {
	t.Helper()
	verifier, err := NewAppStoreVerifier(config)
	require.NoError(t, err)
	return verifier
}
