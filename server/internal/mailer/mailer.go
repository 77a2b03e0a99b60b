// Package mailer runs the jobs of package outbox: it writes each mail in its recipient's language and sends it.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"tagstead/server/internal/accounts"
	"tagstead/server/internal/config"
	"tagstead/server/internal/mailer/mailerdb"
)

const (
	workerCount = 4
	// stopTimeout is how long a mail that is being sent may delay a shutdown.
	stopTimeout = 10 * time.Second
)

// Dependencies are the long-lived parts that the jobs use.
type Dependencies struct {
	Config   config.Server
	Logger   *slog.Logger
	Pool     *pgxpool.Pool
	Accounts *accounts.Service
}

type mailer struct {
	Dependencies
	queries *mailerdb.Queries
	// sender is nil without SMTP.
	sender *sender
}

// Start runs mail jobs until ctx ends or stop is called. stop waits for the jobs in progress.
func Start(ctx context.Context, dependencies Dependencies) (stop func(), err error) {
	m := &mailer{Dependencies: dependencies, queries: mailerdb.New(dependencies.Pool)}
	var periodicJobs []*river.PeriodicJob
	if m.Config.SMTP.IsEnabled() {
		if m.sender, err = newSender(m.Config.SMTP); err != nil {
			return nil, err
		}
		periodicJobs = append(periodicJobs, newDigestSchedule())
	}

	workers := river.NewWorkers()
	addWorker(workers, m, m.sendOneTimeCode)
	addWorker(workers, m, m.sendPasswordReset)
	addWorker(workers, m, m.sendTaskAssignment)
	addWorker(workers, m, m.sendDigest)
	addWorker(workers, m, m.scheduleDigests)
	client, err := river.NewClient(riverpgxv5.New(m.Pool), &river.Config{
		Logger:          m.Logger,
		PeriodicJobs:    periodicJobs,
		Queues:          map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		SoftStopTimeout: stopTimeout,
		Workers:         workers,
	})
	if err != nil {
		return nil, fmt.Errorf("create the job client: %w", err)
	}

	ctx, cancel := context.WithCancel(ctx)
	if err := client.Start(ctx); err != nil {
		cancel()
		return nil, fmt.Errorf("start the job client: %w", err)
	}
	return func() {
		cancel()
		<-client.Stopped()
	}, nil
}

// addWorker registers work for its job type. A job completes without a mail when SMTP is not configured, so that
// enabling it sends no backlog, and when its recipient or subject is gone.
func addWorker[Args river.JobArgs](workers *river.Workers, m *mailer, work func(context.Context, Args) error) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		if m.sender == nil {
			return nil
		}
		err := work(ctx, job.Args)
		if err == nil || errors.Is(err, pgx.ErrNoRows) || errors.Is(err, accounts.ErrNoCode) {
			return nil
		}
		m.Logger.WarnContext(ctx, "mail job failed", "kind", job.Kind, "job_id", job.ID, "attempt", job.Attempt, "error", err)
		return err
	}))
}

// loadRecipient returns an error that wraps pgx.ErrNoRows unless userID is an active account.
func (m *mailer) loadRecipient(ctx context.Context, orgID, userID uuid.UUID) (recipient, error) {
	row, err := m.queries.GetRecipient(ctx, mailerdb.GetRecipientParams{OrgID: orgID, ID: userID})
	if err != nil {
		return recipient{}, fmt.Errorf("read recipient %s: %w", userID, err)
	}
	translator, err := newTranslator(row.Language, row.TimeZone)
	return recipient{GetRecipientRow: row, translator: translator}, err
}

// recipient is an account with the translator for its language and its organisation's time zone.
type recipient struct {
	mailerdb.GetRecipientRow
	translator
}
