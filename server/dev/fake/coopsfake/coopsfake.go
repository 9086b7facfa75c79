// Package coopsfake answers in the wire format of NOAA CO-OPS.
package coopsfake

import (
	"net/http"
	"slices"
	"strconv"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/dev/fake/climate"
	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/internal/provider/coops"
)

const (
	requestTimeLayout   = "20060102 15:04"
	responseTimeLayout  = "2006-01-02 15:04"
	maxInterval         = 40 * 24 * time.Hour
	observationInterval = 6 * time.Minute
	tideInterval        = 6*time.Hour + 12*time.Minute + 37*time.Second // a quarter of the lunar day
	springTidePeriod    = 354 * time.Hour
)

// Fake is an http.Handler that stands in for the API.
type Fake struct {
	*http.ServeMux
	clock    clockwork.Clock
	stations []coops.Station
}

// New returns a Fake in which each of stations has tides and a water temperature sensor.
func New(stations []coops.Station, clock clockwork.Clock) *Fake {
	fake := &Fake{ServeMux: http.NewServeMux(), clock: clock, stations: stations}
	fake.HandleFunc("GET /mdapi/prod/webapi/stations.json", fake.serveStations)
	fake.HandleFunc("GET /api/prod/datagetter", fake.serveData)
	return fake
}

// WriteFailure writes what the service sends during an outage: an error with status 200.
func (f *Fake) WriteFailure(writer http.ResponseWriter) {
	writeError(writer, http.StatusOK, "No Predictions data was found.")
}

// WriteRateLimit writes the gateway's refusal.
func (f *Fake) WriteRateLimit(writer http.ResponseWriter) {
	respond.WithJSON(writer, http.StatusForbidden, respond.Object{"message": "Forbidden"})
}

func (f *Fake) serveStations(writer http.ResponseWriter, request *http.Request) {
	rows := make([]respond.Object, len(f.stations))
	for index, station := range f.stations {
		rows[index] = respond.Object{
			"id":    station.ID,
			"name":  station.Name,
			"state": station.State,
			"lat":   station.Lat,
			"lng":   station.Lon,
		}
		if request.FormValue("expand") == "sensors" {
			rows[index]["sensors"] = respond.Object{
				"sensors": []respond.Object{{"name": "Water Temperature", "status": 1}},
			}
		}
	}
	respond.WithJSON(writer, http.StatusOK, respond.Object{"count": len(rows), "stations": rows})
}

func (f *Fake) serveData(writer http.ResponseWriter, request *http.Request) {
	index := slices.IndexFunc(
		f.stations,
		func(station coops.Station) bool { return station.ID == request.FormValue("station") },
	)
	start, startErr := time.Parse(requestTimeLayout, request.FormValue("begin_date"))
	end, endErr := time.Parse(requestTimeLayout, request.FormValue("end_date"))
	switch {
	case index < 0:
		writeError(writer, http.StatusBadRequest, "The station is not valid.")
	case startErr != nil || endErr != nil || end.Sub(start) > maxInterval:
		writeError(writer, http.StatusBadRequest, "The date range is not valid.")
	case request.FormValue("product") == "predictions":
		respond.WithJSON(
			writer,
			http.StatusOK,
			respond.Object{"predictions": predictTides(f.stations[index], start, end)},
		)
	default:
		respond.WithJSON(
			writer,
			http.StatusOK,
			respond.Object{"data": f.listTemperatures(f.stations[index], start, end)},
		)
	}
}

func predictTides(station coops.Station, start, end time.Time) []respond.Object {
	variation := climate.HashToFraction(station.ID)
	firstHigh := time.Unix(0, 0).Add(time.Duration(variation * float64(2*tideInterval)))
	meanRangeFt := 1.2 + variation + max(0, station.Lat-39) // The range grows toward the north.

	rows := []respond.Object{}
	for index := start.Sub(firstHigh)/tideInterval + 1; ; index++ {
		tideTime := firstHigh.Add(index * tideInterval)
		if tideTime.After(end) {
			return rows
		}
		amplitude := 0.5 + 0.1*climate.SampleWave("moon", springTidePeriod, tideTime)
		tideType := "H"
		if index%2 != 0 {
			tideType, amplitude = "L", -amplitude
		}
		diurnalInequality := 0.12 * climate.SampleWave(station.ID+"diurnal", 4*tideInterval, tideTime)
		rows = append(rows, respond.Object{
			"t":    tideTime.UTC().Format(responseTimeLayout),
			"v":    strconv.FormatFloat(meanRangeFt*(0.6+amplitude+diurnalInequality), 'f', 3, 64),
			"type": tideType,
		})
	}
}

func (f *Fake) listTemperatures(station coops.Station, start, end time.Time) []respond.Object {
	rows := []respond.Object{}
	for sampleTime := start.Truncate(observationInterval); sampleTime.Before(end) && sampleTime.Before(f.clock.Now()); sampleTime = sampleTime.Add(observationInterval) {
		rows = append(rows, respond.Object{
			"t": sampleTime.Format(responseTimeLayout),
			"v": strconv.FormatFloat(climate.EstimateWaterCelsius(station.Lat, sampleTime)*1.8+35, 'f', 1, 64),
			"f": "0,0,0",
		})
	}
	return rows
}

func writeError(writer http.ResponseWriter, status int, message string) {
	respond.WithJSON(writer, status, respond.Object{"error": respond.Object{"message": message}})
}
