package app

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for MEDIA_BUCKET_URL.

	"weighpoint/server/internal/account"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/mail"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/web"
)

// AccountsConfig holds the settings of mail, photo storage and the web pages.
type AccountsConfig struct {
	Mail           mail.Config
	Web            web.Config
	MediaBucketURL string `env:"MEDIA_BUCKET_URL" envDefault:"file://./media?create_dir=true&no_tmp_dir=true"`
}

func (a *App) wireAccounts(ctx context.Context) error {
	config := a.Config.Accounts
	sender, err := mail.NewSender(config.Mail)
	if err != nil {
		return err
	}
	bucket, err := blob.OpenBucket(ctx, config.MediaBucketURL)
	if err != nil {
		return fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}

	a.Accounts = account.NewService(a.Pool, a.Clock, a.Jobs, sender, a.Config.PublicURL)
	a.Authenticate = a.Accounts.Authenticate
	a.Media = media.NewService(a.Pool, a.Clock, bucket)

	jobs.AddWorker(a.Jobs, sender.SendQueuedMessage)
	jobs.AddWorker(a.Jobs, a.Accounts.SendSignInMail)
	jobs.AddScheduledWorker(a.Jobs, "5 * * * *", a.Accounts.PurgeCredentials)
	jobs.AddScheduledWorker(a.Jobs, "40 8 * * *", a.Media.PurgePhotos)
	web.AddRoutes(a.router, config.Web)
	return nil
}
