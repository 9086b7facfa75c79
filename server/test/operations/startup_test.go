package operations_test

import (
	"path/filepath"
	"strings"
	"testing"

	"golang.org/x/sync/errgroup"

	"weighpoint/server/internal/app"
	"weighpoint/server/internal/database"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestProcessesThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateEmptyDatabase(t)

	var processes errgroup.Group
	for range 3 {
		pool := apitest.OpenPool(t, databaseURL)
		processes.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	expect.NoError(t, processes.Wait())
}

func TestUnreachableDatabaseGivesOneLineThatNamesTheSetting(t *testing.T) {
	t.Parallel()
	_, err := database.Open(t.Context(), "postgres:///weighpoint?host="+filepath.Join(t.TempDir(), "absent"))

	if err == nil || !strings.Contains(err.Error(), "set DATABASE_URL") || strings.Contains(err.Error(), "\n") {
		t.Errorf("expected one line that names DATABASE_URL, actual %v", err)
	}
}

func TestConfigurationErrorNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := app.ParseConfig(map[string]string{"PORT": "8080"})

	for _, name := range []string{"DATABASE_URL", "PUBLIC_URL", "SMTP_HOST"} {
		if err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("expected an error that names %s, actual %v", name, err)
		}
	}
}
