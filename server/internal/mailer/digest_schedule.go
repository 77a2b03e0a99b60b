package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"tagstead/server/internal/mailer/mailerdb"
	"tagstead/server/internal/outbox"
)

const (
	// Digests go out between these local hours. The range covers a server that is down at its start.
	digestStartHour = 7
	digestEndHour   = 12

	digestCheckInterval = 10 * time.Minute
)

type digestCheck struct{}

func (digestCheck) Kind() string { return "digest_check" }

func newDigestSchedule() *river.PeriodicJob {
	return river.NewPeriodicJob(river.PeriodicInterval(digestCheckInterval), func() (river.JobArgs, *river.InsertOpts) {
		// The next check takes the place of a retry.
		return digestCheck{}, &river.InsertOpts{MaxAttempts: 1}
	}, &river.PeriodicJobOpts{RunOnStart: true})
}

func (m *mailer) scheduleDigests(ctx context.Context, _ digestCheck) error {
	return EnqueueDueDigests(ctx, m.Pool, time.Now())
}

// EnqueueDueDigests enqueues the digests of each organisation in which now is the morning. It does so once a day,
// however many instances call it and however often.
func EnqueueDueDigests(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	organisations, err := mailerdb.New(pool).ListTimeZones(ctx)
	if err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	var failures []error
	for _, organisation := range organisations {
		if err := enqueueOrganisationDigests(ctx, pool, organisation, now); err != nil {
			failures = append(failures, fmt.Errorf("enqueue the digests of organisation %s: %w", organisation.ID, err))
		}
	}
	return errors.Join(failures...)
}

func enqueueOrganisationDigests(ctx context.Context, pool *pgxpool.Pool, organisation mailerdb.ListTimeZonesRow, now time.Time) error {
	location, err := time.LoadLocation(organisation.TimeZone)
	if err != nil {
		return err
	}
	localTime := now.In(location)
	if localTime.Hour() < digestStartHour || localTime.Hour() >= digestEndHour {
		return nil
	}
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		queries := mailerdb.New(tx)
		claimedCount, err := queries.ClaimDigestDay(ctx, mailerdb.ClaimDigestDayParams{OrgID: organisation.ID, Day: localTime.Format(time.DateOnly)})
		if err != nil || claimedCount == 0 {
			return err
		}
		userIDs, err := queries.ListDigestUserIDs(ctx, organisation.ID)
		if err != nil {
			return err
		}
		for _, userID := range userIDs {
			if err := outbox.Enqueue(ctx, tx, outbox.DigestMail{OrgID: organisation.ID, UserID: userID}); err != nil {
				return err
			}
		}
		return nil
	})
}
