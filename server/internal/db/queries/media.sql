-- name: UpsertMedia :execrows
INSERT INTO media (id, owner_id, uploaded_at)
VALUES (@id, @owner_id::uuid, @uploaded_at)
ON CONFLICT (id) DO UPDATE SET uploaded_at = excluded.uploaded_at
WHERE media.owner_id = excluded.owner_id;

-- name: CountRecentMedia :one
SELECT count(*) FROM media WHERE owner_id = @owner_id::uuid AND uploaded_at > @uploaded_after;

-- name: IsMediaVisible :one
SELECT EXISTS (
  SELECT FROM media
  WHERE media.id = @id
    AND (
      media.owner_id = @viewer_id::uuid
      OR EXISTS (SELECT FROM users WHERE users.avatar_id = media.id)
      OR EXISTS (SELECT FROM catches WHERE catches.photo_id = media.id AND catches.is_public AND catches.owner_id = media.owner_id)
    )
);

-- name: DeleteUnusedMedia :many
DELETE FROM media
WHERE id IN (
  SELECT unused.id
  FROM media AS unused
  WHERE (unused.owner_id IS NULL OR unused.uploaded_at <= @uploaded_before)
    AND NOT EXISTS (SELECT FROM users WHERE users.avatar_id = unused.id)
    AND NOT EXISTS (SELECT FROM catches WHERE catches.photo_id = unused.id)
  LIMIT @batch_size
  FOR UPDATE SKIP LOCKED
)
RETURNING id;
