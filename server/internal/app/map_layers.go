package app

import (
	"context"

	"weighpoint/server/internal/maplayer"
)

func (a *App) wireMapLayers(context.Context) error {
	a.MapLayers = maplayer.NewService(a.Pool, a.Clock)
	return nil
}
