package account_test

import (
	"net/http"
	"regexp"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/mail"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const email = "dana@example.com"

var (
	tokenPattern = regexp.MustCompile(`#token=(\w+)`)
	codePattern  = regexp.MustCompile(`(?m)^\d{8}`)
)

type signInMail struct {
	mail.Message

	token string
	code  string
}

func requestLink(server *apitest.Server, address string) apitest.Response {
	return server.Guest().Post("/auth/link", contract.SignInLinkInput{Email: address})
}

// receiveSignInMail requests a link and waits for its mail.
func receiveSignInMail(t *testing.T, server *apitest.Server, address string) signInMail {
	t.Helper()
	previousCount := len(server.SMTP.ListMessages())
	requestLink(server, address).ExpectStatus(http.StatusNoContent)
	return waitForMail(t, server, previousCount)
}

func waitForMail(t *testing.T, server *apitest.Server, index int) signInMail {
	t.Helper()
	expect.WaitUntil(t, "the mail arrives", func() bool { return len(server.SMTP.ListMessages()) > index })
	message := server.SMTP.ListMessages()[index]
	return signInMail{
		Message: message,
		token:   tokenPattern.FindStringSubmatch(message.Text)[1],
		code:    codePattern.FindString(message.Text),
	}
}

func verifyToken(server *apitest.Server, token string) apitest.Response {
	return server.Guest().Post("/auth/verify", contract.SignInTokenInput{Token: token})
}

func verifyCode(server *apitest.Server, address, code string) apitest.Response {
	return server.Guest().Post("/auth/code", contract.SignInCodeInput{Email: address, Code: code})
}

func createWrongCode(code string) string {
	if code[0] == '0' {
		return "1" + code[1:]
	}
	return "0" + code[1:]
}
