package account_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestLinkSignsInANewUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	session := apitest.Decode[contract.Session](verifyToken(server, receiveSignInMail(t, server, email).token))

	expect.Equal(t, true, session.IsNewUser)
	actual := apitest.Decode[contract.User](server.Guest().WithToken(session.Token).Get("/me"))
	expect.Equal(t, email, actual.Email)
}

func TestLinkFindsTheExistingUserWhateverTheCase(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	token := receiveSignInMail(t, server, " "+strings.ToUpper(user.Email)).token
	session := apitest.Decode[contract.Session](verifyToken(server, token))

	expect.Equal(t, user.ID, session.User.ID)
	expect.Equal(t, false, session.IsNewUser)
}

func TestMailHoldsTheLinkAndCodeInTextAndHTML(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	message := receiveSignInMail(t, server, email)

	link := server.URL + "/sign-in/verify#token=" + message.token
	for _, body := range []string{message.Text, message.HTML} {
		if !strings.Contains(body, link) || !strings.Contains(body, message.code) {
			t.Errorf("expected link %q and code %q in %s", link, message.code, body)
		}
	}
}

func TestLinkWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	token := receiveSignInMail(t, server, email).token

	verifyToken(server, token).ExpectStatus(http.StatusOK)

	verifyToken(server, token).ExpectStatus(http.StatusGone)
}

func TestSimultaneousUsesOfOneLinkOpenOneSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	token := receiveSignInMail(t, server, email).token

	statuses := make([]int, 8)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = verifyToken(server, token).Status })
	}
	requests.Wait()

	slices.Sort(statuses)
	expect.Equal(t, append([]int{http.StatusOK}, slices.Repeat([]int{http.StatusGone}, 7)...), statuses)
	expect.Equal(t, 1, server.CountRows("sessions"))
}

func TestLinkExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	first, second := receiveSignInMail(t, server, email), receiveSignInMail(t, server, email)

	server.Clock.Advance(15*time.Minute - time.Second)
	verifyToken(server, first.token).ExpectStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	verifyToken(server, second.token).ExpectStatus(http.StatusGone)
}

func TestRequestingALinkCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	receiveSignInMail(t, server, email)

	expect.Equal(t, 0, server.CountRows("users"))
}

func TestDatabaseHoldsNoUsableSecret(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	message := receiveSignInMail(t, server, email)
	session := apitest.Decode[contract.Session](verifyToken(server, message.token))

	for _, table := range []string{"sign_in_tokens", "sessions", "river_job"} {
		for _, secret := range []string{message.token, session.Token} {
			fromClause := table + " AS record WHERE strpos(record::text, $1) > 0 OR strpos(record::text, encode($1::bytea, 'hex')) > 0"
			expect.Equal(t, 0, server.CountRows(fromClause, secret))
		}
	}
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for _, address := range []string{
		"dana", "dana@", "dana@localhost", "Dana <dana@example.com>", "a@example.com, b@example.com",
		"dana@example.com\r\nBcc: b@example.com", "da\x00na@example.com",
	} {
		requestLink(server, address).ExpectFieldError("email")
	}
}
