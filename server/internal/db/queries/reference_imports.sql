-- name: ListReferenceImports :many
SELECT * FROM reference_imports;

-- name: RecordReferenceImport :exec
INSERT INTO reference_imports (dataset, imported_at) VALUES ($1, $2)
ON CONFLICT (dataset) DO UPDATE SET imported_at = excluded.imported_at;

-- name: LockReferenceDataset :exec
SELECT pg_advisory_xact_lock(hashtext('reference import'), hashtext(sqlc.arg(dataset)::text));

-- name: ListImportedGauges :many
SELECT * FROM gauges ORDER BY id;

-- name: ListImportedTideStations :many
SELECT * FROM tide_stations ORDER BY id;

-- name: ListImportedRamps :many
SELECT * FROM ramps ORDER BY id;

-- name: ListWaterGridCells :many
SELECT DISTINCT floor(lon / sqlc.arg(cell_degrees)::float8)::int AS cell_column, floor(lat / sqlc.arg(cell_degrees)::float8)::int AS cell_row
FROM waters
WHERE is_listed
ORDER BY 1, 2;
