-- +goose Up
CREATE TABLE users (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email        text NOT NULL UNIQUE CHECK (email = lower(email)),
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
    weight_unit  text NOT NULL DEFAULT 'decimalPounds' CHECK (weight_unit IN ('decimalPounds', 'poundsOunces')),
    -- NULL if the user never had Pro; in the past if Pro has lapsed.
    pro_until    timestamptz,
    created_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash   bytea NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_tokens (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email              text NOT NULL,
    client_address     text NOT NULL,
    -- The mail job sets both hashes, so that the job queue never holds a secret.
    token_hash         bytea UNIQUE,
    code_hash          bytea,
    code_attempt_count integer NOT NULL DEFAULT 0,
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL,
    used_at            timestamptz
);
CREATE INDEX sign_in_tokens_email_idx ON sign_in_tokens (email, created_at);
CREATE INDEX sign_in_tokens_client_address_idx ON sign_in_tokens (client_address, created_at);

-- +goose Down
DROP TABLE sign_in_tokens, sessions, users;
