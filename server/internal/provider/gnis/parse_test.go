package gnis

import (
	"fmt"
	"math"
	"strings"
	"testing"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/usstate"
	"weighpoint/server/test/expect"
)

const (
	header  = "\ufefffeature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec|source_lat_dec|source_long_dec\r\n"
	lakeRow = "7|Otter Lake|Lake|Maine|York|43.5|-70.7|0.0|0.0\r\n"
)

func TestColumnsAreResolvedByName(t *testing.T) {
	rows, err := parseRows(strings.NewReader(
		"feature_code|source_long_dec|source_lat_dec|prim_long_dec|prim_lat_dec|county_name|state_name|feature_class|feature_name|feature_id\n" +
			"|-71|44|-70.7|43.5|York|Maine|Stream|Saco River|7\n",
	))

	expect.NoError(t, err)
	expect.Equal(t, Feature{
		ID:     7,
		Name:   "Saco River",
		Class:  "Stream",
		Point:  geo.Point{Lat: 43.5, Lon: -70.7},
		Source: geo.Point{Lat: 44, Lon: -71},
	}, rows[0].Feature)
}

func TestRowsThatAreNoExistingWaterAreSkipped(t *testing.T) {
	for name, row := range map[string]string{
		"other class":   "7|Bald Hill|Summit|Maine|York|43.5|-70.7|0.0|0.0",
		"historical":    "7|Otter Lake (historical)|Lake|Maine|York|43.5|-70.7|0.0|0.0",
		"no coordinate": "7|Otter Lake|Lake|Maine|York|0.0|0.0|0.0|0.0",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := parseRows(strings.NewReader(header + row))
			expect.NoError(t, err)
			expect.Equal(t, 0, len(rows))
		})
	}
}

func TestMalformedFileNamesLineAndCause(t *testing.T) {
	for expected, content := range map[string]string{
		"line 1: no header":                                         "",
		`line 1: header lacks column "feature_id"`:                  "FEATURE_ID|FEATURE_NAME\n",
		"line 3: 2 fields, expected 9":                              header + lakeRow + "8|Trunc",
		`line 2: feature_id "x" is not a non-negative integer`:      header + "x" + lakeRow[1:],
		`line 2: prim_lat_dec "NaN" is not a number from -90 to 90`: header + strings.Replace(lakeRow, "43.5", "NaN", 1),
		"line 2: field 2 is not UTF-8 text":                         header + strings.Replace(lakeRow, "Otter", "Pe\xf1a", 1),
		"line 2: feature_name is empty":                             header + strings.Replace(lakeRow, "Otter Lake", " ", 1),
	} {
		_, err := parseRows(strings.NewReader(content))
		expect.Equal(t, expected, fmt.Sprint(err))
	}
}

func TestStateOfPrimaryPointComesFirst(t *testing.T) {
	var feature Feature
	row := row{stateName: "Texas", county: "Sabine"}
	feature.addState(usstate.State{Code: "LA", Name: "Louisiana"}, row)
	feature.addState(usstate.State{Code: "TX", Name: "Texas"}, row)

	expect.Equal(t, Feature{States: []string{"TX", "LA"}, County: "Sabine"}, feature)
}

func FuzzParseRows(f *testing.F) {
	f.Add(header + lakeRow)
	f.Add(header + "7|Saco River|Stream|Maine|York|43.5|-70.7||\n")
	f.Fuzz(func(t *testing.T, content string) {
		rows, err := parseRows(strings.NewReader(content))
		if err != nil && !strings.HasPrefix(err.Error(), "line ") {
			t.Errorf("expected the error to name a line, actual %q", err)
		}
		for _, row := range rows {
			if row.Name == "" || !(math.Abs(row.Point.Lat) <= 90 && math.Abs(row.Point.Lon) <= 180) {
				t.Errorf("expected a name and a valid coordinate, actual %+v", row)
			}
		}
	})
}
