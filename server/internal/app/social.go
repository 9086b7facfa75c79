package app

import (
	"context"

	"weighpoint/server/internal/social"
)

func (a *App) wireSocial(context.Context) error {
	a.Social = social.NewService(a.Pool, a.Clock, a.Jobs, a.Config.Accounts.Web.SupportEmail)
	return nil
}
