package logbook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/logbook/insight"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/weight"
)

// GetSummary returns the totals of a logbook.
func (s *Service) GetSummary(ctx context.Context, ownerID uuid.UUID) (contract.LogbookSummary, error) {
	row, err := s.queries.GetLogbookSummary(ctx, ownerID)
	if err != nil {
		return contract.LogbookSummary{}, fmt.Errorf("get logbook summary: %w", err)
	}
	summary := contract.LogbookSummary{TripCount: int(row.TripCount), CatchCount: int(row.CatchCount)}
	if row.BestWeight > 0 {
		summary.BestWeightLb = new(weight.Weight(row.BestWeight).Pounds())
	}
	return summary, nil
}

// GetInsights returns statistics over the trips and catches that filter admits.
func (s *Service) GetInsights(
	ctx context.Context,
	ownerID uuid.UUID,
	filter insight.Filter,
) (contract.Insights, error) {
	var trips []insight.Trip
	var catchesByTrip map[uuid.UUID][]insight.Catch
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		trips, err = s.loadInsightTrips(ctx, ownerID)
		return err
	})
	group.Go(func() (err error) {
		catchesByTrip, err = s.loadInsightCatches(ctx, ownerID)
		return err
	})
	if err := group.Wait(); err != nil {
		return contract.Insights{}, err
	}

	for index := range trips {
		trips[index].Catches = catchesByTrip[trips[index].ID]
	}
	return insight.Compute(trips, filter), nil
}

func (s *Service) loadInsightTrips(ctx context.Context, ownerID uuid.UUID) ([]insight.Trip, error) {
	rows, err := s.queries.ListInsightTrips(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("list trips for insights: %w", err)
	}
	locations := map[string]*time.Location{}
	trips := make([]insight.Trip, len(rows))
	for index, row := range rows {
		if locations[row.TimeZone] == nil {
			if locations[row.TimeZone], err = time.LoadLocation(row.TimeZone); err != nil {
				return nil, fmt.Errorf("load time zone of trip %s: %w", row.ID, err)
			}
		}
		conditions := insight.Conditions{
			PressureTrend: row.PressureTrend,
			MoonPhase:     row.MoonPhase,
			WaterTempF:    row.WaterTempF,
			Solunar:       joinSolunarWindows(row),
		}
		trips[index] = insight.Trip{
			ID:         row.ID,
			Start:      row.StartAt,
			End:        row.EndAt,
			Location:   locations[row.TimeZone],
			Conditions: conditions,
		}
	}
	return trips, nil
}

// splitSolunarWindows returns the values of the solunar columns of trips. conditions may be nil.
func splitSolunarWindows(conditions *contract.TripConditions) (kinds []string, starts, ends []int64) {
	if conditions == nil {
		return nil, nil, nil
	}
	for _, window := range conditions.Solunar {
		kinds = append(kinds, string(window.Kind))
		starts = append(starts, window.Start.Unix())
		ends = append(ends, window.End.Unix())
	}
	return kinds, starts, ends
}

func joinSolunarWindows(row db.ListInsightTripsRow) []contract.TripSolunarWindow {
	windows := make([]contract.TripSolunarWindow, len(row.SolunarKinds))
	for index, kind := range row.SolunarKinds {
		windows[index] = contract.TripSolunarWindow{
			Kind:  contract.SolunarKind(kind),
			Start: time.Unix(row.SolunarStarts[index], 0),
			End:   time.Unix(row.SolunarEnds[index], 0),
		}
	}
	return windows
}

func (s *Service) loadInsightCatches(ctx context.Context, ownerID uuid.UUID) (map[uuid.UUID][]insight.Catch, error) {
	rows, err := s.queries.ListInsightCatches(ctx, ownerID)
	if err != nil {
		return nil, fmt.Errorf("list catches for insights: %w", err)
	}
	catchesByTrip := make(map[uuid.UUID][]insight.Catch, len(rows))
	for _, row := range rows {
		catches := make([]insight.Catch, len(row.Species))
		for index, species := range row.Species {
			catches[index] = insight.Catch{
				Species:  species,
				Weight:   weight.Weight(row.Weights[index]),
				CaughtAt: time.Unix(row.UnixTimes[index], 0).UTC(),
				Bait:     row.Baits[index],
			}
		}
		catchesByTrip[row.TripID] = catches
	}
	return catchesByTrip, nil
}

// ListCommunitySpecies returns the 10 species shared most at a water in the past 12 months.
func (s *Service) ListCommunitySpecies(ctx context.Context, waterID string) ([]contract.CommunitySpecies, error) {
	isKnown, err := s.queries.IsWaterKnown(ctx, waterID)
	if err != nil {
		return nil, fmt.Errorf("look up water: %w", err)
	}
	if !isKnown {
		return nil, problem.NotFound("We don't know this water.")
	}
	rows, err := s.queries.ListCommunitySpecies(
		ctx,
		db.ListCommunitySpeciesParams{WaterID: waterID, Since: s.clock.Now().AddDate(-1, 0, 0)},
	)
	if err != nil {
		return nil, fmt.Errorf("list community species: %w", err)
	}
	species := make([]contract.CommunitySpecies, len(rows))
	for index, row := range rows {
		species[index] = contract.CommunitySpecies{Name: row.Name, CatchCount: int(row.CatchCount)}
	}
	return species, nil
}
