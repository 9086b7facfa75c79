package account_test

import (
	"net/http"
	"testing"

	"weighpoint/server/dev/sandbox"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone := server.CreateFreeUser()
	tablet := server.SignIn(sandbox.SessionRequest{Email: phone.Email})

	phone.Delete("/me").ExpectStatus(http.StatusNoContent)

	phone.Get("/me").ExpectStatus(http.StatusUnauthorized)
	tablet.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestDeletionRemovesTheLogbookAndTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateProUser()
	server.InsertCatchWithPhoto(user, user.UploadPhoto(), true)
	receiveSignInMail(t, server, user.Email)

	user.Delete("/me").ExpectStatus(http.StatusNoContent)

	for _, table := range []string{"users", "sign_in_tokens", "trips", "catches"} {
		expect.Equal(t, 0, server.CountRows(table))
	}
}

func TestDeletionRemovesOnlyThatUsersPhotoFiles(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateProUser()
	server.InsertCatchWithPhoto(user, user.UploadPhoto(), true)
	user.Put("/me/avatar", contract.AvatarInput{MediaID: new(user.UploadPhoto())}).ExpectStatus(http.StatusOK)
	server.CreateFreeUser().UploadPhoto()

	user.Delete("/me").ExpectStatus(http.StatusNoContent)

	expect.WaitUntil(t, "one photo remains", func() bool { return server.CountRows("media") == 1 })
	expect.Equal(t, 2, server.CountPhotoFiles())
}

func TestDeletedAddressStartsANewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateProUser()
	user.Delete("/me").ExpectStatus(http.StatusNoContent)

	session := apitest.Decode[contract.Session](verifyToken(server, receiveSignInMail(t, server, user.Email).token))

	expect.Equal(t, true, session.IsNewUser)
}

// A new table that forgets ON DELETE would otherwise make deletion fail only for users who have a row in it.
func TestNoForeignKeyBlocksDeletingAUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	actual := server.CountRows("pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')")

	expect.Equal(t, 0, actual)
}
