package accounts

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tagstead/server/api"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

const (
	minPasswordLength = 8
	// bcrypt refuses to hash more bytes, and ignores the excess when comparing.
	maxPasswordBytes = 72
)

// HashPassword checks the length of password and hashes it.
func HashPassword(password string) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return nil, problem.Invalid(api.ErrorCodeInvalidPassword, "password must have at least %d characters", minPasswordLength).
			With("field", "password").With("limit", minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return nil, problem.Invalid(api.ErrorCodeInvalidPassword, "password must have at most %d bytes", maxPasswordBytes).
			With("field", "password").With("limit", maxPasswordBytes)
	}
	return bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
}

// StorePassword replaces a user's password and revokes their sessions and one-time codes.
func StorePassword(ctx context.Context, tx database.Querier, orgID, userID uuid.UUID, passwordHash []byte) error {
	err := accountsdb.New(tx).UpsertPassword(ctx, accountsdb.UpsertPasswordParams{
		OrgID: orgID, UserID: userID, PasswordHash: passwordHash,
	})
	if err != nil {
		return fmt.Errorf("store the password: %w", err)
	}
	return RevokeAccess(ctx, tx, orgID, userID)
}

// RevokeAccess deletes a user's sessions and one-time codes.
func RevokeAccess(ctx context.Context, tx database.Querier, orgID, userID uuid.UUID) error {
	queries := accountsdb.New(tx)
	if err := queries.DeleteOneTimeCodes(ctx, accountsdb.DeleteOneTimeCodesParams{OrgID: orgID, UserID: userID}); err != nil {
		return fmt.Errorf("delete one-time codes: %w", err)
	}
	if err := queries.DeleteUserSessions(ctx, accountsdb.DeleteUserSessionsParams{OrgID: orgID, UserID: userID}); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}

func isPasswordCorrect(passwordHash []byte, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		// Hashing takes as long as comparing, so the response time does not reveal which accounts exist.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
		return false
	}
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}
