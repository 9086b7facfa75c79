package logbook

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
)

// SaveTrip merges input into the stored trip, where the later version wins for the trip and for each catch.
func (s *Service) SaveTrip(ctx context.Context, ownerID uuid.UUID, input contract.TripInput) (contract.Trip, error) {
	if err := validateTrip(input, s.clock.Now()); err != nil {
		return contract.Trip{}, err
	}
	var trip contract.Trip
	err := s.withLockedLogbook(ctx, ownerID, func(w writer) (err error) {
		if err := w.mergeTrip(ctx, input); err != nil {
			return err
		}
		if trip, err = readTrip(ctx, w.queries, ownerID, input.ID); err != nil {
			return err
		}
		if len(trip.Catches) > maxCatchesPerTrip {
			return problem.Invalid("catches", fmt.Sprintf("A trip can hold at most %d catches.", maxCatchesPerTrip))
		}
		return nil
	})
	return trip, err
}

// DeleteTrip deletes a trip and its catches. A nil deletedAt means now.
func (s *Service) DeleteTrip(ctx context.Context, ownerID, id uuid.UUID, deletedAt *time.Time) error {
	return s.withLockedLogbook(ctx, ownerID, func(w writer) error {
		if err := w.recordDeletion(ctx, record{tripKind, id}, deletedAt); err != nil {
			return err
		}
		if err := w.queries.DeleteTrip(ctx, db.DeleteTripParams{ID: id, OwnerID: ownerID}); err != nil {
			return fmt.Errorf("delete trip: %w", err)
		}
		return nil
	})
}

func (w writer) mergeTrip(ctx context.Context, input contract.TripInput) error {
	if err := w.checkEdit(
		ctx,
		record{tripKind, input.ID},
		devicetime.Clamp(getLatestVersion(input), w.now),
	); err != nil {
		return err
	}
	if err := w.checkWater(ctx, input.WaterID); err != nil {
		return err
	}
	if err := w.upsertTrip(ctx, input); err != nil {
		return err
	}
	if err := w.mergeCatches(ctx, input.ID, input.Catches); err != nil {
		return err
	}
	if err := w.deleteCatches(ctx, input.ID, input.DeletedCatches); err != nil {
		return err
	}
	if err := w.queries.CopyTripFieldsToCatches(ctx, input.ID); err != nil {
		return fmt.Errorf("copy trip fields to catches: %w", err)
	}
	return nil
}

func getLatestVersion(input contract.TripInput) time.Time {
	latest := input.UpdatedAt
	for _, catch := range input.Catches {
		if catch.UpdatedAt.After(latest) {
			latest = catch.UpdatedAt
		}
	}
	return latest
}

func (w writer) upsertTrip(ctx context.Context, input contract.TripInput) (err error) {
	var conditions []byte
	if input.Conditions != nil {
		if conditions, err = json.Marshal(input.Conditions); err != nil {
			return fmt.Errorf("encode conditions: %w", err)
		}
	}
	solunarKinds, solunarStarts, solunarEnds := splitSolunarWindows(input.Conditions)
	err = w.queries.UpsertTrip(ctx, db.UpsertTripParams{
		ID:            input.ID,
		OwnerID:       w.ownerID,
		SpotID:        input.SpotID,
		WaterID:       input.WaterID,
		Lat:           input.Lat,
		Lon:           input.Lon,
		StartAt:       input.Start,
		EndAt:         input.End,
		TimeZone:      input.TimeZone,
		Conditions:    conditions,
		SolunarKinds:  solunarKinds,
		SolunarStarts: solunarStarts,
		SolunarEnds:   solunarEnds,
		Notes:         input.Notes,
		CreatedAt:     w.now,
		UpdatedAt:     devicetime.Clamp(input.UpdatedAt, w.now),
	})
	if err != nil {
		return fmt.Errorf("upsert trip: %w", err)
	}
	return nil
}
