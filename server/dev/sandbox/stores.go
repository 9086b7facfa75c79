package sandbox

import (
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"weighpoint/server/dev/fake/appstorefake"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/dev/fake/googleplayfake"
	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/internal/contract"
)

// StoreFakes stand in for the App Store and Google Play.
type StoreFakes struct {
	AppStore         *appstorefake.Signer
	GooglePlay       *googleplayfake.Fake
	GooglePlayFaults *fault.Injector

	// receipts holds the active contract.Receipt of each account id that bought through /dev/store.
	receipts sync.Map
}

func (s *Sandbox) startStoreFakes() (err error) {
	s.AppStore = appstorefake.NewSigner(s.options.Clock.Now())
	s.environment["APP_STORE_ROOT_CERTIFICATE"] = s.AppStore.GetConfig().RootCertificate
	s.environment["APP_STORE_APPLE_ID"] = strconv.Itoa(appstorefake.AppleID)

	s.GooglePlay = googleplayfake.New()
	s.GooglePlayFaults = s.serveProvider("GOOGLE_PLAY_BASE_URL", s.GooglePlay)
	playURL := s.environment["GOOGLE_PLAY_BASE_URL"]
	s.environment["GOOGLE_PLAY_SERVICE_ACCOUNT_KEY"], err = googleplayfake.FormatServiceAccountKey(playURL)

	// The store that the app's fake Billing adapter talks to.
	s.devRouter.Route("/store/{accountId}", func(router chi.Router) {
		router.Get("/", s.serveStoreReceipt)
		router.Post("/purchase", s.purchaseInStore)
		router.Post("/lapse", s.lapseInStore)
	})
	return err
}

// serveStoreReceipt answers with the account's active receipt, or with null.
func (s *Sandbox) serveStoreReceipt(writer http.ResponseWriter, request *http.Request) {
	receipt, _ := s.receipts.Load(chi.URLParam(request, "accountId"))
	respond.WithJSON(writer, http.StatusOK, receipt)
}

// purchaseInStore sends no notification, so the account gets Pro only when the app submits the receipt.
func (s *Sandbox) purchaseInStore(writer http.ResponseWriter, request *http.Request) {
	accountID, now := chi.URLParam(request, "accountId"), s.Clock.Now()
	token := s.AppStore.Sign(appstorefake.NewTransaction(accountID, accountID, now), now)
	s.receipts.Store(accountID, contract.Receipt{Store: contract.StoreAppStore, Token: token})
	s.serveStoreReceipt(writer, request)
}

// lapseInStore applies a signed EXPIRED notification, and answers with the user.
func (s *Sandbox) lapseInStore(writer http.ResponseWriter, request *http.Request) {
	accountID, err := uuid.Parse(chi.URLParam(request, "accountId"))
	if err != nil {
		http.Error(writer, "parse accountId: "+err.Error(), http.StatusBadRequest)
		return
	}
	s.receipts.Delete(accountID.String())
	now := s.Clock.Now()
	transaction := appstorefake.NewTransaction(accountID.String(), accountID.String(), now)
	transaction["expiresDate"] = now.Add(-time.Second).UnixMilli()
	err = s.Billing.ApplyAppStoreNotification(
		request.Context(),
		s.AppStore.SignNotification("EXPIRED", transaction, appstorefake.Claims{}, now),
	)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	user, err := s.Accounts.GetUser(request.Context(), accountID)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusNotFound)
		return
	}
	respond.WithJSON(writer, http.StatusOK, user)
}
