package sandbox

import (
	"net/http/httptest"
	"sync"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/geodatafake"
)

var loadDemoGeodata = sync.OnceValue(func() geodatafake.Data {
	return geodatafake.Data{Waters: demodata.Waters(), Ramps: demodata.Ramps(), Waterways: demodata.Waterways()}
})

func (s *Sandbox) configureImports() error {
	s.environment["REFERENCE_DATA_DIRECTORY"] = s.options.ReferenceDataDirectory
	if s.options.UseLiveProviders {
		return nil
	}
	server := httptest.NewServer(geodatafake.NewHandler(loadDemoGeodata))
	s.cleanups = append(s.cleanups, server.Close)
	s.environment["GNIS_SOURCE"] = server.URL + geodatafake.GNISPath
	s.environment["RAMPS_SOURCE"] = server.URL + geodatafake.RampsPath
	s.environment["WATERBODY_SERVICE_URL"] = server.URL + geodatafake.WaterbodyPath
	s.environment["FLOWLINE_SERVICE_URL"] = server.URL + geodatafake.FlowlinePath
	return nil
}
