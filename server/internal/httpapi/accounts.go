package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"tagstead/server/api"
)

func (s *server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	session, err := s.Accounts.Login(ctx, *request.Body, getClientAddress(ctx))
	return api.Login200JSONResponse(session), err
}

func (s *server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := s.Accounts.Refresh(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (s *server) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Accounts.Logout(ctx, request.Body.RefreshToken)
}

func (s *server) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	return api.SetPassword204Response{}, s.Accounts.SetPassword(ctx, *request.Body, getClientAddress(ctx))
}

func (s *server) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	invitation, err := s.Accounts.InviteUser(ctx, getActor(ctx), *request.Body)
	invitation.IsMailQueued = s.Config.SMTP.IsEnabled()
	return api.CreateUser201JSONResponse(invitation), err
}

func (s *server) CreateOneTimeCode(ctx context.Context, request api.CreateOneTimeCodeRequestObject) (api.CreateOneTimeCodeResponseObject, error) {
	invitation, err := s.Accounts.ReplaceOneTimeCode(ctx, getActor(ctx), request.ID)
	invitation.IsMailQueued = s.Config.SMTP.IsEnabled()
	return api.CreateOneTimeCode201JSONResponse(invitation), err
}

func (s *server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset202Response{}, s.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (s *server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	session, err := s.Accounts.ChangePassword(ctx, getActor(ctx), *request.Body, getClientAddress(ctx))
	return api.ChangePassword200JSONResponse(session), err
}

// getClientAddress returns the rate limit key of the client: its IPv4 address or its IPv6 /64 prefix.
func getClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}
