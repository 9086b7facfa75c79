// Package nws reads forecasts, station observations and alerts from api.weather.gov.
package nws

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"path"
	"strconv"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider"
)

// Config holds the NWS settings.
type Config struct {
	BaseURL string `env:"NWS_BASE_URL" envDefault:"https://api.weather.gov"`
	// UserAgent must name the application and should hold a contact address.
	UserAgent string `env:"NWS_USER_AGENT" envDefault:"Weighpoint"`
}

// Client calls the NWS API. It is safe for concurrent use.
type Client struct {
	baseURL   string
	requester *provider.Requester
}

// NewClient returns a Client for config.BaseURL.
func NewClient(config Config, clock clockwork.Clock) *Client {
	return &Client{
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		requester: provider.NewRequester(provider.RequesterConfig{
			Header:       http.Header{"User-Agent": {config.UserAgent}, "Accept": {"application/geo+json"}},
			DefaultPause: 5 * time.Second,
			Clock:        clock,
		}),
	}
}

// problemError is an error response. It omits the detail text, which repeats the coordinates.
type problemError struct {
	status      int
	problemType string // The last segment of the type URL: "InvalidPoint".
}

func (e *problemError) Error() string {
	return fmt.Sprintf("status %d, type %q", e.status, e.problemType)
}

func hasProblemType(err error, problemType string) bool {
	problem, ok := errors.AsType[*problemError](err)
	return ok && problem.problemType == problemType
}

func (c *Client) getJSON(ctx context.Context, requestPath string, target any) error {
	response, err := c.requester.Get(ctx, c.baseURL+requestPath)
	if err != nil {
		return err
	}
	if response.Status != http.StatusOK {
		var problem struct {
			Type string `json:"type"`
		}
		_ = json.Unmarshal(response.Body, &problem) // A proxy's error page is not JSON; the status suffices.
		return &problemError{status: response.Status, problemType: path.Base(problem.Type)}
	}
	if err := json.Unmarshal(response.Body, target); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

// listFeatures returns the properties of each feature of a GeoJSON collection.
func listFeatures[Properties any](ctx context.Context, c *Client, requestPath string) ([]Properties, error) {
	var body struct {
		Features []struct {
			Properties Properties `json:"properties"`
		} `json:"features"`
	}
	if err := c.getJSON(ctx, requestPath, &body); err != nil {
		return nil, err
	}
	if body.Features == nil {
		return nil, errors.New("response has no features array")
	}
	properties := make([]Properties, len(body.Features))
	for index, feature := range body.Features {
		properties[index] = feature.Properties
	}
	return properties, nil
}

// formatPoint writes at most four decimals and no trailing zeros; anything else is redirected.
func formatPoint(lat, lon float64) string {
	formatDegrees := func(degrees float64) string {
		return strconv.FormatFloat(math.Round(degrees*1e4)/1e4, 'f', -1, 64)
	}
	return formatDegrees(lat) + "," + formatDegrees(lon)
}
