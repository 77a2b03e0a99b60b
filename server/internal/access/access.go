// Package access identifies who is acting and checks roles.
package access

import (
	"slices"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

// Roles is the set of roles that may perform an action.
type Roles []api.Role

// Each set includes the roles above the one that it names.
var (
	Everyone    = Roles{api.RoleOfficer, api.RoleController, api.RoleSupervisor}
	Controllers = Roles{api.RoleController, api.RoleSupervisor}
	Supervisors = Roles{api.RoleSupervisor}
)

// Actor is the signed-in user of a request.
type Actor struct {
	OrgID     uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
}

// IsSupervisor reports whether the actor has the supervisor role.
func (a Actor) IsSupervisor() bool {
	return a.Role == api.RoleSupervisor
}

// RequireRole returns a 403 unless the actor has one of roles.
func (a Actor) RequireRole(roles Roles) error {
	if !slices.Contains(roles, a.Role) {
		return problem.Forbidden("role %s is not one of %v", a.Role, roles)
	}
	return nil
}
