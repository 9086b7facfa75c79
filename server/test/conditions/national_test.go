package conditions_test

import (
	"net/url"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestTidesOfNationalWaters(t *testing.T) {
	server := apitest.StartWithOptions(t, apitest.Options{ReferenceDataDirectory: apitest.RequireReferenceData(t)})
	server.ImportWaters()

	for query, expected := range map[string]bool{
		"lake pontchartrain": true, "sabine lake": true, "laguna madre": true, "indian river fl": true,
		"lake washington wa": false, "lake okeechobee": false,
	} {
		t.Run(query, func(t *testing.T) {
			water := apitest.Decode[contract.WaterList](server.Guest().InTest(t).Get("/waters?q=" + url.QueryEscape(query))).Waters[0]
			expect.Equal(t, expected, getTides(server, water.ID).Station != nil)
		})
	}
}
