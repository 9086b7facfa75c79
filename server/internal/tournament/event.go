package tournament

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

// The values of tournaments.state.
const (
	stateDraft     = "draft"
	statePublished = "published"
	stateFinal     = "final"
)

var errFinal = problem.Conflict("This tournament is final and can't be changed.")

// An event is a stored tournament with its current status and the club rules in force.
type event struct {
	db.Tournament
	status    contract.TournamentStatus
	clubRules contract.ClubRules
}

func newEvent(row db.Tournament, seriesClubRules []byte, now time.Time) (event, error) {
	encodedRules := row.ClubRules
	if encodedRules == nil {
		encodedRules = seriesClubRules
	}
	clubRules, err := decodeClubRules(encodedRules)
	return event{Tournament: row, status: getStatus(row, now), clubRules: clubRules}, err
}

func getStatus(row db.Tournament, now time.Time) contract.TournamentStatus {
	switch {
	case row.State == stateDraft:
		return contract.TournamentStatusDraft
	case row.State == stateFinal:
		return contract.TournamentStatusFinal
	case row.StartAt.After(now):
		return contract.TournamentStatusUpcoming
	default:
		return contract.TournamentStatusLive
	}
}

func (e event) isVisibleTo(viewerID uuid.UUID) bool {
	return e.State != stateDraft || isSameID(e.HostID, viewerID)
}

// hasResults reports whether the event counts in the standings.
func (e event) hasResults() bool {
	return e.status == contract.TournamentStatusLive || (e.State == stateFinal && !e.IsCancelled)
}

func (e event) requireLive() error {
	if e.State == stateFinal {
		return errFinal
	}
	if e.status != contract.TournamentStatusLive {
		return problem.Conflict("This tournament hasn't started. Publish it and check its start time.")
	}
	return nil
}

// getEvents returns the events of ids that exist, earliest first.
func (tx transaction) getEvents(ctx context.Context, ids ...uuid.UUID) ([]event, error) {
	rows, err := tx.queries.GetTournamentsWithRules(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("get tournaments: %w", err)
	}
	events := make([]event, len(rows))
	for index, row := range rows {
		if events[index], err = newEvent(row.Tournament, row.SeriesClubRules, tx.now); err != nil {
			return nil, err
		}
	}
	return events, nil
}

func (tx transaction) getVisibleEvent(ctx context.Context, viewerID, id uuid.UUID) (event, error) {
	events, err := tx.getEvents(ctx, id)
	if err != nil {
		return event{}, err
	}
	if len(events) == 0 || !events[0].isVisibleTo(viewerID) {
		return event{}, errTournamentNotFound
	}
	return events[0], nil
}

// lockEvent is lockHostedEvent for a caller who need not be the host.
func (tx transaction) lockEvent(ctx context.Context, viewerID, id uuid.UUID) (event, error) {
	hostID, err := tx.queries.GetTournamentHost(ctx, id)
	if err != nil {
		return event{}, wrapLookupError("get tournament host", err, errTournamentNotFound)
	}
	if err := tx.lockHost(ctx, hostID); err != nil {
		return event{}, err
	}
	return tx.getVisibleEvent(ctx, viewerID, id)
}

// lockHostedEvent holds the host's lock until the transaction ends, so a weigh and Finalise cannot interleave.
func (tx transaction) lockHostedEvent(ctx context.Context, hostID, id uuid.UUID) (event, error) {
	if err := tx.lockHost(ctx, &hostID); err != nil {
		return event{}, err
	}
	return tx.getHostedEvent(ctx, hostID, id)
}

func (tx transaction) getHostedEvent(ctx context.Context, hostID, id uuid.UUID) (event, error) {
	found, err := tx.getVisibleEvent(ctx, hostID, id)
	if err == nil && !isSameID(found.HostID, hostID) {
		return event{}, errNotHost
	}
	return found, err
}

// markEventChanged leaves the series alone for a draft, whose edits would otherwise show in the public version.
func (tx transaction) markEventChanged(ctx context.Context, changed event) error {
	if err := tx.markTournamentChanged(ctx, changed.ID); err != nil || changed.State == stateDraft {
		return err
	}
	return tx.markSeriesChanged(ctx, changed.SeriesID)
}

// changeOpenEvent runs change for the host of a tournament that is not final, and notifies its viewers.
func (s *Service) changeOpenEvent(
	ctx context.Context,
	hostID, id uuid.UUID,
	change func(transaction, event) error,
) error {
	return s.runWrite(ctx, func(tx transaction) error {
		locked, err := tx.lockHostedEvent(ctx, hostID, id)
		if err != nil {
			return err
		}
		if locked.State == stateFinal {
			return errFinal
		}
		if err := change(tx, locked); err != nil {
			return err
		}
		return tx.markEventChanged(ctx, locked)
	})
}
