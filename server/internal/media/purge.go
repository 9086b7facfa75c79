package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/gcerrors"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
)

const (
	// A phone can lose its signal between uploading a photo and saving the trip that uses it.
	unusedPhotoRetention = 7 * 24 * time.Hour
	purgeBatchSize       = 100
)

// PurgeArgs queues the removal of photos that no catch or avatar uses.
type PurgeArgs struct{}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_photos" }

// PurgePhotos is the work function for PurgeArgs. It removes a deleted account's photos whatever their age.
func (s *Service) PurgePhotos(ctx context.Context, _ PurgeArgs) error {
	for {
		purgedCount, err := s.purgeBatch(ctx)
		if err != nil || purgedCount < purgeBatchSize {
			return err
		}
	}
}

// purgeBatch commits only after the files are gone, so a storage failure leaves the rows for the retry.
func (s *Service) purgeBatch(ctx context.Context) (purgedCount int, err error) {
	err = database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		ids, err := queries.DeleteUnusedMedia(ctx, db.DeleteUnusedMediaParams{
			UploadedBefore: s.clock.Now().Add(-unusedPhotoRetention),
			BatchSize:      purgeBatchSize,
		})
		if err != nil {
			return fmt.Errorf("delete unused media: %w", err)
		}
		for _, id := range ids {
			if err := s.deleteFiles(ctx, id); err != nil {
				return err
			}
		}
		purgedCount = len(ids)
		return nil
	})
	return purgedCount, err
}

func (s *Service) deleteFiles(ctx context.Context, id uuid.UUID) error {
	for _, size := range []contract.MediaSize{contract.MediaSizeFull, contract.MediaSizeThumbnail} {
		key := formatKey(id, size)
		if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete blob %q: %w", key, err)
		}
	}
	return nil
}
