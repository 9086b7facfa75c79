package seed

import (
	"context"
	"fmt"
	"math"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/runtime/types"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/app"
	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/tournament"
)

const (
	eventStartHour = 6
	eventDuration  = 9 * time.Hour
	eventMaxFish   = 5
)

type sampleEvent struct {
	host      sampleUser
	series    *contract.Series
	teamNames []string

	name    string
	waterID string
	// dayOffset is negative for a final event, 0 for a live one and positive for an upcoming one.
	dayOffset     int
	isDraft       bool
	isBigFishOnly bool
	hasOwnTeam    bool
}

// An eventBuilder goes through the real service, on a clock that it sets to the time of each step.
type eventBuilder struct {
	application      *app.App
	service          *tournament.Service
	now              time.Time
	stepTime         time.Time
	random           *rand.Rand
	central, eastern *time.Location
}

func newEventBuilder(application *app.App) (*eventBuilder, error) {
	central, err := time.LoadLocation("America/Chicago")
	if err != nil {
		return nil, err
	}
	eastern, err := time.LoadLocation("America/New_York")
	if err != nil {
		return nil, err
	}
	builder := &eventBuilder{
		application: application,
		now:         application.Clock.Now(),
		random:      rand.New(rand.NewPCG(5, 151)),
		central:     central,
		eastern:     eastern,
	}
	builder.setTime(builder.now)
	return builder, nil
}

func (b *eventBuilder) setTime(instant time.Time) {
	b.stepTime = instant
	b.service = tournament.NewService(
		b.application.Pool,
		clockwork.NewFakeClockAt(instant),
		b.application.Config.PublicURL,
	)
}

func (b *eventBuilder) createEvents(ctx context.Context, shared sampleEvent, events []sampleEvent) error {
	for _, event := range events {
		event.host, event.series, event.teamNames = shared.host, shared.series, shared.teamNames
		if err := b.createEvent(ctx, event); err != nil {
			return fmt.Errorf("create %q: %w", event.name, err)
		}
		b.setTime(b.now)
	}
	return nil
}

func (b *eventBuilder) createEvent(ctx context.Context, event sampleEvent) error {
	input := b.buildInput(event)
	if event.dayOffset <= 0 {
		b.setTime(input.StartAt.Add(-time.Hour))
	}
	created, err := b.service.CreateTournament(ctx, event.host.ID, input)
	if err != nil || event.isDraft {
		return err
	}
	if _, err := b.service.PublishTournament(ctx, event.host.ID, created.ID); err != nil {
		return err
	}
	if err := b.enterTeams(ctx, event, created.ID); err != nil || event.dayOffset > 0 {
		return err
	}
	if err := b.weighTeams(ctx, event, created); err != nil || event.dayOffset == 0 {
		return err
	}
	_, err = b.service.FinaliseTournament(ctx, event.host.ID, created.ID)
	return err
}

func (b *eventBuilder) buildInput(event sampleEvent) contract.TournamentInput {
	zone := b.eastern
	if event.waterID == demodata.GuntersvilleID || event.waterID == demodata.LakeForkID ||
		event.waterID == demodata.SamRayburnID {
		zone = b.central
	}
	year, month, day := b.now.In(zone).Date()
	start := time.Date(year, month, day+event.dayOffset, eventStartHour, 0, 0, 0, zone)
	if event.dayOffset == 0 {
		start = b.now.Add(time.Hour - eventDuration).Truncate(time.Hour).In(zone)
	}
	input := contract.TournamentInput{
		Name: event.name, WaterID: event.waterID, StartAt: start, EndAt: start.Add(eventDuration),
		Date:   types.Date{Time: time.Date(start.Year(), start.Month(), start.Day(), 0, 0, 0, 0, time.UTC)},
		Format: contract.TournamentFormatTotalWeight, MaxFish: eventMaxFish, RulesText: new(sampleRulesText),
	}
	if event.series != nil {
		input.SeriesID = &event.series.ID
	}
	if event.isBigFishOnly {
		input.Format, input.MaxFish = contract.TournamentFormatBigFishOnly, 1
		input.BigFishBonus, input.RulesText = new(0), nil
	}
	return input
}

func (b *eventBuilder) enterTeams(ctx context.Context, event sampleEvent, id uuid.UUID) error {
	if event.hasOwnTeam {
		if _, err := b.service.JoinTournament(ctx, proUser.ID, id, ownTeamName); err != nil {
			return err
		}
	}
	for _, name := range event.teamNames {
		if isAbsent := b.random.IntN(12) == 0; isAbsent && event.dayOffset != 0 {
			continue
		}
		input := contract.EntrantInput{ID: uuid.New(), TeamName: name, UpdatedAt: b.stepTime}
		if _, err := b.service.SaveEntrant(ctx, event.host.ID, id, input); err != nil {
			return err
		}
	}
	return nil
}

// weighTeams leaves part of a live event's teams waiting at the scale.
func (b *eventBuilder) weighTeams(ctx context.Context, event sampleEvent, created contract.Tournament) error {
	list, err := b.service.ListEntrants(ctx, event.host.ID, created.ID)
	if err != nil {
		return err
	}
	entrants, lastWeighAt := list.Entrants, created.EndAt
	if event.dayOffset == 0 {
		entrants, lastWeighAt = entrants[:len(entrants)*3/4], b.now
	}
	for index, entrant := range entrants {
		b.setTime(lastWeighAt.Add(-time.Duration(len(entrants)-index) * time.Minute))
		fish := b.drawCatch(index, created.MaxFish)
		if created.ClubRules.AllowsBags || len(fish) == 0 {
			_, err = b.service.SaveWeighSlip(ctx, event.host.ID, entrant.ID, b.buildSlip(fish))
		} else {
			err = b.weighFish(ctx, event.host.ID, entrant.ID, fish)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// drawCatch returns weights in pounds, heaviest first. Low boat numbers do better, so a season has steady leaders.
func (b *eventBuilder) drawCatch(boatIndex, maxFish int) []float64 {
	fishCount := maxFish + b.random.IntN(2)
	if boatIndex > 5 {
		fishCount = min(b.random.IntN(2*maxFish), maxFish)
	}
	fish := make([]float64, fishCount)
	pounds := 3.2 + 3.6*b.random.Float64() - 0.07*float64(boatIndex)
	for index := range fish {
		fish[index] = math.Round(100*pounds) / 100
		pounds = 1.4 + (pounds-1.4)*(0.55+0.35*b.random.Float64())
	}
	return fish
}

func (b *eventBuilder) weighFish(ctx context.Context, hostID, entrantID uuid.UUID, fish []float64) error {
	for index, pounds := range fish {
		enteredAt := b.stepTime.Add(time.Duration(index-len(fish)) * time.Second)
		_, err := b.service.SaveWeigh(ctx, hostID, contract.WeighInput{
			ID:        uuid.New(),
			EntrantID: entrantID,
			WeightLb:  pounds,
			IsBigFish: index == 0 && pounds > 5,
			EnteredAt: enteredAt,
			UpdatedAt: enteredAt,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (b *eventBuilder) buildSlip(fish []float64) contract.WeighSlip {
	slip := contract.WeighSlip{
		Status:     contract.EntrantStatusWeighed,
		Deductions: []contract.Deduction{},
		UpdatedAt:  b.stepTime,
	}
	if len(fish) == 0 {
		return slip
	}
	slip.Bag = &contract.Bag{FishCount: min(len(fish), eventMaxFish), BigFishLb: &fish[0], EnteredAt: b.stepTime}
	for _, pounds := range fish[:slip.Bag.FishCount] {
		slip.Bag.WeightLb += pounds
	}
	switch b.random.IntN(12) {
	case 0, 1:
		slip.DeadFishCount = 1
	case 2:
		slip.Deductions = []contract.Deduction{{WeightLb: 1, Reason: "Short fish"}}
	case 3:
		slip.Status, slip.Bag = contract.EntrantStatusDidNotWeigh, nil
	}
	return slip
}
