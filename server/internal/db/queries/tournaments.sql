-- name: LockHost :exec
-- Serialises all writes to one host's tournaments and series, which also rules out lock-order deadlocks.
SELECT pg_advisory_xact_lock(hashtextextended('host:' || (@host_id::uuid)::text, 0));

-- name: GetTournamentHost :one
SELECT host_id FROM tournaments WHERE id = @id;

-- name: GetTournamentsWithRules :many
SELECT sqlc.embed(tournaments), series.club_rules AS series_club_rules
FROM tournaments
LEFT JOIN series ON series.id = tournaments.series_id
WHERE tournaments.id = ANY(@ids::uuid[])
ORDER BY tournaments.start_at, tournaments.id;

-- name: GetTournamentDetails :many
SELECT sqlc.embed(tournaments),
    series.club_rules AS series_club_rules,
    series.name AS series_name,
    users.display_name AS host_name,
    waters.name AS water_name, waters.type AS water_type, waters.state AS water_state, waters.lat, waters.lon,
    (SELECT count(*) FROM entrants WHERE entrants.tournament_id = tournaments.id AND NOT entrants.is_deleted) AS entrant_count,
    own_entry.id AS own_entrant_id
FROM tournaments
JOIN waters ON waters.id = tournaments.water_id
LEFT JOIN series ON series.id = tournaments.series_id
LEFT JOIN users ON users.id = tournaments.host_id
LEFT JOIN entrants AS own_entry
    ON own_entry.tournament_id = tournaments.id AND own_entry.user_id = @viewer_id::uuid AND NOT own_entry.is_deleted
WHERE tournaments.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], tournaments.id);

-- name: ListTournamentKeys :many
SELECT t.id, t.start_at FROM tournaments AS t
WHERE t.state = ANY(@states::text[])
    AND (t.state <> 'draft' OR t.host_id = @viewer_id::uuid)
    AND (t.state <> 'published' OR CASE WHEN t.start_at <= @now THEN @includes_live::boolean ELSE @includes_upcoming::boolean END)
    AND (sqlc.narg(water_id)::text IS NULL OR t.water_id = sqlc.narg(water_id))
    AND (sqlc.narg(series_id)::uuid IS NULL OR t.series_id = sqlc.narg(series_id))
    AND (@name_text::text = '' OR t.name ILIKE build_substring_pattern(@name_text))
    AND (NOT @is_mine::boolean OR t.host_id = @viewer_id::uuid
        OR t.id = ANY(ARRAY(SELECT tournament_id FROM entrants WHERE user_id = @viewer_id::uuid AND NOT is_deleted)))
    AND (t.start_at, t.id) > (@after_start_at::timestamptz, @after_id::uuid)
ORDER BY t.start_at, t.id
LIMIT @row_limit;

-- name: ListFinalTournamentKeys :many
SELECT t.id, t.start_at FROM tournaments AS t
WHERE t.state = 'final'
    AND (sqlc.narg(water_id)::text IS NULL OR t.water_id = sqlc.narg(water_id))
    AND (sqlc.narg(series_id)::uuid IS NULL OR t.series_id = sqlc.narg(series_id))
    AND (@name_text::text = '' OR t.name ILIKE build_substring_pattern(@name_text))
    AND (NOT @is_mine::boolean OR t.host_id = @viewer_id::uuid
        OR t.id = ANY(ARRAY(SELECT tournament_id FROM entrants WHERE user_id = @viewer_id::uuid AND NOT is_deleted)))
    AND (t.start_at, t.id) < (coalesce(sqlc.narg(before_start_at)::timestamptz, 'infinity'), @before_id::uuid)
ORDER BY t.start_at DESC, t.id DESC
LIMIT @row_limit;

-- name: CountLiveTournaments :one
SELECT count(*) FROM tournaments WHERE state = 'published' AND start_at <= @now;

-- name: ListSeriesEventIDs :many
SELECT id FROM tournaments WHERE series_id = @series_id::uuid;

-- name: ListOpenHostedTournamentIDs :many
SELECT id FROM tournaments WHERE host_id = @host_id::uuid AND state <> 'final';

-- name: SaveTournament :exec
INSERT INTO tournaments (
    id, host_id, series_id, water_id, name, date, start_at, end_at, format, max_fish, big_fish_bonus, rules_text,
    club_rules, updated_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT (id) DO UPDATE SET
    series_id = excluded.series_id, water_id = excluded.water_id, name = excluded.name, date = excluded.date,
    start_at = excluded.start_at, end_at = excluded.end_at, format = excluded.format, max_fish = excluded.max_fish,
    big_fish_bonus = excluded.big_fish_bonus, rules_text = excluded.rules_text, club_rules = excluded.club_rules;

-- name: PublishTournament :exec
UPDATE tournaments SET state = 'published' WHERE id = @id;

-- name: FinaliseTournament :exec
UPDATE tournaments SET state = 'final', club_rules = @club_rules, is_cancelled = @is_cancelled WHERE id = @id;

-- name: DeleteTournament :exec
DELETE FROM tournaments WHERE id = @id;

-- name: IncrementTournamentVersion :exec
UPDATE tournaments SET version = version + 1, updated_at = @now WHERE id = @id;
