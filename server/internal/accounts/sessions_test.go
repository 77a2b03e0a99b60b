package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

func postLogin(org *testsupport.Organisation, email, password string) testsupport.Response {
	return org.Server.NewClient().Post("/auth/login", object{"email": email, "password": password})
}

func postRefresh(org *testsupport.Organisation, refreshToken any) testsupport.Response {
	return org.Server.NewClient().Post("/auth/refresh", object{"refresh_token": refreshToken})
}

func getEmail(client *testsupport.Client) string {
	return *client.Session.Profile.Email
}

func TestLoginReturnsSessionAndProfile(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := postLogin(org, " "+strings.ToUpper(getEmail(org.Officer)), testsupport.Password).RequireStatus(http.StatusOK)

	client := org.Server.NewClient()
	response.Decode(&client.Session)
	assert.Equal(t, client.GetRow("user_profiles", org.Officer.UserID), response.Body["profile"])
}

func TestLoginRefusesWrongPasswordAndUnknownAccountAlike(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, email := range []string{getEmail(org.Officer), "nobody@example.org"} {
		postLogin(org, email, "incorrect").RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func TestFailedLoginsLimitOnlyThatAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for range 10 {
		postLogin(org, getEmail(org.Officer), "incorrect").RequireStatus(http.StatusUnauthorized)
	}

	postLogin(org, getEmail(org.Officer), testsupport.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	postLogin(org, getEmail(org.Controller), testsupport.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for range 20 {
		postLogin(org, getEmail(org.Officer), testsupport.Password).RequireStatus(http.StatusOK)
	}
}

func TestRefreshTokenSurvivesLostResponse(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	postRefresh(org, org.Officer.Session.RefreshToken).RequireStatus(http.StatusOK)

	retry := postRefresh(org, org.Officer.Session.RefreshToken).RequireStatus(http.StatusOK)

	postRefresh(org, retry.Body["refresh_token"]).RequireStatus(http.StatusOK)
}

func TestRefreshTokenEndsWhenSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	successor := postRefresh(org, org.Officer.Session.RefreshToken).Body["refresh_token"]

	postRefresh(org, successor).RequireStatus(http.StatusOK)

	postRefresh(org, org.Officer.Session.RefreshToken).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken)
}

func TestExpiredRefreshTokenIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Server.Execute("UPDATE refresh_tokens SET expires_at = expires_at - interval '90 days 2 hours'")

	postRefresh(org, org.Officer.Session.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogoutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Officer.Post("/auth/logout", object{"refresh_token": org.Officer.Session.RefreshToken}).RequireStatus(http.StatusNoContent)

	org.Officer.Get("/sync").RequireStatus(http.StatusUnauthorized)
	postRefresh(org, org.Officer.Session.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestDeactivationTakesEffectOnNextRequest(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, object{"active": false}))

	org.Officer.Get("/sync").RequireStatus(http.StatusUnauthorized)
	postRefresh(org, org.Officer.Session.RefreshToken).RequireStatus(http.StatusUnauthorized)
	postLogin(org, getEmail(org.Officer), testsupport.Password).RequireStatus(http.StatusUnauthorized)
}

func TestInvalidAccessTokensAreRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(org.Officer.Session.AccessToken, claims)
	require.NoError(t, err)

	for name, testCase := range map[string]struct {
		secret string
		expiry any
	}{
		"expired":        {testsupport.JWTSecret, time.Now().Add(-time.Minute).Unix()},
		"without expiry": {testsupport.JWTSecret, nil},
		"another secret": {"another secret", claims["exp"]},
	} {
		claims["exp"] = testCase.expiry
		org.Officer.Session.AccessToken, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(testCase.secret))
		require.NoError(t, err)

		assert.Equal(t, http.StatusUnauthorized, org.Officer.Get("/sync").Status, name)
	}
}
