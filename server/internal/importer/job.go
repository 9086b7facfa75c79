package importer

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"weighpoint/server/internal/db"
)

// JobSchedule checks four times a day, so that a failed import is not left for a whole interval.
const JobSchedule = "40 */6 * * *"

const maxJobAttempts = 3

// JobArgs is the River job that imports whatever is due.
type JobArgs struct{}

// Kind implements river.JobArgs.
func (JobArgs) Kind() string { return "import_reference_data" }

// InsertOpts allows one unfinished job at a time.
func (JobArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxJobAttempts, UniqueOpts: river.UniqueOpts{ByState: []rivertype.JobState{
		rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRunning, rivertype.JobStateScheduled,
	}}}
}

// ImportDue imports each dataset that is missing or older than its maximum age.
func (i *Importer) ImportDue(ctx context.Context, _ JobArgs) error {
	imports, err := db.New(i.Pool).ListReferenceImports(ctx)
	if err != nil {
		return fmt.Errorf("list reference imports: %w", err)
	}
	importTimes := map[string]time.Time{}
	for _, row := range imports {
		importTimes[row.Dataset] = row.ImportedAt
	}
	datasets := i.getDatasets()
	dueNames := slices.DeleteFunc(slices.Clone(DatasetNames), func(name string) bool {
		return i.Clock.Since(importTimes[name]) < datasets[name].maxAge
	})
	// Ramps rank the waters, so ramps that arrived late are worth a rebuild.
	if importTimes[Ramps].After(importTimes[Waters]) {
		dueNames = append(dueNames, Waters)
	}
	return i.Import(ctx, dueNames...)
}
