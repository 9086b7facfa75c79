package seed

import (
	"context"

	"github.com/google/uuid"
)

const followedAnglerCount = 14

// seedSocial leaves some anglers unfollowed, so that there are suggestions.
func (s seeder) seedSocial(ctx context.Context) error {
	for _, angler := range anglers[:followedAnglerCount] {
		for _, followerID := range []uuid.UUID{proUser.ID, lapsedUser.ID, hostUser.ID} {
			if err := s.Social.FollowAngler(ctx, followerID, angler.ID); err != nil {
				return err
			}
		}
		if err := s.Social.FollowAngler(ctx, angler.ID, proUser.ID); err != nil {
			return err
		}
	}
	// Heavier fish draw more reactions.
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO reactions (catch_id, user_id, kind)
		SELECT catches.id, users.id, (ARRAY['like', 'like', 'like', 'fire', 'fire', 'wow'])[1 + floor(random() * 6)]
		FROM catches JOIN users ON users.id <> catches.owner_id
		WHERE catches.is_public AND users.id <> $1
		  AND abs(hashtext(catches.id::text || users.id::text)::bigint) % 100000 < coalesce(catches.weight, 10000)`, proUser.ID)
	return err
}
