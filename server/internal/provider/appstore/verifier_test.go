package appstore_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"weighpoint/server/dev/fake/appstorefake"
	"weighpoint/server/internal/provider/appstore"
	"weighpoint/server/test/expect"
)

var now = time.Date(2027, 5, 1, 12, 0, 0, 0, time.UTC)

func createVerifier(t *testing.T, config appstore.Config) *appstore.Verifier {
	t.Helper()
	verifier, err := appstore.NewVerifier(config)
	expect.NoError(t, err)
	return verifier
}

func createTransaction() appstorefake.Claims {
	return appstorefake.NewTransaction("1000", "account", now)
}

func expectRefusal(t *testing.T, expectedCause string, err error) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expectedCause) {
		t.Errorf("error: expected %q, actual %v", expectedCause, err)
	}
}

func TestValidTransactionIsDecoded(t *testing.T) {
	signer := appstorefake.NewSigner(now)

	actual, err := createVerifier(t, signer.GetConfig()).VerifyTransaction(signer.Sign(createTransaction(), now))

	expect.NoError(t, err)
	expect.Equal(t, appstore.Transaction{
		OriginalID: "1000", ProductID: "weighpoint_pro_yearly", IsSubscription: true, AccountToken: "account",
		PurchasedAt: now, EndsAt: now.AddDate(1, 0, 0), SignedAt: now,
	}, actual)
}

func TestChainMustEndAtConfiguredRoot(t *testing.T) {
	trusted, other := appstorefake.NewSigner(now), appstorefake.NewSigner(now)
	other.Chain[2] = trusted.Chain[2]

	_, err := createVerifier(t, trusted.GetConfig()).VerifyTransaction(other.Sign(createTransaction(), now))

	expectRefusal(t, "unknown authority", err)
}

func TestSignatureMustComeFromLeaf(t *testing.T) {
	trusted, other := appstorefake.NewSigner(now), appstorefake.NewSigner(now)
	other.Chain = trusted.Chain

	_, err := createVerifier(t, trusted.GetConfig()).VerifyTransaction(other.Sign(createTransaction(), now))

	expectRefusal(t, "signature is invalid", err)
}

func TestChainNeedsBothExtensions(t *testing.T) {
	for name, signer := range map[string]*appstorefake.Signer{
		"leaf":         appstorefake.NewSignerWithExtensions(now, appstore.IntermediateExtensionID, nil),
		"intermediate": appstorefake.NewSignerWithExtensions(now, nil, appstore.LeafExtensionID),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := createVerifier(t, signer.GetConfig()).VerifyTransaction(signer.Sign(createTransaction(), now))
			expectRefusal(t, "extensions", err)
		})
	}
}

func TestChainNeedsThreeCertificates(t *testing.T) {
	signer := appstorefake.NewSigner(now)
	verifier := createVerifier(t, signer.GetConfig())
	signer.Chain = signer.Chain[:2]

	_, err := verifier.VerifyTransaction(signer.Sign(createTransaction(), now))

	expectRefusal(t, "2 certificates", err)
}

func TestCertificatesMustBeValidAtSignedDate(t *testing.T) {
	signer := appstorefake.NewSigner(now)

	_, err := createVerifier(
		t,
		signer.GetConfig(),
	).VerifyTransaction(signer.Sign(createTransaction(), now.AddDate(21, 0, 0)))

	expectRefusal(t, "expired", err)
}

func TestUnsignedTransactionIsRefused(t *testing.T) {
	jws, err := jwt.NewWithClaims(jwt.SigningMethodNone, createTransaction()).
		SignedString(jwt.UnsafeAllowNoneSignatureType)
	expect.NoError(t, err)

	_, err = createVerifier(t, appstorefake.NewSigner(now).GetConfig()).VerifyTransaction(jws)

	expectRefusal(t, "signing method none", err)
}

func TestTransactionMustBeForThisApp(t *testing.T) {
	for _, testCase := range []struct{ field, value string }{
		{"bundleId", "com.example.other"}, {"environment", "Xcode"}, {"environment", "LocalTesting"}, {"environment", "Sandbox"},
	} {
		t.Run(testCase.value, func(t *testing.T) {
			signer, transaction := appstorefake.NewSigner(now), createTransaction()
			transaction[testCase.field] = testCase.value
			_, err := createVerifier(t, signer.GetConfig()).VerifyTransaction(signer.Sign(transaction, now))
			expectRefusal(t, testCase.field, err)
		})
	}
}

func TestSandboxCanBeAccepted(t *testing.T) {
	signer, transaction := appstorefake.NewSigner(now), createTransaction()
	transaction["environment"] = "Sandbox"
	config := signer.GetConfig()
	config.AcceptsSandbox = true

	_, err := createVerifier(t, config).VerifyTransaction(signer.Sign(transaction, now))

	expect.NoError(t, err)
}

func TestProductionNotificationMustNameThisApp(t *testing.T) {
	signer := appstorefake.NewSigner(now)
	config := signer.GetConfig()
	config.AppleID++

	_, err := createVerifier(
		t,
		config,
	).VerifyNotification(signer.SignNotification("DID_RENEW", createTransaction(), appstorefake.Claims{}, now))

	expectRefusal(t, "appAppleId", err)
}

func TestNestedTransactionIsVerifiedToo(t *testing.T) {
	signer, other := appstorefake.NewSigner(now), appstorefake.NewSigner(now)
	notification := appstorefake.Claims{"data": appstorefake.Claims{
		"appAppleId": appstorefake.AppleID, "bundleId": appstorefake.BundleID, "environment": "Production",
		"signedTransactionInfo": other.Sign(createTransaction(), now),
	}}

	_, err := createVerifier(t, signer.GetConfig()).VerifyNotification(signer.Sign(notification, now))

	expectRefusal(t, "verify transaction", err)
}
