// Package coops reads tide predictions and water temperatures from NOAA CO-OPS.
package coops

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider"
)

// errNoData reports a station that has no observations in the requested interval.
var errNoData = errors.New("station has no data")

// Config holds the CO-OPS settings.
type Config struct {
	BaseURL string `env:"COOPS_BASE_URL" envDefault:"https://api.tidesandcurrents.noaa.gov"`
}

// Client calls the CO-OPS API. It is safe for concurrent use.
type Client struct {
	baseURL   string
	requester *provider.Requester
}

// NewClient returns a Client for config.BaseURL.
func NewClient(config Config, clock clockwork.Clock) *Client {
	return &Client{
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		requester: provider.NewRequester(provider.RequesterConfig{
			Header:          http.Header{},
			RateLimitStatus: http.StatusForbidden,
			DefaultPause:    2 * time.Minute,
			Clock:           clock,
		}),
	}
}

// getJSON inspects the body at every status, because the service also reports errors with 200.
func (c *Client) getJSON(ctx context.Context, path string, target any) error {
	response, err := c.requester.Get(ctx, c.baseURL+path)
	if err != nil {
		return err
	}
	var envelope struct {
		Error *struct {
			Message string `json:"message"`
		} `json:"error"`
	}
	if err := json.Unmarshal(response.Body, &envelope); err != nil {
		return fmt.Errorf("decode response with status %d: %w", response.Status, err)
	}
	if envelope.Error != nil {
		message := strings.TrimSpace(envelope.Error.Message)
		if strings.HasPrefix(message, "No data was found") {
			return errNoData
		}
		return fmt.Errorf("status %d: %s", response.Status, message)
	}
	if response.Status != http.StatusOK {
		return fmt.Errorf("status %d", response.Status)
	}
	if err := json.Unmarshal(response.Body, target); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}
