package social_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/dev/sandbox"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestBlockHidesBothWays(t *testing.T) {
	t.Parallel()
	blocks := map[string]func(community){
		"viewer blocks author": func(c community) { blockAngler(c.viewer, c.author) },
		"author blocks viewer": func(c community) { blockAngler(c.author, c.viewer) },
	}
	for name, setBlock := range blocks {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startCommunity(t)
			c.SignIn(sandbox.SessionRequest{Email: c.author.Email, DisplayName: new("Ledge Runner")})
			c.saveSpot(c.viewer)
			catchID := c.shareCatch(c.author, "Crappie", time.Hour).Catches[0].ID

			setBlock(c)

			expect.Equal(t, []contract.Post{}, getFeed(c.viewer))
			for _, path := range []string{"/anglers?q=ledge", "/suggested-anglers", "/followed-anglers"} {
				expect.Equal(t, []uuid.UUID{}, listAnglerIDs(c.viewer, path))
			}
			for _, response := range []apitest.Response{
				c.viewer.Get("/anglers/" + c.author.ID.String()),
				c.viewer.Get("/anglers/" + c.author.ID.String() + "/posts"),
				c.viewer.Put("/catches/"+catchID.String()+"/reaction", contract.ReactionInput{Kind: contract.ReactionKindLike}),
				followAngler(c.viewer, c.author),
			} {
				response.ExpectStatus(http.StatusNotFound)
			}
		})
	}
}

func TestBlockedUserCannotRemoveBlock(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	blockAngler(c.author, c.viewer)

	c.viewer.Delete("/anglers/" + c.author.ID.String() + "/block")

	expect.Equal(t, []uuid.UUID{c.viewer.ID}, listAnglerIDs(c.author, "/blocked-anglers"))
}

func TestUnblockAllowsFollowingAgain(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	blockAngler(c.viewer, c.author)

	c.viewer.Delete("/anglers/" + c.author.ID.String() + "/block")

	followAngler(c.viewer, c.author).ExpectStatus(http.StatusNoContent)
}

func TestReportIsMailedToOperator(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	catchID := c.shareCatch(c.author, "Buy cheap lures", time.Hour).Catches[0].ID

	report := contract.ReportInput{
		AnglerID: c.author.ID,
		CatchID:  &catchID,
		Reason:   contract.ReportReasonSpam,
		Details:  "<b>Advert</b>",
	}
	c.viewer.Post("/reports", report).ExpectStatus(http.StatusNoContent)

	expect.WaitUntil(t, "the mail arrives", func() bool { return len(c.SMTP.ListMessages()) == 1 })
	message := c.SMTP.ListMessages()[0]
	expect.Equal(t, c.Config.Web.SupportEmail, message.To)
	for _, expected := range []string{c.author.ID.String(), "Buy cheap lures", "<b>Advert</b>"} {
		if !strings.Contains(message.Text, expected) {
			t.Errorf("expected the mail to hold %q, actual:\n%s", expected, message.Text)
		}
	}
}

func TestReportPastDailyLimitIsRefused(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	report := contract.ReportInput{AnglerID: c.author.ID, Reason: contract.ReportReasonOther}
	for range 20 {
		c.viewer.Post("/reports", report).ExpectStatus(http.StatusNoContent)
	}

	c.viewer.Post("/reports", report).ExpectStatus(http.StatusTooManyRequests)
}
