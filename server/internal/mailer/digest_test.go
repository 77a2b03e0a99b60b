package mailer_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/mailer"
	"tagstead/server/internal/testsupport"
)

const pastDueAt = "2020-01-15T23:59:59.999Z"

// londonMorning is 07:30 in the fixture's time zone, which is an hour ahead of UTC in July.
var londonMorning = time.Date(2100, time.July, 1, 6, 30, 0, 0, time.UTC)

func (f *fixture) enqueueDigests(now time.Time) {
	assert.NoError(f.t, mailer.EnqueueDueDigests(f.t.Context(), f.Server.Pool, now))
}

func (f *fixture) createOverdueCheckOut(holder *testsupport.Client) {
	f.Officer.MustInsert("movements", object{"asset_id": f.CreateAsset(nil), "kind": "check_out", "to_user_id": holder.UserID, "due_at": pastDueAt})
}

// sendDigests returns the text of each digest by its recipient's address.
func (f *fixture) sendDigests() map[string]string {
	f.enqueueDigests(londonMorning)
	texts := map[string]string{}
	for _, received := range f.runJobs() {
		texts[received.recipients[0]] = received.text
	}
	return texts
}

func TestDigestFollowsRole(t *testing.T) {
	f := newFixture(t)
	f.createOverdueCheckOut(f.Officer)
	f.createOverdueCheckOut(f.Supervisor)
	f.Supervisor.MustInsert("tasks", object{"title": "Fix", "type": "general", "assignee_id": f.Supervisor.UserID, "due_at": pastDueAt})
	f.Controller.MustInsert("stock_items", object{"code": "G-1", "name": "Gloves", "unit": "pair", "reorder_level": 2.5})
	takeID := f.Controller.MustInsert("stock_takes", object{"location_id": f.LocationID})
	f.Controller.MustPush(testsupport.NewUpdate("stock_takes", takeID, 1, object{"status": "submitted"}))

	texts := f.sendDigests()

	assert.Regexp(t, `(?s)2 overdue check-outs.*1 overdue task.*1 approval waiting.*1 item low on stock`, texts[getEmail(f.Supervisor)])
	assert.Contains(t, texts[getEmail(f.Controller)], "On hand: 0 pair. Reorder level: 2.5")
	assert.NotRegexp(t, `overdue|approval`, texts[getEmail(f.Controller)])
	assert.Contains(t, texts[getEmail(f.Officer)], "1 overdue check-out")
	assert.NotRegexp(t, `overdue task|approval|stock`, texts[getEmail(f.Officer)])
}

func TestLongSectionCountsItsRemainder(t *testing.T) {
	f := newFixture(t)
	f.setPreferences(f.Supervisor, object{"language": "fr"})
	for range 12 {
		f.createOverdueCheckOut(f.Supervisor)
	}

	assert.Regexp(t, `(?s)12 prêts en retard.*mercredi 15 janvier 2020.*et 2 autres`, f.sendDigests()[getEmail(f.Supervisor)])
}

func TestEmptyDigestIsNotSent(t *testing.T) {
	assert.Empty(t, newFixture(t).sendDigests())
}

func TestDigestCanBeTurnedOff(t *testing.T) {
	f := newFixture(t)
	f.createOverdueCheckOut(f.Supervisor)
	f.setPreferences(f.Supervisor, object{"is_digest_enabled": false})

	assert.Empty(t, f.sendDigests())
}

func TestDigestWaitsForLocalMorning(t *testing.T) {
	f := newFixture(t)
	f.createOverdueCheckOut(f.Supervisor)

	f.enqueueDigests(londonMorning.Add(-time.Hour))

	assert.Empty(t, f.runJobs())
}

func TestConcurrentInstancesSendOneDigestEachDay(t *testing.T) {
	f := newFixture(t)
	f.createOverdueCheckOut(f.Supervisor)

	for _, now := range []time.Time{londonMorning, londonMorning.Add(time.Hour), londonMorning.AddDate(0, 0, 1)} {
		var instances sync.WaitGroup
		for range 3 {
			instances.Go(func() { f.enqueueDigests(now) })
		}
		instances.Wait()
	}

	require.Len(t, f.runJobs(), 2)
}

func TestRunningMailerSchedulesDigest(t *testing.T) {
	f := newFixture(t)
	f.createOverdueCheckOut(f.Supervisor)
	// It is between 09:00 and 10:00 in this zone. The sign of an Etc zone is the opposite of its offset.
	timeZone := fmt.Sprintf("Etc/GMT%+d", (time.Now().UTC().Hour()+3)%24-12)
	f.Supervisor.MustPush(testsupport.NewUpdate("organisations", f.ID.String(), 1, object{"time_zone": timeZone}))
	f.Server.Execute("DELETE FROM digest_days")

	t.Cleanup(f.startMailer())

	assert.Eventually(t, func() bool { return len(f.inbox.listMails()) == 1 }, time.Minute, 20*time.Millisecond)
}
