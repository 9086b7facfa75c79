package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

// No shared cache may keep a photo, because its owner can make it private or delete it.
const photoCacheControl = "private, max-age=86400"

func (s *Server) UploadMedia(
	ctx context.Context,
	request contract.UploadMediaRequestObject,
) (contract.UploadMediaResponseObject, error) {
	photo, err := s.Media.UploadPhoto(ctx, identity.FromContext(ctx).UserID, request.Params.ID, request.Body)
	return contract.UploadMedia200JSONResponse(photo), err
}

func (s *Server) GetMedia(
	ctx context.Context,
	request contract.GetMediaRequestObject,
) (contract.GetMediaResponseObject, error) {
	size := contract.MediaSizeFull
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	reader, err := s.Media.OpenPhoto(ctx, identity.FromContext(ctx).UserID, request.ID, size)
	if err != nil {
		return nil, err
	}
	// The generated response closes the reader.
	return contract.GetMedia200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       contract.GetMedia200ResponseHeaders{CacheControl: photoCacheControl},
	}, nil
}
