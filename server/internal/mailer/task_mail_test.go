package mailer_test

import (
	"net/http"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/synctable"
	"tagstead/server/internal/testsupport"
)

func (f *fixture) newTaskInsert(overrides object) testsupport.Change {
	return testsupport.NewInsert("tasks", synctable.Merge(object{"title": "Fix the pump", "type": "general", "assignee_id": f.Officer.UserID}, overrides))
}

func TestAssignmentGivesDueDayInRecipientLanguageAndOrganisationTimeZone(t *testing.T) {
	f := newFixture(t)
	f.setPreferences(f.Officer, object{"language": "fr"})
	f.Supervisor.MustPush(f.newTaskInsert(object{"due_at": "2027-08-01T23:30:00.000Z"}))

	assert.Contains(t, f.requireOneMail().text, "lundi 2 août 2027")
}

func TestRepeatedChangeSendsOneMail(t *testing.T) {
	f := newFixture(t)
	change := f.newTaskInsert(nil)
	f.Supervisor.MustPush(change)
	f.Supervisor.MustPush(change)

	assert.Equal(t, "New task: Fix the pump", f.requireOneMail().subject)
}

func TestRefusedAssignmentSendsNothing(t *testing.T) {
	f := newFixture(t)
	f.Supervisor.Push(f.newTaskInsert(object{"asset_id": uuid.NewString()})).RequireStatus(http.StatusUnprocessableEntity)

	assert.Empty(t, f.runJobs())
}

func TestSelfAssignmentSendsNothing(t *testing.T) {
	f := newFixture(t)
	f.Supervisor.MustPush(f.newTaskInsert(object{"assignee_id": f.Supervisor.UserID}))

	assert.Empty(t, f.runJobs())
}

func TestOnlyCurrentAssigneeIsMailed(t *testing.T) {
	f := newFixture(t)
	change := f.newTaskInsert(nil)
	f.Supervisor.MustPush(change, testsupport.NewUpdate("tasks", change.RecordID, 1, object{"assignee_id": f.Controller.UserID}))

	assert.Equal(t, []string{getEmail(f.Controller)}, f.requireOneMail().recipients)
}

func TestUserTextStaysText(t *testing.T) {
	f := newFixture(t)
	const text = "<b>{{.Name}}</b>\", <other@example.org>\r\nBcc: other@example.org"
	f.Supervisor.MustPush(
		testsupport.NewUpdate("user_profiles", f.Officer.UserID, 1, object{"display_name": text}),
		f.newTaskInsert(object{"title": text, "description": text}),
	)

	received := f.requireOneMail()

	parsed, err := netmail.ReadMessage(strings.NewReader(received.raw))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("Bcc"))
	assert.Equal(t, []string{getEmail(f.Officer)}, received.recipients)
	assert.Contains(t, received.html, "&lt;b&gt;{{.Name}}&lt;/b&gt;")
	assert.NotContains(t, received.html, "<b>")
}
