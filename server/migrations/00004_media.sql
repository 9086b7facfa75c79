-- +goose Up
CREATE TABLE media (
    -- Chosen by the app, so that a repeated upload replaces itself.
    id          uuid PRIMARY KEY,
    -- NULL after account deletion, until the purge job has removed the blobs.
    owner_id    uuid REFERENCES users ON DELETE SET NULL,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX media_owner_id_idx ON media (owner_id);

ALTER TABLE users ADD COLUMN avatar_id uuid REFERENCES media ON DELETE SET NULL;
ALTER TABLE users ADD COLUMN avatar_url text GENERATED ALWAYS AS ('/media/' || avatar_id::text) STORED;
CREATE INDEX users_avatar_id_idx ON users (avatar_id) WHERE avatar_id IS NOT NULL;

-- +goose Down
ALTER TABLE users DROP COLUMN avatar_url, DROP COLUMN avatar_id;
DROP TABLE media;
