package account_test

import (
	"net/http"
	"strings"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestDisplayNameIsSavedWithoutExtraSpace(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()

	user.Patch("/me", contract.UserUpdate{DisplayName: new("  Dana \n Reyes ")}).ExpectStatus(http.StatusOK)

	expect.Equal(t, "Dana Reyes", apitest.Decode[contract.User](user.Get("/me")).DisplayName)
}

func TestDisplayNameOf2To30CharactersIsAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()

	for _, name := range []string{"Al", strings.Repeat("é", 30)} {
		user.Patch("/me", contract.UserUpdate{DisplayName: &name}).ExpectStatus(http.StatusOK)
	}
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()

	for _, name := range []string{"A", " A ", "   ", strings.Repeat("a", 31), "Da\x00na", "Dana\u202e"} {
		user.Patch("/me", contract.UserUpdate{DisplayName: &name}).ExpectFieldError("displayName")
	}
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()
	expected := apitest.Decode[contract.User](user.Get("/me"))
	expected.WeightUnit = contract.WeightUnitPoundsOunces

	actual := apitest.Decode[contract.User](user.Patch("/me", contract.UserUpdate{WeightUnit: &expected.WeightUnit}))

	expect.Equal(t, expected, actual)
}

func TestLapsedUserIsNotProAndKeepsTheEndDate(t *testing.T) {
	t.Parallel()

	actual := apitest.Decode[contract.User](apitest.Start(t).CreateLapsedUser().Get("/me"))

	expect.Equal(t, false, actual.IsPro)
	expect.Equal(t, true, actual.ProUntil != nil)
}

func TestAvatarIsPublicUntilRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	avatarURL := *apitest.Decode[contract.User](user.Put("/me/avatar", contract.AvatarInput{MediaID: new(user.UploadPhoto())})).AvatarURL
	server.Guest().Get(avatarURL).ExpectStatus(http.StatusOK)

	user.Put("/me/avatar", contract.AvatarInput{}).ExpectStatus(http.StatusOK)
	server.Guest().Get(avatarURL).ExpectStatus(http.StatusNotFound)
}
