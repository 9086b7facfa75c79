-- +goose Up
CREATE TABLE subscriptions (
    store text NOT NULL CHECK (store IN ('appStore', 'googlePlay')),
    -- Apple's original transaction id, or Google's purchase token.
    store_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL until the first payment completes.
    entitled_until timestamptz,
    -- These two order the store's statements, which can arrive late or be replayed.
    period_started_at timestamptz NOT NULL,
    stated_at timestamptz NOT NULL,
    -- When to read a Google subscription again; NULL for Apple, and once it can no longer change.
    next_check_at timestamptz,
    PRIMARY KEY (store, store_id)
);
CREATE INDEX subscriptions_user_id_index ON subscriptions (user_id);
CREATE INDEX subscriptions_next_check_index ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;

-- +goose Down
DROP TABLE subscriptions;
