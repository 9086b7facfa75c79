-- +goose Up
CREATE TABLE waters (
    id text PRIMARY KEY,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('lake', 'river', 'bay', 'inlet', 'ocean')),
    state text NOT NULL,
    county text,
    alias text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- Set on a reach: a water defined by one gauge or tide station.
    parent_id text,
    gauge_site_id text,
    tide_station_id text,
    -- False once the source drops the water. The row stays for the records that refer to it.
    is_listed boolean NOT NULL DEFAULT true,
    prominence double precision NOT NULL DEFAULT 0,
    search_terms tsvector NOT NULL DEFAULT ''
);
CREATE INDEX waters_search_index ON waters USING gin (search_terms) WHERE is_listed;
-- About 1% of the rows. It answers the short prefixes that match too many rows of the full index.
CREATE INDEX waters_prominent_search_index ON waters USING gin (search_terms) WHERE is_listed AND prominence >= 1;
CREATE INDEX waters_popular_index ON waters (prominence) WHERE is_listed AND prominence >= 0.6 AND type IN ('lake', 'bay');
CREATE INDEX waters_position_index ON waters (lat, lon) WHERE is_listed;
CREATE INDEX waters_parent_index ON waters (parent_id) WHERE parent_id IS NOT NULL;

-- Every word of a listed name, for correcting typos.
CREATE TABLE water_words (word text COLLATE "C" PRIMARY KEY);

CREATE TABLE reference_imports (
    dataset text PRIMARY KEY,
    imported_at timestamptz NOT NULL
);

CREATE TABLE gauges (
    id text PRIMARY KEY,
    name text NOT NULL,
    site_type text NOT NULL,
    state text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE INDEX gauges_position_index ON gauges (lat, lon);

CREATE TABLE gauge_series (
    id text PRIMARY KEY,
    gauge_id text NOT NULL REFERENCES gauges ON DELETE CASCADE,
    parameter_code text NOT NULL,
    is_primary boolean NOT NULL,
    sublocation text NOT NULL
);
CREATE INDEX gauge_series_gauge_index ON gauge_series (gauge_id);

CREATE TABLE tide_stations (
    id text PRIMARY KEY,
    name text NOT NULL,
    state text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE INDEX tide_stations_position_index ON tide_stations (lat, lon);

CREATE TABLE water_temperature_stations (
    id text PRIMARY KEY,
    name text NOT NULL,
    state text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);

CREATE TABLE ramps (
    id integer PRIMARY KEY,
    name text,
    water_name text,
    watershed_name text NOT NULL DEFAULT '',
    state text NOT NULL,
    is_public boolean NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE INDEX ramps_position_index ON ramps USING gist (point(lon, lat));

-- +goose Down
DROP TABLE ramps, water_temperature_stations, tide_stations, gauge_series, gauges, reference_imports, water_words, waters;
