package operations_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// expectAbsent stops the server so that log is complete. evidence is text that shows that the events were logged.
func expectAbsent(t *testing.T, server *apitest.Server, log *apitest.Log, evidence string, secrets ...string) {
	t.Helper()
	server.Stop()
	if !strings.Contains(log.String(), evidence) {
		t.Errorf("expected a record with %q, actual:\n%s", evidence, log)
	}
	for _, secret := range secrets {
		if strings.Contains(log.String(), secret) {
			t.Errorf("expected no record with %q, actual:\n%s", secret, log)
		}
	}
}

// startClosingServer returns the URL of a server that closes each connection, which yields an error with the URL.
func startClosingServer(t *testing.T) string {
	server := httptest.NewServer(
		http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }),
	)
	t.Cleanup(server.Close)
	return server.URL
}

func TestSignInLogsNoAddressOrToken(t *testing.T) {
	t.Parallel()
	log := &apitest.Log{}
	server := apitest.StartWithOptions(t, apitest.Options{Log: log})

	server.Guest().Post("/auth/link", contract.SignInLinkInput{Email: "private.angler@example.com"})
	expect.WaitUntil(t, "the mail arrives", func() bool { return len(server.SMTP.ListMessages()) > 0 })
	linkToken := regexp.MustCompile(`token=(\w+)`).FindStringSubmatch(server.SMTP.ListMessages()[0].Text)[1]
	session := apitest.Decode[contract.Session](
		server.Guest().Post("/auth/verify", contract.SignInTokenInput{Token: linkToken}),
	)
	server.Guest().WithToken(session.Token).Get("/me").ExpectStatus(http.StatusOK)

	expectAbsent(t, server, log, "route=/auth/verify", "private.angler", linkToken, session.Token)
}

func TestFailedWriteLogsNoCoordinates(t *testing.T) {
	t.Parallel()
	log := &apitest.Log{}
	server := apitest.StartWithOptions(t, apitest.Options{Log: log})
	// The detail of this PostgreSQL error lists the whole row.
	server.Exec("ALTER TABLE spots ADD CONSTRAINT refuses_every_row CHECK (false)")

	server.CreateProUser().Post("/spots", server.NewSpot()).ExpectStatus(http.StatusInternalServerError)

	expectAbsent(t, server, log, "refuses_every_row", "-86.1")
}

func TestProviderFaultLogsNoCoordinates(t *testing.T) {
	t.Parallel()
	for _, mode := range []fault.Mode{fault.Slow, fault.Failing, fault.RateLimited, fault.Garbage} {
		t.Run(string(mode), func(t *testing.T) {
			t.Parallel()
			log := &apitest.Log{}
			server := apitest.StartWithOptions(
				t,
				apitest.Options{Log: log, Environment: map[string]string{"CONDITIONS_TIMEOUT": "1s"}},
			)
			server.NWS.SetMode(mode)

			server.Guest().Get("/conditions?block=weather&lat=38.95&lon=-77.13")

			expectAbsent(t, server, log, "request failed", "-77.1")
		})
	}
}

func TestProviderConnectionErrorLogsNoCoordinates(t *testing.T) {
	t.Parallel()
	log := &apitest.Log{}
	server := apitest.StartWithOptions(
		t,
		apitest.Options{Log: log, Environment: map[string]string{"NWS_BASE_URL": startClosingServer(t)}},
	)

	server.Guest().Get("/conditions?block=weather&lat=38.95&lon=-77.13")

	expectAbsent(t, server, log, "get NWS grid: send request", "-77.1")
}

func TestStoreConnectionErrorLogsNoPurchaseToken(t *testing.T) {
	t.Parallel()
	log := &apitest.Log{}
	server := apitest.StartWithOptions(
		t,
		apitest.Options{Log: log, Environment: map[string]string{"GOOGLE_PLAY_BASE_URL": startClosingServer(t)}},
	)

	server.CreateFreeUser().
		Post("/billing/receipts", contract.Receipt{Store: contract.StoreGooglePlay, Token: "private-purchase"})

	expectAbsent(t, server, log, "get Google Play subscription", "private-purchase")
}
