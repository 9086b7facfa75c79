package account_test

import (
	"net/http"
	"testing"
	"time"

	"weighpoint/server/dev/sandbox"
	"weighpoint/server/internal/account"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const day = 24 * time.Hour

func TestSessionExpiresAfter90IdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	server.Clock.Advance(90 * day)

	user.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestUseExtendsASession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	for range 2 {
		server.Clock.Advance(89 * day)
		user.Get("/me").ExpectStatus(http.StatusOK)
	}
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone := server.CreateFreeUser()
	tablet := server.SignIn(sandbox.SessionRequest{Email: phone.Email})

	phone.Delete("/auth/session").ExpectStatus(http.StatusNoContent)

	phone.Get("/me").ExpectStatus(http.StatusUnauthorized)
	tablet.Get("/me").ExpectStatus(http.StatusOK)
}

func TestPurgeRemovesOnlyIdleSessions(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.CreateFreeUser()
	server.Clock.Advance(90 * day)
	activeUser := server.CreateFreeUser()

	expect.NoError(t, server.Accounts.PurgeCredentials(t.Context(), account.PurgeArgs{}))

	expect.Equal(t, 1, server.CountRows("sessions"))
	activeUser.Get("/me").ExpectStatus(http.StatusOK)
}

func TestPurgeKeepsASignInTokenWhileItCountsTowardTheMailLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	requestLink(server, email)
	server.Clock.Advance(30 * time.Minute)
	requestLink(server, email)
	server.Clock.Advance(30 * time.Minute)

	expect.NoError(t, server.Accounts.PurgeCredentials(t.Context(), account.PurgeArgs{}))

	expect.Equal(t, 1, server.CountRows("sign_in_tokens"))
}
