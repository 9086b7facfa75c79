-- +goose Up
CREATE TABLE waters (
    id text PRIMARY KEY,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('lake', 'river', 'bay', 'inlet', 'ocean')),
    state text NOT NULL,
    county text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- Set on a reach: a water defined by one gauge or tide station.
    parent_id text,
    gauge_site_id text,
    tide_station_id text,
    -- False once the source drops the water. The row stays for the records that refer to it.
    is_listed boolean NOT NULL DEFAULT true,
    prominence double precision NOT NULL DEFAULT 0,
    search_tokens text[] NOT NULL DEFAULT '{}',
    name_keys text[] NOT NULL DEFAULT '{}'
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
    name text NOT NULL,
    water_name text NOT NULL,
    state text NOT NULL,
    is_public boolean NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE INDEX ramps_position_index ON ramps USING gist (point(lon, lat));

-- +goose Down
DROP TABLE ramps, water_temperature_stations, tide_stations, gauge_series, gauges, waters;
