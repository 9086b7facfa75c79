// Package nwsfake answers in the wire format of api.weather.gov. Its grid cells and stations are
// named after their coordinates.
package nwsfake

import (
	"fmt"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/dev/fake/respond"
)

const (
	forecastHourCount   = 24
	observationInterval = 20 * time.Minute
	retention           = 7 * 24 * time.Hour
	advisoryWindMph     = 19
)

// Fake is an http.Handler that stands in for the API.
type Fake struct {
	*http.ServeMux
	clock    clockwork.Clock
	isMarine func(lat, lon float64) bool
}

// New returns a Fake whose marine cells are those for which isMarine is true.
func New(isMarine func(lat, lon float64) bool, clock clockwork.Clock) *Fake {
	fake := &Fake{ServeMux: http.NewServeMux(), clock: clock, isMarine: isMarine}
	for pattern, handler := range map[string]func(http.ResponseWriter, *http.Request, cell){
		"GET /points/{point}":                         fake.servePoint,
		"GET /gridpoints/DEV/{point}":                 fake.serveGridData,
		"GET /gridpoints/DEV/{point}/forecast/hourly": fake.serveHourlyForecast,
		"GET /gridpoints/DEV/{point}/stations":        fake.serveStations,
		"GET /stations/{point}/observations":          fake.serveObservations,
		"GET /alerts/active":                          fake.serveAlerts,
	} {
		fake.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			var cell cell
			if _, err := fmt.Sscanf(
				request.PathValue("point")+request.FormValue("point"),
				"%f,%f",
				&cell.lat,
				&cell.lon,
			); err != nil {
				writeProblem(writer, http.StatusBadRequest, "InvalidParameter")
				return
			}
			handler(writer, request, cell)
		})
	}
	return fake
}

// WriteFailure writes a server error.
func (f *Fake) WriteFailure(writer http.ResponseWriter) {
	writeProblem(writer, http.StatusInternalServerError, "UnexpectedProblem")
}

// WriteRateLimit writes a refusal.
func (f *Fake) WriteRateLimit(writer http.ResponseWriter) {
	writeProblem(writer, http.StatusTooManyRequests, "TooManyRequests")
}

func (f *Fake) servePoint(writer http.ResponseWriter, request *http.Request, cell cell) {
	if cell.lat < 13 || cell.lon > -64 {
		writeProblem(writer, http.StatusNotFound, "InvalidPoint")
		return
	}
	cellType := "land"
	if f.isMarine(cell.lat, cell.lon) {
		cellType = "marine"
	}
	gridURL := "http://" + request.Host + "/gridpoints/DEV/" + cell.formatID()
	writeProperties(writer, respond.Object{
		"type":                cellType,
		"forecastHourly":      gridURL + "/forecast/hourly",
		"forecastGridData":    gridURL,
		"observationStations": gridURL + "/stations",
	})
}

func (f *Fake) serveHourlyForecast(writer http.ResponseWriter, _ *http.Request, cell cell) {
	if f.isMarine(cell.lat, cell.lon) {
		writeProblem(writer, http.StatusNotFound, "MarineForecastNotSupported")
		return
	}
	var periods []respond.Object
	for _, start := range f.listForecastHours() {
		weather := cell.sampleWeather(start)
		periods = append(periods, respond.Object{
			"startTime":       start,
			"endTime":         start.Add(time.Hour),
			"temperature":     int(weather.celsius*1.8 + 32),
			"temperatureUnit": "F",
			"windSpeed":       fmt.Sprintf("%.0f mph", weather.windMph),
			"windDirection":   weather.formatWindDirection(),
			"shortForecast":   weather.describeSky(),
		})
	}
	writeProperties(writer, respond.Object{"updateTime": f.clock.Now(), "periods": periods})
}

func (f *Fake) serveGridData(writer http.ResponseWriter, _ *http.Request, cell cell) {
	buildLayer := func(unit string, selectValue func(weather) float64) respond.Object {
		var values []respond.Object
		for _, start := range f.listForecastHours() {
			values = append(
				values,
				respond.Object{
					"validTime": start.Format(time.RFC3339) + "/PT1H",
					"value":     selectValue(cell.sampleWeather(start)),
				},
			)
		}
		return respond.Object{"uom": "wmoUnit:" + unit, "values": values}
	}
	writeProperties(writer, respond.Object{
		"updateTime":    f.clock.Now(),
		"temperature":   buildLayer("degC", func(w weather) float64 { return w.celsius }),
		"windSpeed":     buildLayer("km_h-1", func(w weather) float64 { return w.windMph * kilometersPerMile }),
		"windDirection": buildLayer("degree_(angle)", func(w weather) float64 { return w.windDegrees }),
		"skyCover":      buildLayer("percent", func(w weather) float64 { return w.coverPercent }),
		"pressure":      respond.Object{"values": []any{}},
	})
}

func (f *Fake) serveStations(writer http.ResponseWriter, _ *http.Request, cell cell) {
	writeFeatures(writer, []respond.Object{{"stationIdentifier": cell.formatID()}})
}

func (f *Fake) serveObservations(writer http.ResponseWriter, request *http.Request, cell cell) {
	start, startErr := time.Parse(time.RFC3339, request.FormValue("start"))
	end, endErr := time.Parse(time.RFC3339, request.FormValue("end"))
	if startErr != nil || endErr != nil {
		writeProblem(writer, http.StatusBadRequest, "InvalidParameter")
		return
	}
	buildQuantity := func(unit string, value float64) respond.Object {
		return respond.Object{"unitCode": "wmoUnit:" + unit, "value": value, "qualityControl": "V"}
	}
	var observations []respond.Object
	for age := time.Duration(0); age < retention; age += observationInterval {
		observedAt := f.clock.Now().UTC().Add(-age).Truncate(observationInterval)
		if observedAt.Before(start) || observedAt.After(end) {
			continue
		}
		weather := cell.sampleWeather(observedAt)
		observations = append(observations, respond.Object{
			"timestamp":          observedAt,
			"textDescription":    weather.describeSky(),
			"temperature":        buildQuantity("degC", weather.celsius),
			"windSpeed":          buildQuantity("km_h-1", weather.windMph*kilometersPerMile),
			"windDirection":      buildQuantity("degree_(angle)", weather.windDegrees),
			"barometricPressure": buildQuantity("Pa", weather.pressureHpa*100),
		})
	}
	writeFeatures(writer, observations)
}

func (f *Fake) serveAlerts(writer http.ResponseWriter, _ *http.Request, cell cell) {
	hour := f.clock.Now().UTC().Truncate(time.Hour)
	weather := cell.sampleWeather(hour)
	if weather.windMph < advisoryWindMph {
		writeFeatures(writer, nil)
		return
	}
	event := "Lake Wind Advisory"
	if f.isMarine(cell.lat, cell.lon) {
		event = "Small Craft Advisory"
	}
	writeFeatures(writer, []respond.Object{
		{
			"id":          "urn:dev:" + cell.formatID(),
			"event":       event,
			"status":      "Actual",
			"messageType": "Alert",
			"ends":        hour.Add(6 * time.Hour),
			"description": fmt.Sprintf(
				"* WHAT...%s winds near %.0f mph with\nhigher gusts.\n\n* IMPACTS...Rough open water.",
				weather.formatWindDirection(),
				weather.windMph,
			),
			"instruction": "Small boats should stay in\nsheltered water.",
		},
	})
}

func (f *Fake) listForecastHours() []time.Time {
	hours := make([]time.Time, forecastHourCount)
	for index := range hours {
		hours[index] = f.clock.Now().UTC().Truncate(time.Hour).Add(time.Duration(index-1) * time.Hour)
	}
	return hours
}

func writeProperties(writer http.ResponseWriter, properties respond.Object) {
	respond.WithJSON(writer, http.StatusOK, respond.Object{"type": "Feature", "properties": properties})
}

func writeFeatures(writer http.ResponseWriter, propertiesList []respond.Object) {
	features := make([]respond.Object, len(propertiesList))
	for index, properties := range propertiesList {
		features[index] = respond.Object{"type": "Feature", "properties": properties}
	}
	respond.WithJSON(writer, http.StatusOK, respond.Object{"type": "FeatureCollection", "features": features})
}

func writeProblem(writer http.ResponseWriter, status int, problemType string) {
	respond.WithJSON(
		writer,
		status,
		respond.Object{
			"type":   "https://api.weather.gov/problems/" + problemType,
			"title":  problemType,
			"status": status,
		},
	)
}
