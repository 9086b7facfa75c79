-- name: InsertBlock :exec
WITH removed_follows AS (
    DELETE FROM follows
    WHERE (follower_id = @blocker_id AND followee_id = @blocked_id)
       OR (follower_id = @blocked_id AND followee_id = @blocker_id)
)
INSERT INTO blocks (blocker_id, blocked_id, created_at)
SELECT @blocker_id, users.id, @created_at FROM users WHERE users.id = @blocked_id
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: ListBlockedAnglers :many
SELECT users.id, users.display_name, users.avatar_url
FROM blocks JOIN users ON users.id = blocks.blocked_id
WHERE blocks.blocker_id = @blocker_id
ORDER BY lower(users.display_name), users.id;

-- name: CountReportsSince :one
SELECT count(*) FROM reports WHERE reporter_id = @reporter_id::uuid AND created_at > @since;

-- name: InsertReport :one
-- A catch that is private or another angler's is left out, so a report cannot reveal it.
INSERT INTO reports (reporter_id, angler_id, catch_id, reason, details, created_at)
SELECT @reporter_id::uuid, users.id, catches.id, @reason, @details, @created_at
FROM users
LEFT JOIN catches ON catches.id = sqlc.narg(catch_id) AND catches.owner_id = users.id AND catches.is_public
WHERE users.id = @angler_id
RETURNING id;

-- name: GetReport :one
SELECT reports.id, reports.reporter_id, reports.angler_id, users.display_name AS angler_name,
       reports.catch_id, catches.species, catches.bait, catches.photo_id, reports.reason, reports.details
FROM reports
JOIN users ON users.id = reports.angler_id
LEFT JOIN catches ON catches.id = reports.catch_id
WHERE reports.id = @id;
