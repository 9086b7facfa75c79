-- name: IsAnglerVisible :one
SELECT EXISTS (
    SELECT FROM users
    WHERE users.id = @angler_id
      AND users.id NOT IN (SELECT angler_id FROM hidden_anglers WHERE viewer_id = @viewer_id)
);

-- name: GetAnglerProfile :one
SELECT users.id, users.display_name, users.avatar_url, users.created_at,
       (SELECT count(*) FROM follows WHERE followee_id = users.id) AS follower_count,
       posts.post_count, posts.heaviest_weight
FROM users
CROSS JOIN LATERAL (
    SELECT count(*) AS post_count, coalesce(max(weight), 0)::bigint AS heaviest_weight
    FROM catches WHERE owner_id = users.id AND is_public
) AS posts
WHERE users.id = @angler_id;

-- name: SearchAnglers :many
SELECT id, display_name, avatar_url
FROM users
WHERE extract_name_words(display_name) @@ (
        SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
        FROM unnest(extract_name_words(@search_text::text))
      )
  AND id <> @viewer_id
  AND id NOT IN (SELECT angler_id FROM hidden_anglers WHERE viewer_id = @viewer_id)
ORDER BY length(display_name), display_name, id
LIMIT 30;

-- name: ListSuggestedAnglers :many
WITH candidates AS (
    SELECT catches.owner_id, count(*) AS catch_count, min(catches.water_id) AS water_id
    FROM catches
    WHERE catches.is_public AND catches.caught_at >= @since
      AND catches.water_id IN (SELECT spots.water_id FROM spots WHERE spots.owner_id = @viewer_id)
      AND catches.owner_id <> @viewer_id
      AND catches.owner_id NOT IN (SELECT followee_id FROM follows WHERE follower_id = @viewer_id)
      AND catches.owner_id NOT IN (SELECT angler_id FROM hidden_anglers WHERE viewer_id = @viewer_id)
    GROUP BY catches.owner_id
    ORDER BY catch_count DESC, catches.owner_id
    LIMIT 10
)
SELECT users.id, users.display_name, users.avatar_url, waters.name AS water_name
FROM candidates
JOIN users ON users.id = candidates.owner_id
JOIN waters ON waters.id = candidates.water_id
ORDER BY candidates.catch_count DESC, users.id;

-- name: ListFollowedAnglers :many
SELECT users.id, users.display_name, users.avatar_url
FROM follows JOIN users ON users.id = follows.followee_id
WHERE follows.follower_id = @follower_id
ORDER BY lower(users.display_name), users.id;

-- name: CountOtherFollows :one
SELECT count(*) FROM follows WHERE follower_id = @follower_id AND followee_id <> @followee_id;

-- name: InsertFollow :exec
INSERT INTO follows (follower_id, followee_id, created_at)
VALUES (@follower_id, @followee_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: DeleteFollow :exec
DELETE FROM follows WHERE follower_id = @follower_id AND followee_id = @followee_id;
