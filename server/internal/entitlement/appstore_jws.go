package entitlement

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// These extensions mark the certificates that sign App Store transactions.
// Apple's root also issues other certificates, including to developers.
var (
	leafExtensionOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// transactionClaims is the payload of a StoreKit 2 transaction. Its dates are
// UNIX times in milliseconds.
type transactionClaims struct {
	jwt.RegisteredClaims

	TransactionID  string `json:"transactionId"`
	BundleID       string `json:"bundleId"`
	ProductID      string `json:"productId"`
	Environment    string `json:"environment"`
	SignedDate     int64  `json:"signedDate"`
	RevocationDate *int64 `json:"revocationDate"`
}

func (c *transactionClaims) isRevoked() bool {
	return c.RevocationDate != nil
}

// parseRootPool returns a pool that holds the DER or PEM certificate.
func parseRootPool(certificate []byte) (*x509.CertPool, error) {
	if block, _ := pem.Decode(certificate); block != nil {
		certificate = block.Bytes
	}
	root, err := x509.ParseCertificate(certificate)
	if err != nil {
		return nil, err
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return roots, nil
}

// verifySignedTransaction checks the certificate chain and the signature of a
// JWS, and returns its payload.
func verifySignedTransaction(signedTransaction string, roots *x509.CertPool) (*transactionClaims, error) {
	claims := &transactionClaims{}
	// The parser decodes claims before it calls getPublicKey.
	getPublicKey := func(token *jwt.Token) (any, error) {
		certificates, err := parseCertificateHeader(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// The third certificate is the sender's own root and is never trusted.
		leaf, intermediate := certificates[0], certificates[1]
		// A purchase outlives its leaf certificate, so the chain must be valid at
		// signedDate rather than at the current time.
		if err := verifyCertificateChain(leaf, intermediate, roots, time.UnixMilli(claims.SignedDate)); err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}

	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if _, err := parser.ParseWithClaims(signedTransaction, claims, getPublicKey); err != nil {
		return nil, err
	}
	return claims, nil
}

func parseCertificateHeader(x5c any) ([]*x509.Certificate, error) {
	entries, _ := x5c.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c must have %d certificates, got %d", chainLength, len(entries))
	}
	certificates := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, ok := entry.(string)
		if !ok {
			return nil, fmt.Errorf("x5c[%d] must be a string, got %T", index, entry)
		}
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		certificates[index], err = x509.ParseCertificate(der)
		if err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

func verifyCertificateChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signedAt time.Time) error {
	if !hasExtension(leaf, leafExtensionOID) {
		return fmt.Errorf("leaf certificate has no extension %s", leafExtensionOID)
	}
	if !hasExtension(intermediate, intermediateExtensionOID) {
		return fmt.Errorf("intermediate certificate has no extension %s", intermediateExtensionOID)
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return err
	}
	for _, chain := range chains {
		if len(chain) == chainLength {
			return nil
		}
	}
	return errors.New("leaf certificate is not issued by the intermediate certificate")
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}
