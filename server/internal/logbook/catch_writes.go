package logbook

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/weight"
)

// mergeCatches stores those of catches that are neither older than their stored version nor deleted since.
func (w writer) mergeCatches(ctx context.Context, tripID uuid.UUID, catches []contract.CatchInput) error {
	indexes, err := w.selectWinningCatches(ctx, tripID, catches)
	if err != nil || len(indexes) == 0 {
		return err
	}
	if err := w.checkPhotos(ctx, catches, indexes); err != nil {
		return err
	}
	var rows []db.UpsertCatchesParams
	for _, index := range indexes {
		rows = append(rows, w.buildCatchRow(tripID, catches[index]))
	}
	if err := w.queries.UpsertCatches(ctx, rows).Close(); err != nil {
		return fmt.Errorf("upsert catches: %w", err)
	}
	return nil
}

// selectWinningCatches returns indexes into catches.
func (w writer) selectWinningCatches(
	ctx context.Context,
	tripID uuid.UUID,
	catches []contract.CatchInput,
) ([]int, error) {
	ids := make([]uuid.UUID, len(catches))
	for index, catch := range catches {
		ids[index] = catch.ID
	}
	storedRows, err := w.queries.ListCatchVersions(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list catch versions: %w", err)
	}
	storedVersions := make(map[uuid.UUID]time.Time, len(storedRows))
	for _, row := range storedRows {
		if row.TripID != tripID {
			return nil, problem.Invalid(
				formatCatchField(slices.Index(ids, row.ID), "id"),
				"This catch belongs to another trip.",
			)
		}
		storedVersions[row.ID] = row.UpdatedAt
	}
	deletionTimes, err := w.findDeletionTimes(ctx, ids)
	if err != nil {
		return nil, err
	}

	var indexes []int
	for index, catch := range catches {
		// An equal version wins over the stored one, because clamping can give two edits the same time.
		version := devicetime.Clamp(catch.UpdatedAt, w.now)
		if !version.Before(storedVersions[catch.ID]) && version.After(deletionTimes[catch.ID]) {
			indexes = append(indexes, index)
		}
	}
	return indexes, nil
}

// checkPhotos names every catch at indexes whose photo the owner has not uploaded. The app then uploads those.
func (w writer) checkPhotos(ctx context.Context, catches []contract.CatchInput, indexes []int) error {
	var photoIDs []uuid.UUID
	for _, index := range indexes {
		if photoID := catches[index].PhotoID; photoID != nil {
			photoIDs = append(photoIDs, *photoID)
		}
	}
	ownedIDs, err := w.queries.ListOwnedPhotoIDs(ctx, db.ListOwnedPhotoIDsParams{Ids: photoIDs, OwnerID: w.ownerID})
	if err != nil {
		return fmt.Errorf("list photos: %w", err)
	}

	var fields []contract.FieldError
	for _, index := range indexes {
		if photoID := catches[index].PhotoID; photoID != nil && !slices.Contains(ownedIDs, *photoID) {
			fields = append(fields, contract.FieldError{
				Field:   formatCatchField(index, "photoId"),
				Message: fmt.Sprintf("The photo of catch %d is missing. Add it again or remove it.", index+1),
			})
		}
	}
	if len(fields) > 0 {
		return problem.InvalidFields(fields)
	}
	return nil
}

func (w writer) buildCatchRow(tripID uuid.UUID, catch contract.CatchInput) db.UpsertCatchesParams {
	row := db.UpsertCatchesParams{
		ID:        catch.ID,
		TripID:    tripID,
		OwnerID:   w.ownerID,
		Species:   normalizeText(catch.Species),
		LengthIn:  catch.LengthIn,
		CaughtAt:  catch.CaughtAt,
		PhotoID:   catch.PhotoID,
		IsPublic:  catch.IsPublic,
		CreatedAt: w.now,
		UpdatedAt: devicetime.Clamp(catch.UpdatedAt, w.now),
	}
	if catch.WeightLb != nil {
		row.Weight = new(int64(weight.FromPounds(*catch.WeightLb)))
	}
	if catch.Bait != nil && normalizeText(*catch.Bait) != "" {
		row.Bait = new(normalizeText(*catch.Bait))
	}
	return row
}

// deleteCatches keeps a catch that was edited after its deletion.
func (w writer) deleteCatches(ctx context.Context, tripID uuid.UUID, deletions []contract.CatchDeletion) error {
	if len(deletions) == 0 {
		return nil
	}
	deletionTimes := make(map[uuid.UUID]time.Time, len(deletions))
	for _, deletion := range deletions {
		if deletion.DeletedAt.After(deletionTimes[deletion.ID]) {
			deletionTimes[deletion.ID] = deletion.DeletedAt
		}
	}
	if err := w.saveTombstones(ctx, deletionTimes); err != nil {
		return err
	}
	if err := w.queries.DeleteCatchesWithTombstones(ctx, tripID); err != nil {
		return fmt.Errorf("delete catches: %w", err)
	}
	return nil
}
