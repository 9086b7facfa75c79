// Package usgsfake answers in the wire format of the USGS Water Data OGC API.
package usgsfake

import (
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/internal/provider/usgs"
)

const (
	readingInterval   = 15 * time.Minute
	transmissionDelay = 12 * time.Minute
	maxInterval       = 31 * 24 * time.Hour
)

// Fake is an http.Handler that stands in for the API.
type Fake struct {
	*http.ServeMux
	clock  clockwork.Clock
	series []series
}

// New returns a Fake that serves sites. A site without series gets those typical of its type.
func New(sites []usgs.Site, clock clockwork.Clock) *Fake {
	fake := &Fake{ServeMux: http.NewServeMux(), clock: clock}
	for _, site := range sites {
		fake.series = append(fake.series, listSeries(site)...)
	}
	fake.HandleFunc("GET /collections/combined-metadata/items", fake.serveMetadata)
	fake.HandleFunc("GET /collections/latest-continuous/items", fake.serveLatest)
	fake.HandleFunc("GET /collections/continuous/items", fake.serveHistory)
	return fake
}

// WriteFailure writes a server error.
func (f *Fake) WriteFailure(writer http.ResponseWriter) {
	respond.WithJSON(
		writer,
		http.StatusInternalServerError,
		respond.Object{"code": "NoApplicableCode", "description": "Query failed."},
	)
}

// WriteRateLimit writes the gateway's refusal.
func (f *Fake) WriteRateLimit(writer http.ResponseWriter) {
	respond.WithJSON(writer, http.StatusTooManyRequests, respond.Object{
		"error": respond.Object{"code": "OVER_RATE_LIMIT", "message": "Rate limit exceeded."},
	})
}

func (f *Fake) serveMetadata(writer http.ResponseWriter, request *http.Request) {
	features := []respond.Object{}
	for _, series := range f.filterSeries(request) {
		features = append(features, series.buildMetadataFeature())
	}
	writeFeatures(writer, features)
}

func (f *Fake) serveLatest(writer http.ResponseWriter, request *http.Request) {
	features := []respond.Object{}
	for _, series := range f.filterSeries(request) {
		features = append(features, series.buildReadingFeature(f.getLatestReadingTime()))
	}
	writeFeatures(writer, features)
}

func (f *Fake) serveHistory(writer http.ResponseWriter, request *http.Request) {
	startText, endText, _ := strings.Cut(request.FormValue("time"), "/")
	start, startErr := time.Parse(time.RFC3339, startText)
	end, endErr := time.Parse(time.RFC3339, endText)
	if startErr != nil || endErr != nil || end.Sub(start) > maxInterval {
		respond.WithJSON(
			writer,
			http.StatusBadRequest,
			respond.Object{"code": "InvalidParameterValue", "description": "Invalid time."},
		)
		return
	}
	features := []respond.Object{}
	for _, series := range f.filterSeries(request) {
		for readingTime := end.Truncate(readingInterval); !readingTime.Before(start); readingTime = readingTime.Add(-readingInterval) {
			if !readingTime.After(f.getLatestReadingTime()) {
				features = append(features, series.buildReadingFeature(readingTime))
			}
		}
	}
	writeFeatures(writer, features)
}

func (f *Fake) getLatestReadingTime() time.Time {
	return f.clock.Now().Add(-transmissionDelay).Truncate(readingInterval)
}

func (f *Fake) filterSeries(request *http.Request) []series {
	buildFilter := func(parameter string) func(value string) bool {
		accepted := strings.Split(request.FormValue(parameter), ",")
		return func(value string) bool { return accepted[0] == "" || slices.Contains(accepted, value) }
	}
	isSiteAccepted, isSeriesAccepted := buildFilter("monitoring_location_id"), buildFilter("time_series_id")
	isParameterAccepted := buildFilter("parameter_code")

	var matches []series
	for _, series := range f.series {
		if isSiteAccepted(series.site.ID) && isSeriesAccepted(series.ID) && isParameterAccepted(series.ParameterCode) {
			matches = append(matches, series)
		}
	}
	return matches
}

func writeFeatures(writer http.ResponseWriter, features []respond.Object) {
	respond.WithJSON(writer, http.StatusOK, respond.Object{
		"type": "FeatureCollection", "features": features, "numberReturned": len(features), "links": []any{},
	})
}
