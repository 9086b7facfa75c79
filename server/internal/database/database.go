// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"weighpoint/server/internal/db"
)

const (
	connectTimeout = 5 * time.Second
	// pgx's default can be 4, which an import, a photo purge and two uploads would hold between them.
	defaultPoolSize = 20
)

// Open connects to url and checks that the server answers.
func Open(ctx context.Context, url string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(url, "pool_max_conns") {
		config.MaxConns = defaultPoolSize
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.AfterConnect = registerTypes
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, &UnreachableError{Cause: err}
	}
	return pool, nil
}

// registerTypes scans times as UTC, which keeps responses independent of the host's time zone.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	registerUUIDCodec(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// WithTransaction commits if run returns nil and rolls back otherwise.
func WithTransaction(ctx context.Context, pool *pgxpool.Pool, run func(tx pgx.Tx, queries *db.Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return run(tx, db.New(tx)) })
}
