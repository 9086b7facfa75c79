package social_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestFeedListsFollowedAnglersNewestFirst(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	c.shareCatch(c.author, "Crappie", 2*time.Hour)
	c.shareCatch(c.author, "Walleye", time.Hour)
	c.shareCatch(c.CreateProUser(), "Carp", time.Minute)

	expect.Equal(t, []string{"Walleye", "Crappie"}, listSpecies(getFeed(c.viewer)))
}

func TestFeedPagesHoldEveryPostOnceInOrder(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	authors := []apitest.User{c.author}
	for range 4 {
		author := c.CreateProUser()
		followAngler(c.viewer, author)
		authors = append(authors, author)
	}
	var expected []string
	for index, authorIndex := range []int{0, 0, 0, 1, 2, 3, 4, 4, 0, 3, 1} {
		species := fmt.Sprint("Fish ", index)
		c.shareCatch(authors[authorIndex], species, time.Duration(index)*time.Hour)
		expected = append(expected, species)
	}

	page := apitest.Decode[contract.PostPage](c.viewer.Get("/feed?limit=2"))
	actual := listSpecies(page.Posts)
	for page.NextCursor != nil {
		page = apitest.Decode[contract.PostPage](c.viewer.Get("/feed?limit=2&cursor=" + *page.NextCursor))
		actual = append(actual, listSpecies(page.Posts)...)
	}

	expect.Equal(t, expected, actual)
}

func TestUnfollowEmptiesFeed(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	c.shareCatch(c.author, "Crappie", time.Hour)

	c.viewer.Delete("/anglers/" + c.author.ID.String() + "/follow").ExpectStatus(http.StatusNoContent)

	expect.Equal(t, []contract.Post{}, getFeed(c.viewer))
}

func TestUserCannotFollowSelf(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateProUser()
	followAngler(user, user).ExpectFieldError("id")
}

func TestFollowPastLimitIsRefused(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	c.Exec(`WITH created AS (
		INSERT INTO users (email, display_name, created_at)
		SELECT number || '@example.com', 'Angler', now() FROM generate_series(1, 1998) AS number RETURNING id
	) INSERT INTO follows SELECT $1, id, now() FROM created`, c.viewer.ID)
	followAngler(c.viewer, c.CreateProUser()).ExpectStatus(http.StatusNoContent)

	followAngler(c.viewer, c.CreateProUser()).ExpectFieldError("id")
}

func TestSecondReactionReplacesFirst(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	path := "/catches/" + c.shareCatch(c.author, "Crappie", time.Hour).Catches[0].ID.String() + "/reaction"
	c.viewer.Put(path, contract.ReactionInput{Kind: contract.ReactionKindLike}).ExpectStatus(http.StatusNoContent)

	c.viewer.Put(path, contract.ReactionInput{Kind: contract.ReactionKindFire}).ExpectStatus(http.StatusNoContent)

	post := getFeed(c.viewer)[0]
	expect.Equal(t, contract.ReactionCounts{Fire: 1}, post.ReactionCounts)
	expect.Equal(t, new(contract.ReactionKindFire), post.OwnReaction)
}

func TestRemovingReactionLeavesThoseOfOthers(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	path := "/catches/" + c.shareCatch(c.author, "Crappie", time.Hour).Catches[0].ID.String() + "/reaction"
	c.viewer.Put(path, contract.ReactionInput{Kind: contract.ReactionKindWow})
	c.CreateProUser().Put(path, contract.ReactionInput{Kind: contract.ReactionKindWow})

	c.viewer.Delete(path).ExpectStatus(http.StatusNoContent)

	expect.Equal(t, contract.ReactionCounts{Wow: 1}, getFeed(c.viewer)[0].ReactionCounts)
}
