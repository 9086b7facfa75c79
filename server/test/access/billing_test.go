package access_test

import (
	"testing"

	"weighpoint/server/dev/fake/appstorefake"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

var billingOwnerCases = map[string]ownerCase{
	"submitReceipt": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		now := server.Clock.Now()
		receipt := contract.Receipt{
			Store: contract.StoreAppStore,
			Token: server.AppStore.Sign(appstorefake.NewTransaction("1", "", now), now),
		}
		apitest.Decode[contract.User](owner.Post("/billing/receipts", receipt))
		return stranger.Post("/billing/receipts", receipt)
	},
}
