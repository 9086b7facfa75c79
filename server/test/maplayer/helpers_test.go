package maplayer_test

import (
	"fmt"

	"weighpoint/server/internal/maplayer"
	"weighpoint/server/test/apitest"
)

var (
	guntersvilleRegion = maplayer.Region{West: -86.6, South: 34.2, East: -85.6, North: 35.1, Zoom: 10}
	nationalRegion     = maplayer.Region{West: -180, South: 10, East: -60, North: 75, Zoom: 3}
)

func formatLayerPath(layerName string, region maplayer.Region) string {
	return fmt.Sprintf(
		"/map/%s?west=%g&south=%g&east=%g&north=%g&zoom=%d",
		layerName,
		region.West,
		region.South,
		region.East,
		region.North,
		region.Zoom,
	)
}

func getLayer[Layer any](user apitest.User, layerName string, region maplayer.Region) Layer {
	return apitest.Decode[Layer](user.Get(formatLayerPath(layerName, region)))
}
