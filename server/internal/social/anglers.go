package social

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/weight"
)

// GetAnglerProfile returns the public page of anglerID. Its figures count shared catches only.
func (s *Service) GetAnglerProfile(ctx context.Context, viewerID, anglerID uuid.UUID) (contract.AnglerProfile, error) {
	if err := s.checkAnglerVisible(ctx, viewerID, anglerID); err != nil {
		return contract.AnglerProfile{}, err
	}
	row, err := s.queries.GetAnglerProfile(ctx, anglerID)
	if err != nil {
		return contract.AnglerProfile{}, fmt.Errorf("get angler profile: %w", err)
	}
	profile := contract.AnglerProfile{
		Angler:        contract.Angler{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		JoinedAt:      row.CreatedAt,
		FollowerCount: int(row.FollowerCount),
		PostCount:     int(row.PostCount),
	}
	if row.HeaviestWeight > 0 {
		profile.HeaviestPostLb = new(weight.Weight(row.HeaviestWeight).Pounds())
	}
	return profile, nil
}

// SearchAnglers matches each word of searchText against the start of a word in a display name.
func (s *Service) SearchAnglers(
	ctx context.Context,
	viewerID uuid.UUID,
	searchText string,
) (contract.AnglerList, error) {
	rows, err := s.queries.SearchAnglers(ctx, db.SearchAnglersParams{SearchText: searchText, ViewerID: viewerID})
	if err != nil {
		return contract.AnglerList{}, fmt.Errorf("search anglers: %w", err)
	}
	return convertAnglers(rows), nil
}

// ListSuggestedAnglers returns who shared the most catches in the past year at the waters of viewerID's spots.
func (s *Service) ListSuggestedAnglers(ctx context.Context, viewerID uuid.UUID) (contract.AnglerList, error) {
	rows, err := s.queries.ListSuggestedAnglers(
		ctx,
		db.ListSuggestedAnglersParams{ViewerID: viewerID, Since: s.clock.Now().AddDate(-1, 0, 0)},
	)
	if err != nil {
		return contract.AnglerList{}, fmt.Errorf("list suggested anglers: %w", err)
	}
	anglers := make([]contract.ListedAngler, len(rows))
	for index, row := range rows {
		anglers[index] = contract.ListedAngler{
			Angler:    contract.Angler{ID: row.ID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
			WaterName: &row.WaterName,
		}
	}
	return contract.AnglerList{Anglers: anglers}, nil
}

// anglerRow is the shape of every query that lists anglers.
type anglerRow = struct {
	ID          uuid.UUID
	DisplayName string
	AvatarURL   *string
}

func convertAnglers[Row ~anglerRow](rows []Row) contract.AnglerList {
	anglers := make([]contract.ListedAngler, len(rows))
	for index, row := range rows {
		fields := anglerRow(row)
		anglers[index].Angler = contract.Angler{
			ID:          fields.ID,
			DisplayName: fields.DisplayName,
			AvatarURL:   fields.AvatarURL,
		}
	}
	return contract.AnglerList{Anglers: anglers}
}
