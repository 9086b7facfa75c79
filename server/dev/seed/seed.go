// Package seed fills an empty database with sample data dated relative to now.
package seed

import (
	"context"
	"fmt"

	"weighpoint/server/internal/app"
)

type seeder struct {
	*app.App
}

// Load inserts the sample waters, anglers, trips, tournaments and follows.
func Load(ctx context.Context, application *app.App) error {
	s := seeder{application}
	for _, step := range []struct {
		name string
		run  func(context.Context) error
	}{
		{"waters", s.seedWaters},
		{"accounts", s.seedAccounts},
		{"logbook", s.seedLogbook},
		{"tournaments", s.seedTournaments},
		{"map layers", s.seedMapLayers},
		{"follows", s.seedSocial},
	} {
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("seed %s: %w", step.name, err)
		}
	}
	return nil
}
