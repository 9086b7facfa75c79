// Package geodatafake serves the demo's waters, ramps and waterways in the formats of the USGS downloads and map services.
package geodatafake

import (
	"archive/zip"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/usstate"
)

// The paths at which NewHandler serves each source.
const (
	GNISPath      = "/gnis"
	RampsPath     = "/ramps.csv"
	WaterbodyPath = "/nhd"
	FlowlinePath  = "/3dhp"
)

// Data is what the fake serves.
type Data struct {
	Waters    []demodata.Water
	Ramps     []demodata.Ramp
	Waterways []demodata.Waterway
}

// NewHandler returns a handler that serves the result of getData.
func NewHandler(getData func() Data) http.Handler {
	mux := http.NewServeMux()
	for _, state := range usstate.All {
		mux.HandleFunc(
			fmt.Sprintf("GET %s/DomesticNames_%s_Text.zip", GNISPath, state.Code),
			func(w http.ResponseWriter, _ *http.Request) {
				writeStateArchive(w, state.Code, getData().Waters)
			},
		)
	}
	mux.HandleFunc("GET "+RampsPath, func(w http.ResponseWriter, _ *http.Request) { writeRamps(w, getData().Ramps) })
	mux.HandleFunc("GET "+WaterbodyPath+"/12/query", func(w http.ResponseWriter, r *http.Request) {
		writeWaterways(w, r, "PERMANENT_IDENTIFIER", 2, getData().Waterways)
	})
	mux.HandleFunc("GET "+WaterbodyPath+"/9/query", func(w http.ResponseWriter, r *http.Request) {
		writeWaterways(w, r, "PERMANENT_IDENTIFIER", 2, nil)
	})
	mux.HandleFunc("GET "+FlowlinePath+"/50/query", func(w http.ResponseWriter, r *http.Request) {
		writeWaterways(w, r, "id3dhp", 1, getData().Waterways)
	})
	return mux
}

func writeStateArchive(w http.ResponseWriter, stateCode string, waters []demodata.Water) {
	archive := zip.NewWriter(w)
	defer archive.Close()
	member, err := archive.Create("Text/DomesticNames_" + stateCode + ".txt")
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	fmt.Fprint(
		member,
		"\ufefffeature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec|source_lat_dec|source_long_dec\r\n",
	)
	for _, water := range waters {
		if slices.Contains(water.States, stateCode) {
			fmt.Fprintf(member, "%d|%s|%s|%s|%s|%g|%g|%g|%g\r\n", water.FeatureID, water.Name, water.Class,
				getStateName(water.States[0]), water.County, water.Lat, water.Lon, water.SourceLat, water.SourceLon)
		}
	}
}

func writeRamps(w http.ResponseWriter, ramps []demodata.Ramp) {
	rows := [][]string{{"OID_", "State", "Latitude", "Longitude", "AccessName", "OriginalWB", "Type", "HUC12_Name"}}
	for index, ramp := range ramps {
		rows = append(rows, []string{
			strconv.Itoa(index),
			getStateName(ramp.State),
			fmt.Sprint(ramp.Lat),
			fmt.Sprint(ramp.Lon),
			ramp.Name,
			ramp.WaterName,
			"Public",
			"",
		})
	}
	_ = csv.NewWriter(w).WriteAll(rows)
}

// writeWaterways answers with the lines (dimensionCount 1) or areas (2) that touch the requested envelope.
func writeWaterways(
	w http.ResponseWriter,
	r *http.Request,
	idField string,
	dimensionCount int,
	waterways []demodata.Waterway,
) {
	var envelope orb.Bound
	_, err := fmt.Sscanf(
		r.FormValue("geometry"),
		"%g,%g,%g,%g",
		&envelope.Min[0],
		&envelope.Min[1],
		&envelope.Max[0],
		&envelope.Max[1],
	)
	if err != nil {
		fmt.Fprint(w, `{"error":{"code":400,"message":"Invalid geometry"}}`)
		return
	}
	collection := geojson.NewFeatureCollection()
	for index, waterway := range waterways {
		if waterway.Geometry.Dimensions() == dimensionCount && waterway.Geometry.Bound().Intersects(envelope) {
			feature := geojson.NewFeature(waterway.Geometry)
			feature.Properties[idField] = strconv.Itoa(index)
			collection.Append(feature)
		}
	}
	_ = json.NewEncoder(w).Encode(collection)
}

func getStateName(code string) string {
	return usstate.All[slices.IndexFunc(usstate.All, func(state usstate.State) bool { return state.Code == code })].Name
}
