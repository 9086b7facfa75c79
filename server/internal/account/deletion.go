package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/tournament"
)

// DeleteUser removes the account. Foreign keys remove its sessions, logbook, follows and reactions.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return database.WithTransaction(ctx, s.pool, func(tx pgx.Tx, queries *db.Queries) error {
		if err := tournament.CloseHostedEvents(ctx, queries, userID, s.clock.Now()); err != nil {
			return err
		}
		email, err := queries.DeleteUser(ctx, userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil // A concurrent request has deleted the account.
		}
		if err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		if err := queries.DeleteSignInTokensByEmail(ctx, email); err != nil {
			return fmt.Errorf("delete sign-in tokens: %w", err)
		}
		// A job removes the photo files, so that deletion succeeds while blob storage is down.
		if _, err := s.jobs.InsertTx(ctx, tx, media.PurgeArgs{}, nil); err != nil {
			return fmt.Errorf("queue photo purge: %w", err)
		}
		return nil
	})
}
