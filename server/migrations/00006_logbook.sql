-- +goose Up
CREATE TABLE spots (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    water_id   text REFERENCES waters,
    name       text NOT NULL,
    lat        double precision NOT NULL,
    lon        double precision NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX spots_by_owner ON spots (owner_id);
CREATE INDEX spots_by_water ON spots (water_id);

CREATE TABLE trips (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    spot_id    uuid REFERENCES spots ON DELETE SET NULL,
    water_id   text REFERENCES waters,
    lat        double precision NOT NULL,
    lon        double precision NOT NULL,
    start_at   timestamptz NOT NULL,
    end_at     timestamptz NOT NULL CHECK (end_at > start_at),
    time_zone  text NOT NULL,
    conditions jsonb,
    notes      text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    -- The solunar windows of conditions as parallel arrays, in Unix time. Decoding their JSON is too slow for insights.
    solunar_kinds  text[],
    solunar_starts bigint[],
    solunar_ends   bigint[]
);
CREATE INDEX trips_by_owner ON trips (owner_id, start_at DESC, id DESC);
CREATE INDEX trips_by_spot ON trips (spot_id) INCLUDE (id) WHERE spot_id IS NOT NULL;
CREATE INDEX trips_by_water ON trips (water_id);

-- What other anglers may learn about a trip through its shared catches.
CREATE VIEW shareable_trip_fields AS
SELECT id AS trip_id, owner_id, water_id,
       round(lat::numeric, 2)::double precision AS rounded_lat,
       round(lon::numeric, 2)::double precision AS rounded_lon,
       (conditions ->> 'waterTempF')::double precision AS water_temp_f
FROM trips;

CREATE TABLE catches (
    id           uuid PRIMARY KEY,
    trip_id      uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    species      text NOT NULL,
    weight       bigint CHECK (weight > 0), -- ten-thousandths of a pound
    length_in    double precision,
    caught_at    timestamptz NOT NULL,
    bait         text,
    photo_id     uuid REFERENCES media ON DELETE SET NULL,
    is_public    boolean NOT NULL,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    -- Copied from shareable_trip_fields, so that community queries need no join and never read exact coordinates.
    water_id     text,
    rounded_lat  double precision NOT NULL,
    rounded_lon  double precision NOT NULL,
    water_temp_f double precision
);
CREATE INDEX catches_by_trip ON catches (trip_id);
-- Insights read a whole logbook from this index alone, already grouped by trip.
CREATE INDEX catches_by_owner ON catches (owner_id, trip_id) INCLUDE (species, weight, caught_at, bait);
CREATE INDEX catches_by_photo ON catches (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX public_catches_by_owner ON catches (owner_id, caught_at DESC, id DESC) WHERE is_public;
CREATE INDEX public_catches_by_water ON catches (water_id, caught_at) INCLUDE (species, owner_id) WHERE is_public;
CREATE INDEX public_catches_with_temperature ON catches (caught_at, rounded_lat, rounded_lon)
    INCLUDE (water_temp_f, trip_id, owner_id) WHERE is_public AND water_temp_f IS NOT NULL;

-- A deleted spot, trip or catch. A write that is older than deleted_at cannot restore the record.
CREATE TABLE logbook_tombstones (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id  uuid NOT NULL,
    deleted_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, record_id)
);

-- +goose Down
DROP VIEW shareable_trip_fields;
DROP TABLE logbook_tombstones, catches, trips, spots;
