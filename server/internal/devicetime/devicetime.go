// Package devicetime makes the times that phones send comparable.
package devicetime

import "time"

// Clamp keeps a phone whose clock is ahead from winning over every later edit. The result is in microseconds, as
// PostgreSQL stores it, so that it equals its stored copy.
func Clamp(deviceTime, now time.Time) time.Time {
	switch epoch := time.Unix(0, 0); {
	case deviceTime.After(now):
		deviceTime = now
	case deviceTime.Before(epoch):
		// A year before 0 in UTC could be stored but not encoded as JSON.
		deviceTime = epoch
	}
	return deviceTime.UTC().Truncate(time.Microsecond)
}
