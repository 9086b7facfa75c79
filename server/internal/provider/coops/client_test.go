package coops_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/test/expect"
)

var anyTime time.Time

func startClient(t *testing.T, status int, body string) *coops.Client {
	t.Helper()
	server := providertest.Start(t, providertest.Response{Status: status, Body: body})
	return coops.NewClient(coops.Config{BaseURL: server.URL}, clockwork.NewFakeClock())
}

func TestTideTimesAreUTC(t *testing.T) {
	client := startClient(t, http.StatusOK, `{"predictions": [{"t": "2027-05-01 13:45", "v": "-0.25", "type": "L"}]}`)

	actual, err := client.ListTides(t.Context(), "1", anyTime, anyTime)

	expect.NoError(t, err)
	expect.Equal(t, []coops.Tide{{Time: time.Date(2027, 5, 1, 13, 45, 0, 0, time.UTC), HeightFt: -0.25}}, actual)
}

func TestUnusableTidesWithStatus200AreAnError(t *testing.T) {
	for name, body := range map[string]string{
		"error envelope":   `{"error": {"message": "No Predictions data was found."}}`,
		"no predictions":   `{"predictions": []}`,
		"malformed height": `{"predictions": [{"t": "2027-05-01 13:45", "v": "", "type": "L"}]}`,
		"not JSON":         `<html>`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startClient(t, http.StatusOK, body).ListTides(t.Context(), "1", anyTime, anyTime)
			expect.Equal(t, true, err != nil)
		})
	}
}

func TestStatus403IsARateLimit(t *testing.T) {
	_, err := startClient(t, http.StatusForbidden, "").ListTides(t.Context(), "1", anyTime, anyTime)

	expect.Equal(t, true, errors.Is(err, provider.ErrRateLimited))
}

func TestBlankTemperatureIsOmitted(t *testing.T) {
	client := startClient(t, http.StatusOK, `{"data": [{"t": "2027-05-01 13:42", "v": ""}]}`)

	temperatures, err := client.ListTemperatures(t.Context(), "1", anyTime, anyTime)

	expect.NoError(t, err)
	expect.Equal(t, 0, len(temperatures))
}
