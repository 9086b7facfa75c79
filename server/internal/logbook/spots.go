package logbook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
)

// The list is not paged, because the map shows all of it; this keeps it inside one entry of the phone's storage.
const maxSpotCount = 2_000

// ListSpots returns every spot by name.
func (s *Service) ListSpots(ctx context.Context, ownerID uuid.UUID) ([]contract.Spot, error) {
	return readSpots(ctx, s.queries, db.ListSpotsParams{OwnerID: ownerID})
}

// SaveSpot stores input unless the stored spot has a later version, and returns the spot that won.
func (s *Service) SaveSpot(ctx context.Context, ownerID uuid.UUID, input contract.SpotInput) (contract.Spot, error) {
	if input.Name = normalizeText(input.Name); input.Name == "" {
		return contract.Spot{}, problem.Invalid("name", "Give this spot a name.")
	}
	var spot contract.Spot
	err := s.withLockedLogbook(ctx, ownerID, func(w writer) error {
		if err := w.mergeSpot(ctx, input); err != nil {
			return err
		}
		spots, err := readSpots(ctx, w.queries, db.ListSpotsParams{OwnerID: ownerID, ID: &input.ID})
		if err != nil {
			return err
		}
		if len(spots) == 0 {
			// Another user inserted the same id after it was checked.
			return newNotFoundError(spotKind)
		}
		spot = spots[0]
		return nil
	})
	return spot, err
}

// DeleteSpot deletes a spot and keeps its trips. A nil deletedAt means now.
func (s *Service) DeleteSpot(ctx context.Context, ownerID, id uuid.UUID, deletedAt *time.Time) error {
	return s.withLockedLogbook(ctx, ownerID, func(w writer) error {
		if err := w.recordDeletion(ctx, record{spotKind, id}, deletedAt); err != nil {
			return err
		}
		if err := w.queries.DeleteSpot(ctx, db.DeleteSpotParams{ID: id, OwnerID: ownerID}); err != nil {
			return fmt.Errorf("delete spot: %w", err)
		}
		return nil
	})
}

func (w writer) mergeSpot(ctx context.Context, input contract.SpotInput) error {
	version := devicetime.Clamp(input.UpdatedAt, w.now)
	if err := w.checkEdit(ctx, record{spotKind, input.ID}, version); err != nil {
		return err
	}
	if err := w.checkWater(ctx, input.WaterID); err != nil {
		return err
	}
	err := w.queries.UpsertSpot(ctx, db.UpsertSpotParams{
		ID:        input.ID,
		OwnerID:   w.ownerID,
		WaterID:   input.WaterID,
		Name:      input.Name,
		Lat:       input.Lat,
		Lon:       input.Lon,
		CreatedAt: w.now,
		UpdatedAt: version,
	})
	if err != nil {
		return fmt.Errorf("upsert spot: %w", err)
	}
	spotCount, err := w.queries.CountSpots(ctx, w.ownerID)
	if err != nil {
		return fmt.Errorf("count spots: %w", err)
	}
	if spotCount > maxSpotCount {
		return problem.Invalid("id", "You can save at most 2,000 spots. Delete one first.")
	}
	return nil
}

func readSpots(ctx context.Context, queries *db.Queries, filter db.ListSpotsParams) ([]contract.Spot, error) {
	rows, err := queries.ListSpots(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list spots: %w", err)
	}
	spots := make([]contract.Spot, len(rows))
	for index, row := range rows {
		spots[index] = contract.Spot{
			ID:         row.Spot.ID,
			Name:       row.Spot.Name,
			Lat:        row.Spot.Lat,
			Lon:        row.Spot.Lon,
			WaterID:    row.Spot.WaterID,
			WaterName:  row.WaterName,
			TripCount:  int(row.TripCount),
			CatchCount: int(row.CatchCount),
			CreatedAt:  row.Spot.CreatedAt,
			UpdatedAt:  row.Spot.UpdatedAt,
		}
	}
	return spots, nil
}
