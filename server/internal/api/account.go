package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) RequestSignInLink(
	ctx context.Context,
	request contract.RequestSignInLinkRequestObject,
) (contract.RequestSignInLinkResponseObject, error) {
	err := s.Accounts.RequestSignInLink(ctx, request.Body.Email, getClientIP(ctx))
	return contract.RequestSignInLink204Response{}, err
}

func (s *Server) VerifySignInToken(
	ctx context.Context,
	request contract.VerifySignInTokenRequestObject,
) (contract.VerifySignInTokenResponseObject, error) {
	session, err := s.Accounts.VerifySignInToken(ctx, request.Body.Token)
	return contract.VerifySignInToken200JSONResponse(session), err
}

func (s *Server) VerifySignInCode(
	ctx context.Context,
	request contract.VerifySignInCodeRequestObject,
) (contract.VerifySignInCodeResponseObject, error) {
	session, err := s.Accounts.VerifySignInCode(ctx, request.Body.Email, request.Body.Code)
	return contract.VerifySignInCode200JSONResponse(session), err
}

func (s *Server) DeleteSession(
	ctx context.Context,
	_ contract.DeleteSessionRequestObject,
) (contract.DeleteSessionResponseObject, error) {
	err := s.Accounts.DeleteSession(ctx, identity.FromContext(ctx))
	return contract.DeleteSession204Response{}, err
}

func (s *Server) GetCurrentUser(
	ctx context.Context,
	_ contract.GetCurrentUserRequestObject,
) (contract.GetCurrentUserResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, identity.FromContext(ctx).UserID)
	return contract.GetCurrentUser200JSONResponse(user), err
}

func (s *Server) UpdateCurrentUser(
	ctx context.Context,
	request contract.UpdateCurrentUserRequestObject,
) (contract.UpdateCurrentUserResponseObject, error) {
	user, err := s.Accounts.UpdateUser(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.UpdateCurrentUser200JSONResponse(user), err
}

func (s *Server) SetAvatar(
	ctx context.Context,
	request contract.SetAvatarRequestObject,
) (contract.SetAvatarResponseObject, error) {
	user, err := s.Accounts.SetAvatar(ctx, identity.FromContext(ctx).UserID, request.Body.MediaID)
	return contract.SetAvatar200JSONResponse(user), err
}

func (s *Server) DeleteCurrentUser(
	ctx context.Context,
	_ contract.DeleteCurrentUserRequestObject,
) (contract.DeleteCurrentUserResponseObject, error) {
	err := s.Accounts.DeleteUser(ctx, identity.FromContext(ctx).UserID)
	return contract.DeleteCurrentUser204Response{}, err
}
