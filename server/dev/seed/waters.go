package seed

import (
	"context"
	"fmt"

	"weighpoint/server/internal/app"
	"weighpoint/server/internal/importer"
)

func (s seeder) seedWaters(ctx context.Context) error {
	if err := s.Importer.Import(ctx, importer.Gauges, importer.Stations, importer.Ramps, importer.Waters); err != nil {
		return err
	}
	return s.deleteDemoImportRecords(ctx)
}

// deleteDemoImportRecords lets a later start with the national sources replace the demo's data.
func (s seeder) deleteDemoImportRecords(ctx context.Context) error {
	if s.Config.Sources.Directory != "" || s.Config.RunScheduledJobs {
		return nil
	}
	_, err := s.Pool.Exec(ctx, "DELETE FROM reference_imports")
	return err
}

// ImportNationalData replaces the demo's waters if REFERENCE_DATA_DIRECTORY is set on a database that was seeded without it.
func ImportNationalData(ctx context.Context, application *app.App) error {
	if application.Config.Sources.Directory == "" {
		return nil
	}
	var isImported bool
	err := application.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM reference_imports WHERE dataset = $1)", importer.Waters).
		Scan(&isImported)
	if err != nil || isImported {
		return err
	}
	fmt.Println("Importing the national data; this takes under a minute")
	return application.Importer.Import(ctx, importer.DatasetNames...)
}
