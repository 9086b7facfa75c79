package tournamenttest

import (
	"net/http"
	"slices"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

// Event is a tournament as it was created.
type Event struct {
	contract.Tournament
	Host        Host
	Path, Topic string
}

// BuildEntrant returns a new entrant.
func (e Event) BuildEntrant(teamName string) contract.EntrantInput {
	return contract.EntrantInput{ID: uuid.New(), TeamName: teamName, UpdatedAt: e.Host.AdvanceClock()}
}

// AddTeam enters a team and weighs its fish.
func (e Event) AddTeam(teamName string, fishPounds ...float64) contract.Entrant {
	entrant := apitest.Decode[contract.Entrant](e.Host.Post(e.Path+"/entrants", e.BuildEntrant(teamName)))
	for _, pounds := range fishPounds {
		e.Host.SaveWeigh(e.Host.BuildWeigh(entrant.ID, pounds))
	}
	return entrant
}

// Finalise makes the tournament final.
func (e Event) Finalise() {
	e.Host.Post(e.Path+"/finalise", nil).ExpectStatus(http.StatusOK)
}

// Reload returns the tournament as a guest sees it now.
func (e Event) Reload() contract.Tournament {
	return apitest.Decode[contract.Tournament](e.Host.Server.Guest().Get(e.Path))
}

// GetScoreboard reads as a guest.
func (e Event) GetScoreboard() contract.Scoreboard {
	return apitest.Decode[contract.Scoreboard](e.Host.Server.Guest().Get(e.Path + "/scoreboard"))
}

// ListEntrants reads as a guest.
func (e Event) ListEntrants() []contract.Entrant {
	return apitest.Decode[contract.EntrantList](e.Host.Server.Guest().Get(e.Path + "/entrants")).Entrants
}

// Season is a series as it was created.
type Season struct {
	contract.Series
	Host        Host
	Path, Topic string
}

// WithSeason puts the tournament in season.
func WithSeason(season Season) Option {
	return func(input *contract.TournamentInput) { input.SeriesID = &season.ID }
}

// CreateEvent publishes a tournament in the series, later than those before it.
func (s Season) CreateEvent(options ...Option) Event {
	s.Host.AdvanceClock()
	return s.Host.CreateEvent(append(options, WithSeason(s))...)
}

// AddTeams adds teams to the roster and returns the whole roster.
func (s Season) AddTeams(names ...string) []contract.RosterTeam {
	return apitest.Decode[contract.Roster](s.Host.Post(s.Path+"/teams", contract.RosterAddition{Names: names})).Teams
}

// GetTeamPath returns the path of the roster team named name, which it adds if needed.
func (s Season) GetTeamPath(name string) string {
	teams := s.AddTeams(name)
	return "/teams/" + teams[slices.IndexFunc(teams, func(team contract.RosterTeam) bool { return team.Name == name })].ID.String()
}

// GetStandings reads as a guest.
func (s Season) GetStandings() contract.Standings {
	return apitest.Decode[contract.Standings](s.Host.Server.Guest().Get(s.Path + "/standings"))
}
