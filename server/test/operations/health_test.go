package operations_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"

	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// setDatabaseAvailable affects only the test's own database.
func setDatabaseAvailable(t *testing.T, server *apitest.Server, isAvailable bool) {
	t.Helper()
	config := server.Pool.Config().ConnConfig
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), config)
	expect.NoError(t, err)
	defer connection.Close(t.Context())

	statement := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{name}.Sanitize(), isAvailable)
	_, err = connection.Exec(t.Context(), statement)
	expect.NoError(t, err)
	if !isAvailable {
		_, err = connection.Exec(
			t.Context(),
			"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
			name,
		)
		expect.NoError(t, err)
	}
}

// startWithJobsRunning waits for the job queue, which ends the server if the database fails during its start.
func startWithJobsRunning(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.StartWithOptions(t, apitest.Options{Log: &apitest.Log{}})
	server.Guest().Post("/auth/link", contract.SignInLinkInput{Email: "angler@example.com"})
	expect.WaitUntil(
		t,
		"a job has completed",
		func() bool { return server.CountRows("river_job WHERE state = 'completed'") > 0 },
	)
	return server
}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	server := startWithJobsRunning(t)
	server.Guest().Get("/readyz").ExpectStatus(http.StatusNoContent)

	setDatabaseAvailable(t, server, false)
	server.Guest().Get("/readyz").ExpectStatus(http.StatusServiceUnavailable)

	setDatabaseAvailable(t, server, true)
	expect.WaitUntil(
		t,
		"the server is ready",
		func() bool { return server.Guest().Get("/readyz").Status == http.StatusNoContent },
	)
}

func TestProcessIsHealthyWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := startWithJobsRunning(t)

	setDatabaseAvailable(t, server, false)
	defer setDatabaseAvailable(t, server, true)

	server.Guest().Get("/healthz").ExpectStatus(http.StatusNoContent)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	address := "127.0.0.1:" + apitest.FindFreePort(t)
	server := apitest.StartWithOptions(t, apitest.Options{Environment: map[string]string{"METRICS_ADDRESS": address}})

	server.Guest().Get("/metrics").ExpectStatus(http.StatusNotFound)
	server.Guest().Get("/waters/gnis-1")

	expect.WaitUntil(t, "the metrics count the request by its route", func() bool {
		response, err := http.Get("http://" + address + "/metrics")
		if err != nil {
			return false
		}
		defer response.Body.Close()
		metrics, _ := io.ReadAll(response.Body)
		return strings.Contains(string(metrics), `_count{method="GET",route="/waters/{id}",status="404"} 1`)
	})
}

func TestShutdownCompletesRequestsInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.NWS.StartRecording()
	server.NWS.SetMode(fault.Slow)
	var status int
	var group sync.WaitGroup
	group.Go(func() { status = server.Guest().Get("/conditions?block=weather&lat=38.95&lon=-77.13").Status })
	expect.WaitUntil(t, "the request waits for NWS", func() bool { return server.NWS.CountRequests("/points") > 0 })

	group.Go(server.Stop)
	expect.WaitUntil(t, "new connections are refused", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	server.NWS.SetMode(fault.Healthy)
	group.Wait()

	expect.Equal(t, http.StatusOK, status)
}
