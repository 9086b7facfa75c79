package tournament

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

const (
	defaultBigFishBonus = 5
	// A local day reaches at most 14 hours beyond the UTC day on either side.
	maxUTCOffset = 14 * time.Hour
	day          = 24 * time.Hour
	minYear      = 2000
	maxYear      = 2100
)

// CreateTournament stores a draft.
func (s *Service) CreateTournament(
	ctx context.Context,
	hostID uuid.UUID,
	input contract.TournamentInput,
) (contract.Tournament, error) {
	id := uuid.New()
	err := s.runWrite(ctx, func(tx transaction) error {
		if err := tx.lockHost(ctx, &hostID); err != nil {
			return err
		}
		return tx.saveTournament(ctx, hostID, id, input)
	})
	return s.getChangedTournament(ctx, hostID, id, err)
}

// UpdateTournament replaces the settings of a tournament that is not final.
func (s *Service) UpdateTournament(
	ctx context.Context,
	hostID, id uuid.UUID,
	input contract.TournamentInput,
) (contract.Tournament, error) {
	err := s.changeOpenEvent(ctx, hostID, id, func(tx transaction, current event) error {
		entries, err := tx.listEntries(ctx, id)
		if err != nil {
			return err
		}
		if input.StartAt.After(tx.now) && slices.ContainsFunc(entries, entry.hasWeighedIn) {
			return problem.Invalid("startAt", "Teams have already weighed in, so the start can't be in the future.")
		}
		if err := checkBagsRemainValid(entries, input); err != nil {
			return err
		}
		if err := tx.saveTournament(ctx, hostID, id, input); err != nil {
			return err
		}
		if getValueOr(input.SeriesID, uuid.Nil) == getValueOr(current.SeriesID, uuid.Nil) {
			return nil
		}
		return tx.moveEntriesToSeries(ctx, entries, input.SeriesID)
	})
	return s.getChangedTournament(ctx, hostID, id, err)
}

// PublishTournament makes a draft visible to everyone. Publishing twice changes nothing.
func (s *Service) PublishTournament(ctx context.Context, hostID, id uuid.UUID) (contract.Tournament, error) {
	err := s.changeOpenEvent(ctx, hostID, id, func(tx transaction, draft event) error {
		if err := tx.queries.PublishTournament(ctx, id); err != nil {
			return fmt.Errorf("publish tournament: %w", err)
		}
		return tx.markSeriesChanged(ctx, draft.SeriesID)
	})
	return s.getChangedTournament(ctx, hostID, id, err)
}

// FinaliseTournament makes a live tournament read-only. A retry after a lost response succeeds.
func (s *Service) FinaliseTournament(ctx context.Context, hostID, id uuid.UUID) (contract.Tournament, error) {
	err := s.runWrite(ctx, func(tx transaction) error {
		locked, err := tx.lockHostedEvent(ctx, hostID, id)
		if err != nil || locked.State == stateFinal {
			return err
		}
		if err := locked.requireLive(); err != nil {
			return err
		}
		return tx.finaliseEvent(ctx, locked)
	})
	return s.getChangedTournament(ctx, hostID, id, err)
}

// DeleteTournament removes a tournament that is not final, with its entrants and weighs.
func (s *Service) DeleteTournament(ctx context.Context, hostID, id uuid.UUID) error {
	return s.changeOpenEvent(ctx, hostID, id, func(tx transaction, _ event) error {
		return wrapError("delete tournament", tx.queries.DeleteTournament(ctx, id))
	})
}

// CloseHostedEvents runs in the transaction that deletes an account, before the user's row is removed.
// Drafts are deleted, live tournaments become final as they stand, and upcoming ones become final without results.
func CloseHostedEvents(ctx context.Context, queries *db.Queries, hostID uuid.UUID, now time.Time) error {
	tx := transaction{queries: queries, now: now}
	if err := tx.lockHost(ctx, &hostID); err != nil {
		return err
	}
	ids, err := queries.ListOpenHostedTournamentIDs(ctx, hostID)
	if err != nil {
		return fmt.Errorf("list hosted tournaments: %w", err)
	}
	events, err := tx.getEvents(ctx, ids...)
	if err != nil {
		return err
	}
	for _, hosted := range events {
		if hosted.State == stateDraft {
			err = wrapError("delete draft", queries.DeleteTournament(ctx, hosted.ID))
		} else {
			err = tx.finaliseEvent(ctx, hosted)
		}
		if err != nil {
			return err
		}
	}
	return wrapError("delete series without events", queries.DeleteEmptyHostedSeries(ctx, hostID))
}

// getChangedTournament returns writeErr, or else the tournament after the write.
func (s *Service) getChangedTournament(
	ctx context.Context,
	viewerID, id uuid.UUID,
	writeErr error,
) (contract.Tournament, error) {
	if writeErr != nil {
		return contract.Tournament{}, writeErr
	}
	return s.GetTournament(ctx, viewerID, id)
}

// finaliseEvent stores a copy of the rules in force, which later edits of the series cannot reach.
func (tx transaction) finaliseEvent(ctx context.Context, open event) error {
	clubRules, err := encodeClubRules(&open.clubRules)
	if err != nil {
		return err
	}
	err = tx.queries.FinaliseTournament(ctx, db.FinaliseTournamentParams{
		ID: open.ID, ClubRules: clubRules, IsCancelled: open.status == contract.TournamentStatusUpcoming,
	})
	if err != nil {
		return fmt.Errorf("finalise tournament: %w", err)
	}
	return tx.markEventChanged(ctx, open)
}

func (tx transaction) saveTournament(ctx context.Context, hostID, id uuid.UUID, input contract.TournamentInput) error {
	name, err := names.Require("name", input.Name)
	if err != nil {
		return err
	}
	clubRules, err := encodeClubRules(input.ClubRules)
	if err != nil {
		return err
	}
	if err := checkSchedule(input); err != nil {
		return err
	}
	if err := tx.checkWater(ctx, input.WaterID); err != nil {
		return err
	}
	if input.SeriesID != nil {
		if err := tx.checkSeriesAcceptsEvent(ctx, hostID, *input.SeriesID, id); err != nil {
			return err
		}
	}
	return wrapError("save tournament", tx.queries.SaveTournament(ctx, db.SaveTournamentParams{
		ID:           id,
		HostID:       &hostID,
		SeriesID:     input.SeriesID,
		WaterID:      input.WaterID,
		Name:         name,
		Date:         input.Date.Time,
		StartAt:      input.StartAt,
		EndAt:        input.EndAt,
		Format:       string(input.Format),
		MaxFish:      int32(input.MaxFish),
		BigFishBonus: int32(getValueOr(input.BigFishBonus, defaultBigFishBonus)),
		RulesText:    strings.TrimSpace(getValueOr(input.RulesText, "")),
		ClubRules:    clubRules,
		UpdatedAt:    tx.now,
	}))
}

// checkBagsRemainValid refuses settings under which a weighed bag would be scored wrongly: a bag cannot be culled,
// and has no heaviest fish unless one was weighed.
func checkBagsRemainValid(entries []entry, input contract.TournamentInput) error {
	for _, weighed := range entries {
		if weighed.slip == nil || weighed.slip.Bag == nil {
			continue
		}
		switch bag := weighed.slip.Bag; {
		case bag.FishCount > input.MaxFish:
			message := fmt.Sprintf("%s has a bag of %d fish. Change that bag first.", weighed.TeamName, bag.FishCount)
			return problem.Invalid("maxFish", message)
		case lacksRankedFish(*bag, input.Format):
			message := fmt.Sprintf("%s has a bag without a big fish. Enter its weight first.", weighed.TeamName)
			return problem.Invalid("format", message)
		}
	}
	return nil
}

func checkSchedule(input contract.TournamentInput) error {
	if year := input.StartAt.Year(); year < minYear || year > maxYear {
		return problem.Invalid("startAt", fmt.Sprintf("Choose a start between %d and %d.", minYear, maxYear))
	}
	if input.EndAt.After(input.StartAt.AddDate(1, 0, 0)) {
		return problem.Invalid("endAt", "A tournament can last at most a year.")
	}
	if input.EndAt.Sub(input.StartAt) < time.Second {
		return problem.Invalid("endAt", "The end must be after the start.")
	}
	if offset := input.StartAt.Sub(input.Date.Time); offset < -maxUTCOffset || offset > day+maxUTCOffset {
		return problem.Invalid("date", "The date must be the day of the start.")
	}
	return nil
}

func (tx transaction) checkWater(ctx context.Context, waterID string) error {
	exists, err := tx.queries.IsWaterKnown(ctx, waterID)
	if err == nil && !exists {
		return problem.Invalid("waterId", "Choose a water from the list.")
	}
	return wrapError("check water", err)
}

func (tx transaction) checkSeriesAcceptsEvent(ctx context.Context, hostID, seriesID, eventID uuid.UUID) error {
	errNotOwnSeries := problem.Invalid("seriesId", "Choose a series that you host.")
	series, err := tx.queries.GetSeries(ctx, seriesID)
	if err != nil {
		return wrapLookupError("get series", err, errNotOwnSeries)
	}
	if !isSameID(series.HostID, hostID) {
		return errNotOwnSeries
	}
	eventIDs, err := tx.queries.ListSeriesEventIDs(ctx, seriesID)
	if err != nil {
		return fmt.Errorf("list series events: %w", err)
	}
	if len(eventIDs) >= maxSeriesEventCount && !slices.Contains(eventIDs, eventID) {
		return problem.Invalid("seriesId", fmt.Sprintf("A series holds at most %d events.", maxSeriesEventCount))
	}
	return nil
}

// moveEntriesToSeries matches entrants to the roster of seriesID by name; nil detaches them from any roster.
func (tx transaction) moveEntriesToSeries(ctx context.Context, entries []entry, seriesID *uuid.UUID) error {
	teams, err := tx.loadRoster(ctx, seriesID)
	if err != nil {
		return err
	}
	for _, moved := range entries {
		if err := teams.linkEntrant(ctx, &moved.Entrant); err != nil {
			return err
		}
		if err := tx.queries.SaveEntrant(ctx, db.SaveEntrantParams(moved.Entrant)); err != nil {
			return fmt.Errorf("move entrant: %w", err)
		}
	}
	return tx.markSeriesChanged(ctx, seriesID)
}
