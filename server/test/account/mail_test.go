package account_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestAddressGetsFiveMailsAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for range 5 {
		requestLink(server, email).ExpectStatus(http.StatusNoContent)
	}

	requestLink(server, email).ExpectStatus(http.StatusTooManyRequests)

	server.Clock.Advance(time.Hour)
	requestLink(server, email).ExpectStatus(http.StatusNoContent)
}

func TestSimultaneousRequestsCannotExceedTheAddressLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	var requests sync.WaitGroup
	for range 12 {
		requests.Go(func() { requestLink(server, email) })
	}
	requests.Wait()

	expect.Equal(t, 5, server.CountRows("sign_in_tokens"))
}

func TestNetworkGets1500MailsAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Exec(`
		INSERT INTO sign_in_tokens (email, client_address, created_at, expires_at)
		SELECT number || '@example.com', '127.0.0.1', $1, $1 FROM generate_series(1, 1499) AS number`, server.Clock.Now())

	requestLink(server, email).ExpectStatus(http.StatusNoContent)

	requestLink(server, email).ExpectStatus(http.StatusTooManyRequests)
}

// requestLinkDuringOutage returns once the first delivery has failed.
func requestLinkDuringOutage(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.SMTP.SetFailing(true)
	requestLink(server, email).ExpectStatus(http.StatusNoContent)
	expect.WaitUntil(t, "the delivery fails", func() bool {
		return server.CountRows("river_job WHERE errors IS NOT NULL") > 0
	})
}

func TestMailArrivesOnceSMTPRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	requestLinkDuringOutage(t, server)

	server.SMTP.SetFailing(false)

	verifyToken(server, waitForMail(t, server, 0).token).ExpectStatus(http.StatusOK)
}

func TestMailThatExpiresDuringAnOutageIsDropped(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	requestLinkDuringOutage(t, server)

	server.Clock.Advance(15 * time.Minute)

	expect.WaitUntil(t, "the job completes", func() bool {
		return server.CountRows("river_job WHERE kind = 'send_sign_in_mail' AND state = 'completed'") > 0
	})
	expect.Equal(t, 0, len(server.SMTP.ListMessages()))
}

func TestDeliveryErrorOmitsTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	requestLinkDuringOutage(t, server)

	expect.Equal(t, 0, server.CountRows("river_job WHERE strpos(errors::text, $1) > 0", email))
}
