package conditions

import (
	"context"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/usgs"
)

const (
	levelHistoryMaxAge  = time.Hour
	levelHistoryLength  = 7 * 24 * time.Hour
	levelTrendInterval  = 6 * time.Hour
	levelTrendTolerance = 90 * time.Minute
	steadyLevelLimitFt  = 0.05
)

// addLevelHistory adds the past week of the series that supplied level, and the trend.
func (s *Service) addLevelHistory(ctx context.Context, water *contract.WaterConditions, level usgs.Reading) error {
	snapshot, err := resource[[]contract.LevelSample]{
		kind:   "levelHistory",
		key:    level.SeriesID,
		maxAge: levelHistoryMaxAge,
		fetch: func(ctx context.Context) ([]contract.LevelSample, error) {
			now := s.clock.Now()
			readings, err := s.providers.USGS.ListSeriesReadings(ctx, level.SeriesID, now.Add(-levelHistoryLength), now)
			return sampleHourly(readings), err
		},
	}.load(ctx, s.cache)
	if err != nil {
		return err
	}

	water.LevelHistory = appendSample(snapshot.value, level)
	getTime := func(sample contract.LevelSample) time.Time { return sample.Time }
	earlier, isFound := findClosest(
		water.LevelHistory,
		getTime,
		level.Time.Add(-levelTrendInterval),
		levelTrendTolerance,
	)
	if isFound && level.Value != nil {
		water.LevelTrend = new(classifyTrend(*level.Value-earlier.LevelFt, steadyLevelLimitFt))
	}
	return nil
}

// sampleHourly keeps the last value of each hour. The readings are oldest first.
func sampleHourly(readings []usgs.Reading) []contract.LevelSample {
	samples := []contract.LevelSample{}
	for _, reading := range readings {
		samples = appendSample(samples, reading)
	}
	return samples
}

// appendSample adds reading to the end of samples, in place of an earlier sample of the same hour.
func appendSample(samples []contract.LevelSample, reading usgs.Reading) []contract.LevelSample {
	if reading.Value == nil {
		return samples
	}
	if count := len(samples); count > 0 {
		lastTime := samples[count-1].Time
		if reading.Time.Before(lastTime) {
			return samples
		}
		if reading.Time.Truncate(time.Hour).Equal(lastTime.Truncate(time.Hour)) {
			samples = samples[:count-1]
		}
	}
	return append(samples, contract.LevelSample{Time: reading.Time, LevelFt: *reading.Value})
}
