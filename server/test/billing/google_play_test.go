package billing_test

import (
	"net/http"
	"testing"
	"time"

	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/dev/fake/googleplayfake"
	"weighpoint/server/internal/billing"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const purchaseToken = "purchase-token"

var playReceipt = contract.Receipt{Store: contract.StoreGooglePlay, Token: purchaseToken}

// startWithPlayPurchase returns a user whose purchase, in state and expiring in 10 days, is not yet submitted.
func startWithPlayPurchase(t *testing.T, state string) (*apitest.Server, apitest.User) {
	t.Helper()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	server.GooglePlay.SetSubscription(purchaseToken, googleplayfake.Subscription{
		State:     state,
		ProductID: billing.ProductID,
		ExpiresAt: server.Clock.Now().Add(10 * day),
		AccountID: user.ID.String(),
	})
	return server, user
}

func changeSubscription(server *apitest.Server, state string, expiresAt time.Time) {
	subscription := server.GooglePlay.GetSubscription(purchaseToken)
	subscription.State, subscription.ExpiresAt = state, expiresAt
	server.GooglePlay.SetSubscription(purchaseToken, subscription)
}

func runCheckAfter(t *testing.T, server *apitest.Server, delay time.Duration) {
	t.Helper()
	server.Clock.Advance(delay)
	expect.NoError(t, server.Billing.CheckSubscriptions(t.Context(), billing.CheckSubscriptionsArgs{}))
}

func TestPlayStatesThatGrantPro(t *testing.T) {
	t.Parallel()
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false, "A_FUTURE_STATE": false,
	} {
		t.Run(state, func(t *testing.T) {
			t.Parallel()
			server, user := startWithPlayPurchase(t, state)

			expect.Equal(t, expected, apitest.Decode[contract.User](user.Post("/billing/receipts", playReceipt)).IsPro)
			expect.Equal(t, expected, server.GooglePlay.GetSubscription(purchaseToken).IsAcknowledged)
		})
	}
}

func TestPendingPurchaseDoesNotMakeALapsedUser(t *testing.T) {
	t.Parallel()
	_, user := startWithPlayPurchase(t, "PENDING")

	expect.Equal(t, nil, apitest.Decode[contract.User](user.Post("/billing/receipts", playReceipt)).ProUntil)
}

func TestUnknownPlayTokenIsRefused(t *testing.T) {
	t.Parallel()
	apitest.Start(t).CreateFreeUser().Post("/billing/receipts", playReceipt).ExpectFieldError("token")
}

func TestPlayPurchaseOfAnotherAccountIsAConflict(t *testing.T) {
	t.Parallel()
	server, _ := startWithPlayPurchase(t, "ACTIVE")

	server.CreateFreeUser().Post("/billing/receipts", playReceipt).ExpectStatus(http.StatusConflict)
}

func TestPlayOutageIsUnavailable(t *testing.T) {
	t.Parallel()
	server, user := startWithPlayPurchase(t, "ACTIVE")
	server.GooglePlayFaults.SetMode(fault.Failing)

	user.Post("/billing/receipts", playReceipt).ExpectStatus(http.StatusServiceUnavailable)
}

func TestJobFollowsRenewal(t *testing.T) {
	t.Parallel()
	server, user := startWithPlayPurchase(t, "ACTIVE")
	user.Post("/billing/receipts", playReceipt)
	changeSubscription(server, "ACTIVE", server.Clock.Now().AddDate(1, 0, 0))

	runCheckAfter(t, server, 11*day)

	expect.Equal(t, true, getUser(user).IsPro)
}

func TestJobFollowsRefundWithinADay(t *testing.T) {
	t.Parallel()
	server, user := startWithPlayPurchase(t, "ACTIVE")
	user.Post("/billing/receipts", playReceipt)
	changeSubscription(server, "EXPIRED", server.Clock.Now())

	runCheckAfter(t, server, day)

	expect.Equal(t, false, getUser(user).IsPro)
}

func TestJobRepeatsFailedAcknowledgement(t *testing.T) {
	t.Parallel()
	server, user := startWithPlayPurchase(t, "ACTIVE")
	server.GooglePlayFaults.StubResponse(":acknowledge", http.StatusServiceUnavailable, "")
	user.Post("/billing/receipts", playReceipt).ExpectStatus(http.StatusOK)
	server.GooglePlayFaults.ClearStubs()

	runCheckAfter(t, server, 15*time.Minute)

	expect.Equal(t, true, server.GooglePlay.GetSubscription(purchaseToken).IsAcknowledged)
}

func TestFailedCheckKeepsPro(t *testing.T) {
	t.Parallel()
	server, user := startWithPlayPurchase(t, "ACTIVE")
	user.Post("/billing/receipts", playReceipt)
	server.GooglePlayFaults.StubResponse("/tokens/", http.StatusNotFound, "")

	runCheckAfter(t, server, day)

	expect.Equal(t, true, getUser(user).IsPro)
}

func TestReplacedTokenLosesItsEntitlement(t *testing.T) {
	t.Parallel()
	server, previous := startWithPlayPurchase(t, "CANCELED")
	previous.Post("/billing/receipts", playReceipt)
	buyer := server.CreateFreeUser()
	server.GooglePlay.SetSubscription("replacement", googleplayfake.Subscription{
		State:       "ACTIVE",
		ProductID:   billing.ProductID,
		ExpiresAt:   server.Clock.Now().Add(10 * day),
		AccountID:   buyer.ID.String(),
		LinkedToken: purchaseToken,
	})
	buyer.Post("/billing/receipts", contract.Receipt{Store: contract.StoreGooglePlay, Token: "replacement"})

	actual := apitest.Decode[contract.User](previous.Post("/billing/receipts", playReceipt))

	expect.Equal(t, false, actual.IsPro)
}
