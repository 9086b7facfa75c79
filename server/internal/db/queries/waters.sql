-- name: GetWater :one
SELECT * FROM waters WHERE id = $1;

-- Typing a whole name adds 1 to the score, so an obscure exact match can outrank a prominent partial one.
-- ts_match_vq is @@ in a form that no index serves: the index gets only the cheaper lookup query.
-- The subqueries hide each tsquery from the planner, which overestimates one with many corrections and then
-- scans the whole table. They also keep a generic plan from parsing it for every row.
-- name: SearchProminentWaters :many
SELECT sqlc.embed(waters), (prominence + (search_terms @@ (SELECT sqlc.arg(exact)::text::tsquery))::int)::float8 AS score
FROM waters
WHERE is_listed
  AND (prominence >= 1 AND search_terms @@ (SELECT sqlc.arg(lookup)::text::tsquery) OR search_terms @@ (SELECT sqlc.arg(exact)::text::tsquery))
  AND ts_match_vq(search_terms, (SELECT sqlc.arg(match)::text::tsquery))
ORDER BY score DESC, length(name), id
LIMIT sqlc.arg(row_limit);

-- name: SearchAllWaters :many
SELECT sqlc.embed(waters), (prominence + (search_terms @@ (SELECT sqlc.arg(exact)::text::tsquery))::int)::float8 AS score
FROM waters
WHERE is_listed AND search_terms @@ (SELECT sqlc.arg(lookup)::text::tsquery) AND ts_match_vq(search_terms, (SELECT sqlc.arg(match)::text::tsquery))
ORDER BY score DESC, length(name), id
LIMIT sqlc.arg(row_limit);

-- name: FilterKnownWordPrefixes :many
SELECT prefix::text
FROM unnest(sqlc.arg(prefixes)::text[]) AS prefix
WHERE starts_with((SELECT word FROM water_words WHERE word >= prefix ORDER BY word LIMIT 1), prefix);

-- Dividing by prominence lets a well-known lake displace the many ditches that are nearer.
-- name: ListWatersInBox :many
SELECT *
FROM waters
WHERE is_listed
  AND lat BETWEEN sqlc.arg(south) AND sqlc.arg(north)
  AND lon BETWEEN sqlc.arg(west) AND sqlc.arg(east)
ORDER BY (point(lon * cosd(sqlc.arg(center_lat)::float8), lat)
          <-> point(sqlc.arg(center_lon)::float8 * cosd(sqlc.arg(center_lat)::float8), sqlc.arg(center_lat)::float8))
         / power(10, least(prominence, 1.5))
LIMIT sqlc.arg(row_limit);

-- Rivers and oceans are left out, because one point does not represent them.
-- name: ListPopularWaters :many
SELECT *
FROM waters
WHERE id IN (
    SELECT DISTINCT ON (state) id
    FROM waters
    WHERE is_listed AND prominence >= 0.6 AND type IN ('lake', 'bay') AND parent_id IS NULL
    ORDER BY state, prominence DESC, id
)
ORDER BY prominence DESC, id
LIMIT $1;

-- name: ListWaterReaches :many
SELECT reaches.*
FROM waters AS reaches
JOIN waters AS parent ON parent.id = reaches.parent_id
WHERE parent.id = $1 AND reaches.is_listed
ORDER BY CASE WHEN parent.type = 'river' THEN point(reaches.lon, reaches.lat) <-> point(parent.lon, parent.lat) ELSE reaches.lat END DESC,
         reaches.id;

-- name: IsWaterKnown :one
SELECT EXISTS (SELECT FROM waters WHERE id = $1);
