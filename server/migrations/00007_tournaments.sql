-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The ILIKE pattern of the names that contain search_text literally.
CREATE FUNCTION build_substring_pattern(search_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || replace(replace(replace(search_text, '\', '\\'), '%', '\%'), '_', '\_') || '%';

CREATE TABLE series (
    id uuid PRIMARY KEY,
    host_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    year integer NOT NULL,
    best_event_count integer,
    club_rules jsonb NOT NULL,
    version bigint NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX series_host_id_index ON series (host_id);
CREATE INDEX series_name_index ON series USING gin (name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX series_created_at_index ON series (created_at, id);

CREATE TABLE roster_teams (
    id uuid PRIMARY KEY,
    series_id uuid NOT NULL REFERENCES series ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    -- The name without case and spacing differences.
    name_key text NOT NULL,
    is_guest boolean NOT NULL DEFAULT false,
    adjustment_points integer NOT NULL DEFAULT 0,
    adjustment_reason text NOT NULL DEFAULT '',
    UNIQUE (series_id, name_key),
    UNIQUE (user_id, series_id)
);

CREATE TABLE tournaments (
    id uuid PRIMARY KEY,
    host_id uuid REFERENCES users ON DELETE SET NULL,
    series_id uuid REFERENCES series,
    water_id text NOT NULL REFERENCES waters,
    name text NOT NULL,
    date date NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    format text NOT NULL CHECK (format IN ('totalWeight', 'bigFishOnly')),
    max_fish integer NOT NULL CHECK (max_fish BETWEEN 1 AND 10),
    big_fish_bonus integer NOT NULL,
    rules_text text NOT NULL,
    -- NULL inherits the rules of the series. Finalising stores a copy, so later edits cannot change results.
    club_rules jsonb,
    -- A published tournament is upcoming before start_at and live from then on.
    state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'published', 'final')),
    -- Made final before its start, so it has no results.
    is_cancelled boolean NOT NULL DEFAULT false,
    version bigint NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL
);
CREATE INDEX tournaments_state_index ON tournaments (state, start_at, id);
-- Orders a list of several states, which tournaments_state_index cannot.
CREATE INDEX tournaments_open_index ON tournaments (start_at, id) WHERE state <> 'final';
CREATE INDEX tournaments_name_index ON tournaments USING gin (name gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX tournaments_host_id_index ON tournaments (host_id);
CREATE INDEX tournaments_series_id_index ON tournaments (series_id);
CREATE INDEX tournaments_water_id_index ON tournaments (water_id);

CREATE TABLE entrants (
    id uuid PRIMARY KEY,
    tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    team_id uuid REFERENCES roster_teams ON DELETE SET NULL,
    team_name text NOT NULL,
    boat_number integer NOT NULL,
    is_guest boolean NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL
);
CREATE INDEX entrants_tournament_id_index ON entrants (tournament_id);
CREATE INDEX entrants_team_id_index ON entrants (team_id);
CREATE INDEX entrants_user_id_index ON entrants (user_id, tournament_id);

-- Weights are in ten-thousandths of a pound.
CREATE TABLE weighs (
    id uuid PRIMARY KEY,
    entrant_id uuid NOT NULL REFERENCES entrants ON DELETE CASCADE,
    weight bigint NOT NULL CHECK (weight > 0),
    is_big_fish boolean NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    entered_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX weighs_entrant_id_index ON weighs (entrant_id);

CREATE TABLE weigh_slips (
    entrant_id uuid PRIMARY KEY REFERENCES entrants ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'weighed', 'didNotWeigh', 'disqualified')),
    -- The bag columns are 0 without a bag.
    bag_fish_count integer NOT NULL,
    bag_weight bigint NOT NULL,
    bag_big_fish_weight bigint NOT NULL,
    bag_entered_at timestamptz NOT NULL,
    dead_fish_count integer NOT NULL,
    deductions jsonb NOT NULL,
    updated_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE weigh_slips, weighs, entrants, tournaments, roster_teams, series;
DROP FUNCTION build_substring_pattern;
