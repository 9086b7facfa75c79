package app

import (
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"weighpoint/server/internal/api"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/internal/importer"
	"weighpoint/server/internal/mail"
	"weighpoint/server/internal/provider/appstore"
	"weighpoint/server/internal/provider/googleplay"
	"weighpoint/server/internal/web"
)

// Config is every setting of the server.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	Port        int    `env:"PORT"                  envDefault:"8080"`
	// PublicURL is the origin used in mail, share links and photo addresses.
	PublicURL url.URL `env:"PUBLIC_URL,notEmpty"`
	// MetricsAddress is a host and port; metrics are not served when it is empty.
	MetricsAddress   string     `env:"METRICS_ADDRESS"`
	LogLevel         slog.Level `env:"LOG_LEVEL"          envDefault:"INFO"`
	RunScheduledJobs bool       `env:"RUN_SCHEDULED_JOBS" envDefault:"true"`
	MediaBucketURL   string     `env:"MEDIA_BUCKET_URL"   envDefault:"file://./media?create_dir=true&no_tmp_dir=true"`

	AppStore   appstore.Config
	Conditions conditions.Config
	GooglePlay googleplay.Config
	HTTP       api.Config
	Mail       mail.Config
	Providers  conditions.ProvidersConfig
	Sources    importer.Sources
	Web        web.Config
}

// ParseConfig reads environment and reports every missing or invalid variable at once.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if config.PublicURL.Host == "" {
		return Config{}, fmt.Errorf(
			"PUBLIC_URL is %q; expected an origin such as https://weighpoint.example",
			config.PublicURL.String(),
		)
	}
	return config, nil
}
