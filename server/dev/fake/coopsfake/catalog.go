package coopsfake

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io/fs"

	"weighpoint/server/internal/provider/coops"
)

const catalogPath = "samples/coops/stations_tidepredictions_full_2023.json.gz"

// ReadNationalStations returns the full tide station list in referenceData.
func ReadNationalStations(referenceData fs.FS) ([]coops.Station, error) {
	file, err := referenceData.Open(catalogPath)
	if err != nil {
		return nil, fmt.Errorf("open station list: %w", err)
	}
	defer func() { _ = file.Close() }()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("decompress %s: %w", catalogPath, err)
	}
	var rows []struct {
		ID    string  `json:"id"`
		Name  string  `json:"name"`
		State string  `json:"state"`
		Lat   float64 `json:"lat"`
		Lon   float64 `json:"lng"`
	}
	if err := json.NewDecoder(reader).Decode(&rows); err != nil {
		return nil, fmt.Errorf("decode %s: %w", catalogPath, err)
	}
	stations := make([]coops.Station, len(rows))
	for index, row := range rows {
		stations[index] = coops.Station(row)
	}
	return stations, nil
}
