package hydrography

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/paulmach/orb"

	"weighpoint/server/internal/geo"
	"weighpoint/server/test/expect"
)

func formatFeature(properties, coordinates string) string {
	return fmt.Sprintf(`{"properties":{%s},"geometry":{"type":"LineString","coordinates":%s}}`, properties, coordinates)
}

func parseWaterways(t *testing.T, features ...string) []Waterway {
	collection, err := parseCollection([]byte(`{"features":[` + strings.Join(features, ",") + `]}`))
	expect.NoError(t, err)
	return convertFeatures(collection.Features)
}

func TestSegmentsOfOneRiverAreJoinedDownstream(t *testing.T) {
	actual := parseWaterways(t,
		formatFeature(`"levelpath":5,"hydrosequence":1`, "[[1,1],[2,2]]"),
		formatFeature(`"levelpath":5,"hydrosequence":2`, "[[0,0],[1,1]]"))

	expect.Equal(t, []Waterway{{Geometry: orb.LineString{{0, 0}, {1, 1}, {2, 2}}}}, actual)
}

func TestDetailedOutlineReplacesGeneralizedOne(t *testing.T) {
	actual := parseWaterways(t,
		formatFeature(`"gnis_id":959369,"scalerank":3`, "[[0,0],[9,9]]"),
		formatFeature(`"GNIS_ID":"00959369"`, "[[0,0],[1,1]]"))

	expect.Equal(t, []Waterway{{Geometry: orb.LineString{{0, 0}, {1, 1}}}}, actual)
}

func TestUnusableResponseNamesCause(t *testing.T) {
	for content, expected := range map[string]string{
		`{"error":{"code":500,"message":"Error performing query"}}`: "service error: Error performing query",
		"{\n\"features\":[\n}": "line 3: invalid character '}' looking for beginning of value",
		"{}":                   "no features array",
	} {
		_, err := parseCollection([]byte(content))
		expect.Equal(t, expected, fmt.Sprint(err))
	}
}

func TestFetchFollowsPagesAndKeepsEachFeatureOnce(t *testing.T) {
	service := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		offset := r.FormValue("resultOffset")
		feature := formatFeature(`"PERMANENT_IDENTIFIER":"`+offset+`"`, "[[0,0],[1,1]]")
		fmt.Fprintf(w, `{"features":[%s],"properties":{"exceededTransferLimit":%t}}`, feature, offset == "0")
	}))
	defer service.Close()

	waterways, err := Services{
		WaterbodyURL: service.URL,
		FlowlineURL:  service.URL,
	}.Fetch(
		t.Context(),
		make([]geo.Box, 2),
	)

	expect.NoError(t, err)
	expect.Equal(t, 2, len(waterways))
}

func FuzzParseCollection(f *testing.F) {
	f.Add(`{"features":[` + formatFeature(`"levelpath":5,"gnis_id":"07"`, "[[0,0],[1,1]]") + `,{"geometry":null}]}`)
	f.Fuzz(func(_ *testing.T, content string) {
		if collection, err := parseCollection([]byte(content)); err == nil {
			convertFeatures(collection.Features)
		}
	})
}
