package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

func (s *server) PreviewImport(context.Context, api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) ApplyImport(context.Context, api.ApplyImportRequestObject) (api.ApplyImportResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) GetExport(context.Context, api.GetExportRequestObject) (api.GetExportResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) CreateLabels(context.Context, api.CreateLabelsRequestObject) (api.CreateLabelsResponseObject, error) {
	return nil, problem.NotImplemented()
}
