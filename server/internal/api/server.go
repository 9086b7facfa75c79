// Package api serves the operations of openapi.yaml. A handler decodes, calls one service method and responds.
package api

import (
	"errors"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/account"
	"weighpoint/server/internal/billing"
	"weighpoint/server/internal/conditions"
	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/idempotency"
	"weighpoint/server/internal/logbook"
	"weighpoint/server/internal/maplayer"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/social"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/internal/water"
)

const gzipLevel = 4

// Services holds one service per feature.
type Services struct {
	Accounts    *account.Service
	Billing     *billing.Service
	Conditions  *conditions.Service
	Idempotency *idempotency.Store
	Logbook     *logbook.Service
	MapLayers   *maplayer.Service
	Media       *media.Service
	Social      *social.Service
	Tournaments *tournament.Service
	Waters      *water.Service
}

// Server implements contract.StrictServerInterface.
type Server struct {
	Services
	Pool   *pgxpool.Pool
	Clock  clockwork.Clock
	Logger *slog.Logger
}

// MountRoutes adds every operation to router, behind the checks that the contract declares for it.
func (s *Server) MountRoutes(router chi.Router) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	handler := contract.NewStrictHandlerWithOptions(s, nil, contract.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	contract.HandlerWithOptions(handler, contract.ChiServerOptions{
		// A replay precedes authorize so that an acknowledged write still succeeds after Pro lapses.
		BaseRouter: router.With(
			middleware.Compress(gzipLevel),
			operations.attachOperation,
			s.authenticate,
			s.replayIdempotentWrites,
			s.authorize,
			s.validateRequest,
		),
		ErrorHandlerFunc: s.writeDecodeError,
	})
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, problem.NotFound("There is nothing at this address."))
	})
	return nil
}

func (s *Server) writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	if parameterError, ok := errors.AsType[*contract.InvalidParamFormatError](err); ok {
		s.writeError(w, r, problem.Invalid(parameterError.ParamName, invalidValueMessage))
		return
	}
	s.writeError(w, r, problem.Malformed("The request could not be read: "+err.Error()))
}
