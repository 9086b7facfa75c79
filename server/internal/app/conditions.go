package app

import "context"

// ConditionsConfig holds the settings of this feature.
type ConditionsConfig struct{}

func (a *App) wireConditions(context.Context) error { return nil }
