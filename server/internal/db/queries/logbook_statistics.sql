-- name: GetLogbookSummary :one
SELECT (SELECT count(*) FROM trips WHERE trips.owner_id = $1) AS trip_count,
       count(*) AS catch_count,
       coalesce(max(weight), 0)::bigint AS best_weight
FROM catches
WHERE catches.owner_id = $1;

-- name: ListInsightTrips :many
-- Encoding and decoding the whole of conditions would take most of the request's time.
SELECT id, start_at, end_at, time_zone,
       coalesce(conditions ->> 'pressureTrend', '')::text AS pressure_trend,
       coalesce(conditions ->> 'moonPhase', '')::text AS moon_phase,
       coalesce(conditions ->> 'waterTempF', '0')::double precision AS water_temp_f,
       solunar_kinds, solunar_starts, solunar_ends
FROM trips
WHERE owner_id = $1
ORDER BY start_at, id;

-- name: ListInsightCatches :many
-- One row a trip, with parallel arrays: a row for each catch costs several times as much to receive.
SELECT trip_id,
       array_agg(species)::text[] AS species,
       array_agg(coalesce(weight, 0))::bigint[] AS weights,
       array_agg(floor(date_part('epoch', caught_at)))::bigint[] AS unix_times,
       array_agg(coalesce(bait, ''))::text[] AS baits
FROM catches
WHERE owner_id = $1
GROUP BY trip_id;

-- name: ListCommunitySpecies :many
-- Spellings that differ only in case count together, under the most common one.
WITH spellings AS (
    SELECT species, count(*) AS catch_count
    FROM catches
    WHERE is_public AND water_id = @water_id::text AND caught_at >= @since
    GROUP BY species
)
SELECT (array_agg(species ORDER BY catch_count DESC, species))[1]::text AS name, sum(catch_count)::bigint AS catch_count
FROM spellings
GROUP BY lower(species)
ORDER BY 2 DESC, 1
LIMIT 10;
