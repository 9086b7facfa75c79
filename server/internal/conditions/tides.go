package conditions

import (
	"context"
	"errors"
	"slices"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/coops"
)

const (
	day         = 24 * time.Hour
	tidesMaxAge = day
	tidesBefore = 2 * day
	tidesAfter  = 8 * day
	// Far more is stored than served, so that a snapshot stays complete through a long outage.
	storedTidesAfter = snapshotRetention + tidesAfter
)

func (s *Service) loadTides(ctx context.Context, subject subject) (*contract.TideConditions, error) {
	now := s.clock.Now().UTC()
	if subject.waterType == contract.WaterTypeLake {
		return &contract.TideConditions{FetchedAt: now, Events: []contract.TideEvent{}}, nil
	}
	snapshot, err := resource[contract.TideConditions]{
		kind:   "tides",
		key:    subject.formatStationKey(),
		maxAge: tidesMaxAge - subject.refreshMargin,
		fetch:  limitFetch(s.lookups, subject, contract.ConditionsBlockTides, s.fetchTides),
	}.load(ctx, s.cache)
	if err != nil {
		return nil, err
	}

	tides, target := &snapshot.value, subject.getTime(now)
	tides.FetchedAt, tides.IsFallback = snapshot.fetchedAt, snapshot.isFallback
	tides.Events = slices.DeleteFunc(tides.Events, func(event contract.TideEvent) bool {
		return event.Time.Before(target.Add(-tidesBefore)) || event.Time.After(target.Add(tidesAfter))
	})
	return tides, nil
}

// fetchTides tries the next station after a failure, because a few listed stations have no
// predictions at the usual datum.
func (s *Service) fetchTides(ctx context.Context, subject subject) (contract.TideConditions, error) {
	stations, err := s.listTideStations(ctx, subject)
	if err != nil {
		return contract.TideConditions{}, err
	}
	target := subject.getTime(s.clock.Now())
	var stationErrors []error
	for _, station := range stations {
		tides, err := s.providers.COOPS.ListTides(
			ctx,
			station.ID,
			target.Add(-tidesBefore),
			target.Add(storedTidesAfter),
		)
		if err == nil {
			return contract.TideConditions{Station: &station, Events: convertTides(tides)}, nil
		}
		stationErrors = append(stationErrors, err)
	}
	return contract.TideConditions{Events: []contract.TideEvent{}}, errors.Join(stationErrors...)
}

func convertTides(tides []coops.Tide) []contract.TideEvent {
	events := make([]contract.TideEvent, len(tides))
	for index, tide := range tides {
		events[index] = contract.TideEvent{Time: tide.Time, Type: contract.TideTypeL, HeightFt: tide.HeightFt}
		if tide.IsHigh {
			events[index].Type = contract.TideTypeH
		}
	}
	return events
}
