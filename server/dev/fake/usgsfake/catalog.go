package usgsfake

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"time"

	"weighpoint/server/internal/provider/usgs"
)

const catalogPattern = "samples/usgs/derived_site_catalog_*.json.gz"

type catalog struct {
	Generated time.Time `json:"generated"`
	Stations  []struct {
		ID   string  `json:"id"`
		Name string  `json:"name"`
		Lat  float64 `json:"lat"`
		Lon  float64 `json:"lon"`
		USGS struct {
			Series []struct {
				ID          string `json:"id"`
				Parameter   string `json:"parameter"`
				Primary     bool   `json:"primary"`
				Sublocation string `json:"sublocation"`
				Last        string `json:"last"`
			} `json:"series"`
		} `json:"usgs"`
	} `json:"stations"`
}

// ReadNationalSites returns the active sites of the newest catalogue in referenceData. The
// catalogue has no site types: a site that measures flow counts as a stream, any other as a lake.
func ReadNationalSites(referenceData fs.FS) ([]usgs.Site, error) {
	catalog, err := readCatalog(referenceData)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", catalogPattern, err)
	}
	activeSince := catalog.Generated.AddDate(0, -1, 0).Format(time.DateOnly)

	var sites []usgs.Site
	for _, station := range catalog.Stations {
		site := usgs.Site{
			ID:       station.ID,
			Name:     station.Name,
			SiteType: usgs.SiteTypeLake,
			Lat:      station.Lat,
			Lon:      station.Lon,
		}
		for _, series := range station.USGS.Series {
			if series.Parameter == flowCode {
				site.SiteType = "ST"
			}
			if series.Last >= activeSince {
				site.Series = append(site.Series, usgs.Series{
					ID:            series.ID,
					ParameterCode: series.Parameter,
					IsPrimary:     series.Primary,
					Sublocation:   series.Sublocation,
				})
			}
		}
		if len(site.Series) > 0 {
			sites = append(sites, site)
		}
	}
	return sites, nil
}

func readCatalog(referenceData fs.FS) (catalog, error) {
	paths, err := fs.Glob(referenceData, catalogPattern)
	if err != nil || len(paths) == 0 {
		return catalog{}, fs.ErrNotExist
	}
	file, err := referenceData.Open(slices.Max(paths))
	if err != nil {
		return catalog{}, err
	}
	defer func() { _ = file.Close() }()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return catalog{}, err
	}
	var decoded catalog
	err = json.NewDecoder(reader).Decode(&decoded)
	return decoded, err
}
