package waters_test

import (
	"encoding/csv"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const minFirstRankCount = 50

type expectation struct{ query, waterID string }

// The import takes half a minute, so the cases share one server.
func TestNationalCatalogue(t *testing.T) {
	server, expectations := startNationalServer(t)

	t.Run("well-known waters rank first", func(t *testing.T) {
		firstRankCount := 0
		for _, expected := range expectations {
			waters := searchWaters(server.Guest().InTest(t), expected.query)
			if len(waters) > 0 && waters[0].ID == expected.waterID {
				firstRankCount++
			} else {
				t.Logf("%q: expected %s first, actual %v", expected.query, expected.waterID, listIDs(waters))
			}
		}
		t.Logf("%d of %d queries rank first", firstRankCount, len(expectations))
		if firstRankCount < minFirstRankCount {
			t.Errorf("expected at least %d", minFirstRankCount)
		}
	})

	t.Run("a water with two ids is listed once", func(t *testing.T) {
		names := listNames(searchWaters(server.Guest().InTest(t), "toledo bend"))
		expect.Equal(
			t,
			1,
			len(slices.DeleteFunc(names, func(name string) bool { return name != "Toledo Bend Reservoir" })),
		)
	})

	for query, expected := range map[string]contract.WaterType{
		"lake pontchartrain": "bay", "sabine lake": "bay", "laguna madre": "bay", "indian river fl": "bay",
		"lake washington wa": "lake", "okeechobee": "lake", "lake apopka": "lake",
	} {
		t.Run(query+" is a "+string(expected), func(t *testing.T) {
			expect.Equal(t, expected, searchWaters(server.Guest().InTest(t), query)[0].Type)
		})
	}
}

// BenchmarkTypedPrefixes compares the search with ILIKE over every prefix of the expected queries.
func BenchmarkTypedPrefixes(b *testing.B) {
	server, expectations := startNationalServer(b)
	var searchDurations, baselineDurations []time.Duration
	for b.Loop() {
		for _, expected := range expectations {
			for length := 2; length <= len(expected.query); length++ {
				prefix := expected.query[:length]
				searchDurations = append(searchDurations, measureDuration(func() {
					_, err := server.Waters.SearchWaters(b.Context(), contract.SearchWatersParams{Q: &prefix})
					expect.NoError(b, err)
				}))
				baselineDurations = append(baselineDurations, measureDuration(func() {
					server.Exec(
						"SELECT id, name FROM waters WHERE name ILIKE '%' || $1 || '%' ORDER BY name LIMIT 30",
						prefix,
					)
				}))
			}
		}
	}
	searchP95, baselineP95 := getPercentileMs(searchDurations, 95), getPercentileMs(baselineDurations, 95)
	b.ReportMetric(getPercentileMs(searchDurations, 50), "search-p50-ms")
	b.ReportMetric(searchP95, "search-p95-ms")
	b.ReportMetric(baselineP95, "ilike-p95-ms")
	b.ReportMetric(baselineP95/searchP95, "p95-ratio")
}

func startNationalServer(t testing.TB) (*apitest.Server, []expectation) {
	directory := apitest.RequireReferenceData(t)
	server := apitest.StartWithOptions(t, apitest.Options{ReferenceDataDirectory: directory})
	server.ImportWaters()

	file, err := os.Open(filepath.Join(directory, "ranking", "search_expectations.csv"))
	expect.NoError(t, err)
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	expect.NoError(t, err)
	var expectations []expectation
	for _, row := range rows[1:] {
		expectations = append(expectations, expectation{query: row[0], waterID: "gnis-" + row[1]})
	}
	return server, expectations
}

func measureDuration(run func()) time.Duration {
	startTime := time.Now()
	run()
	return time.Since(startTime)
}

func getPercentileMs(durations []time.Duration, percentile int) float64 {
	slices.Sort(durations)
	return float64(durations[len(durations)*percentile/100]) / float64(time.Millisecond)
}
