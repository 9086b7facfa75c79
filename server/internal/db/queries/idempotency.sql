-- name: GetIdempotentResponse :one
SELECT response_status, response_body
FROM idempotency_keys
WHERE user_id = @user_id AND key = @key AND operation_id = @operation_id;

-- name: InsertIdempotentResponse :exec
INSERT INTO idempotency_keys (user_id, key, operation_id, response_status, response_body, created_at)
VALUES (@user_id, @key, @operation_id, @response_status, @response_body, @created_at)
ON CONFLICT DO NOTHING;

-- name: DeleteIdempotencyKeysBefore :exec
DELETE FROM idempotency_keys WHERE created_at < @cutoff;
