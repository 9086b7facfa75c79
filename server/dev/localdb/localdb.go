// Package localdb creates and drops databases on the developer's PostgreSQL server.
package localdb

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"weighpoint/server/internal/database"
)

// Open creates the database that url names if it is absent, migrates it and connects to it.
func Open(ctx context.Context, url string) (*pgxpool.Pool, error) {
	err := withMaintenanceConnection(ctx, url, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).
			Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
	if err != nil {
		return nil, err
	}
	return database.OpenMigrated(ctx, url)
}

// Drop deletes the database that url names, if it exists.
func Drop(ctx context.Context, url string) error {
	return withMaintenanceConnection(ctx, url, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func withMaintenanceConnection(
	ctx context.Context,
	url string,
	run func(connection *pgx.Conn, name string) error,
) error {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return &database.UnreachableError{Cause: err}
	}
	defer connection.Close(ctx)
	if err := run(connection, name); err != nil {
		return fmt.Errorf("prepare database %q of DATABASE_URL: %w", name, err)
	}
	return nil
}
