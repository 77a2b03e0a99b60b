package accounts

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/database"
)

const (
	// InvitationLifetime is how long the code of an invitation is valid.
	InvitationLifetime = 7 * 24 * time.Hour

	// codeAlphabet has 32 characters and omits 0, 1, I and O, which are easily misread.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 10
)

// IssueOneTimeCode returns a code such as 7KQ2M-XW9RD with which a user can set their password. Earlier codes stay
// valid until they expire or a password is set.
func IssueOneTimeCode(ctx context.Context, db database.Querier, orgID, userID uuid.UUID, lifetime time.Duration) (string, error) {
	characters := make([]byte, codeLength)
	rand.Read(characters)
	for index, randomByte := range characters {
		characters[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	code := fmt.Sprintf("%s-%s", characters[:codeLength/2], characters[codeLength/2:])

	err := accountsdb.New(db).InsertOneTimeCode(ctx, accountsdb.InsertOneTimeCodeParams{
		OrgID: orgID, UserID: userID, CodeHash: hashOneTimeCode(code), ExpiresAt: time.Now().Add(lifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert the one-time code: %w", err)
	}
	return code, nil
}

// hashOneTimeCode ignores letter case, hyphens and white space.
func hashOneTimeCode(code string) []byte {
	groups := strings.Fields(strings.ReplaceAll(code, "-", " "))
	return hashSecret(strings.ToUpper(strings.Join(groups, "")))
}
