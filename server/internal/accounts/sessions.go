package accounts

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts/accountsdb"
	"tagstead/server/internal/problem"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
)

var errUnauthenticated = problem.New(http.StatusUnauthorized, api.ErrorCodeUnauthenticated,
	"the access token is missing, invalid, expired or revoked")

type accessClaims struct {
	UserID    uuid.UUID `json:"sub"`
	OrgID     uuid.UUID `json:"org_id"`
	SessionID uuid.UUID `json:"sid"`
	jwt.RegisteredClaims
}

// StartSession creates a session for a user whose identity the caller has verified.
func (s *Service) StartSession(ctx context.Context, profile api.UserProfile) (session api.Session, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := accountsdb.New(tx)
		sessionID := uuid.New()
		err := queries.InsertSession(ctx, accountsdb.InsertSessionParams{OrgID: profile.OrgID, ID: sessionID, UserID: profile.ID})
		if err != nil {
			return fmt.Errorf("insert the session: %w", err)
		}
		session, err = s.issueTokens(ctx, queries, profile, sessionID, 1)
		return err
	})
	return session, err
}

// Refresh issues a successor of refreshToken. refreshToken stays valid until one of its successors is used, so a
// lost response signs nobody out.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (session api.Session, err error) {
	tokenHash := hashSecret(refreshToken)
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := accountsdb.New(tx)
		token, err := queries.LockSessionByToken(ctx, tokenHash)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.New(http.StatusUnauthorized, api.ErrorCodeInvalidRefreshToken, "refresh_token is unknown, expired or revoked")
		}
		if err != nil {
			return fmt.Errorf("read the refresh token: %w", err)
		}
		err = queries.DeleteSupersededRefreshTokens(ctx, accountsdb.DeleteSupersededRefreshTokensParams{
			OrgID: token.UserProfile.OrgID, SessionID: token.SessionID, Generation: token.Generation, TokenHash: tokenHash,
		})
		if err != nil {
			return fmt.Errorf("delete superseded refresh tokens: %w", err)
		}
		session, err = s.issueTokens(ctx, queries, toProfile(token.UserProfile), token.SessionID, token.Generation+1)
		return err
	})
	return session, err
}

// Logout revokes the session of refreshToken, including its access tokens. An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	return accountsdb.New(s.pool).DeleteSessionByToken(ctx, hashSecret(refreshToken))
}

// Authenticate returns the actor of accessToken with their current role.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Actor, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return access.Actor{}, errUnauthenticated
	}
	return s.ReloadActor(ctx, access.Actor{OrgID: claims.OrgID, UserID: claims.UserID, SessionID: claims.SessionID})
}

// ReloadActor returns actor with their current role, or a 401 when the session is revoked or the user is inactive.
func (s *Service) ReloadActor(ctx context.Context, actor access.Actor) (access.Actor, error) {
	role, err := accountsdb.New(s.pool).GetSessionRole(ctx, accountsdb.GetSessionRoleParams{OrgID: actor.OrgID, ID: actor.SessionID})
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Actor{}, errUnauthenticated
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("read the session: %w", err)
	}
	actor.Role = role
	return actor, nil
}

func (s *Service) issueTokens(
	ctx context.Context, queries *accountsdb.Queries, profile api.UserProfile, sessionID uuid.UUID, generation int32,
) (api.Session, error) {
	now := time.Now()
	refreshToken := rand.Text()
	err := queries.InsertRefreshToken(ctx, accountsdb.InsertRefreshTokenParams{
		OrgID:      profile.OrgID,
		SessionID:  sessionID,
		TokenHash:  hashSecret(refreshToken),
		Generation: generation,
		ExpiresAt:  now.Add(refreshTokenLifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("insert the refresh token: %w", err)
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		UserID:    profile.ID,
		OrgID:     profile.OrgID,
		SessionID: sessionID,
		RegisteredClaims: jwt.RegisteredClaims{
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
		},
	}).SignedString(s.jwtSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign the access token: %w", err)
	}
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, Profile: profile}, nil
}

// hashSecret hashes a random secret, which needs no salt or key stretching.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
