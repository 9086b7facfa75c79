package conditions

import (
	"context"
	"errors"
	"fmt"
	"time"

	"weighpoint/server/internal/db"
)

const (
	// RefreshSchedule is the cron expression of the refresh job. It must match refreshInterval.
	RefreshSchedule   = "*/5 * * * *"
	refreshInterval   = 5 * time.Minute
	recentViewWindow  = 2 * time.Hour
	snapshotRetention = 14 * day
)

// RefreshArgs is the job that renews snapshots before they expire.
type RefreshArgs struct{}

// Kind implements river.JobArgs.
func (RefreshArgs) Kind() string { return "refresh_conditions" }

// PurgeArgs is the job that deletes old snapshots and views.
type PurgeArgs struct{}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_conditions" }

// RefreshSnapshots renews the snapshots that would expire before its next run, for waters with a
// live tournament or a recent view. It takes one water at a time, to spread the provider calls.
func (s *Service) RefreshSnapshots(ctx context.Context, _ RefreshArgs) error {
	now := s.clock.Now()
	waterIDs, err := s.queries.ListWaterIDsToRefresh(ctx, db.ListWaterIDsToRefreshParams{
		Now: now, ViewedSince: now.Add(-recentViewWindow), RowLimit: s.config.RefreshLimit,
	})
	if err != nil {
		return fmt.Errorf("list waters to refresh: %w", err)
	}
	for _, waterID := range waterIDs {
		if s.clock.Since(now) >= refreshInterval { // The next run has taken over.
			return nil
		}
		water, err := s.getWater(ctx, waterID)
		if err != nil {
			return err
		}
		subject := newWaterSubject(water)
		subject.refreshMargin = refreshInterval
		// A provider failure is not the job's: retrying it would only spend quota before the next run.
		if err := s.refreshSubject(ctx, subject); err != nil {
			s.logger.WarnContext(ctx, "conditions refresh failed", "waterId", waterID, "error", err)
		}
	}
	return nil
}

func (s *Service) refreshSubject(ctx context.Context, subject subject) error {
	var waterErr error
	if s.providers.USGS.HasSpareQuota() {
		_, waterErr = s.loadWater(ctx, subject)
	}
	_, weatherErr := s.loadWeather(ctx, subject)
	_, tidesErr := s.loadTides(ctx, subject)
	return errors.Join(waterErr, weatherErr, tidesErr)
}

// PurgeSnapshots deletes snapshots too old to serve as a fallback, and views too old to count.
func (s *Service) PurgeSnapshots(ctx context.Context, _ PurgeArgs) error {
	now := s.clock.Now()
	if err := s.queries.PurgeConditionsSnapshots(ctx, now.Add(-snapshotRetention)); err != nil {
		return fmt.Errorf("purge conditions snapshots: %w", err)
	}
	if err := s.queries.PurgeWaterViews(ctx, now.Add(-recentViewWindow)); err != nil {
		return fmt.Errorf("purge water views: %w", err)
	}
	return nil
}
