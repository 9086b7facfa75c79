package access_test

import (
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/media"
	"weighpoint/server/test/apitest"
)

var accountOwnerCases = map[string]ownerCase{
	"setAvatar": func(_ *testing.T, _ *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		return stranger.Put("/me/avatar", contract.AvatarInput{MediaID: new(owner.UploadPhoto())})
	},
	"uploadMedia": func(_ *testing.T, _ *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		id := owner.UploadPhoto()
		return stranger.UploadFile(id, owner.Get(media.FormatURL(id)).Body)
	},
	"getMedia": func(_ *testing.T, _ *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		return stranger.Get(media.FormatURL(owner.UploadPhoto()))
	},
}
