-- name: ListFeedCatchIDs :many
-- A page of N posts comes from at most the N anglers who posted last, so only their catches are read.
WITH recent_anglers AS (
    SELECT follows.followee_id
    FROM follows
    CROSS JOIN LATERAL (
        SELECT caught_at, id FROM catches
        WHERE owner_id = follows.followee_id AND is_public
          AND (caught_at, id) < (@before_caught_at::timestamptz, @before_id::uuid)
        ORDER BY caught_at DESC, id DESC
        LIMIT 1
    ) AS latest
    WHERE follows.follower_id = @viewer_id
      AND follows.followee_id NOT IN (SELECT angler_id FROM hidden_anglers WHERE viewer_id = @viewer_id)
    ORDER BY latest.caught_at DESC, latest.id DESC
    LIMIT @row_limit
)
SELECT recent.id
FROM recent_anglers
CROSS JOIN LATERAL (
    SELECT caught_at, id FROM catches
    WHERE owner_id = recent_anglers.followee_id AND is_public
      AND (caught_at, id) < (@before_caught_at::timestamptz, @before_id::uuid)
    ORDER BY caught_at DESC, id DESC
    LIMIT @row_limit
) AS recent
ORDER BY recent.caught_at DESC, recent.id DESC
LIMIT @row_limit;

-- name: ListAnglerCatchIDs :many
SELECT id FROM catches
WHERE owner_id = @angler_id AND is_public
  AND (caught_at, id) < (@before_caught_at::timestamptz, @before_id::uuid)
ORDER BY caught_at DESC, id DESC
LIMIT @row_limit;

-- name: ListPosts :many
SELECT catches.id, catches.species, catches.weight, catches.length_in, catches.bait, catches.photo_id,
       catches.caught_at, catches.owner_id, users.display_name, users.avatar_url,
       catches.water_id, waters.name AS water_name,
       counts.like_count, counts.fire_count, counts.wow_count, counts.own_reaction
FROM catches
JOIN users ON users.id = catches.owner_id
LEFT JOIN waters ON waters.id = catches.water_id
CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE kind = 'like') AS like_count,
           count(*) FILTER (WHERE kind = 'fire') AS fire_count,
           count(*) FILTER (WHERE kind = 'wow') AS wow_count,
           coalesce(max(kind) FILTER (WHERE user_id = @viewer_id), '')::text AS own_reaction
    FROM reactions WHERE catch_id = catches.id
) AS counts
WHERE catches.id = ANY(@catch_ids::uuid[]) AND catches.is_public
ORDER BY catches.caught_at DESC, catches.id DESC;

-- name: UpsertReaction :execrows
INSERT INTO reactions (catch_id, user_id, kind)
SELECT catches.id, @user_id, @kind
FROM catches
WHERE catches.id = @catch_id AND catches.is_public
  AND catches.owner_id NOT IN (SELECT angler_id FROM hidden_anglers WHERE viewer_id = @user_id)
FOR KEY SHARE OF catches
ON CONFLICT (catch_id, user_id) DO UPDATE SET kind = excluded.kind;

-- name: DeleteReaction :exec
DELETE FROM reactions WHERE catch_id = @catch_id AND user_id = @user_id;
