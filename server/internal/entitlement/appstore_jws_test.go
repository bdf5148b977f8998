package entitlement

import (
	"crypto/elliptic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
)

func TestAppStoreRejectsInvalidTokenWithoutStoreRequest(t *testing.T) {
	chain := generateChain(t)
	store := newUnexpectedRequestHandler(t)
	verifier := requireAppStoreVerifier(t, startAppStore(t, chain, store, store))

	untrustedChain := generateChain(t)
	intermediateWithoutOID := issueAuthority(t, "Intermediate", chain.root)
	signWithCertificates := func(leaf, intermediate *testCertificate) string {
		return testChain{leaf, intermediate, chain.root}.signTransaction(t, nil)
	}
	signWithClaim := func(name string, value any) string {
		return chain.signTransaction(t, jwt.MapClaims{name: value})
	}
	signWithHeader := func(name string, value any) string {
		transaction := chain.newTransaction(nil)
		transaction.Header[name] = value
		return signToken(t, transaction, chain.leaf.privateKey)
	}

	for name, testCase := range map[string]struct{ token, expectedMessage string }{
		"empty":                 {"", "malformed"},
		"not a JWS":             {"purchase-token", "malformed"},
		"wrong bundle":          {signWithClaim("bundleId", "com.example.other"), "bundleId must be"},
		"wrong product":         {signWithClaim("productId", "other"), "productId must be"},
		"missing transactionId": {signWithClaim("transactionId", nil), "transactionId is missing"},
		"missing signedDate":    {signWithClaim("signedDate", nil), "is before"},
		"signed after expiry":   {signWithClaim("signedDate", testSignedDate.AddDate(0, 2, 0).UnixMilli()), "is after"},
		"alg none":              {signWithHeader("alg", "none"), "signing method none is invalid"},
		"alg HS256":             {signWithHeader("alg", "HS256"), "signing method HS256 is invalid"},
		"missing x5c":           {signWithHeader("x5c", nil), "3 certificates, got 0"},
		"x5c of two entries":    {signWithHeader("x5c", []string{"", ""}), "3 certificates, got 2"},
		"x5c of numbers":        {signWithHeader("x5c", []int{1, 2, 3}), "x5c[0] must be a string"},
		"x5c of invalid base64": {signWithHeader("x5c", []string{"!", "!", "!"}), "decode x5c[0]"},
		"x5c of invalid DER":    {signWithHeader("x5c", []string{"AAAA", "AAAA", "AAAA"}), "parse x5c[0]"},
		"wrong root":            {untrustedChain.signTransaction(t, nil), "unknown authority"},
		"untrusted chain that lists the trusted root": {
			signWithCertificates(untrustedChain.leaf, untrustedChain.intermediate),
			"unknown authority",
		},
		"missing leaf OID": {
			signWithCertificates(issueLeaf(t, chain.intermediate), chain.intermediate),
			"no extension 1.2.840.113635.100.6.11.1",
		},
		"missing intermediate OID": {
			signWithCertificates(issueLeaf(t, intermediateWithoutOID, testLeafExtension), intermediateWithoutOID),
			"no extension 1.2.840.113635.100.6.2.1",
		},
		"leaf issued by the root": {
			signWithCertificates(issueLeaf(t, chain.root, testLeafExtension), chain.intermediate),
			"not issued by the intermediate",
		},
		"signature from another key": {
			signToken(t, chain.newTransaction(nil), generateECKey(t, elliptic.P256())),
			"signature is invalid",
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertInvalidToken(t, verifier, testCase.token, testCase.expectedMessage)
		})
	}
}
