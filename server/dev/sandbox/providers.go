package sandbox

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"slices"

	"github.com/go-chi/chi/v5"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/coopsfake"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/dev/fake/nwsfake"
	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/dev/fake/usgsfake"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/usgs"
)

// The NWS fake treats a point this close to a tide station as a marine cell.
const marineRadiusKm = 15

// ProviderFakes control the fakes of the federal services. They are nil with UseLiveProviders.
type ProviderFakes struct {
	USGS, NWS, COOPS *fault.Injector
}

func (s *Sandbox) startProviderFakes() error {
	if s.options.UseLiveProviders {
		return nil
	}
	sites, stations, err := listSitesAndStations(s.options.ReferenceDataDirectory)
	if err != nil {
		return err
	}
	isMarine := func(lat, lon float64) bool {
		return slices.ContainsFunc(stations, func(station coops.Station) bool {
			return geo.Point{
				Lat: lat,
				Lon: lon,
			}.DistanceKm(geo.Point{Lat: station.Lat, Lon: station.Lon}) < marineRadiusKm
		})
	}
	s.USGS = s.serveProvider("USGS_BASE_URL", usgsfake.New(sites, s.options.Clock))
	s.NWS = s.serveProvider("NWS_BASE_URL", nwsfake.New(isMarine, s.options.Clock))
	s.COOPS = s.serveProvider("COOPS_BASE_URL", coopsfake.New(stations, s.options.Clock))

	s.devRouter.Get("/providers", s.serveProviderModes)
	s.devRouter.Post("/providers/{name}", s.setProviderMode)
	return nil
}

// serveProvider starts provider on loopback and sets the variable urlSetting to its address.
func (s *Sandbox) serveProvider(urlSetting string, provider fault.Provider) *fault.Injector {
	injector := fault.NewInjector(provider)
	server := httptest.NewServer(injector)
	s.environment[urlSetting] = server.URL
	s.cleanups = append(s.cleanups, func() {
		injector.SetMode(fault.Failing) // Close waits for the requests that Slow holds.
		server.Close()
	})
	return injector
}

func (s *Sandbox) getInjectorsByName() map[string]*fault.Injector {
	return map[string]*fault.Injector{"usgs": s.USGS, "nws": s.NWS, "coops": s.COOPS}
}

func (s *Sandbox) serveProviderModes(writer http.ResponseWriter, _ *http.Request) {
	modes := map[string]fault.Mode{}
	for name, injector := range s.getInjectorsByName() {
		modes[name] = injector.GetMode()
	}
	respond.WithJSON(writer, http.StatusOK, modes)
}

// setProviderMode also empties the cache, which would otherwise hide the change for minutes.
func (s *Sandbox) setProviderMode(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Mode fault.Mode `json:"mode"`
	}
	injector := s.getInjectorsByName()[chi.URLParam(request, "name")]
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil || injector == nil || !body.Mode.IsValid() {
		http.Error(
			writer,
			"expected name usgs, nws or coops, and mode healthy, slow, failing, rateLimited or garbage",
			http.StatusBadRequest,
		)
		return
	}
	injector.SetMode(body.Mode)
	if _, err := s.Pool.Exec(request.Context(), "DELETE FROM conditions_snapshots"); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	s.serveProviderModes(writer, request)
}

// listSitesAndStations returns the national lists, or without reference data those of the demo waters.
func listSitesAndStations(referenceDataDirectory string) (sites []usgs.Site, stations []coops.Station, err error) {
	if referenceDataDirectory != "" {
		if sites, err = usgsfake.ReadNationalSites(os.DirFS(referenceDataDirectory)); err != nil {
			return nil, nil, err
		}
		stations, err = coopsfake.ReadNationalStations(os.DirFS(referenceDataDirectory))
		return sites, stations, err
	}
	for _, gauge := range demodata.Gauges() {
		sites = append(
			sites,
			usgs.Site{ID: gauge.ID, Name: gauge.Name, SiteType: gauge.SiteType, Lat: gauge.Lat, Lon: gauge.Lon},
		)
	}
	for _, station := range demodata.TideStations() {
		stations = append(stations, coops.Station(station))
	}
	return sites, stations, nil
}
