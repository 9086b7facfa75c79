// Package appstore verifies the signed transactions and notifications of Apple's App Store.
package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// The extensions that mark Apple's receipt-signing certificate and its issuer. The root also
// signs every developer's certificates, so a valid chain alone proves nothing.
var (
	LeafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	IntermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

const chainLength = 3 // leaf, intermediate, root

// Config holds the App Store settings.
type Config struct {
	// RootCertificate is Apple Root CA - G3 as base64 DER. Empty disables the store.
	RootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE"`
	BundleID        string `env:"APP_STORE_BUNDLE_ID"        envDefault:"com.weighpoint.app"`
	// AppleID is the app's number in App Store Connect.
	AppleID int64 `env:"APP_STORE_APPLE_ID"`
	// AcceptsSandbox admits the free purchases of App Review and TestFlight.
	AcceptsSandbox bool `env:"APP_STORE_ACCEPT_SANDBOX" envDefault:"true"`
}

// Verifier checks signatures offline: it makes no revocation (OCSP) request.
type Verifier struct {
	config Config
	roots  *x509.CertPool
}

// NewVerifier returns a Verifier that trusts only config.RootCertificate.
func NewVerifier(config Config) (*Verifier, error) {
	root, err := parseCertificate(config.RootCertificate)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE as base64 DER: %w", err)
	}
	if config.AppleID == 0 {
		return nil, errors.New("APP_STORE_APPLE_ID is required with APP_STORE_ROOT_CERTIFICATE")
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{config: config, roots: roots}, nil
}

// signedPayload is the part that every signed object shares.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"` // Unix milliseconds, like every date below.
}

func (p *signedPayload) getSignedAt() time.Time { return time.UnixMilli(p.SignedDate).UTC() }

type signedClaims interface {
	jwt.Claims
	getSignedAt() time.Time
}

// verifySignature decodes the compact JWS into claims.
func (v *Verifier) verifySignature(jws string, claims signedClaims) error {
	getPublicKey := func(token *jwt.Token) (any, error) {
		leaf, err := v.verifyChain(token.Header["x5c"], claims.getSignedAt())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(
		jws,
		claims,
		getPublicKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}),
	)
	return err
}

// verifyChain returns the leaf certificate. The root that the sender includes is never read.
func (v *Verifier) verifyChain(header any, signedAt time.Time) (*x509.Certificate, error) {
	encodedChain, _ := header.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates; expected %d", len(encodedChain), chainLength)
	}
	leaf, leafErr := parseCertificate(encodedChain[0])
	intermediate, intermediateErr := parseCertificate(encodedChain[1])
	if err := errors.Join(leafErr, intermediateErr); err != nil {
		return nil, fmt.Errorf("parse x5c: %w", err)
	}
	if !hasExtension(leaf, LeafExtensionID) || !hasExtension(intermediate, IntermediateExtensionID) {
		return nil, errors.New("x5c lacks Apple's receipt-signing extensions")
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify x5c: %w", err)
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("x5c leaf was not issued by its intermediate")
	}
	return leaf, nil
}

// checkApp rejects the Xcode and LocalTesting environments with every other unknown one.
func (v *Verifier) checkApp(bundleID, environment string) error {
	if bundleID != v.config.BundleID {
		return fmt.Errorf("bundleId is %q; expected %q", bundleID, v.config.BundleID)
	}
	if environment == productionEnvironment || (environment == sandboxEnvironment && v.config.AcceptsSandbox) {
		return nil
	}
	return fmt.Errorf("environment %q is not accepted", environment)
}

func parseCertificate(encoded any) (*x509.Certificate, error) {
	text, _ := encoded.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	return x509.ParseCertificate(der)
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(
		certificate.Extensions,
		func(extension pkix.Extension) bool { return extension.Id.Equal(id) },
	)
}
