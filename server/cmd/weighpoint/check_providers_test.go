package main

import (
	"strings"
	"testing"

	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestCheckProvidersSendsOneRequestToEach(t *testing.T) {
	server := apitest.Start(t)
	injectors := []*fault.Injector{server.USGS, server.NWS, server.COOPS}
	for _, injector := range injectors {
		injector.StartRecording()
	}

	err := checkProviders(
		t.Context(),
		conditions.NewProviders(server.Config.Providers, server.Clock),
		&strings.Builder{},
	)

	expect.NoError(t, err)
	for _, injector := range injectors {
		expect.Equal(t, 1, injector.CountRequests("/"))
	}
}

func TestCheckProvidersNamesTheFailingOne(t *testing.T) {
	server := apitest.Start(t)
	server.NWS.SetMode(fault.Failing)
	var output strings.Builder

	err := checkProviders(t.Context(), conditions.NewProviders(server.Config.Providers, server.Clock), &output)

	expect.Equal(t, true, err != nil)
	expect.Equal(t, "USGS    ok\nNWS     failed: get NWS grid: status 500\nCO-OPS  ok\n", output.String())
}
