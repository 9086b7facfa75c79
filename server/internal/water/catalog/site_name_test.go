package catalog

import (
	"testing"
	"unicode/utf8"

	"weighpoint/server/test/expect"
)

func TestSiteNameBecomesReadable(t *testing.T) {
	for text, expected := range map[string][2]string{
		"STANISLAUS R A RIPON CA":                      {"Stanislaus River at Ripon", "CA"},
		"W Fk San Jacinto Rv nr Huntsville, TX":        {"West Fork San Jacinto River near Huntsville", "TX"},
		"MUD CREEK AT US 160, NEAR CORTEZ, CO.":        {"Mud Creek at US 160, near Cortez", "CO"},
		"Platte River at Louisville, Nebr.":            {"Platte River at Louisville", "NE"},
		"Kennebec River near Madison, Maine":           {"Kennebec River near Madison", "ME"},
		"FOX RIVER BLW MCHENRY,IL":                     {"Fox River below McHenry", "IL"},
		"SUSQUEHANNA RIVER AT WILKES-BARRE, PA":        {"Susquehanna River at Wilkes-Barre", "PA"},
		"POTOMAC RIVER AT POINT OF ROCKS":              {"Potomac River at Point of Rocks", ""},
		"Pond Creek at Highway A":                      {"Pond Creek at Highway A", ""},
		"Tuscarawas River at Port Washington":          {"Tuscarawas River at Port Washington", ""},
		"TRIBUTARY TO MILL CREEK AT LOCK 2 NEAR X, KY": {"Tributary to Mill Creek at Lock 2 near X", "KY"},
	} {
		t.Run(text, func(t *testing.T) {
			name := parseSiteName(text)
			expect.Equal(t, expected, [2]string{name.format(), name.stateCode})
		})
	}
}

func FuzzParseSiteName(f *testing.F) {
	f.Add("W FK SAN JACINTO RV NR HUNTSVILLE, Tex.")
	f.Fuzz(func(t *testing.T, text string) {
		if name := parseSiteName(text).format(); utf8.ValidString(text) && !utf8.ValidString(name) {
			t.Errorf("expected UTF-8, actual %q", name)
		}
	})
}
