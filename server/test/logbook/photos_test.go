package logbook_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestTripNamesOnlyThePhotosThatAreMissing(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1, 2)
	trip.Catches[0].PhotoID, trip.Catches[1].PhotoID = new(user.UploadPhoto()), new(uuid.New())

	actual := apitest.DecodeProblem(user.Post("/trips", trip)).Errors

	expected := []contract.FieldError{
		{Field: "catches.1.photoId", Message: "The photo of catch 2 is missing. Add it again or remove it."},
	}
	expect.Equal(t, &expected, actual)
}

func TestCatchCannotUseAnotherUsersPhoto(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	trip.Catches[0].PhotoID = new(server.CreateProUser().UploadPhoto())

	user.Post("/trips", trip).ExpectFieldError("catches.0.photoId")
}

func TestPhotoIsPublicOnlyWhileItsCatchIsShared(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	trip.Catches[0].PhotoID, trip.Catches[0].IsPublic = new(user.UploadPhoto()), true
	photoURL := *user.SaveTrip(trip).Catches[0].PhotoURL
	server.Guest().Get(photoURL).ExpectStatus(http.StatusOK)

	trip.Catches[0].IsPublic, trip.Catches[0].UpdatedAt = false, advanceClock(server)
	user.SaveTrip(trip)

	server.Guest().Get(photoURL).ExpectStatus(http.StatusNotFound)
}
