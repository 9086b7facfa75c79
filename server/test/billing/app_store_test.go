package billing_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"weighpoint/server/dev/fake/appstorefake"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const (
	day        = 24 * time.Hour
	originalID = "2000000001"
)

type claims = appstorefake.Claims

func getUser(user apitest.User) contract.User {
	return apitest.Decode[contract.User](user.Get("/me"))
}

func signReceipt(server *apitest.Server, transaction claims) contract.Receipt {
	return contract.Receipt{Store: contract.StoreAppStore, Token: server.AppStore.Sign(transaction, server.Clock.Now())}
}

// sendNotification first advances the clock, so that the notification is newer than any receipt.
func sendNotification(server *apitest.Server, notificationType string, transaction, renewal claims) {
	server.Clock.Advance(time.Second)
	body := contract.AppStoreNotification{
		SignedPayload: server.AppStore.SignNotification(notificationType, transaction, renewal, server.Clock.Now()),
	}
	server.Guest().Post("/billing/app-store-notifications", body).ExpectStatus(http.StatusNoContent)
}

// subscribe gives a new user a subscription that expires in a day.
func subscribe(server *apitest.Server) (apitest.User, claims) {
	user := server.CreateFreeUser()
	transaction := appstorefake.NewTransaction(originalID, user.ID.String(), server.Clock.Now().AddDate(-1, 0, 0))
	transaction["expiresDate"] = server.Clock.Now().Add(day).UnixMilli()
	user.Post("/billing/receipts", signReceipt(server, transaction)).ExpectStatus(http.StatusOK)
	return user, transaction
}

func TestAppStoreReceiptGrantsProUntilExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	user, _ := subscribe(server)

	expect.Equal(t, new(server.Clock.Now().Add(day)), getUser(user).ProUntil)
}

func TestReceiptUnderAnotherRootIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, now := server.CreateFreeUser(), server.Clock.Now()
	token := appstorefake.NewSigner(now).Sign(appstorefake.NewTransaction(originalID, user.ID.String(), now), now)

	user.Post("/billing/receipts", contract.Receipt{Store: contract.StoreAppStore, Token: token}).
		ExpectFieldError("token")
}

func TestReceiptForAnotherProductIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	transaction := appstorefake.NewTransaction(originalID, user.ID.String(), server.Clock.Now())
	transaction["productId"] = "another_product"

	user.Post("/billing/receipts", signReceipt(server, transaction)).ExpectFieldError("token")
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(
		t,
		apitest.Options{Environment: map[string]string{"APP_STORE_ROOT_CERTIFICATE": ""}},
	)
	user := server.CreateFreeUser()

	receipt := signReceipt(server, appstorefake.NewTransaction(originalID, user.ID.String(), server.Clock.Now()))

	user.Post("/billing/receipts", receipt).ExpectStatus(http.StatusServiceUnavailable)
}

func TestSimultaneousClaimsGiveOneAccountPro(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	receipt := signReceipt(server, appstorefake.NewTransaction(originalID, "", server.Clock.Now()))
	first, second := server.CreateFreeUser(), server.CreateFreeUser()

	var requests sync.WaitGroup
	requests.Go(func() { first.Post("/billing/receipts", receipt) })
	requests.Go(func() { second.Post("/billing/receipts", receipt) })
	requests.Wait()

	expect.Equal(t, !getUser(first).IsPro, getUser(second).IsPro)
}

func TestSubscriptionOfDeletedAccountCanBeRestored(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	deleted, transaction := subscribe(server)
	deleted.Delete("/me").ExpectStatus(http.StatusNoContent)

	actual := apitest.Decode[contract.User](
		server.CreateFreeUser().Post("/billing/receipts", signReceipt(server, transaction)),
	)

	expect.Equal(t, true, actual.IsPro)
}

func TestBuyingAgainFromAnotherAccountMovesTheSubscription(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	previous, _ := subscribe(server)
	server.Clock.Advance(2 * day)
	buyer := server.CreateFreeUser()

	buyer.Post(
		"/billing/receipts",
		signReceipt(server, appstorefake.NewTransaction(originalID, buyer.ID.String(), server.Clock.Now())),
	)

	expect.Equal(t, []bool{false, true}, []bool{getUser(previous).IsPro, getUser(buyer).IsPro})
}

func TestRenewalExtendsPro(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, _ := subscribe(server)
	renewedAt := server.Clock.Now().Add(day)

	sendNotification(
		server,
		"DID_RENEW",
		appstorefake.NewTransaction(originalID, user.ID.String(), renewedAt),
		claims{},
	)

	expect.Equal(t, new(renewedAt.AddDate(1, 0, 0)), getUser(user).ProUntil)
}

func TestNotificationGrantsProWhenTheAppNeverSubmitted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()

	sendNotification(
		server,
		"SUBSCRIBED",
		appstorefake.NewTransaction(originalID, user.ID.String(), server.Clock.Now()),
		claims{},
	)

	expect.Equal(t, true, getUser(user).IsPro)
}

func TestRefundEndsProAndOldReceiptCannotReviveIt(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, transaction := subscribe(server)
	receiptBeforeRefund := signReceipt(server, transaction)
	transaction["revocationDate"] = server.Clock.Now().UnixMilli()
	sendNotification(server, "REFUND", transaction, claims{})

	actual := apitest.Decode[contract.User](user.Post("/billing/receipts", receiptBeforeRefund))

	expect.Equal(t, false, actual.IsPro)
}

func TestRefundOfEarlierPeriodKeepsPro(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, _ := subscribe(server)
	earlier := appstorefake.NewTransaction(originalID, user.ID.String(), server.Clock.Now().AddDate(-2, 0, 0))
	earlier["revocationDate"] = server.Clock.Now().UnixMilli()

	sendNotification(server, "REFUND", earlier, claims{})

	expect.Equal(t, true, getUser(user).IsPro)
}

func TestGracePeriodKeepsProEvenAfterRestore(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user, transaction := subscribe(server)
	server.Clock.Advance(2 * day)
	graceEnd := server.Clock.Now().Add(16 * day)
	sendNotification(server, "DID_FAIL_TO_RENEW", transaction, claims{"gracePeriodExpiresDate": graceEnd.UnixMilli()})

	actual := apitest.Decode[contract.User](user.Post("/billing/receipts", signReceipt(server, transaction)))

	expect.Equal(t, &graceEnd, actual.ProUntil)
}

func TestNotificationWithoutTransactionIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	body := contract.AppStoreNotification{
		SignedPayload: server.AppStore.Sign(claims{"notificationType": "TEST"}, server.Clock.Now()),
	}

	server.Guest().Post("/billing/app-store-notifications", body).ExpectStatus(http.StatusNoContent)
}

func TestMalformedNotificationIsRefused(t *testing.T) {
	t.Parallel()
	body := contract.AppStoreNotification{SignedPayload: "not.a.signature"}

	apitest.Start(t).Guest().Post("/billing/app-store-notifications", body).ExpectFieldError("signedPayload")
}
