package app

import "context"

func (a *App) wireLogbook(context.Context) error { return nil }
