// Package jobs runs queued and scheduled work on River.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"
)

const (
	workerCount = 10
	// The longest job is a national import over a slow connection.
	jobTimeout  = 30 * time.Minute
	stopTimeout = 10 * time.Second
)

// Queue inserts and runs jobs. Register every worker and schedule before Run.
type Queue struct {
	*river.Client[pgx.Tx]
	workers          *river.Workers
	schedulesEnabled bool
}

// NewQueue returns a Queue on pool. Without schedulesEnabled it runs only inserted jobs.
func NewQueue(pool *pgxpool.Pool, logger *slog.Logger, schedulesEnabled bool) (*Queue, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:     logger,
		Workers:    workers,
		JobTimeout: jobTimeout,
		Queues:     map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return &Queue{Client: client, workers: workers, schedulesEnabled: schedulesEnabled}, nil
}

// AddWorker registers work as the worker for jobs of type Args.
func AddWorker[Args river.JobArgs](queue *Queue, work func(context.Context, Args) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// AddScheduledWorker registers work and runs it on a five-field cron expression, and once at start so that
// restarts cannot keep skipping it. It panics on an invalid expression, which is a programming error.
func AddScheduledWorker[Args river.JobArgs](queue *Queue, expression string, work func(context.Context, Args) error) {
	schedule, err := cron.ParseStandard("CRON_TZ=UTC " + expression)
	if err != nil {
		panic(fmt.Sprintf("parse cron expression %q: %v", expression, err))
	}
	AddWorker(queue, work)
	if !queue.schedulesEnabled {
		return
	}
	createJob := func() (river.JobArgs, *river.InsertOpts) {
		var args Args
		return args, nil
	}
	queue.PeriodicJobs().Add(river.NewPeriodicJob(schedule, createJob, &river.PeriodicJobOpts{RunOnStart: true}))
}

// Run works jobs until ctx ends, then cancels the running ones, which River retries later.
func (q *Queue) Run(ctx context.Context) error {
	// A detached context keeps a shutdown during start-up from being reported as a failure.
	detachedCtx := context.WithoutCancel(ctx)
	if err := q.Start(detachedCtx); err != nil {
		return fmt.Errorf("start River: %w", err)
	}
	<-ctx.Done()
	stopCtx, cancel := context.WithTimeout(detachedCtx, stopTimeout)
	defer cancel()
	return q.StopAndCancel(stopCtx)
}
