package organisation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

// createLocationChain returns nested locations, outermost first.
func createLocationChain(org *testsupport.Organisation, depth int) []string {
	ids := make([]string, depth)
	var parentID any
	for index := range ids {
		ids[index] = org.Officer.MustInsert("locations", object{"name": "Level", "kind": "room", "parent_id": parentID})
		parentID = ids[index]
	}
	return ids
}

func TestLocationCannotMoveIntoItsSubtree(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	chain := createLocationChain(org, 3)

	for _, parentID := range chain {
		response := org.Supervisor.Push(testsupport.NewUpdate("locations", chain[0], 1, object{"parent_id": parentID}))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLocationCycle)
	}
}

func TestEleventhLocationLevelIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	parentID := createLocationChain(org, 10)[9]

	response := org.Officer.Push(testsupport.NewInsert("locations", object{"name": "Shelf", "kind": "room", "parent_id": parentID}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLocationTooDeep)
}

func TestMovedSubtreeCountsTowardDepth(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	upper, lower := createLocationChain(org, 6), createLocationChain(org, 5)

	response := org.Supervisor.Push(testsupport.NewUpdate("locations", lower[0], 1, object{"parent_id": upper[5]}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLocationTooDeep)
}

func TestControllerCannotAdminister(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, change := range []testsupport.Change{
		testsupport.NewUpdate("organisations", org.ID.String(), 1, object{"name": "Renamed"}),
		testsupport.NewUpdate("locations", org.LocationID, 1, object{"name": "Renamed"}),
		testsupport.NewInsert("form_templates", object{"name": "IT", "fields": []any{}}),
		testsupport.NewInsert("cost_centres", object{"name": "Parks"}),
		testsupport.NewUpdate("user_profiles", org.Controller.UserID, 1, object{"role": "supervisor", "language": "fr"}),
		testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, object{"language": "fr"}),
	} {
		org.Controller.Push(change).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestOfficerAddsPersonWithoutAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	personID := org.Officer.MustInsert("user_profiles", object{"display_name": "Ada", "staff_number": ""})

	assert.Subset(t, org.Officer.GetRow("user_profiles", personID), object{"email": nil, "staff_number": nil, "active": true})
}

func TestDuplicateStaffNumberIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Officer.MustInsert("user_profiles", object{"display_name": "Ada", "staff_number": "0042"})

	response := org.Officer.Push(testsupport.NewInsert("user_profiles", object{"display_name": "Bo", "staff_number": "0042"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateStaffNumber)
}

func TestOwnPreferencesNeverConflict(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, object{"display_name": "Ada"}))

	org.Officer.MustPush(testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, object{"language": "fr"}))

	assert.Subset(t, org.Officer.GetRow("user_profiles", org.Officer.UserID), object{"display_name": "Ada", "language": "fr"})
}

func TestLastSupervisorIsKept(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, payload := range []object{{"role": "officer"}, {"active": false}} {
		response := org.Supervisor.Push(testsupport.NewUpdate("user_profiles", org.Supervisor.UserID, 1, payload))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLastSupervisor)
	}
}

func TestOneOfTwoSupervisorsCanBeDemoted(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	second := org.CreateUser(api.RoleSupervisor)

	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", second.UserID, 1, object{"role": "officer"}))

	second.Push(testsupport.NewInsert("cost_centres", object{"name": "Parks"})).RequireStatus(http.StatusForbidden)
}

func TestSupervisorChangesTimeZone(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustPush(testsupport.NewUpdate("organisations", org.ID.String(), 1, object{"time_zone": "Africa/Accra"}))

	assert.Equal(t, "Africa/Accra", org.Officer.GetRow("organisations", org.ID.String())["time_zone"])
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Supervisor.Push(testsupport.NewUpdate("organisations", org.ID.String(), 1, object{"time_zone": "Mars/Olympus"}))

	assert.Subset(t, response.Body, object{"error_code": "invalid_value", "field": "time_zone"})
}

func TestTemplateRefusesRepeatedKey(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	field := object{"key": "ram", "label": "RAM", "type": "number", "required": false, "options": []any{}}

	response := org.Supervisor.Push(testsupport.NewInsert("form_templates", object{"name": "IT", "fields": []any{field, field}}))

	assert.Subset(t, response.Body, object{"error_code": "invalid_value", "field": "fields.1.key"})
}
