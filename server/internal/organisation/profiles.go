package organisation

import (
	"context"
	"fmt"
	"strings"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation/organisationdb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func insertPerson(ctx context.Context, tx *database.WriteTx, change changes.Change, _ api.UserProfileInsert) error {
	return translateStaffNumberError(change.InsertRow(ctx, tx, clearBlankStaffNumber(change.Values)))
}

func updateProfile(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.UserProfileUpdate) error {
	if isOwnPreferenceChange(change) {
		change.BaseVersion, change.BaseValues = nil, nil
		return changes.UpdatePayload(ctx, tx, change, payload)
	}
	if err := change.Actor.RequireRole(access.Supervisors); err != nil {
		return err
	}
	change.Values = clearBlankStaffNumber(change.Values)
	if err := changes.UpdatePayload(ctx, tx, change, payload); err != nil {
		return translateStaffNumberError(err)
	}

	supervisorCount, err := organisationdb.New(tx).CountActiveSupervisors(ctx, tx.OrgID)
	if err != nil {
		return fmt.Errorf("count active supervisors: %w", err)
	}
	if supervisorCount == 0 {
		return problem.Invalid(api.ErrorCodeLastSupervisor, "the last active supervisor cannot be demoted or deactivated")
	}
	if payload.Active != nil && !*payload.Active {
		return accounts.RevokeAccess(ctx, tx, tx.OrgID, change.RecordID)
	}
	return nil
}

// isOwnPreferenceChange reports whether the actor edits only their own preferences, which never conflict.
func isOwnPreferenceChange(change changes.Change) bool {
	for field := range change.Values {
		if field != "language" && field != "is_digest_enabled" {
			return false
		}
	}
	return change.RecordID == change.Actor.UserID
}

// clearBlankStaffNumber stores a blank staff_number as null, so that two of them are not duplicates.
func clearBlankStaffNumber(values synctable.Values) synctable.Values {
	if staffNumber, ok := values["staff_number"].(string); ok && strings.TrimSpace(staffNumber) == "" {
		return synctable.Merge(values, synctable.Values{"staff_number": nil})
	}
	return values
}

func translateStaffNumberError(err error) error {
	if problem.IsConstraintViolation(err, "user_profiles_staff_number") {
		return problem.Invalid(api.ErrorCodeDuplicateStaffNumber, "staff_number belongs to another person").
			With("field", "staff_number")
	}
	return err
}
