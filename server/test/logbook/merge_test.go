package logbook_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

func TestTwoPhonesEachAddACatchOffline(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	user.SaveTrip(trip)
	firstPhone, secondPhone := copyTrip(trip), copyTrip(trip)
	firstPhone.Catches = append(firstPhone.Catches, server.NewTrip(2).Catches...)
	secondPhone.Catches = append(secondPhone.Catches, server.NewTrip(3).Catches...)

	user.SaveTrip(firstPhone)

	expect.Equal(t, []float64{1, 2, 3}, listWeights(user.SaveTrip(secondPhone)))
}

func TestConcurrentSavesOfOneTripKeepEveryCatch(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip()

	var group sync.WaitGroup
	for range 8 {
		edit := trip
		edit.Catches = server.NewTrip(2).Catches
		group.Go(func() { expect.Equal(t, http.StatusOK, user.Post("/trips", edit).Status) })
	}
	group.Wait()

	expect.Equal(t, 8, len(getTrip(user, trip).Catches))
}

func TestLaterEditOfATripWinsWhenItArrivesFirst(t *testing.T) {
	server, user := startWithProUser(t)
	earlier := server.NewTrip()
	later := copyTrip(earlier)
	later.Notes, later.UpdatedAt = "later", advanceClock(server)

	user.SaveTrip(later)

	expect.Equal(t, "later", user.SaveTrip(earlier).Notes)
}

func TestTripAndCatchEditsFromDifferentPhonesBothSurvive(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	user.SaveTrip(trip)
	catchEdit, tripEdit := copyTrip(trip), copyTrip(trip)
	catchEdit.Catches[0].WeightLb, catchEdit.Catches[0].UpdatedAt = new(2.0), advanceClock(server)
	tripEdit.Notes, tripEdit.UpdatedAt = "windy", advanceClock(server)

	user.SaveTrip(catchEdit)
	actual := user.SaveTrip(tripEdit)

	expect.Equal(t, "windy", actual.Notes)
	expect.Equal(t, []float64{2}, listWeights(actual))
}

func TestFutureVersionsAreClampedToTheServerTime(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	now := server.Clock.Now()
	trip.UpdatedAt, trip.Catches[0].UpdatedAt = now.AddDate(1, 0, 0), now.AddDate(1, 0, 0)

	actual := user.SaveTrip(trip)

	expect.Equal(t, []time.Time{now, now}, []time.Time{actual.UpdatedAt, actual.Catches[0].UpdatedAt})
}

func TestSecondEditWinsWhenClampingGivesItTheSameVersion(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	user.SaveTrip(trip)
	trip.Catches[0].WeightLb, trip.Catches[0].UpdatedAt = new(2.0), trip.UpdatedAt.Add(time.Millisecond)

	expect.Equal(t, []float64{2}, listWeights(user.SaveTrip(trip)))
}

func TestStaleCopyDoesNotRestoreADeletedCatch(t *testing.T) {
	server, user := startWithProUser(t)
	stale := server.NewTrip(1, 2)
	user.SaveTrip(stale)
	edit := copyTrip(stale)
	edit.Catches = edit.Catches[:1]
	edit.DeletedCatches = []contract.CatchDeletion{{ID: stale.Catches[1].ID, DeletedAt: advanceClock(server)}}
	user.SaveTrip(edit)

	expect.Equal(t, []float64{1}, listWeights(user.SaveTrip(stale)))
}

func TestCatchEditedAfterItsDeletionIsKept(t *testing.T) {
	server, user := startWithProUser(t)
	edit := server.NewTrip(1)
	deletion := edit
	deletion.Catches = []contract.CatchInput{}
	deletion.DeletedCatches = []contract.CatchDeletion{{ID: edit.Catches[0].ID, DeletedAt: advanceClock(server)}}
	edit.Catches[0].UpdatedAt = advanceClock(server)
	user.SaveTrip(edit)

	expect.Equal(t, []float64{1}, listWeights(user.SaveTrip(deletion)))
}

func TestEditOlderThanTheDeletionOfItsTripIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	user.SaveTrip(trip)
	trip.UpdatedAt = advanceClock(server)
	user.Delete(formatDeletionPath("/trips/"+trip.ID.String(), advanceClock(server))).ExpectStatus(http.StatusNoContent)

	user.Post("/trips", trip).ExpectStatus(http.StatusGone)
}

func TestCatchAddedAfterTheDeletionOfItsTripRestoresTheTrip(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	user.SaveTrip(trip)
	user.Delete("/trips/" + trip.ID.String()).ExpectStatus(http.StatusNoContent)
	advanceClock(server)
	trip.Catches = append(trip.Catches, server.NewTrip(2).Catches...)

	expect.Equal(t, []float64{1, 2}, listWeights(user.SaveTrip(trip)))
}

func TestDeletionOlderThanACatchOfItsTripIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	deletedAt := advanceClock(server)
	trip.Catches[0].UpdatedAt = advanceClock(server)
	user.SaveTrip(trip)

	user.Delete(formatDeletionPath("/trips/"+trip.ID.String(), deletedAt)).ExpectStatus(http.StatusConflict)
}

func TestDeletingADeletedTripSucceeds(t *testing.T) {
	server, user := startWithProUser(t)
	path := "/trips/" + user.SaveTrip(server.NewTrip()).ID.String()
	user.Delete(path).ExpectStatus(http.StatusNoContent)

	user.Delete(path).ExpectStatus(http.StatusNoContent)
}
