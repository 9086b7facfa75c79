package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"weighpoint/server/internal/app"
	"weighpoint/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve the API and run jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	pool, err := database.OpenMigrated(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	application, err := app.New(
		ctx,
		config,
		app.Dependencies{Pool: pool, Clock: clockwork.NewRealClock(), Logger: logger},
	)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", config.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	logger.InfoContext(ctx, "listening", "port", config.Port)
	return application.Run(ctx, listener, application.Handler())
}
