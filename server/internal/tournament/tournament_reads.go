package tournament

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/pagination"
	"weighpoint/server/internal/tournament/names"
)

// The public pages are at these paths followed by an id.
const (
	ScoreboardPath = "/scoreboards"
	StandingsPath  = "/standings"
)

// A sortKey is the position of a tournament or a series in a list.
type sortKey struct {
	ID   uuid.UUID
	Time time.Time
}

// GetTournament returns a published tournament, or the viewer's own draft.
func (s *Service) GetTournament(ctx context.Context, viewerID, id uuid.UUID) (contract.Tournament, error) {
	tournaments, err := s.getTournaments(ctx, viewerID, []uuid.UUID{id})
	if err != nil {
		return contract.Tournament{}, err
	}
	if len(tournaments) == 0 {
		return contract.Tournament{}, errTournamentNotFound
	}
	return tournaments[0], nil
}

// ListTournaments returns one page of the tournaments that match filter.
func (s *Service) ListTournaments(
	ctx context.Context,
	viewerID uuid.UUID,
	filter contract.ListTournamentsParams,
) (contract.TournamentPage, error) {
	page, err := pagination.ParsePage[sortKey](filter.Cursor, filter.Limit)
	if err != nil {
		return contract.TournamentPage{}, err
	}
	listKeys := s.listTournamentKeys
	if getValueOr(filter.Status, "") == contract.TournamentFilterFinal {
		listKeys = s.listFinalTournamentKeys
	}
	keys, err := listKeys(ctx, viewerID, filter, page)
	if err != nil {
		return contract.TournamentPage{}, fmt.Errorf("list tournaments: %w", err)
	}
	ids, nextCursor, err := trimKeys(page, keys)
	if err != nil {
		return contract.TournamentPage{}, err
	}
	tournaments, err := s.getTournaments(ctx, viewerID, ids)
	if err != nil {
		return contract.TournamentPage{}, err
	}
	liveCount, err := s.queries.CountLiveTournaments(ctx, s.clock.Now())
	if err != nil {
		return contract.TournamentPage{}, fmt.Errorf("count live tournaments: %w", err)
	}
	return contract.TournamentPage{Tournaments: tournaments, LiveCount: int(liveCount), NextCursor: nextCursor}, nil
}

func (s *Service) listTournamentKeys(
	ctx context.Context,
	viewerID uuid.UUID,
	filter contract.ListTournamentsParams,
	page pagination.Page[sortKey],
) ([]sortKey, error) {
	status := getValueOr(filter.Status, "")
	states := []string{statePublished}
	if filter.Status == nil {
		states = append(states, stateDraft, stateFinal)
	} else if status == contract.TournamentFilterUpcoming {
		states = append(states, stateDraft)
	}
	after := getValueOr(page.After, sortKey{})
	rows, err := s.queries.ListTournamentKeys(ctx, db.ListTournamentKeysParams{
		States:           states,
		IncludesLive:     status != contract.TournamentFilterUpcoming,
		IncludesUpcoming: status != contract.TournamentFilterLive,
		Now:              s.clock.Now(),
		ViewerID:         viewerID,
		WaterID:          filter.WaterID,
		SeriesID:         filter.SeriesID,
		NameText:         names.Clean(getValueOr(filter.Q, "")),
		IsMine:           getValueOr(filter.Mine, false),
		AfterStartAt:     after.Time,
		AfterID:          after.ID,
		RowLimit:         page.QueryLimit(),
	})
	return mapSlice(
		rows,
		func(row db.ListTournamentKeysRow) sortKey { return sortKey{ID: row.ID, Time: row.StartAt} },
	), err
}

func (s *Service) listFinalTournamentKeys(
	ctx context.Context,
	viewerID uuid.UUID,
	filter contract.ListTournamentsParams,
	page pagination.Page[sortKey],
) ([]sortKey, error) {
	params := db.ListFinalTournamentKeysParams{
		ViewerID: viewerID,
		WaterID:  filter.WaterID,
		SeriesID: filter.SeriesID,
		NameText: names.Clean(getValueOr(filter.Q, "")),
		IsMine:   getValueOr(filter.Mine, false),
		RowLimit: page.QueryLimit(),
	}
	if page.After != nil {
		params.BeforeStartAt, params.BeforeID = &page.After.Time, page.After.ID
	}
	rows, err := s.queries.ListFinalTournamentKeys(ctx, params)
	return mapSlice(
		rows,
		func(row db.ListFinalTournamentKeysRow) sortKey { return sortKey{ID: row.ID, Time: row.StartAt} },
	), err
}

func trimKeys(page pagination.Page[sortKey], keys []sortKey) (ids []uuid.UUID, nextCursor *string, err error) {
	keys, nextCursor, err = pagination.TrimRows(page, keys, func(key sortKey) sortKey { return key })
	return mapSlice(keys, func(key sortKey) uuid.UUID { return key.ID }), nextCursor, err
}

// getTournaments returns those of ids that the viewer may see, in the order of ids.
func (s *Service) getTournaments(
	ctx context.Context,
	viewerID uuid.UUID,
	ids []uuid.UUID,
) ([]contract.Tournament, error) {
	rows, err := s.queries.GetTournamentDetails(ctx, db.GetTournamentDetailsParams{Ids: ids, ViewerID: viewerID})
	if err != nil {
		return nil, fmt.Errorf("get tournament details: %w", err)
	}
	tournaments := make([]contract.Tournament, 0, len(rows))
	for _, row := range rows {
		found, err := newEvent(row.Tournament, row.SeriesClubRules, s.clock.Now())
		if err != nil {
			return nil, err
		}
		if found.isVisibleTo(viewerID) {
			tournaments = append(tournaments, s.convertTournament(found, row))
		}
	}
	return tournaments, nil
}

func (s *Service) convertTournament(e event, details db.GetTournamentDetailsRow) contract.Tournament {
	return contract.Tournament{
		ID:         e.ID,
		HostID:     e.HostID,
		HostName:   getValueOr(details.HostName, formerHostName),
		SeriesID:   e.SeriesID,
		SeriesName: details.SeriesName,
		Name:       e.Name,
		WaterID:    e.WaterID,
		Water: contract.WaterSummary{
			ID: e.WaterID, Name: details.WaterName, Type: contract.WaterType(details.WaterType),
			State: details.WaterState, Lat: details.Lat, Lon: details.Lon,
		},
		Date:              types.Date{Time: e.Date},
		StartAt:           e.StartAt,
		EndAt:             e.EndAt,
		Format:            contract.TournamentFormat(e.Format),
		MaxFish:           int(e.MaxFish),
		BigFishBonus:      int(e.BigFishBonus),
		Status:            e.status,
		RulesText:         e.RulesText,
		ClubRules:         e.clubRules,
		InheritsClubRules: e.ClubRules == nil,
		RuleSentences:     e.describeRules(),
		EntrantCount:      int(details.EntrantCount),
		MyEntrantID:       details.OwnEntrantID,
		ShareURL:          s.publicURL.JoinPath(ScoreboardPath, e.ID.String()).String(),
	}
}
