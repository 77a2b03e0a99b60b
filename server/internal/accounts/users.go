package accounts

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/database"
	"tagstead/server/internal/outbox"
	"tagstead/server/internal/problem"
)

// InviteUser creates an account without a password, and the one-time code that sets it.
func (s *Service) InviteUser(ctx context.Context, actor access.Actor, request api.CreateUserRequest) (api.Invitation, error) {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return api.Invitation{}, err
	}
	var invitation api.Invitation
	err := database.Write(ctx, s.pool, actor.OrgID, func(tx *database.WriteTx) error {
		profile, err := CreateUser(ctx, tx, request, &actor.UserID)
		if err != nil {
			return err
		}
		invitation, err = s.issueInvitation(ctx, tx, profile, invitationLifetime)
		return err
	})
	return invitation, err
}

// ReplaceOneTimeCode revokes the codes of the account userID and issues a new one. Its password stays valid.
func (s *Service) ReplaceOneTimeCode(ctx context.Context, actor access.Actor, userID uuid.UUID) (api.Invitation, error) {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return api.Invitation{}, err
	}
	var invitation api.Invitation
	err := database.Write(ctx, s.pool, actor.OrgID, func(tx *database.WriteTx) error {
		queries := accountsdb.New(tx)
		account, err := queries.GetActiveAccountByID(ctx, accountsdb.GetActiveAccountByIDParams{OrgID: tx.OrgID, ID: userID})
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("user %s is not an active account", userID)
		}
		if err != nil {
			return fmt.Errorf("read the account: %w", err)
		}
		if err := queries.DeleteOneTimeCodes(ctx, accountsdb.DeleteOneTimeCodesParams{OrgID: tx.OrgID, UserID: userID}); err != nil {
			return fmt.Errorf("delete the one-time codes: %w", err)
		}
		lifetime := invitationLifetime
		if account.PasswordHash != nil {
			lifetime = supervisorResetLifetime
		}
		invitation, err = s.issueInvitation(ctx, tx, toProfile(account.UserProfile), lifetime)
		return err
	})
	return invitation, err
}

// issueInvitation issues a code for profile and enqueues its mail.
func (s *Service) issueInvitation(ctx context.Context, tx pgx.Tx, profile api.UserProfile, lifetime time.Duration) (api.Invitation, error) {
	code, err := issueOneTimeCode(ctx, tx, profile.OrgID, profile.ID, lifetime)
	if err != nil {
		return api.Invitation{}, err
	}
	err = outbox.Enqueue(ctx, tx, outbox.OneTimeCodeMail{
		OrgID: profile.OrgID, UserID: profile.ID, EncryptedCode: s.codeCipher.Seal(nil, nil, []byte(code.Text), profile.ID[:]),
	})
	return api.Invitation{Profile: profile, OneTimeCode: code.Text, ExpiresAt: code.ExpiresAt}, err
}

// CreateUser creates a profile with an e-mail address, or gives one to the person request.PersonID.
func CreateUser(ctx context.Context, tx *database.WriteTx, request api.CreateUserRequest, byUserID *uuid.UUID) (api.UserProfile, error) {
	email := NormaliseEmail(request.Email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return api.UserProfile{}, problem.InvalidValue("email", "must be an e-mail address")
	}

	language := api.LanguageEn
	if request.Language != nil {
		language = *request.Language
	}

	queries := accountsdb.New(tx)
	var user accountsdb.UserProfile
	var err error
	if request.PersonID == nil {
		user, err = queries.InsertUser(ctx, accountsdb.InsertUserParams{
			OrgID: tx.OrgID, ID: uuid.New(), DisplayName: request.DisplayName, Email: email, Role: request.Role,
			Language: language, EditedByUserID: byUserID, Revision: tx.Revision,
		})
	} else {
		user, err = queries.ConvertPersonToUser(ctx, accountsdb.ConvertPersonToUserParams{
			OrgID: tx.OrgID, ID: *request.PersonID, DisplayName: request.DisplayName, Email: email, Role: request.Role,
			Language: language, EditedByUserID: byUserID, Revision: tx.Revision,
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
