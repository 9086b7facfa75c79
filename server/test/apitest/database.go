package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	_ "github.com/jackc/pgx/v5/stdlib" // pgtestdb connects through database/sql.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"

	"weighpoint/server/internal/database"
	"weighpoint/server/migrations"
)

// Small, so that the tests that run at once fit in PostgreSQL's default of 100 connections.
const poolSize = "4"

// CreateDatabase returns the URL of a new, migrated database on the server of DATABASE_URL.
// It is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), migrator{}).URL()
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

// OpenPool connects to databaseURL until the test ends.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(context.Background(), databaseURL+"&pool_max_conns="+poolSize)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return pool
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	return pgtestdb.Config{
		DriverName: "pgx",
		// The host parameter overrides this one and, unlike it, can name a socket directory.
		Host:     "localhost",
		Options:  "host=" + url.QueryEscape(server.Host),
		Port:     strconv.Itoa(int(server.Port)),
		User:     server.User,
		Password: url.QueryEscape(server.Password),
		Database: "postgres",
		// The developer's own role spares creating one with a known password.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := database.OpenMigrated(ctx, config.URL())
	if err != nil {
		return err
	}
	pool.Close()
	return nil
}
