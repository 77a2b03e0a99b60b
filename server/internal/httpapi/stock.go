package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/stock"
)

func (s *server) DisburseStock(ctx context.Context, request api.DisburseStockRequestObject) (api.DisburseStockResponseObject, error) {
	result, err := stock.Disburse(ctx, s.Pool, getActor(ctx), *request.Body)
	return api.DisburseStock200JSONResponse(result), err
}

func (s *server) ReceiveStock(ctx context.Context, request api.ReceiveStockRequestObject) (api.ReceiveStockResponseObject, error) {
	result, err := stock.Receive(ctx, s.Pool, getActor(ctx), *request.Body)
	return api.ReceiveStock200JSONResponse(result), err
}

func (s *server) TransferStock(ctx context.Context, request api.TransferStockRequestObject) (api.TransferStockResponseObject, error) {
	result, err := stock.Transfer(ctx, s.Pool, getActor(ctx), *request.Body)
	return api.TransferStock200JSONResponse(result), err
}

func (s *server) ReverseStock(ctx context.Context, request api.ReverseStockRequestObject) (api.ReverseStockResponseObject, error) {
	result, err := stock.Reverse(ctx, s.Pool, getActor(ctx), *request.Body)
	return api.ReverseStock200JSONResponse(result), err
}

func (s *server) ApproveStockTake(ctx context.Context, request api.ApproveStockTakeRequestObject) (api.ApproveStockTakeResponseObject, error) {
	take, err := stock.ApproveTake(ctx, s.Pool, getActor(ctx), request.ID)
	return api.ApproveStockTake200JSONResponse(take), err
}

func (s *server) RejectStockTake(ctx context.Context, request api.RejectStockTakeRequestObject) (api.RejectStockTakeResponseObject, error) {
	take, err := stock.RejectTake(ctx, s.Pool, getActor(ctx), request.ID, request.Body.Reason)
	return api.RejectStockTake200JSONResponse(take), err
}
