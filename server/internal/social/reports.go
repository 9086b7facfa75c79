package social

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/mail"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/problem"
)

const (
	maxReportsPerWindow = 20
	reportWindow        = 24 * time.Hour
)

// CreateReport stores a report and, in the same transaction, queues its mail to the operator.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input contract.ReportInput) error {
	now := s.clock.Now()
	return database.WithTransaction(ctx, s.pool, func(tx pgx.Tx, queries *db.Queries) error {
		reportCount, err := queries.CountReportsSince(
			ctx,
			db.CountReportsSinceParams{ReporterID: reporterID, Since: now.Add(-reportWindow)},
		)
		if err != nil {
			return fmt.Errorf("count reports: %w", err)
		}
		if reportCount >= maxReportsPerWindow {
			return problem.RateLimited(
				fmt.Sprintf("You can send %d reports a day. Try again tomorrow.", maxReportsPerWindow),
				reportWindow,
			)
		}
		reportID, err := queries.InsertReport(ctx, db.InsertReportParams{
			ReporterID: reporterID,
			AnglerID:   input.AnglerID,
			CatchID:    input.CatchID,
			Reason:     string(input.Reason),
			Details:    strings.TrimSpace(input.Details),
			CreatedAt:  now,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return errAnglerNotFound
		}
		if err != nil {
			return fmt.Errorf("insert report: %w", err)
		}
		report, err := queries.GetReport(ctx, reportID)
		if err != nil {
			return fmt.Errorf("get report: %w", err)
		}
		message := mail.Message{
			To:      s.operatorEmail,
			Subject: "Weighpoint report: " + report.Reason,
			Text:    formatReport(report),
		}
		if _, err := s.jobs.InsertTx(ctx, tx, mail.SendArgs{Message: message}, nil); err != nil {
			return fmt.Errorf("queue report mail: %w", err)
		}
		return nil
	})
}

// formatReport copies the reported text, because its author can still edit or delete it.
func formatReport(report db.GetReportRow) string {
	var text strings.Builder
	fmt.Fprintf(&text, "Report: %s\nReason: %s\nReporter: %s\n", report.ID, report.Reason, report.ReporterID)
	fmt.Fprintf(&text, "Angler: %q (%s)\n", report.AnglerName, report.AnglerID)
	if report.CatchID != nil {
		fmt.Fprintf(&text, "Catch: %q (%s)\n", *report.Species, report.CatchID)
	}
	if report.Bait != nil {
		fmt.Fprintf(&text, "Bait: %q\n", *report.Bait)
	}
	if report.PhotoID != nil {
		fmt.Fprintf(&text, "Photo: %s\n", media.FormatURL(*report.PhotoID))
	}
	fmt.Fprintf(&text, "\n%s\n", report.Details)
	return text.String()
}
