package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"weighpoint/server/internal/conditions"
)

// Long-lived subjects: the Potomac at Little Falls, and the tide station at Hilo.
const (
	checkGaugeID       = "USGS-01646500"
	checkLat, checkLon = 38.95, -77.13
	checkTideStationID = "1617760"
	checkTimeout       = 30 * time.Second
)

func newCheckProvidersCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "check-providers",
		Short: "Send one request each to USGS, NWS and NOAA CO-OPS, and report the results",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			config, err := env.ParseAs[conditions.ProvidersConfig]()
			if err != nil {
				return fmt.Errorf("read configuration: %w", err)
			}
			return checkProviders(
				command.Context(),
				conditions.NewProviders(config, clockwork.NewRealClock()),
				command.OutOrStdout(),
			)
		},
	}
}

func checkProviders(ctx context.Context, providers conditions.Providers, output io.Writer) error {
	checks := []struct {
		name string
		// run reports whether the answer held data.
		run func(context.Context) (bool, error)
	}{
		{"USGS", func(ctx context.Context) (bool, error) {
			readings, err := providers.USGS.ListLatestReadings(ctx, []string{checkGaugeID})
			return len(readings) > 0, err
		}},
		{"NWS", func(ctx context.Context) (bool, error) {
			grid, err := providers.NWS.GetGrid(ctx, checkLat, checkLon)
			return grid.DataPath != "", err
		}},
		{"CO-OPS", func(ctx context.Context) (bool, error) {
			tides, err := providers.COOPS.ListTides(ctx, checkTideStationID, time.Now(), time.Now().Add(24*time.Hour))
			return len(tides) > 0, err
		}},
	}

	failureCount := 0
	for _, check := range checks {
		checkCtx, cancel := context.WithTimeout(ctx, checkTimeout)
		hasData, err := check.run(checkCtx)
		cancel()
		if err == nil && !hasData {
			err = errors.New("response holds no data")
		}
		result := "ok"
		if err != nil {
			result = "failed: " + err.Error()
			failureCount++
		}
		if _, err := fmt.Fprintf(output, "%-7s %s\n", check.name, result); err != nil {
			return err
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d providers failed", failureCount, len(checks))
	}
	return nil
}
