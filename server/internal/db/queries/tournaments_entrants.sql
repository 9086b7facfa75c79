-- name: ListEntrants :many
SELECT * FROM entrants WHERE tournament_id = ANY(@tournament_ids::uuid[]) AND NOT is_deleted ORDER BY boat_number, id;

-- name: GetEntrant :one
SELECT * FROM entrants WHERE id = @id;

-- name: SaveEntrant :exec
INSERT INTO entrants (id, tournament_id, user_id, team_id, team_name, boat_number, is_guest, is_deleted, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (id) DO UPDATE SET
    user_id = excluded.user_id, team_id = excluded.team_id, team_name = excluded.team_name,
    boat_number = excluded.boat_number, is_guest = excluded.is_guest, is_deleted = excluded.is_deleted,
    updated_at = excluded.updated_at
WHERE entrants.tournament_id = excluded.tournament_id;

-- name: DeleteEntrant :exec
UPDATE entrants SET is_deleted = true, updated_at = @deleted_at WHERE id = @id AND updated_at <= @deleted_at;

-- name: ListWeighs :many
SELECT weighs.* FROM weighs
WHERE weighs.entrant_id = ANY(@entrant_ids::uuid[]) AND NOT weighs.is_deleted
ORDER BY weighs.entered_at, weighs.id;

-- name: GetWeigh :one
SELECT * FROM weighs WHERE id = @id;

-- name: CountWeighs :one
SELECT count(*) FROM weighs WHERE entrant_id = @entrant_id AND NOT is_deleted;

-- name: SaveWeigh :one
INSERT INTO weighs (id, entrant_id, weight, is_big_fish, entered_at, updated_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE SET
    weight = excluded.weight, is_big_fish = excluded.is_big_fish, is_deleted = false, updated_at = excluded.updated_at
WHERE weighs.entrant_id = excluded.entrant_id
RETURNING *;

-- name: DeleteWeigh :exec
UPDATE weighs SET is_deleted = true, updated_at = @deleted_at WHERE id = @id AND updated_at <= @deleted_at;

-- name: ListWeighSlips :many
SELECT * FROM weigh_slips WHERE entrant_id = ANY(@entrant_ids::uuid[]);

-- name: GetWeighSlip :one
SELECT * FROM weigh_slips WHERE entrant_id = @entrant_id;

-- name: SaveWeighSlip :exec
INSERT INTO weigh_slips (
    entrant_id, status, bag_fish_count, bag_weight, bag_big_fish_weight, bag_entered_at, dead_fish_count, deductions,
    updated_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (entrant_id) DO UPDATE SET
    status = excluded.status, bag_fish_count = excluded.bag_fish_count, bag_weight = excluded.bag_weight,
    bag_big_fish_weight = excluded.bag_big_fish_weight, bag_entered_at = excluded.bag_entered_at,
    dead_fish_count = excluded.dead_fish_count, deductions = excluded.deductions, updated_at = excluded.updated_at
WHERE weigh_slips.updated_at <= excluded.updated_at;
