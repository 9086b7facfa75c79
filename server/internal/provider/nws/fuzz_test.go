package nws

import "testing"

func FuzzParseInterval(f *testing.F) {
	f.Add("2027-05-01T12:00:00+00:00/P1DT6H")
	f.Fuzz(func(t *testing.T, text string) {
		if start, end, ok := parseInterval(text); ok && end.Before(start) {
			t.Errorf("parseInterval(%q): end %s precedes start %s", text, end, start)
		}
	})
}

func FuzzParseWindSpeed(f *testing.F) {
	f.Add("3 to 10 mph")
	f.Fuzz(func(t *testing.T, text string) {
		if speed := parseWindSpeed(text); speed != nil && !(*speed >= 0) {
			t.Errorf("parseWindSpeed(%q): expected a speed of 0 or more, actual %v", text, *speed)
		}
	})
}
