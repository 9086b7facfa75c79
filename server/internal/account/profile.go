package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/identity"
	"weighpoint/server/internal/problem"
)

// GetUser returns the account with its current Pro status.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (contract.User, error) {
	user, err := s.queries.GetUser(ctx, userID)
	if err != nil {
		return contract.User{}, fmt.Errorf("get user: %w", err)
	}
	return convertUser(user, s.clock.Now()), nil
}

// UpdateUser changes the fields that update sets.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update contract.UserUpdate) (contract.User, error) {
	params := db.UpdateUserParams{ID: userID, WeightUnit: (*string)(update.WeightUnit)}
	if update.DisplayName != nil {
		displayName, err := normalizeDisplayName(*update.DisplayName)
		if err != nil {
			return contract.User{}, err
		}
		params.DisplayName = &displayName
	}

	user, err := s.queries.UpdateUser(ctx, params)
	if err != nil {
		return contract.User{}, fmt.Errorf("update user: %w", err)
	}
	return convertUser(user, s.clock.Now()), nil
}

// SetAvatar makes one of the user's photos the avatar. A nil mediaID removes the avatar.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, mediaID *uuid.UUID) (contract.User, error) {
	user, err := s.queries.SetUserAvatar(ctx, db.SetUserAvatarParams{ID: userID, MediaID: mediaID})
	if errors.Is(err, pgx.ErrNoRows) {
		return contract.User{}, problem.NotFound("We couldn't find that photo. Choose it again.")
	}
	if err != nil {
		return contract.User{}, fmt.Errorf("set avatar: %w", err)
	}
	return convertUser(user, s.clock.Now()), nil
}

func convertUser(user db.User, now time.Time) contract.User {
	return contract.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		AvatarURL:   user.AvatarURL,
		WeightUnit:  contract.WeightUnit(user.WeightUnit),
		IsPro:       identity.Caller{ProUntil: user.ProUntil}.IsPro(now),
		ProUntil:    user.ProUntil,
		CreatedAt:   user.CreatedAt,
	}
}
