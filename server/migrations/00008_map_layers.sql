-- +goose Up
-- One row for each waterway and level of detail at which it is large enough to see.
CREATE TABLE waterway_shapes (
    detail_level smallint NOT NULL,
    west double precision NOT NULL,
    south double precision NOT NULL,
    east double precision NOT NULL,
    north double precision NOT NULL,
    geometry bytea NOT NULL -- WKB
);
-- Coordinates barely compress, and reading them uncompressed is faster.
ALTER TABLE waterway_shapes ALTER geometry SET STORAGE EXTERNAL;
CREATE INDEX waterway_shapes_bounds_index ON waterway_shapes USING gist (box(point(west, south), point(east, north)));
CREATE INDEX waterway_shapes_level_index ON waterway_shapes (detail_level);

-- +goose Down
DROP TABLE waterway_shapes;
