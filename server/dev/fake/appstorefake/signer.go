// Package appstorefake signs transactions and notifications in Apple's format, under a
// certificate chain that exists only in this process.
package appstorefake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"weighpoint/server/internal/billing"
	"weighpoint/server/internal/provider/appstore"
)

// The app that a Signer's payloads name.
const (
	BundleID = "com.weighpoint.app"
	AppleID  = 1234567890
)

const certificateLifetimeYears = 20

// Claims is the payload of a signed object, with Apple's field names.
type Claims = jwt.MapClaims

// Signer holds a root, an intermediate and a leaf certificate.
type Signer struct {
	// Chain is the x5c header: base64 DER certificates, leaf first.
	Chain   []string
	leafKey *ecdsa.PrivateKey
}

// NewSigner returns a Signer whose chain is marked as Apple's is.
func NewSigner(now time.Time) *Signer {
	return NewSignerWithExtensions(now, appstore.IntermediateExtensionID, appstore.LeafExtensionID)
}

// NewSignerWithExtensions returns a Signer with the given markers. A nil one is left out.
func NewSignerWithExtensions(now time.Time, intermediateExtension, leafExtension asn1.ObjectIdentifier) *Signer {
	signer := &Signer{}
	var issuer *x509.Certificate
	for depth, extension := range []asn1.ObjectIdentifier{nil, intermediateExtension, leafExtension} {
		key := must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
		template := &x509.Certificate{
			Subject:               pkix.Name{CommonName: fmt.Sprintf("Weighpoint development certificate %d", depth)},
			NotBefore:             now.AddDate(-certificateLifetimeYears, 0, 0),
			NotAfter:              now.AddDate(certificateLifetimeYears, 0, 0),
			BasicConstraintsValid: true,
			IsCA:                  depth < 2,
		}
		if extension != nil {
			template.ExtraExtensions = []pkix.Extension{{Id: extension, Value: asn1.NullBytes}}
		}
		issuerKey := signer.leafKey
		if issuer == nil {
			issuer, issuerKey = template, key
		}
		der := must(x509.CreateCertificate(rand.Reader, template, issuer, key.Public(), issuerKey))
		issuer, signer.leafKey = must(x509.ParseCertificate(der)), key
		signer.Chain = append([]string{base64.StdEncoding.EncodeToString(der)}, signer.Chain...)
	}
	return signer
}

// GetConfig returns the settings under which a verifier trusts this Signer.
func (s *Signer) GetConfig() appstore.Config {
	return appstore.Config{RootCertificate: s.Chain[len(s.Chain)-1], BundleID: BundleID, AppleID: AppleID}
}

// Sign returns claims as a compact JWS, dated signedAt.
func (s *Signer) Sign(claims Claims, signedAt time.Time) string {
	claims["signedDate"] = signedAt.UnixMilli()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = s.Chain
	return must(token.SignedString(s.leafKey))
}

// SignNotification returns the signedPayload of a notification about transaction.
func (s *Signer) SignNotification(notificationType string, transaction, renewal Claims, signedAt time.Time) string {
	return s.Sign(Claims{
		"notificationType": notificationType,
		"notificationUUID": uuid.NewString(),
		"version":          "2.0",
		"data": Claims{
			"appAppleId":            AppleID,
			"bundleId":              BundleID,
			"environment":           transaction["environment"],
			"signedTransactionInfo": s.Sign(transaction, signedAt),
			"signedRenewalInfo":     s.Sign(renewal, signedAt),
		},
	}, signedAt)
}

// NewTransaction returns one year of Pro bought at purchasedAt by accountID.
func NewTransaction(originalID, accountID string, purchasedAt time.Time) Claims {
	return Claims{
		"transactionId":         uuid.NewString(),
		"originalTransactionId": originalID,
		"appAccountToken":       accountID,
		"bundleId":              BundleID,
		"environment":           "Production",
		"productId":             billing.ProductID,
		"type":                  "Auto-Renewable Subscription",
		"purchaseDate":          purchasedAt.UnixMilli(),
		"expiresDate":           purchasedAt.AddDate(1, 0, 0).UnixMilli(),
	}
}

// must panics, because with these fixed parameters an error is a programming error.
func must[Value any](value Value, err error) Value {
	if err != nil {
		panic(fmt.Errorf("sign App Store data: %w", err))
	}
	return value
}
