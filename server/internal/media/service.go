// Package media stores photos without their metadata and decides who may see them.
package media

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

const (
	// A decoded photo of 40 megapixels takes 160 MB or more, so few are processed at once.
	maxConcurrentDecodeCount = 2

	// Admits two trips of 500 catches, and keeps one account from filling the bucket.
	maxUploadsPerWindow = 1000
	uploadLimitWindow   = 24 * time.Hour
)

var (
	errPhotoNotFound      = problem.NotFound("We couldn't find that photo.")
	errStorageUnavailable = problem.Unavailable("Photos are unavailable right now. Try again.")
)

// Service implements the media operations.
type Service struct {
	pool     *pgxpool.Pool
	queries  *db.Queries
	clock    clockwork.Clock
	bucket   *blob.Bucket
	decoders *semaphore.Weighted
}

// NewService returns a Service that keeps its files in bucket.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, bucket *blob.Bucket) *Service {
	return &Service{
		pool:     pool,
		queries:  db.New(pool),
		clock:    clock,
		bucket:   bucket,
		decoders: semaphore.NewWeighted(maxConcurrentDecodeCount),
	}
}

// FormatURL returns a photo's URL, relative to the API's base URL.
func FormatURL(id uuid.UUID) string {
	return "/media/" + id.String()
}

// UploadPhoto stores the form's "file" part under id. Repeating the call replaces the owner's photo.
func (s *Service) UploadPhoto(
	ctx context.Context,
	ownerID, id uuid.UUID,
	form *multipart.Reader,
) (contract.Media, error) {
	uploadPath, err := saveFilePart(form)
	if err != nil {
		return contract.Media{}, err
	}
	defer os.Remove(uploadPath)
	if err := s.checkUploadLimit(ctx, ownerID); err != nil {
		return contract.Media{}, err
	}
	if err := s.decoders.Acquire(ctx, 1); err != nil {
		return contract.Media{}, fmt.Errorf("wait for a decoder: %w", err)
	}
	defer s.decoders.Release(1)

	upload, err := os.ReadFile(uploadPath)
	if err != nil {
		return contract.Media{}, fmt.Errorf("read upload: %w", err)
	}
	files, err := createRenditions(upload)
	if err != nil {
		return contract.Media{}, err
	}
	if err := s.storePhoto(ctx, ownerID, id, files); err != nil {
		return contract.Media{}, err
	}
	return contract.Media{ID: id, URL: FormatURL(id)}, nil
}

func (s *Service) checkUploadLimit(ctx context.Context, ownerID uuid.UUID) error {
	uploadCount, err := s.queries.CountRecentMedia(ctx, db.CountRecentMediaParams{
		OwnerID:       ownerID,
		UploadedAfter: s.clock.Now().Add(-uploadLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count recent uploads: %w", err)
	}
	if uploadCount >= maxUploadsPerWindow {
		return problem.RateLimited("You can add 1,000 photos a day. Try again later.", time.Hour)
	}
	return nil
}

// storePhoto claims the row before writing, so that no one overwrites another user's files,
// and commits after writing, so that a row always has its files.
func (s *Service) storePhoto(ctx context.Context, ownerID, id uuid.UUID, files renditions) error {
	return database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		rowCount, err := queries.UpsertMedia(
			ctx,
			db.UpsertMediaParams{ID: id, OwnerID: ownerID, UploadedAt: s.clock.Now()},
		)
		if err != nil {
			return fmt.Errorf("upsert media: %w", err)
		}
		if rowCount == 0 {
			return problem.Forbidden("This photo belongs to another angler.")
		}

		options := &blob.WriterOptions{ContentType: "image/jpeg"}
		if err := errors.Join(
			s.bucket.WriteAll(ctx, formatKey(id, contract.MediaSizeFull), files.full, options),
			s.bucket.WriteAll(ctx, formatKey(id, contract.MediaSizeThumbnail), files.thumbnail, options),
		); err != nil {
			return errors.Join(errStorageUnavailable, err)
		}
		return nil
	})
}

// OpenPhoto returns a reader that the caller closes. viewerID is uuid.Nil for a guest.
func (s *Service) OpenPhoto(
	ctx context.Context,
	viewerID, id uuid.UUID,
	size contract.MediaSize,
) (*blob.Reader, error) {
	isVisible, err := s.queries.IsMediaVisible(ctx, db.IsMediaVisibleParams{ID: id, ViewerID: viewerID})
	if err != nil {
		return nil, fmt.Errorf("check media visibility: %w", err)
	}
	if !isVisible {
		return nil, errPhotoNotFound
	}

	reader, err := s.bucket.NewReader(ctx, formatKey(id, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, errPhotoNotFound
	}
	if err != nil {
		return nil, errors.Join(errStorageUnavailable, err)
	}
	return reader, nil
}

func formatKey(id uuid.UUID, size contract.MediaSize) string {
	return fmt.Sprintf("%s/%s.jpg", size, id)
}
