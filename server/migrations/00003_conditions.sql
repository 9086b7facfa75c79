-- +goose Up
CREATE TABLE conditions_snapshots (
    kind text NOT NULL,
    -- Holds coordinates only after rounding to 0.01 degrees.
    key text NOT NULL,
    payload json NOT NULL,
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (kind, key)
);

CREATE TABLE water_views (
    water_id text PRIMARY KEY REFERENCES waters ON DELETE CASCADE,
    viewed_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE water_views, conditions_snapshots;
