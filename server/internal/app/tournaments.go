package app

import (
	"context"

	"weighpoint/server/internal/realtime"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/internal/tournament/resultpage"
)

func (a *App) wireTournaments(context.Context) error {
	a.Tournaments = tournament.NewService(a.Pool, a.Clock, a.Config.PublicURL)

	pages := resultpage.New(a.Tournaments, a.Config.PublicURL, a.Logger)
	pages.AddRoutes(a.router)

	hub := realtime.NewHub(pages.LoadTopic, a.Clock, a.Logger)
	a.router.Get("/realtime", hub.ServeHTTP)
	a.backgroundTasks = append(a.backgroundTasks, func(ctx context.Context) error {
		defer hub.Close()
		hub.Listen(ctx, a.Pool.Config().ConnConfig)
		return nil
	})
	return nil
}
