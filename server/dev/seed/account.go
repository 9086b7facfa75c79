package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

type sampleUser struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	// proDays is the time from now until Pro ends: negative once lapsed, and 0 for a user who never had it.
	proDays int
}

// The test logins, which the app's dev/testLogins.ts lists too.
var (
	freeUser   = createSampleUser("free", "Casey Morgan", 0)
	proUser    = createSampleUser("pro", "Dana Reyes", 240)
	newProUser = createSampleUser("new-pro", "Sam Whitfield", 365)
	lapsedUser = createSampleUser("lapsed", "Lee Thibodeaux", -12)
	hostUser   = createSampleUser("host", "Marty Kowalski", 0)
)

// anglers are the Pro users who fill the feed, the map and the tournaments.
var anglers = createAnglers(
	"Ledge Runner", "Tide Pusher", "Wade Hollis", "Maria Delgado", "Travis Boone",
	"Jenna Lindqvist", "Curtis Abernathy", "Hank Nguyen", "Rosa Villarreal", "Dwayne Pickett",
	"Amber Sokolov", "Cody Fontenot", "Priya Raman", "Earl Tackett", "Nate Yamamoto",
	"Shelby Marsh", "Omar Haddad", "Buck Landry", "Tess Okafor", "Glenn Petrakis",
)

func createSampleUser(localPart, displayName string, proDays int) sampleUser {
	email := localPart + "@weighpoint.example"
	return sampleUser{
		ID:          uuid.NewSHA1(uuid.NameSpaceURL, []byte(email)),
		Email:       email,
		DisplayName: displayName,
		proDays:     proDays,
	}
}

func createAnglers(displayNames ...string) []sampleUser {
	users := make([]sampleUser, len(displayNames))
	for index, displayName := range displayNames {
		users[index] = createSampleUser(strings.ToLower(strings.ReplaceAll(displayName, " ", ".")), displayName, 180)
	}
	return users
}

func (s seeder) seedAccounts(ctx context.Context) error {
	now := s.Clock.Now()
	for _, user := range slices.Concat([]sampleUser{freeUser, proUser, newProUser, lapsedUser, hostUser}, anglers) {
		var proUntil *time.Time
		if user.proDays != 0 {
			proUntil = new(now.AddDate(0, 0, user.proDays))
		}
		_, err := s.Pool.Exec(ctx,
			"INSERT INTO users (id, email, display_name, pro_until, created_at) VALUES ($1, $2, $3, $4, $5)",
			user.ID, user.Email, user.DisplayName, proUntil, now.AddDate(-1, -2, 0))
		if err != nil {
			return fmt.Errorf("insert user %q: %w", user.Email, err)
		}
	}
	return nil
}
