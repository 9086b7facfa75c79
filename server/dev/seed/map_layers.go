package seed

import (
	"context"

	"weighpoint/server/internal/importer"
)

func (s seeder) seedMapLayers(ctx context.Context) error {
	// Against the live services this import is slow, and the scheduled job runs it in the background.
	if s.Config.RunScheduledJobs {
		return nil
	}
	if err := s.Importer.Import(ctx, importer.Waterways); err != nil {
		return err
	}
	return s.deleteDemoImportRecords(ctx)
}
