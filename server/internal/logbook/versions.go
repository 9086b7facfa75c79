package logbook

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
)

// record identifies a trip or a spot. kind is the word for it in messages.
type record struct {
	kind string
	id   uuid.UUID
}

type storedVersion struct {
	OwnerID       uuid.UUID
	LatestVersion time.Time
}

const (
	tripKind = "trip"
	spotKind = "spot"
)

func newNotFoundError(kind string) error {
	return problem.NotFound(fmt.Sprintf("This %s isn't in your logbook.", kind))
}

// findVersion returns the latest version of a stored record, or nil. Another user's record is not found.
func (w writer) findVersion(ctx context.Context, target record) (*time.Time, error) {
	stored, err := w.readVersion(ctx, target)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil, nil //nolint:nilnil // A record that is not stored has no version.
	case err != nil:
		return nil, fmt.Errorf("get %s version: %w", target.kind, err)
	case stored.OwnerID != w.ownerID:
		return nil, newNotFoundError(target.kind)
	}
	return &stored.LatestVersion, nil
}

func (w writer) readVersion(ctx context.Context, target record) (storedVersion, error) {
	if target.kind == spotKind {
		row, err := w.queries.GetSpotVersion(ctx, target.id)
		return storedVersion(row), err
	}
	row, err := w.queries.GetTripVersion(ctx, target.id)
	return storedVersion(row), err
}

// checkEdit refuses an edit at version of a record that belongs to another user or was deleted since.
func (w writer) checkEdit(ctx context.Context, target record, version time.Time) error {
	stored, err := w.findVersion(ctx, target)
	if err != nil || stored != nil {
		return err
	}
	deletionTimes, err := w.findDeletionTimes(ctx, []uuid.UUID{target.id})
	if err != nil {
		return err
	}
	if !version.After(deletionTimes[target.id]) {
		return problem.Gone(fmt.Sprintf("This %s was deleted on another device after you changed it.", target.kind))
	}
	return nil
}

// recordDeletion writes the tombstone of target, unless it belongs to another user or was edited after deletedAt.
func (w writer) recordDeletion(ctx context.Context, target record, deletedAt *time.Time) error {
	if deletedAt == nil {
		deletedAt = &w.now
	}
	stored, err := w.findVersion(ctx, target)
	if err != nil {
		return err
	}
	if stored != nil && stored.After(*deletedAt) {
		return problem.Conflict(
			fmt.Sprintf("This %s was changed on another device after you deleted it, so we kept it.", target.kind),
		)
	}
	return w.saveTombstones(ctx, map[uuid.UUID]time.Time{target.id: *deletedAt})
}

// findDeletionTimes omits the ids that have no tombstone.
func (w writer) findDeletionTimes(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]time.Time, error) {
	rows, err := w.queries.ListTombstones(ctx, db.ListTombstonesParams{OwnerID: w.ownerID, RecordIds: ids})
	if err != nil {
		return nil, fmt.Errorf("list tombstones: %w", err)
	}
	deletionTimes := make(map[uuid.UUID]time.Time, len(rows))
	for _, row := range rows {
		deletionTimes[row.RecordID] = row.DeletedAt
	}
	return deletionTimes, nil
}

func (w writer) saveTombstones(ctx context.Context, deletionTimes map[uuid.UUID]time.Time) error {
	var rows []db.UpsertTombstonesParams
	for id, deletedAt := range deletionTimes {
		rows = append(
			rows,
			db.UpsertTombstonesParams{OwnerID: w.ownerID, RecordID: id, DeletedAt: devicetime.Clamp(deletedAt, w.now)},
		)
	}
	if err := w.queries.UpsertTombstones(ctx, rows).Close(); err != nil {
		return fmt.Errorf("save tombstones: %w", err)
	}
	return nil
}
