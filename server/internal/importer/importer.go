// Package importer loads the reference data: gauges, stations, ramps, waters and waterways.
// Each dataset is read whole and then replaced in one transaction, so a failure leaves the old data in place.
package importer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/usgs"
)

// The names of the datasets.
const (
	Gauges    = "gauges"
	Stations  = "stations"
	Ramps     = "ramps"
	Waters    = "waters"
	Waterways = "waterways"
)

// DatasetNames is in import order: waters are built from the three before them, and waterways cover the waters.
var DatasetNames = []string{Gauges, Stations, Ramps, Waters, Waterways}

const day = 24 * time.Hour

// Importer replaces reference data.
type Importer struct {
	Sources Sources
	USGS    *usgs.Client
	COOPS   *coops.Client
	Pool    *pgxpool.Pool
	Clock   clockwork.Clock
	Logger  *slog.Logger
}

type dataset struct {
	maxAge time.Duration
	read   func(context.Context) (content, error)
}

// content is a dataset that has been read and checked.
type content struct {
	recordCount int
	write       func(context.Context, pgx.Tx) error
}

func (i *Importer) getDatasets() map[string]dataset {
	return map[string]dataset{
		Gauges:    {maxAge: day, read: i.readGauges},
		Stations:  {maxAge: 7 * day, read: i.readStations},
		Ramps:     {maxAge: 90 * day, read: i.readRamps},
		Waters:    {maxAge: 7 * day, read: i.readWaters},
		Waterways: {maxAge: 180 * day, read: i.readWaterways},
	}
}

// Import imports the named datasets. One that fails does not stop the others.
func (i *Importer) Import(ctx context.Context, names ...string) error {
	var errs []error
	for _, name := range DatasetNames {
		if !slices.Contains(names, name) {
			continue
		}
		if err := i.importDataset(ctx, name); err != nil {
			errs = append(errs, fmt.Errorf("import %s: %w", name, err))
		}
	}
	return errors.Join(errs...)
}

func (i *Importer) importDataset(ctx context.Context, name string) error {
	logger := i.Logger.With("dataset", name)
	startTime := i.Clock.Now()
	logger.InfoContext(ctx, "reading reference data")
	content, err := i.getDatasets()[name].read(ctx)
	if err != nil {
		return err
	}
	if content.recordCount == 0 {
		return errors.New("the source has no records")
	}

	logger.InfoContext(ctx, "writing reference data", "record_count", content.recordCount)
	err = database.WithTransaction(ctx, i.Pool, func(tx pgx.Tx, queries *db.Queries) error {
		if err := queries.LockReferenceDataset(ctx, name); err != nil {
			return err
		}
		if err := content.write(ctx, tx); err != nil {
			return err
		}
		return queries.RecordReferenceImport(ctx, db.RecordReferenceImportParams{Dataset: name, ImportedAt: startTime})
	})
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "imported reference data", "duration", i.Clock.Since(startTime).Round(time.Millisecond))
	return nil
}

// replaceRows uses DELETE, because TRUNCATE would block readers until the commit.
func replaceRows[Record any](
	ctx context.Context,
	tx pgx.Tx,
	table string,
	columns []string,
	records []Record,
	getValues func(Record) []any,
) error {
	if _, err := tx.Exec(ctx, "DELETE FROM "+table); err != nil {
		return fmt.Errorf("clear %s: %w", table, err)
	}
	rows := pgx.CopyFromSlice(len(records), func(index int) ([]any, error) { return getValues(records[index]), nil })
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{table}, columns, rows); err != nil {
		return fmt.Errorf("copy into %s: %w", table, err)
	}
	if _, err := tx.Exec(ctx, "ANALYZE "+table); err != nil {
		return fmt.Errorf("analyze %s: %w", table, err)
	}
	return nil
}

func convertEmptyToNull(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
