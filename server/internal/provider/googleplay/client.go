// Package googleplay reads and acknowledges subscriptions through the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"weighpoint/server/internal/provider"
)

const (
	publisherScope = "https://www.googleapis.com/auth/androidpublisher"
	// A receipt takes up to three calls, and the app waits 10 seconds.
	requestTimeout = 3 * time.Second
	maxBodyBytes   = 1 << 20
)

// ErrUnknownToken reports a purchase token that Google never issued for this app, or has forgotten.
var ErrUnknownToken = errors.New("purchase token is unknown to Google Play")

// Config holds the Google Play settings.
type Config struct {
	// ServiceAccountKey is the content of the service account's JSON key file. Empty disables the store.
	ServiceAccountKey string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_KEY"`
	PackageName       string `env:"ANDROID_PACKAGE_NAME"            envDefault:"com.weighpoint.app"`
	BaseURL           string `env:"GOOGLE_PLAY_BASE_URL"            envDefault:"https://androidpublisher.googleapis.com"`
}

// Client calls the API. It is safe for concurrent use.
type Client struct {
	purchasesURL string
	httpClient   *http.Client
}

// NewClient returns a Client that signs in as config's service account.
func NewClient(config Config) (*Client, error) {
	var key struct {
		Email      string `json:"client_email"`
		PrivateKey string `json:"private_key"`
		TokenURL   string `json:"token_uri"`
	}
	if err := json.Unmarshal(
		[]byte(config.ServiceAccountKey),
		&key,
	); err != nil || key.Email == "" || key.PrivateKey == "" ||
		key.TokenURL == "" {
		return nil, errors.New(
			"GOOGLE_PLAY_SERVICE_ACCOUNT_KEY must be JSON with client_email, private_key and token_uri",
		)
	}
	credentials := jwt.Config{
		Email:      key.Email,
		PrivateKey: []byte(key.PrivateKey),
		TokenURL:   key.TokenURL,
		Scopes:     []string{publisherScope},
	}
	httpClient := credentials.Client(
		context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout}),
	)
	httpClient.Timeout = requestTimeout
	return &Client{
		purchasesURL: strings.TrimSuffix(
			config.BaseURL,
			"/",
		) + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		httpClient: httpClient,
	}, nil
}

// AcknowledgeSubscription confirms delivery. Google refunds a purchase left unacknowledged for three days.
func (c *Client) AcknowledgeSubscription(ctx context.Context, productID, token string) error {
	path := "/subscriptions/" + url.PathEscape(productID) + "/tokens/" + url.PathEscape(token) + ":acknowledge"
	if _, err := c.send(ctx, http.MethodPost, path, strings.NewReader("{}")); err != nil {
		return fmt.Errorf("acknowledge Google Play subscription: %w", err)
	}
	return nil
}

// send returns the body of a successful response. Its errors omit the URL, which holds the token.
func (c *Client) send(ctx context.Context, method, path string, body io.Reader) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, body)
	if err != nil {
		return nil, provider.RemoveURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, provider.RemoveURL(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return io.ReadAll(io.LimitReader(response.Body, maxBodyBytes))
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, ErrUnknownToken
	}
	return nil, fmt.Errorf("status %d", response.StatusCode)
}
