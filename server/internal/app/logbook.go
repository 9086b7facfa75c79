package app

import (
	"context"

	"weighpoint/server/internal/logbook"
)

func (a *App) wireLogbook(context.Context) error {
	a.Logbook = logbook.NewService(a.Pool, a.Clock)
	return nil
}
