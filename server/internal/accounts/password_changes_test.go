package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

const replacementPassword = "a replacement password"

func changePassword(client *testsupport.Client, currentPassword string) testsupport.Response {
	return client.Post("/auth/change-password", testsupport.Object{"current_password": currentPassword, "new_password": replacementPassword})
}

func replaceCode(supervisor *testsupport.Client, userID string) testsupport.Response {
	return supervisor.Post("/users/"+userID+"/one-time-code", nil)
}

func TestChangePasswordReplacesEverySession(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	newClient := org.Server.NewClient()

	changePassword(org.Officer, testsupport.Password).RequireStatus(http.StatusOK).Decode(&newClient.Session)

	org.Officer.Get("/sync").RequireStatus(http.StatusUnauthorized)
	newClient.Get("/sync").RequireStatus(http.StatusOK)
}

func TestChangePasswordLimitsGuesses(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for range 10 {
		changePassword(org.Officer, "a guess").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	}

	changePassword(org.Officer, testsupport.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestResetRequestsAreLimitedAlikeForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	client := org.Server.NewClient()

	for _, email := range []string{*org.Officer.Session.Profile.Email, "nobody@example.org"} {
		for range 10 {
			client.Post("/auth/request-password-reset", testsupport.Object{"email": email}).RequireStatus(http.StatusAccepted)
		}
		client.Post("/auth/request-password-reset", testsupport.Object{"email": email}).RequireStatus(http.StatusTooManyRequests)
	}
}

func TestNewCodeRevokesEarlierCode(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	earlierCode := replaceCode(org.Supervisor, org.Officer.UserID).RequireStatus(http.StatusCreated).Body["one_time_code"]

	replaceCode(org.Supervisor, org.Officer.UserID).RequireStatus(http.StatusCreated)

	org.Server.NewClient().Post("/auth/set-password", testsupport.Object{
		"email": org.Officer.Session.Profile.Email, "one_time_code": earlierCode, "password": replacementPassword,
	}).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidOneTimeCode)
}

func TestNewCodeIsRefusedForAnotherOrganisation(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	replaceCode(org.Supervisor, org.Server.CreateOrganisation().Officer.UserID).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCodeResponseSaysThatNoMailIsSentWithoutSMTP(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	assert.Equal(t, false, replaceCode(org.Supervisor, org.Officer.UserID).Body["is_mail_queued"])
}
