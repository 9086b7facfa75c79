package app

import (
	"context"

	"weighpoint/server/internal/billing"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/provider/appstore"
	"weighpoint/server/internal/provider/googleplay"
)

// BillingConfig holds the settings of the two stores. Each is optional.
type BillingConfig struct {
	AppStore   appstore.Config
	GooglePlay googleplay.Config
}

func (a *App) wireBilling(ctx context.Context) (err error) {
	config := a.Config.Billing
	var stores billing.Stores
	if config.AppStore.RootCertificate == "" {
		a.Logger.WarnContext(ctx, "App Store receipts are refused because APP_STORE_ROOT_CERTIFICATE is not set")
	} else if stores.AppStore, err = appstore.NewVerifier(config.AppStore); err != nil {
		return err
	}
	if config.GooglePlay.ServiceAccountKey == "" {
		a.Logger.WarnContext(ctx, "Google Play receipts are refused because GOOGLE_PLAY_SERVICE_ACCOUNT_KEY is not set")
	} else if stores.GooglePlay, err = googleplay.NewClient(config.GooglePlay); err != nil {
		return err
	}

	a.Billing = billing.NewService(stores, a.Pool, a.Clock, a.Logger)
	jobs.AddScheduledWorker(a.Jobs, "*/10 * * * *", a.Billing.CheckSubscriptions)
	return nil
}
