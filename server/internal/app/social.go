package app

import "context"

// SocialConfig holds the settings of this feature.
type SocialConfig struct{}

func (a *App) wireSocial(context.Context) error { return nil }
