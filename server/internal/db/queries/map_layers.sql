-- The grid is anchored at 0,0, so a cluster keeps its members while the map pans.
-- name: ListRampClusters :many
SELECT clusters.ramp_count, clusters.lat, clusters.lon, ramps.id, ramps.name, ramps.water_name
FROM (
    SELECT count(*) AS ramp_count, avg(lat)::float8 AS lat, avg(lon)::float8 AS lon, min(id) AS first_id
    FROM ramps
    WHERE is_public
      AND point(lon, lat) <@ box(point(sqlc.arg(west)::float8, sqlc.arg(south)::float8), point(sqlc.arg(east)::float8, sqlc.arg(north)::float8))
    GROUP BY floor(lon / sqlc.arg(cell_degrees)::float8), floor(lat / sqlc.arg(cell_degrees)::float8)
) AS clusters
JOIN ramps ON ramps.id = clusters.first_id
ORDER BY ramps.id;

-- Largest first, until their stored size passes max_bytes.
-- name: ListWaterwayShapes :many
SELECT geometry
FROM (
    SELECT geometry,
           east - west + north - south AS extent,
           sum(octet_length(geometry)) OVER (ORDER BY east - west + north - south DESC ROWS UNBOUNDED PRECEDING) - octet_length(geometry) AS preceding_bytes
    FROM waterway_shapes
    WHERE detail_level = sqlc.arg(detail_level)
      AND box(point(west, south), point(east, north))
          && box(point(sqlc.arg(box_west)::float8, sqlc.arg(box_south)::float8), point(sqlc.arg(box_east)::float8, sqlc.arg(box_north)::float8))
) AS shapes
WHERE preceding_bytes < sqlc.arg(max_bytes)::bigint
ORDER BY extent DESC
LIMIT sqlc.arg(row_limit);

-- A trip is one reading however many fish it shared. Cells are 5 km (0.045 degrees of latitude) on each side.
-- The box is applied to finished cells, so that no choice of box isolates one reading of a cell.
-- name: ListTemperatureCells :many
WITH readings AS (
    SELECT rounded_lat, rounded_lon, water_temp_f, max(caught_at) AS caught_at, floor(rounded_lat / 0.045) AS cell_row
    FROM catches
    WHERE is_public AND water_temp_f IS NOT NULL
      AND caught_at > sqlc.arg(since) AND caught_at <= sqlc.arg(until)
      AND rounded_lat BETWEEN sqlc.arg(south)::float8 - 0.1 AND sqlc.arg(north)::float8 + 0.1
      AND rounded_lon BETWEEN sqlc.arg(west)::float8 - 0.5 AND sqlc.arg(east)::float8 + 0.5
    GROUP BY trip_id, rounded_lat, rounded_lon, water_temp_f
), cells AS (
    SELECT (round(avg(rounded_lat) * 100) / 100)::float8 AS lat,
           (round(avg(rounded_lon) * 100) / 100)::float8 AS lon,
           array_agg(water_temp_f)::float8[] AS readings_f,
           max(caught_at)::timestamptz AS latest_reading_at
    FROM readings
    GROUP BY cell_row, floor(rounded_lon * cosd((cell_row + 0.5) * 0.045) / 0.045)
)
SELECT lat, lon, readings_f, latest_reading_at
FROM cells
WHERE lat BETWEEN sqlc.arg(south)::float8 AND sqlc.arg(north)::float8 AND lon BETWEEN sqlc.arg(west)::float8 AND sqlc.arg(east)::float8
ORDER BY cardinality(readings_f) DESC, latest_reading_at DESC, lat, lon
LIMIT sqlc.arg(row_limit);
