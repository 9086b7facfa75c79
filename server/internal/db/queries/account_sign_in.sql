-- name: LockSignInEmail :exec
SELECT pg_advisory_xact_lock(hashtextextended('sign-in:' || @email::text, 0));

-- name: CountRecentSignInTokens :one
SELECT count(*) FILTER (WHERE email = @email) AS email_count,
       count(*) FILTER (WHERE client_address = @client_address) AS client_address_count
FROM sign_in_tokens
WHERE (email = @email OR client_address = @client_address) AND created_at > @created_after;

-- name: CreateSignInToken :one
INSERT INTO sign_in_tokens (email, client_address, created_at, expires_at) VALUES ($1, $2, $3, $4) RETURNING id;

-- name: SetSignInSecrets :one
UPDATE sign_in_tokens
SET token_hash = @token_hash, code_hash = @code_hash
WHERE id = @id AND used_at IS NULL AND expires_at > @now
RETURNING email;

-- name: ConsumeSignInToken :one
UPDATE sign_in_tokens
SET used_at = @now::timestamptz
WHERE token_hash = @token_hash AND used_at IS NULL AND expires_at > @now
RETURNING email;

-- name: RecordSignInCodeAttempt :many
UPDATE sign_in_tokens
SET code_attempt_count = code_attempt_count + 1
WHERE email = @email AND used_at IS NULL AND expires_at > @now AND code_attempt_count < @max_attempt_count
RETURNING token_hash, code_hash;

-- name: DeleteSignInTokensByEmail :exec
DELETE FROM sign_in_tokens WHERE email = $1;

-- name: DeleteOldSignInTokens :exec
DELETE FROM sign_in_tokens WHERE created_at <= @created_before;
