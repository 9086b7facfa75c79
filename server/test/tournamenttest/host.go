// Package tournamenttest arranges tournaments through the HTTP API and watches them over the WebSocket.
package tournamenttest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

// WaterID and OtherWaterID exist once NewHost has run.
const (
	WaterID      = "test-lake"
	OtherWaterID = "test-river"
)

// Host is a signed-in client that runs tournaments.
type Host struct {
	*apitest.Client
	Server *apitest.Server
}

// An Option edits the default input: a total-weight tournament of five fish that started an hour ago.
type Option func(*contract.TournamentInput)

// NewHost signs in a new free user.
func NewHost(server *apitest.Server) Host {
	return NewHostWithClient(server, server.CreateFreeUser().Client)
}

// NewHostWithClient uses an existing session.
func NewHostWithClient(server *apitest.Server, client *apitest.Client) Host {
	server.Exec(`INSERT INTO waters (id, name, type, state, lat, lon)
		VALUES ($1, 'Test Lake', 'lake', 'AL', 34.5, -86.1), ($2, 'Test River', 'river', 'MD', 38.9, -77.1)
		ON CONFLICT DO NOTHING`, WaterID, OtherWaterID)
	return Host{Client: client, Server: server}
}

// ShiftStart moves the tournament by offset; two hours or more make it upcoming.
func ShiftStart(offset time.Duration) Option {
	return func(input *contract.TournamentInput) {
		input.StartAt, input.EndAt = input.StartAt.Add(offset), input.EndAt.Add(offset)
		input.Date = types.Date{Time: input.StartAt}
	}
}

// WithName sets the tournament's name.
func WithName(name string) Option {
	return func(input *contract.TournamentInput) { input.Name = name }
}

// BuildInput returns the default input with options applied.
func (h Host) BuildInput(options ...Option) contract.TournamentInput {
	start := h.Server.Clock.Now().Add(-time.Hour)
	input := contract.TournamentInput{
		Name:    "Spring Open",
		WaterID: WaterID,
		Date:    types.Date{Time: start},
		StartAt: start,
		EndAt:   start.Add(9 * time.Hour),
		Format:  contract.TournamentFormatTotalWeight,
		MaxFish: 5,
	}
	for _, apply := range options {
		apply(&input)
	}
	return input
}

// CreateDraft creates a tournament.
func (h Host) CreateDraft(options ...Option) Event {
	created := apitest.Decode[contract.Tournament](h.Post("/tournaments", h.BuildInput(options...)))
	return Event{
		Tournament: created,
		Host:       h,
		Path:       "/tournaments/" + created.ID.String(),
		Topic:      "tournament:" + created.ID.String(),
	}
}

// CreateEvent creates and publishes a tournament.
func (h Host) CreateEvent(options ...Option) Event {
	event := h.CreateDraft(options...)
	event.Tournament = apitest.Decode[contract.Tournament](h.Post(event.Path+"/publish", nil))
	return event
}

// CreateSeason creates a series; rules may be nil.
func (h Host) CreateSeason(rules *contract.ClubRules) Season {
	created := apitest.Decode[contract.Series](
		h.Post("/series", contract.SeriesInput{Name: "River Trail", Year: 2027, ClubRules: rules}),
	)
	return Season{
		Series: created,
		Host:   h,
		Path:   "/series/" + created.ID.String(),
		Topic:  "series:" + created.ID.String(),
	}
}

// BuildWeigh returns a new fish. It advances the clock, so that each write is later than the one before.
func (h Host) BuildWeigh(entrantID uuid.UUID, pounds float64) contract.WeighInput {
	now := h.AdvanceClock()
	return contract.WeighInput{ID: uuid.New(), EntrantID: entrantID, WeightLb: pounds, EnteredAt: now, UpdatedAt: now}
}

// BuildBagSlip returns a slip with a bag and no penalty.
func (h Host) BuildBagSlip(fishCount int, pounds float64) contract.WeighSlip {
	now := h.AdvanceClock()
	return contract.WeighSlip{
		Status: contract.EntrantStatusWeighed, Deductions: []contract.Deduction{}, UpdatedAt: now,
		Bag: &contract.Bag{FishCount: fishCount, WeightLb: pounds, EnteredAt: now},
	}
}

// SaveSlip sends a slip.
func (h Host) SaveSlip(entrantID uuid.UUID, slip contract.WeighSlip) apitest.Response {
	return h.Put("/entrants/"+entrantID.String()+"/slip", slip)
}

// SaveWeigh sends a fish and expects success.
func (h Host) SaveWeigh(weigh contract.WeighInput) contract.WeighInput {
	h.Post("/weighs", weigh).ExpectStatus(http.StatusOK)
	return weigh
}

// AdvanceClock moves the server's clock by a millisecond and returns the new time.
func (h Host) AdvanceClock() time.Time {
	h.Server.Clock.Advance(time.Millisecond)
	return h.Server.Clock.Now()
}
