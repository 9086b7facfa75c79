package app

import "context"

// BillingConfig holds the settings of this feature.
type BillingConfig struct{}

func (a *App) wireBilling(context.Context) error { return nil }
