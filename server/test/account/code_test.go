package account_test

import (
	"net/http"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestCodeSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	session := apitest.Decode[contract.Session](verifyCode(server, email, receiveSignInMail(t, server, email).code))

	expect.Equal(t, email, session.User.Email)
}

func TestFifthCodeAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := receiveSignInMail(t, server, email).code

	for range 4 {
		verifyCode(server, email, createWrongCode(code)).ExpectFieldError("code")
	}

	verifyCode(server, email, code).ExpectStatus(http.StatusOK)
}

func TestFiveWrongAttemptsDisableTheCodeButNotTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	message := receiveSignInMail(t, server, email)

	for range 5 {
		verifyCode(server, email, createWrongCode(message.code)).ExpectFieldError("code")
	}

	verifyCode(server, email, message.code).ExpectStatus(http.StatusGone)
	verifyToken(server, message.token).ExpectStatus(http.StatusOK)
}

func TestCodeOfAnEarlierMailStillWorks(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	earlier := receiveSignInMail(t, server, email)
	receiveSignInMail(t, server, email)

	verifyCode(server, email, earlier.code).ExpectStatus(http.StatusOK)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := receiveSignInMail(t, server, email).code
	receiveSignInMail(t, server, "lee@example.com")

	verifyCode(server, "lee@example.com", code).ExpectFieldError("code")
}

func TestUsingTheCodeConsumesTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	message := receiveSignInMail(t, server, email)

	verifyCode(server, email, message.code).ExpectStatus(http.StatusOK)

	verifyToken(server, message.token).ExpectStatus(http.StatusGone)
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := receiveSignInMail(t, server, email).code

	server.Clock.Advance(15 * time.Minute)

	verifyCode(server, email, code).ExpectStatus(http.StatusGone)
}
