package input_test

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/test/apitest"
	"weighpoint/server/test/tournamenttest"
)

// kindByProperty names the kind of record that each property refers to.
var kindByProperty = map[string]string{
	"anglerId":     "anglers",
	"catchId":      "catches",
	"entrantId":    "entrants",
	"mediaId":      "media",
	"photoId":      "media",
	"seriesId":     "series",
	"spotId":       "spots",
	"targetTeamId": "enteredTeams",
	"teamIds":      "teams",
	"waterId":      "waters",
}

// records are one Pro user's records of every kind.
type records struct {
	user apitest.User
	// idsByKind is keyed by the path segment of each kind, such as "trips".
	idsByKind map[string]string
}

func createRecords(server *apitest.Server) records {
	user := server.CreateProUser()
	host := tournamenttest.NewHostWithClient(server, user.Client)
	season := host.CreateSeason(nil)
	event := season.CreateEvent()
	entrant := event.AddTeam("Reel Deal")
	trip := server.NewTrip(3)
	trip.Catches[0].IsPublic = true

	return records{user: user, idsByKind: map[string]string{
		"anglers":             server.CreateProUser().ID.String(),
		"catches":             trip.Catches[0].ID.String(),
		"deletedCatches":      uuid.NewString(),
		"enteredTeams":        entrant.TeamID.String(),
		"entrants":            entrant.ID.String(),
		"media":               user.UploadPhoto().String(),
		"series":              season.ID.String(),
		"spots":               user.SaveSpot(server.NewSpot()).ID.String(),
		"teams":               strings.TrimPrefix(season.GetTeamPath("Grass Rats"), "/teams/"),
		"tournaments":         event.ID.String(),
		"trips":               user.SaveTrip(trip).ID.String(),
		"upcomingTournaments": host.CreateEvent(tournamenttest.ShiftStart(3 * time.Hour)).ID.String(),
		"waters":              tournamenttest.WaterID,
		"weighs":              host.SaveWeigh(host.BuildWeigh(entrant.ID, 3)).ID.String(),
	}}
}
