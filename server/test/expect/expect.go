// Package expect holds the assertions that unit tests and API tests share.
package expect

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Equal fails the test with a diff unless the values are equal.
func Equal[Value any](t testing.TB, expected, actual Value, options ...cmp.Option) {
	t.Helper()
	if diff := cmp.Diff(expected, actual, options...); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

// NoError ends the test if err is not nil.
func NoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

// WaitUntil polls condition and ends the test if it stays false until the timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	timeout := time.After(waitTimeout)
	ticks := time.Tick(pollInterval)
	for !condition() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}
