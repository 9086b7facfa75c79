-- name: ListSpots :many
-- Lists one spot when id is given.
SELECT sqlc.embed(spots), waters.name AS water_name,
       (SELECT count(*) FROM trips WHERE trips.spot_id = spots.id) AS trip_count,
       (SELECT count(*) FROM trips JOIN catches ON catches.trip_id = trips.id WHERE trips.spot_id = spots.id) AS catch_count
FROM spots
LEFT JOIN waters ON waters.id = spots.water_id
WHERE spots.owner_id = @owner_id AND (sqlc.narg(id)::uuid IS NULL OR spots.id = sqlc.narg(id))
ORDER BY lower(spots.name), spots.id;

-- name: GetSpotVersion :one
SELECT owner_id, updated_at AS latest_version FROM spots WHERE id = $1;

-- name: CountSpots :one
SELECT count(*) FROM spots WHERE owner_id = $1;

-- name: UpsertSpot :exec
INSERT INTO spots (id, owner_id, water_id, name, lat, lon, created_at, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET water_id = excluded.water_id, name = excluded.name, lat = excluded.lat, lon = excluded.lon, updated_at = excluded.updated_at
WHERE spots.owner_id = excluded.owner_id AND spots.updated_at <= excluded.updated_at;

-- name: DeleteSpot :exec
DELETE FROM spots WHERE id = @id AND owner_id = @owner_id;
