package app

import "context"

func (a *App) wireTournaments(context.Context) error { return nil }
