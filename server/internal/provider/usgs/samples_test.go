package usgs_test

import (
	"strings"
	"testing"

	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/internal/provider/usgs"
	"weighpoint/server/test/expect"
)

func readSample(t *testing.T, name string) response {
	t.Helper()
	return response{Body: providertest.ReadSample(t, "usgs/"+name+".json")}
}

func TestRecordedReadings(t *testing.T) {
	type summary struct {
		RowCount, NullCount int
		Minimum             float64
	}
	for name, expected := range map[string]summary{
		"latest_bbox_time_filter":            {7, 7, 0},
		"latest_bbox_with_discontinued":      {17, 17, 0},
		"latest_six_sites":                   {21, 0, 0.07},
		"latest_two_sites_all_parameters":    {12, 0, 0.11},
		"continuous_default_limit_estimated": {10, 0, 4860},
		"continuous_empty":                   {0, 0, 0},
		"continuous_headwater_tailwater":     {6, 0, 32.3},
		"continuous_ice_null":                {13, 13, 0},
		"continuous_lake_elevation":          {1074, 0, 1.4},
		"continuous_mixed_qualifiers":        {394, 57, -0.05},
		"continuous_negative_flow":           {526, 0, -913},
		"continuous_one_day":                 {576, 0, 4.38},
	} {
		t.Run(name, func(t *testing.T) {
			readings, err := listReadings(t, readSample(t, name), response{Body: `{"features": []}`})
			expect.NoError(t, err)

			actual := summary{RowCount: len(readings)}
			for _, reading := range readings {
				if reading.Value == nil {
					actual.NullCount++
				} else if actual.Minimum == 0 || *reading.Value < actual.Minimum {
					actual.Minimum = *reading.Value
				}
			}
			expect.Equal(t, expected, actual)
		})
	}
}

func TestRecordedPagingCycleEnds(t *testing.T) {
	readings, err := listReadings(
		t,
		readSample(t, "paging_1"),
		readSample(t, "paging_2"),
		readSample(t, "paging_3"),
		readSample(t, "paging_4"),
	)

	expect.NoError(t, err)
	expect.Equal(t, 6, len(readings))
}

func TestRecordedCatalogs(t *testing.T) {
	for name, expectedSiteCount := range map[string]int{
		"catalog_bbox": 10,
		// These three have no geometry.
		"catalog_null_geometry": 0, "series_headwater_tailwater_lock": 0, "series_water_temperature": 0,
	} {
		t.Run(name, func(t *testing.T) {
			client, _ := startClient(t, readSample(t, name))
			sites, err := client.ListSites(t.Context())
			expect.NoError(t, err)
			expect.Equal(t, expectedSiteCount, len(sites))
		})
	}
}

func TestRecordedSiteFields(t *testing.T) {
	client, _ := startClient(t, readSample(t, "catalog_bbox"))

	sites, err := client.ListSites(t.Context())

	expect.NoError(t, err)
	expect.Equal(
		t,
		[]any{"USGS-0204289402", 36.8835444444444, -76.3806361111111},
		[]any{sites[0].ID, sites[0].Lat, sites[0].Lon},
	)
	expect.Equal(
		t,
		usgs.Series{ID: "02d8b2a80bec4b09840092611dd2e94f", ParameterCode: "00065", IsPrimary: true},
		sites[0].Series[0],
	)
}

func TestRecordedErrors(t *testing.T) {
	for _, testCase := range []struct {
		name     string
		status   int
		expected string
	}{
		{"error_400_bbox", 400, "InvalidParameterValue"},
		{"error_400_limit", 400, "status 400"},
		{"error_403_invalid_key", 403, "API_KEY_INVALID"},
		{"error_404_unknown_id", 404, "NotFound"},
		{"error_429_rate_limit", 429, "rate limit"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := listReadings(t, response{Status: testCase.status, Body: readSample(t, testCase.name).Body})
			if err == nil || !strings.Contains(err.Error(), testCase.expected) {
				t.Errorf("error: expected %q, actual %v", testCase.expected, err)
			}
		})
	}
}
