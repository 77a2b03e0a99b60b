// Package accounts manages passwords, sessions, invitations and one-time codes.
package accounts

import (
	"context"
	"crypto/cipher"
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/api"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/problem"
)

// Service signs users in and authenticates their requests.
type Service struct {
	pool       *pgxpool.Pool
	jwtSecret  []byte
	codeCipher cipher.AEAD
	// The limiters are separate so that failed sign-ins do not block the password reset that follows them.
	passwordLimiter *failureLimiter
	codeLimiter     *failureLimiter
	resetLimiter    *requestLimiter
}

// NewService returns a Service that signs access tokens with jwtSecret.
func NewService(pool *pgxpool.Pool, jwtSecret string) (*Service, error) {
	codeCipher, err := newCodeCipher(jwtSecret)
	if err != nil {
		return nil, fmt.Errorf("derive the one-time code key: %w", err)
	}
	return &Service{
		pool:            pool,
		jwtSecret:       []byte(jwtSecret),
		passwordLimiter: newFailureLimiter(),
		codeLimiter:     newFailureLimiter(),
		resetLimiter:    newRequestLimiter(),
		codeCipher:      codeCipher,
	}, nil
}

// Login starts a session. An unknown, inactive or invited account is refused like a wrong password.
func (s *Service) Login(ctx context.Context, request api.LoginRequest, clientAddress string) (api.Session, error) {
	email := NormaliseEmail(request.Email)
	if err := s.passwordLimiter.checkLimits(email, clientAddress); err != nil {
		return api.Session{}, err
	}
	account, err := accountsdb.New(s.pool).GetActiveAccount(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("read the account: %w", err)
	}
	isCorrect := isPasswordCorrect(account.PasswordHash, request.Password)
	if err := s.passwordLimiter.recordOutcome(email, clientAddress, isCorrect); err != nil {
		return api.Session{}, err
	}
	if !isCorrect {
		return api.Session{}, problem.New(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials, "Incorrect e-mail or password")
	}
	return s.StartSession(ctx, toProfile(account.UserProfile))
}

// SetPassword sets the password of the account that request.OneTimeCode was issued for.
func (s *Service) SetPassword(ctx context.Context, request api.SetPasswordRequest, clientAddress string) error {
	email := NormaliseEmail(request.Email)
	if err := s.codeLimiter.checkLimits(email, clientAddress); err != nil {
		return err
	}
	passwordHash, err := HashPassword(request.Password)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		user, err := accountsdb.New(tx).ConsumeOneTimeCode(ctx, accountsdb.ConsumeOneTimeCodeParams{
			Email: email, CodeHash: hashOneTimeCode(request.OneTimeCode),
		})
		isIncorrect := errors.Is(err, pgx.ErrNoRows)
		if err := s.codeLimiter.recordOutcome(email, clientAddress, !isIncorrect); err != nil {
			return err
		}
		if isIncorrect {
			return problem.Invalid(api.ErrorCodeInvalidOneTimeCode, "one_time_code is incorrect, used or expired").
				With("field", "one_time_code")
		}
		if err != nil {
			return fmt.Errorf("consume the one-time code: %w", err)
		}
		return StorePassword(ctx, tx, user.OrgID, user.UserID, passwordHash)
	})
}
