package accounts

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/outbox"
	"tagstead/server/internal/problem"
)

// RequestPasswordReset enqueues a reset mail. Only the job looks email up, so neither the response nor its duration
// reveals whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	email = NormaliseEmail(email)
	if err := s.resetLimiter.recordRequest(email, clientAddress); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return outbox.Enqueue(ctx, tx, outbox.PasswordResetMail{Email: email})
	})
}

// IssueResetCode returns a new code for the active account with email, or ErrNoCode.
func (s *Service) IssueResetCode(ctx context.Context, email string) (OneTimeCode, error) {
	account, err := accountsdb.New(s.pool).GetActiveAccount(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return OneTimeCode{}, ErrNoCode
	}
	if err != nil {
		return OneTimeCode{}, fmt.Errorf("read the account: %w", err)
	}
	return issueOneTimeCode(ctx, s.pool, account.UserProfile.OrgID, account.UserProfile.ID, resetLifetime)
}

// ChangePassword replaces the actor's password, revokes all of their sessions and returns a new one.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, request api.ChangePasswordRequest, clientAddress string) (api.Session, error) {
	account, err := accountsdb.New(s.pool).GetActiveAccountByID(ctx, accountsdb.GetActiveAccountByIDParams{OrgID: actor.OrgID, ID: actor.UserID})
	if err != nil {
		return api.Session{}, fmt.Errorf("read the account: %w", err)
	}
	email := *account.UserProfile.Email
	if err := s.passwordLimiter.checkLimits(email, clientAddress); err != nil {
		return api.Session{}, err
	}
	isCorrect := isPasswordCorrect(account.PasswordHash, request.CurrentPassword)
	if err := s.passwordLimiter.recordOutcome(email, clientAddress, isCorrect); err != nil {
		return api.Session{}, err
	}
	if !isCorrect {
		// A 401 would make the device refresh its token and try again.
		return api.Session{}, problem.InvalidValue("current_password", "is incorrect")
	}
	passwordHash, err := HashPassword(request.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return StorePassword(ctx, tx, actor.OrgID, actor.UserID, passwordHash)
	})
	if err != nil {
		return api.Session{}, err
	}
	return s.StartSession(ctx, toProfile(account.UserProfile))
}
