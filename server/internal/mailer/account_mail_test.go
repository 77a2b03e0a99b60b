package mailer_test

import (
	"encoding/base64"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/config"
	"tagstead/server/internal/mailer"
	"tagstead/server/internal/synctable"
)

var codePattern = regexp.MustCompile(`[2-9A-Z]{5}-[2-9A-Z]{5}`)

func (f *fixture) inviteUser(overrides object) (invitation api.Invitation) {
	body := synctable.Merge(object{"display_name": "Léa", "email": "lea@example.org", "role": "officer"}, overrides)
	f.Supervisor.Post("/users", body).RequireStatus(http.StatusCreated).Decode(&invitation)
	return invitation
}

func (f *fixture) requestReset(email string) {
	f.Server.NewClient().Post("/auth/request-password-reset", object{"email": email}).RequireStatus(http.StatusAccepted)
}

func TestInvitationCarriesCodeAndServerAddress(t *testing.T) {
	f := newFixture(t)
	invitation := f.inviteUser(nil)

	received := f.requireOneMail()

	assert.Equal(t, []string{"lea@example.org"}, received.recipients)
	assert.Equal(t, "Join Test Council on Tagstead", received.subject)
	assert.Contains(t, received.text, invitation.OneTimeCode)
	assert.Contains(t, received.html, invitation.OneTimeCode)
	assert.Contains(t, received.text, "https://assets.example.org")
}

func TestInvitationUsesChosenLanguage(t *testing.T) {
	f := newFixture(t)
	f.inviteUser(object{"language": "es"})

	assert.Contains(t, f.requireOneMail().text, "Test Council te ha invitado")
}

func TestReplacedCodeIsNotMailed(t *testing.T) {
	f := newFixture(t)
	userID := f.inviteUser(nil).Profile.ID.String()
	newCode := f.Supervisor.Post("/users/"+userID+"/one-time-code", nil).Body["one_time_code"]

	assert.Contains(t, f.requireOneMail().text, newCode)
}

func TestMailedResetCodeSetsPassword(t *testing.T) {
	f := newFixture(t)
	f.requestReset(getEmail(f.Officer))

	code := codePattern.FindString(f.requireOneMail().text)

	f.Server.NewClient().Post("/auth/set-password", object{"email": getEmail(f.Officer), "one_time_code": code, "password": "a new password"}).
		RequireStatus(http.StatusNoContent)
}

func TestResetOfUnknownAddressSendsNothing(t *testing.T) {
	f := newFixture(t)
	f.requestReset("nobody@example.org")

	assert.Empty(t, f.runJobs())
}

func TestTemporaryRefusalIsRetriedWithoutExposingCode(t *testing.T) {
	f := newFixture(t)
	f.inbox.refusalCodes = []int{451}
	code := f.inviteUser(nil).OneTimeCode

	f.requireOneMail()

	var jobs string
	require.NoError(t, f.Server.Pool.QueryRow(t.Context(), "SELECT json_agg(river_job)::text FROM river_job").Scan(&jobs))
	assert.Contains(t, f.log.String(), "mail job failed")
	assert.NotContains(t, jobs+f.log.String(), code)
	assert.NotContains(t, jobs, base64.StdEncoding.EncodeToString([]byte(code)))
}

func TestPermanentRefusalIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.inbox.refusalCodes = []int{550}
	f.inviteUser(nil)

	assert.Empty(t, f.runJobs())
}

func TestJobsFinishWithoutSMTP(t *testing.T) {
	f := newFixture(t)
	f.Server.Config.SMTP = config.SMTP{}
	f.inviteUser(nil)

	assert.Empty(t, f.runJobs())
}

func TestStartNamesMissingSender(t *testing.T) {
	t.Parallel()

	_, err := mailer.Start(t.Context(), mailer.Dependencies{Config: config.Server{SMTP: config.SMTP{Host: "127.0.0.1"}}})

	assert.ErrorContains(t, err, "SMTP_FROM")
}
