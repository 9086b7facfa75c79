package boatramps

import (
	"fmt"
	"math"
	"testing"

	"weighpoint/server/internal/geo"
	"weighpoint/server/test/expect"
)

const (
	header  = "\ufeffOID_,State,Latitude,Longitude,AccessName,OriginalWB,Type,HUC12_Name\r\n"
	rampRow = "0,MInnesota,46.2,-93.6,\"North\nAccess\",Rum River - Mille Lacs Lake,Semi-Private,Cedar Creek-Frontal Mille Lacs\r\n"
)

func TestRampIsNormalized(t *testing.T) {
	ramps, err := parseRamps([]byte(header + rampRow))

	expect.NoError(t, err)
	expect.Equal(t, []Ramp{
		{
			Name:          "North Access",
			WaterName:     "Mille Lacs Lake",
			WatershedName: "Mille Lacs",
			State:         "MN",
			Point:         geo.Point{Lat: 46.2, Lon: -93.6},
		},
	}, ramps)
}

func TestUnquotedNameMayHoldQuotes(t *testing.T) {
	ramps, err := parseRamps([]byte(header + `1,Florida,28,-82,A. ""Bud"" Park, ,Public,`))

	expect.NoError(t, err)
	expect.Equal(t, `A. "Bud" Park`, ramps[0].Name)
}

func TestErrorNamesLineAfterMultilineRecord(t *testing.T) {
	_, err := parseRamps([]byte(header + rampRow + "1,Ohio,north,-81,A,B,Public,C"))

	expect.Equal(t, `line 4: Latitude "north" is not a number from -90 to 90`, fmt.Sprint(err))
}

func FuzzParseRamps(f *testing.F) {
	f.Add([]byte(header + rampRow))
	f.Fuzz(func(t *testing.T, content []byte) {
		ramps, _ := parseRamps(content)
		for _, ramp := range ramps {
			if !(math.Abs(ramp.Point.Lat) <= 90 && math.Abs(ramp.Point.Lon) <= 180) {
				t.Errorf("expected a valid coordinate, actual %+v", ramp)
			}
		}
	})
}
