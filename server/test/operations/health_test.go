package operations_test

import (
	"net/http"
	"testing"

	"weighpoint/server/test/apitest"
)

func TestServerIsReadyWhileDatabaseAnswers(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Guest().Get("/readyz").ExpectStatus(http.StatusNoContent)
}
