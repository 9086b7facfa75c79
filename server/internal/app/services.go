package app

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for MEDIA_BUCKET_URL.

	"weighpoint/server/internal/account"
	"weighpoint/server/internal/api"
	"weighpoint/server/internal/billing"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/internal/idempotency"
	"weighpoint/server/internal/importer"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/logbook"
	"weighpoint/server/internal/mail"
	"weighpoint/server/internal/maplayer"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/provider/appstore"
	"weighpoint/server/internal/provider/googleplay"
	"weighpoint/server/internal/social"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/internal/water"
)

// buildServices sets Services and Importer, and registers their jobs.
func (a *App) buildServices(ctx context.Context) error {
	config := a.Config
	sender, err := mail.NewSender(config.Mail)
	if err != nil {
		return err
	}
	bucket, err := blob.OpenBucket(ctx, config.MediaBucketURL)
	if err != nil {
		return fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	stores, err := a.buildStores(ctx)
	if err != nil {
		return err
	}
	providers := conditions.NewProviders(config.Providers, a.Clock)

	a.Importer = NewImporter(config.Sources, providers, a.Dependencies)
	a.Services = api.Services{
		Accounts:    account.NewService(a.Pool, a.Clock, a.Jobs, sender, config.PublicURL),
		Billing:     billing.NewService(stores, a.Pool, a.Clock, a.Logger),
		Conditions:  conditions.NewService(config.Conditions, providers, a.Pool, a.Clock, a.Logger),
		Idempotency: idempotency.NewStore(a.Pool, a.Clock),
		Logbook:     logbook.NewService(a.Pool, a.Clock),
		MapLayers:   maplayer.NewService(a.Pool, a.Clock),
		Media:       media.NewService(a.Pool, a.Clock, bucket),
		Social:      social.NewService(a.Pool, a.Clock, a.Jobs, config.Web.SupportEmail),
		Tournaments: tournament.NewService(a.Pool, a.Clock, config.PublicURL),
		Waters:      water.NewService(a.Pool),
	}

	jobs.AddWorker(a.Jobs, sender.SendQueuedMessage)
	jobs.AddWorker(a.Jobs, a.Accounts.SendSignInMail)
	jobs.AddScheduledWorker(a.Jobs, conditions.RefreshSchedule, a.Conditions.RefreshSnapshots)
	jobs.AddScheduledWorker(a.Jobs, "*/10 * * * *", a.Billing.CheckSubscriptions)
	jobs.AddScheduledWorker(a.Jobs, "5 * * * *", a.Accounts.PurgeCredentials)
	jobs.AddScheduledWorker(a.Jobs, importer.JobSchedule, a.Importer.ImportDue)
	jobs.AddScheduledWorker(a.Jobs, "20 8 * * *", a.Idempotency.PurgeKeys)
	jobs.AddScheduledWorker(a.Jobs, "35 8 * * *", a.Conditions.PurgeSnapshots)
	jobs.AddScheduledWorker(a.Jobs, "40 8 * * *", a.Media.PurgePhotos)
	return nil
}

// buildStores leaves out a store that is not configured.
func (a *App) buildStores(ctx context.Context) (stores billing.Stores, err error) {
	if a.Config.AppStore.RootCertificate == "" {
		a.Logger.WarnContext(ctx, "App Store receipts are refused because APP_STORE_ROOT_CERTIFICATE is not set")
	} else if stores.AppStore, err = appstore.NewVerifier(a.Config.AppStore); err != nil {
		return stores, err
	}
	if a.Config.GooglePlay.ServiceAccountKey == "" {
		a.Logger.WarnContext(ctx, "Google Play receipts are refused because GOOGLE_PLAY_SERVICE_ACCOUNT_KEY is not set")
	} else if stores.GooglePlay, err = googleplay.NewClient(a.Config.GooglePlay); err != nil {
		return stores, err
	}
	return stores, nil
}

// NewImporter returns an Importer of the reference data at sources and providers.
func NewImporter(
	sources importer.Sources,
	providers conditions.Providers,
	dependencies Dependencies,
) *importer.Importer {
	return &importer.Importer{
		Sources: sources,
		USGS:    providers.USGS,
		COOPS:   providers.COOPS,
		Pool:    dependencies.Pool,
		Clock:   dependencies.Clock,
		Logger:  dependencies.Logger,
	}
}
