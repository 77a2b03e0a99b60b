package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

func (s *server) MergeRecords(context.Context, api.MergeRecordsRequestObject) (api.MergeRecordsResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) RequestPasswordReset(context.Context, api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) ChangePassword(context.Context, api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) CreateOneTimeCode(context.Context, api.CreateOneTimeCodeRequestObject) (api.CreateOneTimeCodeResponseObject, error) {
	return nil, problem.NotImplemented()
}
