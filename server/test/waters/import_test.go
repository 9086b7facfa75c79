package waters_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/dev/fake/geodatafake"
	"weighpoint/server/internal/importer"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

var otterLake = demodata.Water{
	FeatureID: 1,
	Name:      "Otter Lake",
	Class:     "Lake",
	States:    []string{"ME"},
	Lat:       45,
	Lon:       -69,
}

func TestScheduledJobImportsOnFirstStart(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{Environment: map[string]string{"RUN_SCHEDULED_JOBS": "true"}})

	expect.WaitUntil(
		t,
		"every dataset is imported",
		func() bool { return len(listImportedSince(t, server, time.Time{})) == len(importer.DatasetNames) },
	)
}

func TestScheduledJobImportsOnlyExpiredDatasets(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportDatasets(importer.DatasetNames...)
	server.Clock.Advance(25 * time.Hour)

	expect.NoError(t, server.Importer.ImportDue(t.Context(), importer.JobArgs{}))

	expect.Equal(t, []string{importer.Gauges}, listImportedSince(t, server, server.Clock.Now()))
}

func TestWatersImportWithoutOtherSources(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.USGS.SetMode(fault.Failing)
	server.COOPS.SetMode(fault.Failing)
	dataImporter := *server.Importer
	dataImporter.Sources.Ramps = filepath.Join(t.TempDir(), "missing.csv")

	err := dataImporter.Import(t.Context(), importer.Gauges, importer.Stations, importer.Ramps, importer.Waters)

	expectErrorText(t, err, "import ramps")
	expect.Equal(t, demodata.LakeForkID, searchWaters(server.Guest(), "lake fork")[0].ID)
}

func TestMalformedArchiveNamesLineAndKeepsOldWaters(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportWaters()
	malformedLake := otterLake
	malformedLake.Lat = 95

	err := importWaters(t, server, otterLake, malformedLake)

	expectErrorText(t, err, `DomesticNames_ME_Text.zip: line 3: prim_lat_dec "95"`)
	expect.Equal(t, demodata.LakeForkID, searchWaters(server.Guest(), "lake fork")[0].ID)
}

func TestEmptyArchivesKeepOldWaters(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportWaters()

	expectErrorText(t, importWaters(t, server), "hold no waters")
	expect.Equal(t, demodata.LakeForkID, searchWaters(server.Guest(), "lake fork")[0].ID)
}

func TestFailedWriteKeepsOldRamps(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportDatasets(importer.Ramps)
	dataImporter := *server.Importer
	dataImporter.Sources.Ramps = filepath.Join(t.TempDir(), "ramps.csv")
	repeatedRows := "OID_,State,Latitude,Longitude,AccessName,OriginalWB,Type,HUC12_Name\n" + strings.Repeat(
		"7,Maine,45,-69,A,B,Public,C\n",
		2,
	)
	expect.NoError(t, os.WriteFile(dataImporter.Sources.Ramps, []byte(repeatedRows), 0o600))

	expectErrorText(t, dataImporter.Import(t.Context(), importer.Ramps), "copy into ramps")

	var rampCount int
	expect.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM ramps").Scan(&rampCount))
	expect.Equal(t, len(demodata.Ramps()), rampCount)
}

func TestDroppedWaterLeavesSearchButStaysReadable(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportDatasets(importer.Waters)

	expect.NoError(t, importWaters(t, server, otterLake))

	expect.Equal(t, []string{}, listNames(searchWaters(server.Guest(), "lake fork")))
	server.Guest().Get("/waters/" + demodata.LakeForkID).ExpectStatus(http.StatusOK)
}

func TestReturningWaterIsListedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.ImportDatasets(importer.Waters)
	expect.NoError(t, importWaters(t, server, otterLake))

	server.ImportDatasets(importer.Waters)

	expect.Equal(t, demodata.LakeForkID, searchWaters(server.Guest(), "lake fork")[0].ID)
}

func TestRenamedWaterIsFoundByNewName(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	expect.NoError(t, importWaters(t, server, otterLake))
	renamedLake := otterLake
	renamedLake.Name = "Beaver Lake"

	expect.NoError(t, importWaters(t, server, renamedLake))

	expect.Equal(t, []string{"gnis-1"}, listIDs(searchWaters(server.Guest(), "beaver")))
}

func importWaters(t *testing.T, server *apitest.Server, waters ...demodata.Water) error {
	publisher := httptest.NewServer(
		geodatafake.NewHandler(func() geodatafake.Data { return geodatafake.Data{Waters: waters} }),
	)
	defer publisher.Close()
	dataImporter := *server.Importer
	dataImporter.Sources.GNIS = publisher.URL + geodatafake.GNISPath
	return dataImporter.Import(t.Context(), importer.Waters)
}

func listImportedSince(t *testing.T, server *apitest.Server, since time.Time) []string {
	var names []string
	err := server.Pool.QueryRow(t.Context(), "SELECT array_agg(dataset) FROM reference_imports WHERE imported_at >= $1", since).
		Scan(&names)
	expect.NoError(t, err)
	return names
}

func expectErrorText(t *testing.T, err error, expected string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("expected an error containing %q, actual %v", expected, err)
	}
}
