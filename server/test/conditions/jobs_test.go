package conditions_test

import (
	"testing"
	"time"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// refreshAndCount runs the refresh job, and returns how many waters' gauges it read.
func refreshAndCount(t *testing.T, server *apitest.Server) int {
	t.Helper()
	startRecording(server)
	expect.NoError(t, server.Conditions.RefreshSnapshots(t.Context(), conditions.RefreshArgs{}))
	return server.USGS.CountRequests("latest-continuous")
}

func addLiveTournament(server *apitest.Server, waterID string) {
	now := server.Clock.Now()
	server.Exec(
		`INSERT INTO tournaments (id, water_id, name, date, start_at, end_at, format, max_fish, big_fish_bonus, rules_text, state, updated_at)
		VALUES (gen_random_uuid(), $1, 'Open', current_date, $2, $3, 'totalWeight', 5, 5, '', 'published', $2)`,
		waterID,
		now.Add(-time.Hour),
		now.Add(time.Hour),
	)
}

func TestRefreshFollowsViews(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name          string
		viewAge       time.Duration
		expectedCount int
	}{
		{"a snapshot that outlasts the next run is left", 9 * time.Minute, 0},
		{"a snapshot about to expire is renewed", 11 * time.Minute, 1},
		{"a water not viewed lately is left", 3 * time.Hour, 0},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			server := startWithDemoWaters(t)
			getWater(server, demodata.GuntersvilleID)
			server.Clock.Advance(testCase.viewAge)

			expect.Equal(t, testCase.expectedCount, refreshAndCount(t, server))
		})
	}
}

func TestRefreshLimitGoesToLiveTournamentsFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(
		t,
		apitest.Options{Environment: map[string]string{"CONDITIONS_REFRESH_LIMIT": "1"}},
	)
	server.ImportWaters()
	getWeather(server, demodata.GuntersvilleID)
	addLiveTournament(server, demodata.PotomacReachID)

	expect.Equal(t, 1, refreshAndCount(t, server))
	expect.Equal(t, 1, server.USGS.CountRequests("monitoring_location_id=USGS-01646500"))
}

func TestPurgeKeepsOnlyRecentSnapshots(t *testing.T) {
	t.Parallel()
	server := startWithDemoWaters(t)
	getTides(server, demodata.ChesapeakeBayID)
	server.Clock.Advance(15 * 24 * time.Hour)
	getTides(server, demodata.TampaBayID)

	expect.NoError(t, server.Conditions.PurgeSnapshots(t.Context(), conditions.PurgeArgs{}))

	expect.Equal(t, 1, server.CountRows("conditions_snapshots"))
}
