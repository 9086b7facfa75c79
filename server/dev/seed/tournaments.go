package seed

import (
	"context"
	"fmt"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/tournament"
)

const sampleRulesText = `Largemouth, smallmouth and spotted bass, 15 inches or longer. Artificial lures only.
Life jackets on and kill switch attached whenever the big motor runs. No fishing within 50 yards of the ramp.
Check in at the dock by weigh-in time.`

// The Pro test login fishes as ownTeamName.
const ownTeamName = "Dawn Patrol"

var sampleTeamNames = []string{
	"Reel Deal",
	"Ledge Runners",
	"Grass Rats",
	"Dock Knockers",
	"Slack Line",
	"Topwater Two",
	"Bent Rods",
	"Hawg Haulers",
	"Chatter Boys",
	"Frog Mouth",
	"Deep Crankers",
	"Lip Rippers",
	"Stump Jumpers",
	"Shad Chasers",
	"Full Livewell",
	"Backlash Brothers",
	"Current Seam",
	"Last Cast",
	"Jig and Pig",
	"Bluff Wall",
	"Short Strikes",
	"Tight Lines",
	"Wake Baits",
}

var clubAnglerNames = []string{
	"Wade Hollis",
	"Maria Delgado",
	"Travis Boone",
	"Jenna Lindqvist",
	"Curtis Abernathy",
	"Hank Nguyen",
	"Rosa Villarreal",
	"Dwayne Pickett",
	"Amber Sokolov",
	"Cody Fontenot",
	"Priya Raman",
	"Earl Tackett",
	"Nate Yamamoto",
	"Shelby Marsh",
}

func (s seeder) seedTournaments(ctx context.Context) error {
	builder, err := newEventBuilder(s.App)
	if err != nil {
		return err
	}
	for _, seedGroup := range []func(context.Context) error{builder.seedClubSeason, builder.seedTrail, builder.seedOpens} {
		if err := seedGroup(ctx); err != nil {
			return err
		}
	}
	return nil
}

// seedTrail creates a season under the default rules, with an event in every status.
func (b *eventBuilder) seedTrail(ctx context.Context) error {
	year := b.now.Year()
	series, err := b.service.CreateSeries(
		ctx,
		hostUser.ID,
		contract.SeriesInput{Name: fmt.Sprint("River Trail ", year), Year: year},
	)
	if err != nil {
		return err
	}
	return b.createEvents(ctx, sampleEvent{host: hostUser, series: &series, teamNames: sampleTeamNames}, []sampleEvent{
		{name: "River Trail, stop 1", waterID: demodata.ChickamaugaID, dayOffset: -42, hasOwnTeam: true},
		{name: "River Trail, stop 2", waterID: demodata.GuntersvilleID, dayOffset: -21, hasOwnTeam: true},
		{name: "Guntersville Open", waterID: demodata.GuntersvilleID, hasOwnTeam: true},
		{name: "River Trail, stop 4", waterID: demodata.PotomacRiverID, dayOffset: 12},
		{name: "River Trail, stop 5", waterID: demodata.ChickamaugaID, dayOffset: 33},
		{name: "River Trail Championship", waterID: demodata.GuntersvilleID, dayOffset: 54, isDraft: true},
	})
}

// seedClubSeason creates a season that uses every club rule.
func (b *eventBuilder) seedClubSeason(ctx context.Context) error {
	rules := tournament.DefaultClubRules()
	rules.AllowsBags, rules.AllowsPenalties, rules.DeadFishPenaltyLb = true, true, 0.25
	rules.TieBreaks = []contract.TieBreak{contract.TieBreakLiveFish, contract.TieBreakBigFish}
	rules.PointsTable = []int{100, 96, 93, 91}
	rules.NoCatchMode, rules.NoCatchPoints = contract.NoCatchModeBelowLast, 25
	series, err := b.service.CreateSeries(ctx, hostUser.ID, contract.SeriesInput{
		Name: "Piney Woods Bass Club", Year: b.now.Year(), BestEventCount: new(4), ClubRules: &rules,
	})
	if err != nil {
		return err
	}
	roster, err := b.service.AddRosterTeams(ctx, hostUser.ID, series.ID, clubAnglerNames)
	if err != nil {
		return err
	}
	for index, team := range roster.Teams[:4] {
		input := contract.RosterTeamInput{Name: team.Name, IsGuest: index == 3}
		if !input.IsGuest {
			input.Adjustment = &contract.PointsAdjustment{Points: 10 - 2*index, Reason: "Meeting points"}
		}
		if _, err := b.service.UpdateRosterTeam(ctx, hostUser.ID, team.ID, input); err != nil {
			return err
		}
	}
	return b.createEvents(ctx, sampleEvent{host: hostUser, series: &series, teamNames: clubAnglerNames}, []sampleEvent{
		{name: "Club Opener", waterID: demodata.SamRayburnID, dayOffset: -125},
		{name: "Fork Slot Buster", waterID: demodata.LakeForkID, dayOffset: -97},
		{name: "President's Cup", waterID: demodata.SamRayburnID, dayOffset: -69},
		{name: "Timber Classic", waterID: demodata.LakeForkID, dayOffset: -34},
		{name: "Rayburn Roundup", waterID: demodata.SamRayburnID},
		{name: "Club Classic", waterID: demodata.LakeForkID, dayOffset: 26},
	})
}

func (b *eventBuilder) seedOpens(ctx context.Context) error {
	return b.createEvents(ctx, sampleEvent{host: anglers[2], teamNames: sampleTeamNames[:17]}, []sampleEvent{
		{name: "Chesapeake Rockfish Derby", waterID: demodata.ChesapeakeBayID, dayOffset: -8, isBigFishOnly: true},
		{name: "Lake Fork Shootout", waterID: demodata.LakeForkID, dayOffset: 2, hasOwnTeam: true},
		{name: "Inshore Big Fish Day", waterID: demodata.TampaBayID, dayOffset: 4, isBigFishOnly: true},
		{name: "Guntersville Wildcat", waterID: demodata.GuntersvilleID, dayOffset: 6},
	})
}
