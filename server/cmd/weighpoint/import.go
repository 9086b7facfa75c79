package main

import (
	"log/slog"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"weighpoint/server/internal/app"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/internal/importer"
)

type importConfig struct {
	Sources   importer.Sources
	Providers conditions.ProvidersConfig
}

func newImportCommand() *cobra.Command {
	return &cobra.Command{
		Use:       "import [" + strings.Join(importer.DatasetNames, " | ") + "]...",
		Short:     "Import the named reference datasets now, or all of them",
		ValidArgs: importer.DatasetNames,
		Args:      cobra.OnlyValidArgs,
		RunE:      runImport,
	}
}

func runImport(command *cobra.Command, datasetNames []string) error {
	config, err := env.ParseAs[importConfig]()
	if err != nil {
		return err
	}
	pool, err := openMigratedDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()

	if len(datasetNames) == 0 {
		datasetNames = importer.DatasetNames
	}
	logger := slog.New(slog.NewTextHandler(command.OutOrStdout(), nil))
	dependencies := app.Dependencies{Pool: pool, Clock: clockwork.NewRealClock(), Logger: logger}
	providers := conditions.NewProviders(config.Providers, dependencies.Clock)
	return app.NewImporter(config.Sources, providers, dependencies).Import(command.Context(), datasetNames...)
}
