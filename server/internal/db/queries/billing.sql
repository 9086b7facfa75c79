-- name: LockSubscription :exec
-- An advisory lock, because the row may not exist yet.
SELECT pg_advisory_xact_lock(hashtextextended('subscription:' || @store_id::text, 0));

-- name: GetSubscription :one
SELECT * FROM subscriptions WHERE store = @store AND store_id = @store_id;

-- name: LockSubscriber :one
SELECT id FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: SaveSubscription :exec
INSERT INTO subscriptions (store, store_id, user_id, entitled_until, period_started_at, stated_at, next_check_at)
VALUES (@store, @store_id, @user_id, @entitled_until, @period_started_at, @stated_at, @next_check_at)
ON CONFLICT (store, store_id) DO UPDATE SET
    user_id = excluded.user_id,
    entitled_until = excluded.entitled_until,
    period_started_at = excluded.period_started_at,
    stated_at = excluded.stated_at,
    next_check_at = excluded.next_check_at;

-- name: RecalculateProUntil :exec
-- Without a paid subscription, a user who had Pro is lapsed and one who never had it stays NULL.
UPDATE users SET pro_until = coalesce(
    (SELECT max(entitled_until) FROM subscriptions WHERE user_id = users.id),
    CASE WHEN users.pro_until > @now::timestamptz THEN @now::timestamptz ELSE users.pro_until END
)
WHERE users.id = @id;

-- name: ListDueSubscriptions :many
SELECT store_id, entitled_until FROM subscriptions
WHERE next_check_at <= @now::timestamptz
ORDER BY next_check_at
LIMIT @row_limit;

-- name: SetSubscriptionCheck :exec
UPDATE subscriptions SET next_check_at = @next_check_at WHERE store = 'googlePlay' AND store_id = @store_id;
