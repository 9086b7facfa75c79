-- +goose Up
CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_followee ON follows (followee_id);

CREATE TABLE reactions (
    catch_id uuid NOT NULL REFERENCES catches ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind     text NOT NULL CHECK (kind IN ('like', 'fire', 'wow')),
    PRIMARY KEY (catch_id, user_id)
);
CREATE INDEX reactions_by_user ON reactions (user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- A block hides both ways.
CREATE VIEW hidden_anglers AS
SELECT blocker_id AS viewer_id, blocked_id AS angler_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    angler_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    catch_id    uuid REFERENCES catches ON DELETE SET NULL,
    reason      text NOT NULL,
    details     text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX reports_by_reporter ON reports (reporter_id, created_at);
CREATE INDEX reports_by_angler ON reports (angler_id);
CREATE INDEX reports_by_catch ON reports (catch_id) WHERE catch_id IS NOT NULL;

-- The searchable words of a name, without accents, apostrophes or punctuation.
CREATE FUNCTION extract_name_words(name text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(
    regexp_replace(normalize(name, NFD), '[\u0300-\u036f''\u2019]', '', 'g'), '[[:punct:]]', ' ', 'g'));
CREATE INDEX users_by_name_words ON users USING gin (extract_name_words(display_name));

-- +goose Down
DROP FUNCTION extract_name_words CASCADE;
DROP VIEW hidden_anglers;
DROP TABLE reports, blocks, reactions, follows;
