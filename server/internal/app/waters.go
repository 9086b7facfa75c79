package app

import "context"

// WatersConfig holds the settings of this feature.
type WatersConfig struct{}

func (a *App) wireWaters(context.Context) error { return nil }
