package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

func (s *server) DisburseStock(context.Context, api.DisburseStockRequestObject) (api.DisburseStockResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) ReceiveStock(context.Context, api.ReceiveStockRequestObject) (api.ReceiveStockResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) TransferStock(context.Context, api.TransferStockRequestObject) (api.TransferStockResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) ReverseStock(context.Context, api.ReverseStockRequestObject) (api.ReverseStockResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) ApproveStockTake(context.Context, api.ApproveStockTakeRequestObject) (api.ApproveStockTakeResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) RejectStockTake(context.Context, api.RejectStockTakeRequestObject) (api.RejectStockTakeResponseObject, error) {
	return nil, problem.NotImplemented()
}
