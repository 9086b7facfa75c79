package app

import (
	"context"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/conditions"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/nws"
	"weighpoint/server/internal/provider/usgs"
)

// ConditionsConfig holds the settings of the conditions service and the federal providers.
type ConditionsConfig struct {
	Service conditions.Config
	USGS    usgs.Config
	NWS     nws.Config
	COOPS   coops.Config
}

// NewProviders returns a client for each federal provider.
func (c ConditionsConfig) NewProviders(clock clockwork.Clock) conditions.Providers {
	return conditions.Providers{
		USGS:  usgs.NewClient(c.USGS, clock),
		NWS:   nws.NewClient(c.NWS, clock),
		COOPS: coops.NewClient(c.COOPS, clock),
	}
}

func (a *App) wireConditions(context.Context) error {
	config := a.Config.Conditions
	a.Conditions = conditions.NewService(config.Service, config.NewProviders(a.Clock), a.Pool, a.Clock, a.Logger)
	jobs.AddScheduledWorker(a.Jobs, conditions.RefreshSchedule, a.Conditions.RefreshSnapshots)
	jobs.AddScheduledWorker(a.Jobs, "35 8 * * *", a.Conditions.PurgeSnapshots)
	return nil
}
