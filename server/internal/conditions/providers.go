package conditions

import (
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/nws"
	"weighpoint/server/internal/provider/usgs"
)

// ProvidersConfig holds the settings of the federal services.
type ProvidersConfig struct {
	USGS  usgs.Config
	NWS   nws.Config
	COOPS coops.Config
}

// Providers are the clients of the federal services.
type Providers struct {
	USGS  *usgs.Client
	NWS   *nws.Client
	COOPS *coops.Client
}

// NewProviders returns a client for each federal service.
func NewProviders(config ProvidersConfig, clock clockwork.Clock) Providers {
	return Providers{
		USGS:  usgs.NewClient(config.USGS, clock),
		NWS:   nws.NewClient(config.NWS, clock),
		COOPS: coops.NewClient(config.COOPS, clock),
	}
}
