// Package provider holds what the clients of external services share. Each subpackage is one
// service, and its wire format stays inside that subpackage.
package provider

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/jonboulle/clockwork"
)

const (
	// The largest response, the national gauge catalogue, is about 30 MB.
	maxBodyBytes   = 64 << 20
	maxRedirects   = 3
	requestTimeout = 5 * time.Minute
	retryDelay     = 250 * time.Millisecond
	maxPause       = time.Hour
)

// ErrRateLimited reports that the provider refused a request for exceeding its quota, or that the
// pause after such a refusal has not ended.
var ErrRateLimited = errors.New("provider rate limit exceeded")

// RequesterConfig describes one provider's HTTP conventions.
type RequesterConfig struct {
	// Header is sent with every request.
	Header http.Header
	// RateLimitStatus is a status that the provider uses in place of 429. Optional.
	RateLimitStatus int
	// DefaultPause applies when a rate limit response has no Retry-After header.
	DefaultPause time.Duration
	Clock        clockwork.Clock
}

// Requester sends GET requests to one provider. It retries a 5xx status once and sends nothing
// while rate limited. Its errors omit the URL, which can hold coordinates.
type Requester struct {
	config      RequesterConfig
	httpClient  *http.Client
	pausedUntil atomic.Int64 // Unix seconds
}

// Response is a fully read HTTP response with a status below 500.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewRequester returns a Requester for the provider that config describes.
func NewRequester(config RequesterConfig) *Requester {
	return &Requester{
		config:     config,
		httpClient: &http.Client{Timeout: requestTimeout, CheckRedirect: checkRedirect},
	}
}

// Get requests requestURL.
func (r *Requester) Get(ctx context.Context, requestURL string) (Response, error) {
	if r.config.Clock.Now().Unix() < r.pausedUntil.Load() {
		return Response{}, ErrRateLimited
	}
	attempt := func() (Response, error) {
		response, err := r.send(ctx, requestURL)
		switch {
		case err != nil:
			return Response{}, backoff.Permanent(err)
		case response.Status >= http.StatusInternalServerError:
			return Response{}, fmt.Errorf("status %d", response.Status)
		case response.Status == http.StatusTooManyRequests || response.Status == r.config.RateLimitStatus:
			r.pauseRequests(response.Header)
			return Response{}, backoff.Permanent(ErrRateLimited)
		}
		return response, nil
	}
	return backoff.Retry(
		ctx,
		attempt,
		backoff.WithMaxTries(2),
		backoff.WithBackOff(backoff.NewConstantBackOff(retryDelay)),
	)
}

func (r *Requester) send(ctx context.Context, requestURL string) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return Response{}, fmt.Errorf("build request: %w", RemoveURL(err))
	}
	request.Header = r.config.Header.Clone()
	response, err := r.httpClient.Do(request)
	if err != nil {
		return Response{}, fmt.Errorf("send request: %w", RemoveURL(err))
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxBodyBytes))
	if err != nil {
		return Response{}, fmt.Errorf("read response body: %w", err)
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}, nil
}

func (r *Requester) pauseRequests(header http.Header) {
	pause := r.config.DefaultPause
	if seconds, err := strconv.ParseUint(header.Get("Retry-After"), 10, 32); err == nil {
		pause = min(time.Duration(seconds)*time.Second, maxPause)
	}
	r.pausedUntil.Store(r.config.Clock.Now().Add(pause).Unix())
}

// checkRedirect keeps requests, and the API key in their headers, on the configured host.
func checkRedirect(request *http.Request, previous []*http.Request) error {
	if request.URL.Host != previous[0].URL.Host || len(previous) > maxRedirects {
		return http.ErrUseLastResponse
	}
	return nil
}

// RemoveURL strips the request URL from an http.Client error, so that the error can be logged.
func RemoveURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
