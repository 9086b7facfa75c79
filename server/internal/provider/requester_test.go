package provider_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider"
	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/test/expect"
)

func createRequester(clock clockwork.Clock) *provider.Requester {
	return provider.NewRequester(
		provider.RequesterConfig{Header: http.Header{}, DefaultPause: time.Minute, Clock: clock},
	)
}

func TestServerErrorIsRetriedOnce(t *testing.T) {
	server := providertest.Start(t, providertest.Response{Status: http.StatusBadGateway})

	_, err := createRequester(clockwork.NewFakeClock()).Get(t.Context(), server.URL)

	expect.Equal(t, true, err != nil)
	expect.Equal(t, 2, len(server.ListRequests()))
}

func TestRateLimitPausesRequestsForRetryAfter(t *testing.T) {
	for _, testCase := range []struct {
		name        string
		elapsed     time.Duration
		expectedErr error
	}{
		{"before it ends", 299 * time.Second, provider.ErrRateLimited},
		{"after it ends", 300 * time.Second, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			refusal := providertest.Response{
				Status: http.StatusTooManyRequests,
				Header: http.Header{"Retry-After": {"300"}},
			}
			server := providertest.Start(t, refusal, providertest.Response{})
			clock := clockwork.NewFakeClock()
			requester := createRequester(clock)
			_, _ = requester.Get(t.Context(), server.URL)

			clock.Advance(testCase.elapsed)
			_, err := requester.Get(t.Context(), server.URL)

			if !errors.Is(err, testCase.expectedErr) {
				t.Errorf("error: expected %v, actual %v", testCase.expectedErr, err)
			}
		})
	}
}

func TestRedirectToAnotherHostIsNotFollowed(t *testing.T) {
	otherHost := providertest.Start(t, providertest.Response{})
	server := providertest.Start(
		t,
		providertest.Response{Status: http.StatusFound, Header: http.Header{"Location": {otherHost.URL}}},
	)

	_, _ = createRequester(clockwork.NewFakeClock()).Get(t.Context(), server.URL)

	expect.Equal(t, 0, len(otherHost.ListRequests()))
}

func TestErrorOmitsCoordinates(t *testing.T) {
	server := providertest.Start(t, providertest.Response{})
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := createRequester(clockwork.NewFakeClock()).Get(ctx, server.URL+"/points/34.54,-86.12")

	expect.Equal(t, false, strings.Contains(err.Error(), "34.54"))
}

func TestParseNumberRejectsWhatJSONCannotHold(t *testing.T) {
	for _, text := range []string{"", "NaN", "Inf", "1e999", "Ice"} {
		expect.Equal(t, nil, provider.ParseNumber(text))
	}
}
