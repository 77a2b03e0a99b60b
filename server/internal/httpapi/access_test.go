package httpapi_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/testsupport"
)

var accessCases = slices.Concat(changeCases, routeCases)

func (c accessCase) String() string {
	return fmt.Sprintf("%s %s %s", c.operation, c.target, c.body)
}

func listOperations(cases []accessCase) []string {
	operations := map[string]bool{}
	for _, c := range cases {
		operations[c.operation] = true
	}
	return slices.Collect(maps.Keys(operations))
}

func assertSuccess(t *testing.T, c accessCase, response testsupport.Response) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusMultipleChoices, "%s\nresponse: %.300s", c, response.Bytes)
}

func TestAccessTableListsEveryRoute(t *testing.T) {
	t.Parallel()
	var routes []string
	err := chi.Walk(httpapi.NewHandler(httpapi.Dependencies{}).(chi.Routes),
		func(method, pattern string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
			routes = append(routes, method+" "+pattern)
			return nil
		})

	require.NoError(t, err)
	assert.ElementsMatch(t, routes, listOperations(routeCases))
}

func TestAccessTableListsEveryChangeType(t *testing.T) {
	t.Parallel()
	var changeTypes []string
	for _, handler := range httpapi.ListChangeHandlers() {
		changeTypes = append(changeTypes, handler.String())
	}

	assert.ElementsMatch(t, changeTypes, listOperations(changeCases))
}

func getBodySchema(operation string) contract.Schema {
	if method, pattern, isRoute := strings.Cut(operation, " "); isRoute {
		for _, content := range contract.GetOperation(method, pattern).RequestBody.Content {
			return contract.GetSchema(content.Schema.RefName())
		}
		return contract.Schema{}
	}
	table, op, _ := strings.Cut(operation, ".")
	return contract.GetSchema(synctable.MustGet(table).SchemaName() + strings.ToUpper(op[:1]) + op[1:])
}

func TestAccessTableSetsEveryIDField(t *testing.T) {
	t.Parallel()
	bodies := map[string]string{}
	for _, c := range accessCases {
		bodies[c.operation] += c.body
	}

	for operation, body := range bodies {
		for field, property := range getBodySchema(operation).Properties {
			if cmp.Or(property.Items, &property).Format == "uuid" {
				assert.Contains(t, body, `"`+field+`"`, operation)
			}
		}
	}
}

func TestRoleDecidesAccess(t *testing.T) {
	t.Parallel()
	for _, role := range everyone {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			server := testsupport.NewServer(t)
			other := newAccessFixture(t, server, api.RoleSupervisor)
			otherCursor := other.Supervisor.Pull("").Cursor

			for _, c := range accessCases {
				own := newAccessFixture(t, server, role)
				response := sendCase(t, own.caller, c, own.buildValues(other))

				if c.roles == nil || slices.Contains(c.roles, role) {
					assertSuccess(t, c, response)
				} else {
					assert.Equal(t, http.StatusForbidden, response.Status, c)
				}
				assert.NotContains(t, string(response.Bytes), other.marker, c)
			}
			other.assertUnchanged(t, otherCursor)
		})
	}
}

func TestOnlyPublicRoutesWorkWithoutToken(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	own := newAccessFixture(t, server, api.RoleSupervisor)

	for _, c := range accessCases {
		response := sendCase(t, server.NewClient(), c, own.buildValues(own))

		if c.roles == nil {
			assertSuccess(t, c, response)
		} else {
			assert.Equal(t, http.StatusUnauthorized, response.Status, c)
		}
	}
}

func TestDeactivatedUserHasNoAccess(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	own := newAccessFixture(t, server, api.RoleSupervisor)
	// The session and the one-time code stay, so the flag alone must refuse them.
	server.Execute("UPDATE user_profiles SET active = false WHERE id = $1", own.caller.UserID)

	for _, c := range accessCases {
		response := sendCase(t, own.caller, c, own.buildValues(own))

		assert.Equal(t, cmp.Or(c.inactiveStatus, http.StatusUnauthorized), response.Status, c)
	}
}

func TestSupervisorOfAnotherOrganisationHasNoAccess(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	own, other := newAccessFixture(t, server, api.RoleSupervisor), newAccessFixture(t, server, api.RoleSupervisor)
	cursor := own.Supervisor.Pull("").Cursor

	for _, c := range accessCases {
		if len(own.listReferences(c)) == 0 {
			continue
		}
		response := sendCase(t, other.caller, c, own.buildValues(own))

		assert.Equal(t, c.isUnknownIDIgnored, response.Status == http.StatusOK, c)
		assert.NotContains(t, string(response.Bytes), own.marker, c)
	}
	own.assertUnchanged(t, cursor)
}

func TestEachForeignIDIsRefusedLikeUnknownID(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	own, other := newAccessFixture(t, server, api.RoleSupervisor), newAccessFixture(t, server, api.RoleSupervisor)
	otherCursor := other.Supervisor.Pull("").Cursor
	// The ids that the client chooses must differ from the foreign ones.
	ownValues := own.buildValues(newAccessFixture(t, server, api.RoleSupervisor))

	for _, c := range accessCases {
		for _, name := range own.listReferences(c) {
			values := maps.Clone(ownValues)
			values[name] = other.ids[name]
			foreignResponse := sendCase(t, own.caller, c, values)
			values[name] = uuid.NewString()
			unknownResponse := sendCase(t, own.caller, c, values)

			expectedStatuses := []int{http.StatusNotFound, http.StatusConflict, http.StatusUnprocessableEntity}
			if c.isUnknownIDIgnored {
				expectedStatuses = []int{http.StatusOK}
			}
			assert.Contains(t, expectedStatuses, foreignResponse.Status, "$%s in %s", name, c)
			assert.Equal(t, unknownResponse.Body["error_code"], foreignResponse.Body["error_code"], "$%s in %s", name, c)
			assert.NotContains(t, string(foreignResponse.Bytes), other.marker, "$%s in %s", name, c)
		}
	}
	other.assertUnchanged(t, otherCursor)
}
