-- name: GetSeries :one
SELECT * FROM series WHERE id = @id;

-- name: GetSeriesDetails :many
SELECT sqlc.embed(series),
    users.display_name AS host_name,
    events.event_count, events.final_event_count, events.live_event_count,
    (SELECT count(*) FROM roster_teams WHERE roster_teams.series_id = series.id) AS team_count
FROM series
LEFT JOIN users ON users.id = series.host_id
CROSS JOIN LATERAL (
    SELECT count(*) AS event_count,
        count(*) FILTER (WHERE state = 'final') AS final_event_count,
        count(*) FILTER (WHERE state = 'published' AND start_at <= @now) AS live_event_count
    FROM tournaments WHERE tournaments.series_id = series.id AND state <> 'draft' AND NOT is_cancelled
) AS events
WHERE series.id = ANY(@ids::uuid[])
ORDER BY array_position(@ids::uuid[], series.id);

-- name: ListSeriesKeys :many
SELECT s.id, s.created_at FROM series AS s
WHERE (@name_text::text = '' OR s.name ILIKE build_substring_pattern(@name_text))
    AND (NOT @is_mine::boolean OR s.host_id = @viewer_id::uuid OR s.id = ANY(@entered_ids::uuid[]))
    AND (s.created_at, s.id) < (coalesce(sqlc.narg(before_created_at)::timestamptz, 'infinity'), @before_id::uuid)
ORDER BY s.created_at DESC, s.id DESC
LIMIT @row_limit;

-- name: SaveSeries :exec
INSERT INTO series (id, host_id, name, year, best_event_count, club_rules, created_at, updated_at)
VALUES (@id, @host_id, @name, @year, @best_event_count, @club_rules, @now, @now)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, year = excluded.year, best_event_count = excluded.best_event_count,
    club_rules = excluded.club_rules;

-- name: DeleteSeries :exec
DELETE FROM series WHERE id = @id;

-- name: DeleteEmptyHostedSeries :exec
DELETE FROM series WHERE series.host_id = @host_id::uuid AND NOT EXISTS (SELECT FROM tournaments WHERE series_id = series.id);

-- name: IncrementSeriesVersion :exec
UPDATE series SET version = version + 1, updated_at = @now WHERE id = @id;

-- name: ListRosterTeams :many
SELECT * FROM roster_teams WHERE series_id = @series_id ORDER BY name_key;

-- name: CountRosterEntries :many
SELECT entrants.team_id::uuid AS team_id, count(*) AS entry_count
FROM entrants JOIN tournaments ON tournaments.id = entrants.tournament_id
WHERE tournaments.series_id = @series_id::uuid AND tournaments.state <> 'draft'
    AND NOT entrants.is_deleted AND entrants.team_id IS NOT NULL
GROUP BY entrants.team_id;

-- name: ListUserTeams :many
-- One team per series: the user's own, or else one under whose name the user has entered.
SELECT DISTINCT ON (series_id) * FROM roster_teams
WHERE roster_teams.user_id = @user_id::uuid
    OR roster_teams.id = ANY(ARRAY(SELECT team_id FROM entrants WHERE entrants.user_id = @user_id::uuid AND NOT is_deleted))
ORDER BY series_id, roster_teams.user_id NULLS LAST, name_key;

-- name: GetRosterTeam :one
SELECT * FROM roster_teams WHERE id = @id;

-- name: SaveRosterTeam :exec
INSERT INTO roster_teams (id, series_id, user_id, name, name_key, is_guest, adjustment_points, adjustment_reason)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE SET
    user_id = excluded.user_id, name = excluded.name, name_key = excluded.name_key, is_guest = excluded.is_guest,
    adjustment_points = excluded.adjustment_points, adjustment_reason = excluded.adjustment_reason;

-- name: DeleteRosterTeam :exec
DELETE FROM roster_teams WHERE id = @id;

-- name: ListTeamEventNames :many
-- The events in which all of team_ids are entered.
SELECT tournaments.name FROM tournaments JOIN entrants ON entrants.tournament_id = tournaments.id
WHERE entrants.team_id = ANY(@team_ids::uuid[]) AND NOT entrants.is_deleted
GROUP BY tournaments.id HAVING count(*) = cardinality(@team_ids::uuid[])
ORDER BY tournaments.start_at;

-- name: ReassignTeamEntries :exec
UPDATE entrants SET team_id = @target_team_id::uuid, team_name = @team_name WHERE team_id = @team_id::uuid;

-- name: SetGuestOnOpenEntries :exec
UPDATE entrants SET is_guest = @is_guest
WHERE team_id = @team_id::uuid AND EXISTS (SELECT FROM tournaments WHERE tournaments.id = entrants.tournament_id AND state <> 'final');
