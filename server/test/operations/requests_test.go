package operations_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/idempotency"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func renameUser(client *apitest.Client, displayName string) apitest.Response {
	return client.Patch("/me", contract.UserUpdate{DisplayName: &displayName})
}

func TestReplayedWriteChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateFreeUser()
	keyedClient := user.WithHeader("Idempotency-Key", uuid.NewString())
	firstResponse := renameUser(keyedClient, "First name").ExpectStatus(http.StatusOK)
	renameUser(user.Client, "Second name").ExpectStatus(http.StatusOK)

	replayResponse := renameUser(keyedClient, "First name")

	expect.Equal(t, string(firstResponse.Body), string(replayResponse.Body))
	expect.Equal(t, "Second name", apitest.Decode[contract.User](user.Get("/me")).DisplayName)
}

func TestRefusedWriteCanBeRetriedWithItsKey(t *testing.T) {
	t.Parallel()
	keyedClient := apitest.Start(t).CreateFreeUser().WithHeader("Idempotency-Key", uuid.NewString())
	renameUser(keyedClient, "x").ExpectFieldError("displayName")

	renameUser(keyedClient, "Valid name").ExpectStatus(http.StatusOK)
}

func TestIdempotencyKeyOfAnotherUserRevealsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	key := uuid.NewString()
	renameUser(server.CreateFreeUser().WithHeader("Idempotency-Key", key), "First user").ExpectStatus(http.StatusOK)

	response := renameUser(server.CreateFreeUser().WithHeader("Idempotency-Key", key), "Second user")

	expect.Equal(t, "Second user", apitest.Decode[contract.User](response).DisplayName)
}

func TestBodyThatIsNotJSONIsMalformed(t *testing.T) {
	t.Parallel()
	apitest.Start(t).
		Guest().
		SendBytes(http.MethodPost, "/auth/link", "application/json", []byte("{")).
		ExpectStatus(http.StatusBadRequest)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	guest := apitest.StartWithOptions(t, apitest.Options{Environment: map[string]string{"REQUESTS_PER_MINUTE_PER_IP": "1"}}).
		Guest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/healthz").ExpectStatus(http.StatusNoContent)

	guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/healthz").ExpectStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressCountsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"REQUESTS_PER_MINUTE_PER_IP": "1", "TRUSTED_PROXIES": "127.0.0.1/32"}
	guest := apitest.StartWithOptions(t, apitest.Options{Environment: environment}).Guest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/healthz").ExpectStatus(http.StatusNoContent)

	guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/healthz").ExpectStatus(http.StatusNoContent)
}

func TestPurgeRemovesOnlyIdempotencyKeysOlderThan30Days(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	user := server.CreateFreeUser()
	renameUser(user.WithHeader("Idempotency-Key", uuid.NewString()), "First name")
	server.Clock.Advance(time.Second)
	renameUser(user.WithHeader("Idempotency-Key", uuid.NewString()), "Second name")
	server.Clock.Advance(30 * 24 * time.Hour)

	expect.NoError(t, server.Idempotency.PurgeKeys(t.Context(), idempotency.PurgeArgs{}))

	expect.Equal(t, 1, server.CountRows("idempotency_keys"))
}
