package api

import (
	"bytes"
	"context"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"weighpoint/server/internal/idempotency"
	"weighpoint/server/internal/identity"
)

// replayIdempotentWrites answers a repeated Idempotency-Key with the first successful response.
func (s *Server) replayIdempotentWrites(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		caller := identity.FromContext(r.Context())
		key, err := uuid.Parse(r.Header.Get("Idempotency-Key"))
		if err != nil || caller.IsGuest() || r.Method == http.MethodGet {
			next.ServeHTTP(w, r)
			return
		}
		request := idempotency.Request{
			UserID:      caller.UserID,
			Key:         key,
			OperationID: getOperation(r).route.Operation.OperationID,
		}

		stored, isReplay, err := s.Idempotency.FindResponse(r.Context(), request)
		switch {
		case err != nil:
			s.writeError(w, r, err)
		case isReplay:
			w.Header().Set("Content-Type", "application/json")
			w.WriteHeader(stored.Status)
			_, _ = w.Write(stored.Body)
		default:
			s.serveAndStore(next, w, r, request)
		}
	})
}

func (s *Server) serveAndStore(next http.Handler, w http.ResponseWriter, r *http.Request, request idempotency.Request) {
	body := bytes.NewBuffer([]byte{})
	recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
	recorder.Tee(body)
	recorder.Discard()
	next.ServeHTTP(recorder, r)

	if recorder.Status() < http.StatusBadRequest {
		// A client that disconnected before the response is the one that will replay.
		ctx := context.WithoutCancel(r.Context())
		response := idempotency.Response{Status: recorder.Status(), Body: body.Bytes()}
		if err := s.Idempotency.SaveResponse(ctx, request, response); err != nil {
			s.Logger.ErrorContext(ctx, "store idempotent response", "error", err)
		}
	}
	w.WriteHeader(recorder.Status())
	_, _ = w.Write(body.Bytes())
}
