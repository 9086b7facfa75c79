package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) SubmitReceipt(
	ctx context.Context,
	request contract.SubmitReceiptRequestObject,
) (contract.SubmitReceiptResponseObject, error) {
	userID := identity.FromContext(ctx).UserID
	if err := s.Billing.SubmitReceipt(ctx, userID, *request.Body); err != nil {
		return nil, err
	}
	user, err := s.Accounts.GetUser(ctx, userID)
	return contract.SubmitReceipt200JSONResponse(user), err
}

func (s *Server) ReceiveAppStoreNotification(
	ctx context.Context,
	request contract.ReceiveAppStoreNotificationRequestObject,
) (contract.ReceiveAppStoreNotificationResponseObject, error) {
	err := s.Billing.ApplyAppStoreNotification(ctx, request.Body.SignedPayload)
	return contract.ReceiveAppStoreNotification204Response{}, err
}
