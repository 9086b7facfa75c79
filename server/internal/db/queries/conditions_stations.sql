-- name: ListGaugesInBox :many
SELECT id, name, site_type, lat, lon FROM gauges
WHERE lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east;

-- name: ListGaugeSeries :many
SELECT id, is_primary, sublocation FROM gauge_series WHERE gauge_id = @gauge_id;

-- name: ListTideStationsInBox :many
SELECT id, name, lat, lon FROM tide_stations
WHERE lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east;

-- name: ListTemperatureStationsInBox :many
SELECT id, name, lat, lon FROM water_temperature_stations
WHERE lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east;

-- name: GetStationImportStatus :one
SELECT EXISTS (SELECT FROM gauges) AS has_gauges, EXISTS (SELECT FROM tide_stations) AS has_tide_stations;
