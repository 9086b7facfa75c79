package app

import (
	"context"

	"weighpoint/server/internal/importer"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/water"
)

// WatersConfig holds the locations of the reference data.
type WatersConfig struct {
	Sources importer.Sources
}

// NewImporter returns an Importer for the configured sources and providers.
func NewImporter(waters WatersConfig, conditions ConditionsConfig, dependencies Dependencies) *importer.Importer {
	providers := conditions.NewProviders(dependencies.Clock)
	return &importer.Importer{
		Sources: waters.Sources,
		USGS:    providers.USGS,
		COOPS:   providers.COOPS,
		Pool:    dependencies.Pool,
		Clock:   dependencies.Clock,
		Logger:  dependencies.Logger,
	}
}

// NewImporter returns the Importer that the scheduled job uses.
func (a *App) NewImporter() *importer.Importer {
	return NewImporter(a.Config.Waters, a.Config.Conditions, a.Dependencies)
}

func (a *App) wireWaters(context.Context) error {
	a.Waters = water.NewService(a.Pool)
	jobs.AddScheduledWorker(a.Jobs, importer.JobSchedule, a.NewImporter().ImportDue)
	return nil
}
