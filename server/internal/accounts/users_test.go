package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

const invitedEmail = "ada@example.org"

func postInvitation(client *testsupport.Client, email string) testsupport.Response {
	return client.Post("/users", object{"display_name": "Ada", "email": email, "role": "controller"})
}

func inviteUser(org *testsupport.Organisation) (oneTimeCode string) {
	return postInvitation(org.Supervisor, invitedEmail).RequireStatus(http.StatusCreated).Body["one_time_code"].(string)
}

func postPassword(org *testsupport.Organisation, oneTimeCode, password string) testsupport.Response {
	return org.Server.NewClient().Post("/auth/set-password", object{
		"email": invitedEmail, "one_time_code": oneTimeCode, "password": password,
	})
}

func TestInvitedUserSetsPasswordAndSignsIn(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	typedCode := strings.ToLower(strings.ReplaceAll(inviteUser(org), "-", " "))

	postPassword(org, typedCode, "a new password").RequireStatus(http.StatusNoContent)

	assert.Subset(t, postLogin(org, invitedEmail, "a new password").Body["profile"], object{"role": "controller"})
}

func TestInvitedUserCannotSignInWithoutPassword(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	inviteUser(org)

	postLogin(org, invitedEmail, "").RequireStatus(http.StatusUnauthorized)
}

func TestOneTimeCodeWorksOnce(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	code := inviteUser(org)
	postPassword(org, code, "a new password").RequireStatus(http.StatusNoContent)

	postPassword(org, code, "another password").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidOneTimeCode)
}

func TestExpiredOneTimeCodeIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	code := inviteUser(org)

	org.Server.Execute("UPDATE one_time_codes SET expires_at = now() - interval '1 second'")

	postPassword(org, code, "a new password").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidOneTimeCode)
}

func TestInvalidPasswordLeavesCodeUsable(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	code := inviteUser(org)

	for _, password := range []string{"short", strings.Repeat("x", 73)} {
		postPassword(org, code, password).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidPassword)
	}

	postPassword(org, code, "a new password").RequireStatus(http.StatusNoContent)
}

func TestOnlySupervisorInvites(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	postInvitation(org.Controller, invitedEmail).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestInvitationRefusesAddressInUse(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := postInvitation(org.Supervisor, strings.ToUpper(getEmail(org.Officer)))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateEmail)
}

func TestInvitationRefusesMalformedAddress(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, email := range []string{"ada", "Ada <ada@example.org>", "ada@example.org\r\nBcc: bo@example.org"} {
		postInvitation(org.Supervisor, email).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	}
}

func TestInvitationGivesPersonAnAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	personID := org.Officer.MustInsert("user_profiles", object{"display_name": "Ada"})

	org.Supervisor.Post("/users", object{"display_name": "Ada", "email": invitedEmail, "role": "officer", "person_id": personID})

	assert.Equal(t, invitedEmail, org.Officer.GetRow("user_profiles", personID)["email"])
}

func TestInvitationCannotReplaceAnAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Supervisor.Post("/users", object{
		"display_name": "Ada", "email": invitedEmail, "role": "officer", "person_id": org.Officer.UserID,
	})

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
}
