-- name: LockLogbook :exec
-- Serialises one owner's writes, so that a version is compared and replaced atomically.
SELECT pg_advisory_xact_lock(hashtextextended('logbook:' || sqlc.arg(owner_id)::uuid::text, 0));

-- name: GetTrip :one
SELECT sqlc.embed(trips), spots.name AS spot_name, waters.name AS water_name
FROM trips
LEFT JOIN spots ON spots.id = trips.spot_id
LEFT JOIN waters ON waters.id = trips.water_id
WHERE trips.id = @id AND trips.owner_id = @owner_id;

-- name: ListTrips :many
SELECT sqlc.embed(trips), spots.name AS spot_name, waters.name AS water_name,
       (SELECT count(*) FROM catches WHERE catches.trip_id = trips.id) AS catch_count
FROM trips
LEFT JOIN spots ON spots.id = trips.spot_id
LEFT JOIN waters ON waters.id = trips.water_id
WHERE trips.owner_id = @owner_id AND (trips.start_at, trips.id) < (@before_start::timestamptz, @before_id::uuid)
ORDER BY trips.start_at DESC, trips.id DESC
LIMIT @row_limit;

-- name: GetTripVersion :one
-- latest_version covers the trip and its catches.
SELECT trips.owner_id,
       greatest(trips.updated_at, (SELECT max(catches.updated_at) FROM catches WHERE catches.trip_id = trips.id))::timestamptz AS latest_version
FROM trips
WHERE trips.id = $1;

-- name: UpsertTrip :exec
INSERT INTO trips (
    id, owner_id, spot_id, water_id, lat, lon, start_at, end_at, time_zone, conditions, notes, created_at, updated_at,
    solunar_kinds, solunar_starts, solunar_ends
)
VALUES (
    @id, @owner_id,
    (SELECT spots.id FROM spots WHERE spots.id = sqlc.narg(spot_id) AND spots.owner_id = @owner_id),
    @water_id, @lat, @lon, @start_at, @end_at, @time_zone, @conditions, @notes, @created_at, @updated_at,
    @solunar_kinds, @solunar_starts, @solunar_ends
)
ON CONFLICT (id) DO UPDATE
SET spot_id = excluded.spot_id, water_id = excluded.water_id, lat = excluded.lat, lon = excluded.lon,
    start_at = excluded.start_at, end_at = excluded.end_at, time_zone = excluded.time_zone,
    conditions = excluded.conditions, notes = excluded.notes, updated_at = excluded.updated_at,
    solunar_kinds = excluded.solunar_kinds, solunar_starts = excluded.solunar_starts, solunar_ends = excluded.solunar_ends
WHERE trips.owner_id = excluded.owner_id AND trips.updated_at <= excluded.updated_at;

-- name: DeleteTrip :exec
DELETE FROM trips WHERE id = @id AND owner_id = @owner_id;

-- name: ListTripCatches :many
SELECT * FROM catches WHERE trip_id = ANY (@trip_ids::uuid[]) ORDER BY caught_at, id;

-- name: ListCatchVersions :many
SELECT id, trip_id, updated_at FROM catches WHERE id = ANY (@ids::uuid[]);

-- name: ListOwnedPhotoIDs :many
-- The lock keeps the purge job from deleting a photo before the catch refers to it.
SELECT id FROM media WHERE id = ANY (@ids::uuid[]) AND owner_id = @owner_id::uuid FOR KEY SHARE;

-- name: UpsertCatches :batchexec
INSERT INTO catches (
    id, trip_id, owner_id, species, weight, length_in, caught_at, bait, photo_id, is_public, created_at, updated_at,
    water_id, rounded_lat, rounded_lon, water_temp_f
)
SELECT @id, trip_id, owner_id, @species, sqlc.narg(weight), sqlc.narg(length_in), @caught_at, sqlc.narg(bait),
       sqlc.narg(photo_id), @is_public, @created_at, @updated_at, water_id, rounded_lat, rounded_lon, water_temp_f
FROM shareable_trip_fields
WHERE shareable_trip_fields.trip_id = @trip_id AND shareable_trip_fields.owner_id = @owner_id
ON CONFLICT (id) DO UPDATE
SET species = excluded.species, weight = excluded.weight, length_in = excluded.length_in,
    caught_at = excluded.caught_at, bait = excluded.bait, photo_id = excluded.photo_id,
    is_public = excluded.is_public, updated_at = excluded.updated_at
WHERE catches.trip_id = excluded.trip_id;

-- name: CopyTripFieldsToCatches :exec
UPDATE catches
SET water_id = trip.water_id, rounded_lat = trip.rounded_lat, rounded_lon = trip.rounded_lon, water_temp_f = trip.water_temp_f
FROM shareable_trip_fields AS trip
WHERE trip.trip_id = @trip_id AND catches.trip_id = trip.trip_id
  AND (catches.water_id, catches.rounded_lat, catches.rounded_lon, catches.water_temp_f)
      IS DISTINCT FROM (trip.water_id, trip.rounded_lat, trip.rounded_lon, trip.water_temp_f);

-- name: DeleteCatchesWithTombstones :exec
DELETE FROM catches
USING logbook_tombstones AS tombstone
WHERE catches.trip_id = $1 AND tombstone.owner_id = catches.owner_id AND tombstone.record_id = catches.id
  AND tombstone.deleted_at >= catches.updated_at;

-- name: ListTombstones :many
SELECT record_id, deleted_at FROM logbook_tombstones WHERE owner_id = @owner_id AND record_id = ANY (@record_ids::uuid[]);

-- name: UpsertTombstones :batchexec
INSERT INTO logbook_tombstones (owner_id, record_id, deleted_at) VALUES ($1, $2, $3)
ON CONFLICT (owner_id, record_id) DO UPDATE SET deleted_at = greatest(logbook_tombstones.deleted_at, excluded.deleted_at);
