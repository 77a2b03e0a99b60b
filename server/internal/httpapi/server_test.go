package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/testsupport"
)

const previewOrigin = "http://localhost:8081"

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	testsupport.NewServer(t).NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestProtectedRoutesNeedToken(t *testing.T) {
	t.Parallel()
	client := testsupport.NewServer(t).NewClient()

	client.Get("/sync").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	for _, path := range []string{"/changes", "/users", "/photos", "/merge", "/stock/disburse", "/auth/change-password"} {
		client.Post(path, nil).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestProblemCarriesRequestID(t *testing.T) {
	t.Parallel()

	response := testsupport.NewServer(t).NewClient().Get("/unknown").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.NotEmpty(t, response.Body["request_id"])
	assert.Equal(t, response.Header.Get("X-Request-Id"), response.Body["request_id"])
}

func TestMalformedJSONIsBadRequest(t *testing.T) {
	t.Parallel()

	response := testsupport.NewServer(t).NewClient().Send(http.MethodPost, "/auth/login", "application/json", []byte("{"))

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestBodyIsValidatedAgainstSchema(t *testing.T) {
	t.Parallel()

	response := testsupport.NewServer(t).NewClient().Post("/auth/login", testsupport.Object{"email": "ada@example.org"})

	assert.Subset(t, response.Body, testsupport.Object{"error_code": "invalid_value", "field": "password"})
}

func TestOversizedBodyNamesLimit(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(org.NewAssetInsert(testsupport.Object{"description": strings.Repeat("x", 5<<20)}))

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
	assert.EqualValues(t, 5<<20, response.Body["limit"])
}

func TestDatabaseOutageIsRetryable(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	name := org.Server.Pool.Config().ConnConfig.Database

	testsupport.ExecuteAsAdmin(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	testsupport.ExecuteAsAdmin(t, "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '"+name+"'")

	// The first request meets a terminated connection, and later ones cannot connect.
	org.Officer.Push(org.NewAssetInsert(nil)).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	org.Officer.Get("/sync").RequireStatus(http.StatusServiceUnavailable)
	org.Officer.Get("/healthz").RequireStatus(http.StatusServiceUnavailable)
	org.Officer.Post("/auth/refresh", testsupport.Object{"refresh_token": org.Officer.Session.RefreshToken}).
		RequireStatus(http.StatusServiceUnavailable)
}

func TestPullIsCompressed(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	header := getResponseHeader(t, http.MethodGet, org.Server.URL+"/sync", http.Header{
		"Authorization": {"Bearer " + org.Officer.Session.AccessToken}, "Accept-Encoding": {"gzip"},
	})

	assert.Equal(t, "gzip", header.Get("Content-Encoding"))
}

func TestPreflightAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Config.CORSOrigins = []string{previewOrigin}
	})
	for origin, expectedOrigin := range map[string]string{previewOrigin: previewOrigin, "https://example.org": ""} {
		header := getResponseHeader(t, http.MethodOptions, server.URL+"/changes", http.Header{
			"Origin": {origin}, "Access-Control-Request-Method": {"POST"}, "Access-Control-Request-Headers": {"authorization"},
		})

		assert.Equal(t, expectedOrigin, header.Get("Access-Control-Allow-Origin"))
	}
}

func getResponseHeader(t *testing.T, method, url string, requestHeader http.Header) http.Header {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, nil)
	require.NoError(t, err)
	request.Header = requestHeader
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.Header
}
