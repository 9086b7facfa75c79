// Package usgs reads gauges and their readings from the USGS Water Data OGC API, version 1.
package usgs

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider"
)

const (
	pageSize     = "50000" // The service's maximum; its default is 10.
	maxPageCount = 10
	// Below this share of the hourly quota, the remainder is reserved for interactive requests.
	reservedQuotaShare = 0.25
	lowQuotaDuration   = 15 * time.Minute
)

// Config holds the USGS settings.
type Config struct {
	BaseURL string `env:"USGS_BASE_URL" envDefault:"https://api.waterdata.usgs.gov/ogcapi/v1"`
	APIKey  string `env:"USGS_API_KEY"`
}

// Client calls the USGS API. It is safe for concurrent use.
type Client struct {
	baseURL       string
	clock         clockwork.Clock
	requester     *provider.Requester
	lowQuotaUntil atomic.Int64 // Unix seconds
}

// NewClient returns a Client for config.BaseURL.
func NewClient(config Config, clock clockwork.Clock) *Client {
	header := http.Header{}
	if config.APIKey != "" {
		header.Set("X-Api-Key", config.APIKey)
	}
	return &Client{
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		clock:   clock,
		requester: provider.NewRequester(
			provider.RequesterConfig{Header: header, DefaultPause: 5 * time.Minute, Clock: clock},
		),
	}
}

// HasSpareQuota reports whether background work may use the hourly quota.
func (c *Client) HasSpareQuota() bool {
	return c.clock.Now().Unix() >= c.lowQuotaUntil.Load()
}

type feature[Properties any] struct {
	Properties Properties `json:"properties"`
	Geometry   *struct {
		Coordinates [2]float64 `json:"coordinates"` // longitude, latitude
	} `json:"geometry"`
}

type link struct {
	Rel  string `json:"rel"`
	Href string `json:"href"`
}

// listFeatures reads every page of a collection.
func listFeatures[Properties any](
	ctx context.Context,
	c *Client,
	collection string,
	query url.Values,
) ([]feature[Properties], error) {
	query.Set("f", "json")
	query.Set("limit", pageSize)

	var features []feature[Properties]
	for range maxPageCount {
		var page struct {
			Features []feature[Properties] `json:"features"`
			Links    []link                `json:"links"`
		}
		if err := c.getJSON(ctx, "/collections/"+collection+"/items?"+query.Encode(), &page); err != nil {
			return nil, err
		}
		if page.Features == nil {
			return nil, errors.New("response has no features array")
		}
		features = append(features, page.Features...)

		cursor := findNextCursor(page.Links)
		if cursor == "" {
			return features, nil
		}
		query.Set("cursor", cursor)
	}
	return nil, fmt.Errorf("response exceeds %d pages", maxPageCount)
}

// findNextCursor returns "" on the last page. A full last page has a next link with an offset and
// no cursor, and following that link repeats earlier pages without end.
func findNextCursor(links []link) string {
	for _, link := range links {
		if nextURL, err := url.Parse(link.Href); err == nil && link.Rel == "next" {
			return nextURL.Query().Get("cursor")
		}
	}
	return ""
}

func (c *Client) getJSON(ctx context.Context, path string, target any) error {
	response, err := c.requester.Get(ctx, c.baseURL+path)
	if err != nil {
		return err
	}
	c.recordQuota(response.Header)
	if response.Status != http.StatusOK {
		return fmt.Errorf("status %d, code %q", response.Status, readErrorCode(response.Body))
	}
	if err := json.Unmarshal(response.Body, target); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

func (c *Client) recordQuota(header http.Header) {
	limit, limitErr := strconv.ParseFloat(header.Get("X-RateLimit-Limit"), 64)
	remaining, remainingErr := strconv.ParseFloat(header.Get("X-RateLimit-Remaining"), 64)
	if limitErr == nil && remainingErr == nil && remaining < limit*reservedQuotaShare {
		c.lowQuotaUntil.Store(c.clock.Now().Add(lowQuotaDuration).Unix())
	}
}

// readErrorCode accepts both error envelopes: the service's and its gateway's.
func readErrorCode(body []byte) string {
	var envelope struct {
		Code  string `json:"code"`
		Error struct {
			Code string `json:"code"`
		} `json:"error"`
	}
	if err := json.Unmarshal(body, &envelope); err != nil {
		return ""
	}
	return cmp.Or(envelope.Code, envelope.Error.Code)
}
