package logbook

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/pagination"
	"weighpoint/server/internal/weight"
)

// Bounds a response, and keeps a page well inside one entry of the phone's storage.
const maxCatchesPerPage = 1_000

type tripSortKey struct {
	Start time.Time
	ID    uuid.UUID
}

// GetTrip returns one trip with its catches.
func (s *Service) GetTrip(ctx context.Context, ownerID, id uuid.UUID) (contract.Trip, error) {
	return readTrip(ctx, s.queries, ownerID, id)
}

// ListTrips returns a page of trips with their catches, newest first.
func (s *Service) ListTrips(
	ctx context.Context,
	ownerID uuid.UUID,
	cursor *string,
	limit *int,
) (contract.TripPage, error) {
	page, err := pagination.ParsePage[tripSortKey](cursor, limit)
	if err != nil {
		return contract.TripPage{}, err
	}
	before := tripSortKey{Start: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	if page.After != nil {
		before = *page.After
	}
	rows, err := s.queries.ListTrips(ctx, db.ListTripsParams{
		OwnerID: ownerID, BeforeStart: before.Start, BeforeID: before.ID, RowLimit: page.QueryLimit(),
	})
	if err != nil {
		return contract.TripPage{}, fmt.Errorf("list trips: %w", err)
	}

	page.Size = min(page.Size, countTripsWithinCatchLimit(rows))
	rows, nextCursor, err := pagination.TrimRows(page, rows, func(row db.ListTripsRow) tripSortKey {
		return tripSortKey{Start: row.Trip.StartAt, ID: row.Trip.ID}
	})
	if err != nil {
		return contract.TripPage{}, err
	}
	trips := make([]contract.Trip, len(rows))
	for index, row := range rows {
		if trips[index], err = convertTrip(row.Trip, row.SpotName, row.WaterName); err != nil {
			return contract.TripPage{}, err
		}
	}
	return contract.TripPage{Trips: trips, NextCursor: nextCursor}, loadCatches(ctx, s.queries, trips)
}

func countTripsWithinCatchLimit(rows []db.ListTripsRow) int {
	var catchCount int64
	for index, row := range rows {
		if catchCount += row.CatchCount; catchCount > maxCatchesPerPage {
			return max(index, 1)
		}
	}
	return len(rows)
}

func readTrip(ctx context.Context, queries *db.Queries, ownerID, id uuid.UUID) (contract.Trip, error) {
	row, err := queries.GetTrip(ctx, db.GetTripParams{ID: id, OwnerID: ownerID})
	if errors.Is(err, pgx.ErrNoRows) {
		return contract.Trip{}, newNotFoundError(tripKind)
	}
	if err != nil {
		return contract.Trip{}, fmt.Errorf("get trip: %w", err)
	}
	trip, err := convertTrip(row.Trip, row.SpotName, row.WaterName)
	if err != nil {
		return contract.Trip{}, err
	}
	trips := []contract.Trip{trip}
	err = loadCatches(ctx, queries, trips)
	return trips[0], err
}

// loadCatches fills in the Catches of each of trips.
func loadCatches(ctx context.Context, queries *db.Queries, trips []contract.Trip) error {
	ids := make([]uuid.UUID, len(trips))
	tripsByID := make(map[uuid.UUID]*contract.Trip, len(trips))
	for index := range trips {
		ids[index] = trips[index].ID
		tripsByID[ids[index]] = &trips[index]
	}
	rows, err := queries.ListTripCatches(ctx, ids)
	if err != nil {
		return fmt.Errorf("list catches: %w", err)
	}
	for _, row := range rows {
		trip := tripsByID[row.TripID]
		trip.Catches = append(trip.Catches, convertCatch(row))
	}
	return nil
}

func convertTrip(row db.Trip, spotName, waterName *string) (contract.Trip, error) {
	trip := contract.Trip{
		ID:        row.ID,
		SpotID:    row.SpotID,
		SpotName:  spotName,
		WaterID:   row.WaterID,
		WaterName: waterName,
		Lat:       row.Lat,
		Lon:       row.Lon,
		Start:     row.StartAt,
		End:       row.EndAt,
		TimeZone:  row.TimeZone,
		Notes:     row.Notes,
		Catches:   []contract.Catch{},
		CreatedAt: row.CreatedAt,
		UpdatedAt: row.UpdatedAt,
	}
	if row.Conditions != nil {
		if err := json.Unmarshal(row.Conditions, &trip.Conditions); err != nil {
			return contract.Trip{}, fmt.Errorf("decode conditions of trip %s: %w", row.ID, err)
		}
	}
	return trip, nil
}

func convertCatch(row db.Catch) contract.Catch {
	catch := contract.Catch{
		ID:         row.ID,
		Species:    row.Species,
		LengthIn:   row.LengthIn,
		CaughtAt:   row.CaughtAt,
		Bait:       row.Bait,
		PhotoID:    row.PhotoID,
		WaterTempF: row.WaterTempF,
		IsPublic:   row.IsPublic,
		UpdatedAt:  row.UpdatedAt,
	}
	if row.Weight != nil {
		catch.WeightLb = new(weight.Weight(*row.Weight).Pounds())
	}
	if row.PhotoID != nil {
		catch.PhotoURL = new(media.FormatURL(*row.PhotoID))
	}
	return catch
}
