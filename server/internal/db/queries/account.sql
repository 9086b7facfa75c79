-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: CreateUserIfAbsent :execrows
INSERT INTO users (email, display_name, created_at)
VALUES ($1, $2, $3)
ON CONFLICT (email) DO NOTHING;

-- name: UpdateUser :one
UPDATE users
SET display_name = coalesce(sqlc.narg(display_name), display_name),
    weight_unit = coalesce(sqlc.narg(weight_unit), weight_unit)
WHERE id = @id
RETURNING *;

-- name: SetUserAvatar :one
UPDATE users
SET avatar_id = sqlc.narg(media_id)
WHERE users.id = @id
  AND (
    sqlc.narg(media_id)::uuid IS NULL
    OR EXISTS (SELECT FROM media WHERE media.id = sqlc.narg(media_id) AND media.owner_id = users.id)
  )
RETURNING *;

-- name: DeleteUser :one
DELETE FROM users WHERE id = $1 RETURNING email;

-- name: CreateSession :exec
INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3);

-- name: GetActiveSession :one
SELECT sessions.id, sessions.user_id, sessions.last_used_at, users.pro_until
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.token_hash = @token_hash AND sessions.last_used_at > @used_after;

-- name: SetSessionLastUsedAt :exec
UPDATE sessions SET last_used_at = $2 WHERE id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_used_at <= @used_before;
