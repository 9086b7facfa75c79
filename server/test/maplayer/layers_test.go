package maplayer_test

import (
	"math"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/importer"
	"weighpoint/server/internal/maplayer"
	"weighpoint/server/internal/maplayer/waterway"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const maxResponseBytes = 300_000

func TestClustersAccountForEveryRamp(t *testing.T) {
	t.Parallel()
	layer := getLayer[contract.RampLayer](startWithDemoLayers(t), "ramps", nationalRegion)

	rampCount := len(layer.Ramps)
	for _, cluster := range layer.Clusters {
		rampCount += cluster.RampCount
	}
	expect.Equal(t, len(demodata.Ramps()), rampCount)
}

func TestCloseZoomNamesRamp(t *testing.T) {
	t.Parallel()
	region := maplayer.Region{West: -86.11, South: 34.51, East: -86.09, North: 34.53, Zoom: 14}

	ramp := getLayer[contract.RampLayer](startWithDemoLayers(t), "ramps", region).Ramps[0]

	expect.Equal(t, []string{"South Sauty Creek", "Guntersville Lake"}, []string{*ramp.Name, *ramp.WaterName})
}

func TestSemiPrivateRampIsOmitted(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Exec("INSERT INTO ramps (id, state, is_public, lat, lon) VALUES (1, 'AL', false, 34.5, -86.1)")

	expect.Equal(t, 0, len(getLayer[contract.RampLayer](server.CreateProUser(), "ramps", guntersvilleRegion).Ramps))
}

func TestLargeBoxAtCloseZoomIsStillClustered(t *testing.T) {
	t.Parallel()
	region := nationalRegion
	region.Zoom = 22

	layer := getLayer[contract.RampLayer](startWithDemoLayers(t), "ramps", region)

	if len(layer.Ramps) > len(demodata.Ramps())/4 {
		t.Errorf(
			"expected most of %d ramps in clusters, actual %d single ramps",
			len(demodata.Ramps()),
			len(layer.Ramps),
		)
	}
}

func TestWaterwaysAreCoarserAtLowerZoom(t *testing.T) {
	t.Parallel()
	user := startWithDemoLayers(t)
	distantRegion := guntersvilleRegion
	distantRegion.Zoom = 5

	closeCount := len(listPositions(getLayer[contract.WaterwayLayer](user, "waterways", guntersvilleRegion)))
	distantCount := len(listPositions(getLayer[contract.WaterwayLayer](user, "waterways", distantRegion)))

	if distantCount == 0 || distantCount > closeCount/4 {
		t.Errorf("expected from 1 to %d positions at zoom 5, actual %d", closeCount/4, distantCount)
	}
}

func TestWaterwaysAreClippedToBox(t *testing.T) {
	t.Parallel()
	region := guntersvilleRegion
	region.North = 34.5

	positions := listPositions(getLayer[contract.WaterwayLayer](startWithDemoLayers(t), "waterways", region))

	expect.Equal(t, 34.5, slices.MaxFunc(positions, func(a, b []float64) int { return int(1e6 * (a[1] - b[1])) })[1])
}

func TestIntricateShorelineIsSimplifiedToFitSizeLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ring := make(orb.Ring, 50_001)
	for index := range ring {
		angle, radius := 2*math.Pi*float64(index%50_000)/50_000, 0.3+0.001*float64(index%2)
		ring[index] = orb.Point{-86.1 + radius*math.Cos(angle), 34.6 + radius*math.Sin(angle)}
	}
	server.Exec("INSERT INTO waterway_shapes VALUES ($1, -86.5, 34.2, -85.7, 35, $2)",
		waterway.GetDetailLevel(guntersvilleRegion.Zoom), wkb.MustMarshal(orb.Polygon{ring}))

	response := server.CreateProUser().Get(formatLayerPath("waterways", guntersvilleRegion))

	if areaCount := len(apitest.Decode[contract.WaterwayLayer](response).Areas); areaCount != 1 ||
		len(response.Body) > maxResponseBytes {
		t.Errorf("expected 1 area within %d bytes, actual %d in %d", maxResponseBytes, areaCount, len(response.Body))
	}
}

func TestInvertedBoxIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.Start(t).CreateProUser()
	for _, layerName := range []string{"ramps", "waterways", "temperatures"} {
		user.Get(formatLayerPath(layerName, maplayer.Region{West: -80, South: 30, East: -90, North: 40})).
			ExpectFieldError("east")
	}
}

func startWithDemoLayers(t *testing.T) apitest.User {
	server := apitest.Start(t)
	server.ImportDatasets(importer.Ramps, importer.Waters, importer.Waterways)
	return server.CreateProUser()
}

func listPositions(layer contract.WaterwayLayer) contract.PositionList {
	return slices.Concat(append(slices.Concat(layer.Areas...), layer.Lines...)...)
}
