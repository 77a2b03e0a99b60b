package accounts

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/database"
	"tagstead/server/internal/outbox"
)

const (
	invitationLifetime      = 7 * 24 * time.Hour
	supervisorResetLifetime = 24 * time.Hour
	resetLifetime           = 30 * time.Minute

	// codeAlphabet has 32 characters and omits 0, 1, I and O, which are easily misread.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 10
)

// ErrNoCode means that there is nothing to mail: the account is unknown or inactive, or its code is no longer valid.
var ErrNoCode = errors.New("no valid one-time code")

// OneTimeCode lets a user set their password.
type OneTimeCode struct {
	OrgID  uuid.UUID
	UserID uuid.UUID
	// Text has the form 7KQ2M-XW9RD.
	Text      string
	ExpiresAt time.Time
}

// issueOneTimeCode stores the hash of a new code. Earlier codes stay valid until they expire or a password is set.
func issueOneTimeCode(ctx context.Context, db database.Querier, orgID, userID uuid.UUID, lifetime time.Duration) (OneTimeCode, error) {
	characters := make([]byte, codeLength)
	rand.Read(characters)
	for index, randomByte := range characters {
		characters[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	code := OneTimeCode{
		OrgID:     orgID,
		UserID:    userID,
		Text:      fmt.Sprintf("%s-%s", characters[:codeLength/2], characters[codeLength/2:]),
		ExpiresAt: time.Now().Add(lifetime).UTC().Truncate(time.Millisecond),
	}

	err := accountsdb.New(db).InsertOneTimeCode(ctx, accountsdb.InsertOneTimeCodeParams{
		OrgID: orgID, UserID: userID, CodeHash: hashOneTimeCode(code.Text), ExpiresAt: code.ExpiresAt,
	})
	if err != nil {
		return OneTimeCode{}, fmt.Errorf("insert the one-time code: %w", err)
	}
	return code, nil
}

// DecryptOneTimeCode returns the code of a queued mail, or ErrNoCode once it is used, replaced or expired.
func (s *Service) DecryptOneTimeCode(ctx context.Context, mail outbox.OneTimeCodeMail) (OneTimeCode, error) {
	text, err := s.codeCipher.Open(nil, nil, mail.EncryptedCode, mail.UserID[:])
	if err != nil {
		return OneTimeCode{}, fmt.Errorf("decrypt the one-time code with the current JWT_SECRET: %w", err)
	}
	code := OneTimeCode{OrgID: mail.OrgID, UserID: mail.UserID, Text: string(text)}
	code.ExpiresAt, err = accountsdb.New(s.pool).GetOneTimeCodeExpiry(ctx, accountsdb.GetOneTimeCodeExpiryParams{
		OrgID: code.OrgID, UserID: code.UserID, CodeHash: hashOneTimeCode(code.Text),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return OneTimeCode{}, ErrNoCode
	}
	return code, err
}

// newCodeCipher returns the cipher that keeps codes unreadable in the job queue. Its key is not in the database.
func newCodeCipher(jwtSecret string) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, []byte(jwtSecret), nil, "one-time codes in jobs", 32)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// hashOneTimeCode ignores letter case, hyphens and white space.
func hashOneTimeCode(code string) []byte {
	groups := strings.Fields(strings.ReplaceAll(code, "-", " "))
	return hashSecret(strings.ToUpper(strings.Join(groups, "")))
}
