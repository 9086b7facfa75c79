package tournament

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/realtime"
)

// LoadTopic is the realtime.Loader. It reads as a guest, so a draft looks like an unknown id.
func (s *Service) LoadTopic(ctx context.Context, topic realtime.Topic) (realtime.Snapshot, error) {
	snapshot, err := readSnapshot(ctx, s, func(tx transaction) (realtime.Snapshot, error) {
		if topic.Kind == realtime.Series {
			return tx.loadSeriesTopic(ctx, topic.ID)
		}
		return tx.loadTournamentTopic(ctx, topic.ID)
	})
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return realtime.Snapshot{Message: realtime.NewErrorMessage(refusal.Code, refusal.Message)}, nil
	}
	return snapshot, err
}

func (tx transaction) loadTournamentTopic(ctx context.Context, id uuid.UUID) (realtime.Snapshot, error) {
	found, err := tx.getVisibleEvent(ctx, uuid.Nil, id)
	if err != nil {
		return realtime.Snapshot{}, err
	}
	scoreboard, err := tx.buildScoreboard(ctx, found)
	return realtime.Snapshot{
		Message:   contract.RealtimeMessage{Type: contract.RealtimeMessageTypeScoreboard, Scoreboard: &scoreboard},
		ExpiresAt: findNextStart(found),
	}, err
}

func (tx transaction) loadSeriesTopic(ctx context.Context, id uuid.UUID) (realtime.Snapshot, error) {
	events, err := tx.listSeriesEvents(ctx, id)
	if err != nil {
		return realtime.Snapshot{}, err
	}
	standings, err := tx.buildStandings(ctx, id, events)
	return realtime.Snapshot{
		Message:   contract.RealtimeMessage{Type: contract.RealtimeMessageTypeStandings, Standings: &standings},
		ExpiresAt: findNextStart(events...),
	}, err
}

// findNextStart takes events earliest first, and returns the zero time when none is upcoming.
func findNextStart(events ...event) time.Time {
	for _, e := range events {
		if e.status == contract.TournamentStatusUpcoming {
			return e.StartAt
		}
	}
	return time.Time{}
}
