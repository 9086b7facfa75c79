// Package googleplayfake answers in the wire format of Google's token endpoint and of the Play
// Developer API's subscription calls.
package googleplayfake

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"weighpoint/server/dev/fake/respond"
)

const (
	accessToken   = "fake-access-token"
	purchasesPath = "/androidpublisher/v3/applications/com.weighpoint.app/purchases"
)

// Generating an RSA key is slow, so every Fake of a process shares one.
var getAccountKey = sync.OnceValue(func() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(fmt.Errorf("generate service account key: %w", err))
	}
	return key
})

// Subscription is the state behind one purchase token.
type Subscription struct {
	State          string // Without the prefix SUBSCRIPTION_STATE_: "ACTIVE".
	ProductID      string
	ExpiresAt      time.Time
	AccountID      string
	LinkedToken    string
	IsAcknowledged bool
}

// Fake is an http.Handler that stands in for both services.
type Fake struct {
	*http.ServeMux
	mutex         sync.Mutex
	subscriptions map[string]Subscription
}

// New returns a Fake without subscriptions.
func New() *Fake {
	fake := &Fake{ServeMux: http.NewServeMux(), subscriptions: map[string]Subscription{}}
	fake.HandleFunc("POST /token", serveAccessToken)
	fake.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", fake.serveSubscription)
	fake.HandleFunc("POST "+purchasesPath+"/subscriptions/{productId}/tokens/{token}", fake.acknowledgeSubscription)
	return fake
}

// FormatServiceAccountKey returns the key file for a Fake served at baseURL.
func FormatServiceAccountKey(baseURL string) (string, error) {
	privateKey := pem.EncodeToMemory(
		&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(getAccountKey())},
	)
	keyFile, err := json.Marshal(respond.Object{
		"type":         "service_account",
		"client_email": "billing@weighpoint.example",
		"private_key":  string(privateKey),
		"token_uri":    baseURL + "/token",
	})
	return string(keyFile), err
}

// SetSubscription creates or replaces the subscription behind token.
func (f *Fake) SetSubscription(token string, subscription Subscription) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.subscriptions[token] = subscription
}

// GetSubscription returns the subscription behind token, or the zero Subscription.
func (f *Fake) GetSubscription(token string) Subscription {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.subscriptions[token]
}

// WriteFailure writes a server error.
func (f *Fake) WriteFailure(writer http.ResponseWriter) {
	writeError(writer, http.StatusServiceUnavailable)
}

// WriteRateLimit writes a quota refusal.
func (f *Fake) WriteRateLimit(writer http.ResponseWriter) {
	writeError(writer, http.StatusTooManyRequests)
}

func serveAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(
		request.FormValue("assertion"),
		claims,
		func(*jwt.Token) (any, error) { return getAccountKey().Public(), nil },
	)
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		respond.WithJSON(writer, http.StatusBadRequest, respond.Object{"error": "invalid_grant"})
		return
	}
	respond.WithJSON(
		writer,
		http.StatusOK,
		respond.Object{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600},
	)
}

func (f *Fake) serveSubscription(writer http.ResponseWriter, request *http.Request) {
	subscription, isFound := f.findSubscription(writer, request, request.PathValue("token"))
	if !isFound {
		return
	}
	lineItem := respond.Object{"productId": subscription.ProductID}
	if !subscription.ExpiresAt.IsZero() {
		lineItem["expiryTime"] = subscription.ExpiresAt
	}
	acknowledgementState := "ACKNOWLEDGEMENT_STATE_PENDING"
	if subscription.IsAcknowledged {
		acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	respond.WithJSON(writer, http.StatusOK, respond.Object{
		"kind":                       "androidpublisher#subscriptionPurchaseV2",
		"subscriptionState":          "SUBSCRIPTION_STATE_" + subscription.State,
		"acknowledgementState":       acknowledgementState,
		"linkedPurchaseToken":        subscription.LinkedToken,
		"externalAccountIdentifiers": respond.Object{"obfuscatedExternalAccountId": subscription.AccountID},
		"lineItems":                  []respond.Object{lineItem},
	})
}

func (f *Fake) acknowledgeSubscription(writer http.ResponseWriter, request *http.Request) {
	token, hasAction := strings.CutSuffix(request.PathValue("token"), ":acknowledge")
	subscription, isFound := f.findSubscription(writer, request, token)
	if !isFound {
		return
	}
	if !hasAction || request.PathValue("productId") != subscription.ProductID {
		writeError(writer, http.StatusBadRequest)
		return
	}
	subscription.IsAcknowledged = true
	f.SetSubscription(token, subscription)
	writer.WriteHeader(http.StatusNoContent)
}

// findSubscription writes the error response when it returns false.
func (f *Fake) findSubscription(writer http.ResponseWriter, request *http.Request, token string) (Subscription, bool) {
	subscription := f.GetSubscription(token)
	switch {
	case request.Header.Get("Authorization") != "Bearer "+accessToken:
		writeError(writer, http.StatusUnauthorized)
	case subscription.State == "":
		writeError(writer, http.StatusBadRequest)
	default:
		return subscription, true
	}
	return Subscription{}, false
}

func writeError(writer http.ResponseWriter, status int) {
	respond.WithJSON(
		writer,
		status,
		respond.Object{"error": respond.Object{"code": status, "message": http.StatusText(status)}},
	)
}
