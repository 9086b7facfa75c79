-- name: GetConditionsSnapshot :one
SELECT payload, fetched_at FROM conditions_snapshots WHERE kind = @kind AND key = @key;

-- name: SaveConditionsSnapshot :exec
INSERT INTO conditions_snapshots (kind, key, payload, fetched_at) VALUES (@kind, @key, @payload, @fetched_at)
ON CONFLICT (kind, key) DO UPDATE SET payload = excluded.payload, fetched_at = excluded.fetched_at;

-- name: PurgeConditionsSnapshots :exec
DELETE FROM conditions_snapshots WHERE fetched_at < @fetched_before;

-- name: GetConditionsSubject :one
SELECT waters.type, waters.lat, waters.lon, waters.gauge_site_id, waters.tide_station_id, water_views.viewed_at
FROM waters LEFT JOIN water_views ON water_views.water_id = waters.id
WHERE waters.id = @id;

-- name: RecordWaterView :exec
INSERT INTO water_views (water_id, viewed_at) VALUES (@water_id, @viewed_at)
ON CONFLICT (water_id) DO UPDATE SET viewed_at = excluded.viewed_at;

-- name: PurgeWaterViews :exec
DELETE FROM water_views WHERE viewed_at < @viewed_before;

-- name: ListWaterIDsToRefresh :many
-- A live tournament outranks any view. One that its host never finalises stops counting at end_at.
SELECT water_id FROM (
    SELECT water_id, viewed_at FROM water_views WHERE viewed_at >= @viewed_since
    UNION ALL
    SELECT water_id, 'infinity' FROM tournaments WHERE state = 'published' AND @now::timestamptz BETWEEN start_at AND end_at
) AS candidates
GROUP BY water_id
ORDER BY max(viewed_at) DESC, water_id
LIMIT @row_limit;
