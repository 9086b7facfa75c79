package tournament_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

const (
	streamWeighCount = 50
	faultWeighIndex  = 20
	retryInterval    = 20 * time.Millisecond
	retryTimeout     = time.Minute
)

// cutConnections ends the sessions on the test's own database that have applicationName.
func cutConnections(server *apitest.Server, applicationName string) {
	server.Exec(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database()
			AND application_name = $1`, applicationName)
}

// sendWithRetry behaves like the app's write queue: one Idempotency-Key, repeated until it is acknowledged.
func sendWithRetry(ctx context.Context, serverURL, token string, weigh contract.WeighInput) error {
	body, err := json.Marshal(weigh)
	if err != nil {
		return err
	}
	header := http.Header{
		"Authorization":   {"Bearer " + token},
		"Content-Type":    {"application/json"},
		"Idempotency-Key": {uuid.NewString()},
	}
	status, err := backoff.Retry(ctx, func() (int, error) {
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, serverURL+"/weighs", bytes.NewReader(body))
		if err != nil {
			return 0, err
		}
		request.Header = header
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return 0, err
		}
		defer response.Body.Close()
		if response.StatusCode >= http.StatusInternalServerError {
			return 0, errors.New(response.Status)
		}
		return response.StatusCode, nil
	}, backoff.WithBackOff(backoff.NewConstantBackOff(retryInterval)), backoff.WithMaxElapsedTime(retryTimeout))
	if err == nil && status != http.StatusOK {
		return fmt.Errorf("weigh %s was refused with status %d", weigh.ID, status)
	}
	return err
}

// streamWeighs sends weighs of 1 lb, 2 lb and so on to serverURL, and runs injectFault while they are being sent.
func streamWeighs(t *testing.T, event tournamenttest.Event, serverURL, token string, injectFault func()) {
	t.Helper()
	entrant := event.AddTeam("A")
	faultSignal := make(chan struct{})
	group, ctx := errgroup.WithContext(t.Context())
	group.Go(func() error {
		for index := range streamWeighCount {
			if index == faultWeighIndex {
				close(faultSignal)
			}
			if err := sendWithRetry(
				ctx,
				serverURL,
				token,
				event.Host.BuildWeigh(entrant.ID, float64(index+1)),
			); err != nil {
				return err
			}
		}
		return nil
	})
	select {
	case <-faultSignal:
		injectFault()
	case <-ctx.Done():
	}
	expect.NoError(t, group.Wait())
}

func expectCompleteStream(t *testing.T, event tournamenttest.Event, viewer tournamenttest.Viewer) {
	t.Helper()
	expect.Equal(t, streamWeighCount, len(event.ListEntrants()[0].Weighs))
	expect.Equal(t, []string{"1, A, 240, 151"}, listResults(viewer.ReadScoreboard(event.GetScoreboard().Version)))
}

// startNamedServer starts a second server whose database sessions have the given application_name.
func startNamedServer(t *testing.T, first *apitest.Server, name string) *apitest.Server {
	t.Helper()
	return apitest.StartWithOptions(
		t,
		apitest.Options{DatabaseURL: first.DatabaseURL + "&application_name=" + name, Log: &apitest.Log{}},
	)
}

func TestKilledServerLosesNoAcknowledgedWeigh(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	event := tournamenttest.NewHostWithClient(server, user.Client).CreateEvent()
	process := tournamenttest.StartProcess(t, server)
	var viewer tournamenttest.Viewer

	streamWeighs(t, event, process.URL, user.Token, func() {
		process.Kill()
		process.Start()
		viewer = tournamenttest.ConnectViewer(t, process.URL, event.Topic)
	})

	expectCompleteStream(t, event, viewer)
}

func TestCutDatabaseConnectionsLoseNoAcknowledgedWeigh(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	event := tournamenttest.NewHostWithClient(server, user.Client).CreateEvent()
	faulty := startNamedServer(t, server, "faulty")
	viewer := tournamenttest.WatchTopic(t, faulty.URL, event.Topic)

	streamWeighs(t, event, faulty.URL, user.Token, func() { cutConnections(server, "faulty") })

	expectCompleteStream(t, event, viewer)
}

func TestViewerReceivesAWeighSavedWhileItsServerWasDisconnected(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("A")
	viewer := tournamenttest.WatchTopic(t, startNamedServer(t, host.Server, "second").URL, event.Topic)
	host.SaveWeigh(host.BuildWeigh(entrant.ID, 3))
	viewer.ReadMessage() // Shows that the second server was listening before the cut.

	cutConnections(host.Server, "second")
	host.SaveWeigh(host.BuildWeigh(entrant.ID, 4))

	expect.Equal(t, []string{"1, A, 7, 151"}, listResults(*viewer.ReadMessage().Scoreboard))
}
