package accounts

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

// InviteUser creates an account without a password, and the one-time code that sets it.
func (s *Service) InviteUser(ctx context.Context, actor access.Actor, request api.CreateUserRequest) (api.Invitation, error) {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return api.Invitation{}, err
	}
	var invitation api.Invitation
	err := database.Write(ctx, s.pool, actor.OrgID, func(tx *database.WriteTx) (err error) {
		if invitation.Profile, err = CreateUser(ctx, tx, request, &actor.UserID); err != nil {
			return err
		}
		invitation.OneTimeCode, err = IssueOneTimeCode(ctx, tx, tx.OrgID, invitation.Profile.ID, InvitationLifetime)
		return err
	})
	return invitation, err
}

// CreateUser creates a profile with an e-mail address, or gives one to the person request.PersonID.
func CreateUser(ctx context.Context, tx *database.WriteTx, request api.CreateUserRequest, byUserID *uuid.UUID) (api.UserProfile, error) {
	email := NormaliseEmail(request.Email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return api.UserProfile{}, problem.InvalidValue("email", "must be an e-mail address")
	}

	queries := accountsdb.New(tx)
	var user accountsdb.UserProfile
	var err error
	if request.PersonID == nil {
		user, err = queries.InsertUser(ctx, accountsdb.InsertUserParams{
			OrgID: tx.OrgID, ID: uuid.New(), DisplayName: request.DisplayName, Email: email, Role: request.Role,
			EditedByUserID: byUserID, Revision: tx.Revision,
		})
	} else {
		user, err = queries.ConvertPersonToUser(ctx, accountsdb.ConvertPersonToUserParams{
			OrgID: tx.OrgID, ID: *request.PersonID, DisplayName: request.DisplayName, Email: email, Role: request.Role,
			EditedByUserID: byUserID, Revision: tx.Revision,
		})
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return api.UserProfile{}, problem.UnknownReference("person_id")
	case problem.IsConstraintViolation(err, "user_profiles_email_key"):
		return api.UserProfile{}, problem.Invalid(api.ErrorCodeDuplicateEmail, "email already has an account").With("field", "email")
	case err != nil:
		return api.UserProfile{}, fmt.Errorf("store the user: %w", err)
	}
	return toProfile(user), nil
}

// NormaliseEmail returns the form in which addresses are stored and compared.
func NormaliseEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func toProfile(user accountsdb.UserProfile) api.UserProfile {
	return api.UserProfile{
		ID:              user.ID,
		OrgID:           user.OrgID,
		DisplayName:     user.DisplayName,
		Email:           user.Email,
		StaffNumber:     user.StaffNumber,
		Role:            user.Role,
		Active:          user.Active,
		Language:        user.Language,
		IsDigestEnabled: user.IsDigestEnabled,
		MergedIntoID:    user.MergedIntoID,
		Version:         int(user.Version),
	}
}
