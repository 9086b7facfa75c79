package importer

import (
	"path/filepath"
)

// Sources locates the published files and services.
type Sources struct {
	// Directory holds gnis/, ramps/ and waterways/, and takes precedence over the other settings.
	Directory string `env:"REFERENCE_DATA_DIRECTORY"`
	// GNIS is a URL or a directory.
	GNIS string `env:"GNIS_SOURCE" envDefault:"https://prd-tnm.s3.amazonaws.com/StagedProducts/GeographicNames/DomesticNames"`
	// Ramps is a URL or a file.
	Ramps        string `env:"RAMPS_SOURCE"          envDefault:"https://www.sciencebase.gov/catalog/file/get/63b81b50d34e92aad3cc004d?name=Boatramps_United_States_final_20230104.csv"`
	WaterbodyURL string `env:"WATERBODY_SERVICE_URL" envDefault:"https://hydro.nationalmap.gov/arcgis/rest/services/nhd/MapServer"`
	FlowlineURL  string `env:"FLOWLINE_SERVICE_URL"  envDefault:"https://3dhp.nationalmap.gov/arcgis/rest/services/usgs_3dhp_all/FeatureServer"`
}

func (s Sources) getGNISLocation() string {
	if s.Directory != "" {
		return filepath.Join(s.Directory, "gnis")
	}
	return s.GNIS
}

func (s Sources) getRampsLocation() string {
	if s.Directory != "" {
		return filepath.Join(s.Directory, "ramps", "usgs_boat_ramps.csv.gz")
	}
	return s.Ramps
}
