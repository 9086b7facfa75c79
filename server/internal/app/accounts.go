package app

import "context"

// AccountsConfig holds the settings of this feature.
type AccountsConfig struct{}

func (a *App) wireAccounts(context.Context) error { return nil }
