package apitest

import "weighpoint/server/internal/importer"

// ImportWaters imports the gauges, stations, ramps and waters of package demodata or, with
// Options.ReferenceDataDirectory, the national ones.
func (s *Server) ImportWaters() {
	s.t.Helper()
	s.ImportDatasets(importer.Gauges, importer.Stations, importer.Ramps, importer.Waters)
}

// ImportDatasets imports the named datasets, and ends the test if one fails.
func (s *Server) ImportDatasets(names ...string) {
	s.t.Helper()
	if err := s.Importer.Import(s.t.Context(), names...); err != nil {
		s.t.Fatal(err)
	}
}
