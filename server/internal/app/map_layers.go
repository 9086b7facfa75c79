package app

import "context"

func (a *App) wireMapLayers(context.Context) error { return nil }
