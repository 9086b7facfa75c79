package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
)

// SQLSTATE class 22 covers input that PostgreSQL cannot store, such as a NUL character or an overflow.
const dataExceptionClass = "22"

var statusByCode = map[contract.ProblemCode]int{
	contract.ProblemCodeMalformed:       http.StatusBadRequest,
	contract.ProblemCodeUnauthenticated: http.StatusUnauthorized,
	contract.ProblemCodeProRequired:     http.StatusForbidden,
	contract.ProblemCodeForbidden:       http.StatusForbidden,
	contract.ProblemCodeNotFound:        http.StatusNotFound,
	contract.ProblemCodeConflict:        http.StatusConflict,
	contract.ProblemCodeGone:            http.StatusGone,
	contract.ProblemCodeTooLarge:        http.StatusRequestEntityTooLarge,
	contract.ProblemCodeInvalid:         http.StatusUnprocessableEntity,
	contract.ProblemCodeRateLimited:     http.StatusTooManyRequests,
	contract.ProblemCodeInternal:        http.StatusInternalServerError,
	contract.ProblemCodeUnavailable:     http.StatusServiceUnavailable,
}

// writeError is the only mapping from errors to HTTP.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := classifyError(err)
	status := statusByCode[refusal.Code]
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		s.Logger.ErrorContext(
			r.Context(),
			"request failed",
			"route",
			chi.RouteContext(r.Context()).RoutePattern(),
			"error",
			err,
		)
	}

	body := contract.Problem{
		Status: status,
		Code:   refusal.Code,
		Title:  http.StatusText(status),
		Detail: refusal.Message,
	}
	if len(refusal.Fields) > 0 {
		body.Errors = &refusal.Fields
	}
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}

func classifyError(err error) *problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("That is too large to send. The limit is %d MB.", sizeError.Limit>>20)
		return &problem.Error{Code: contract.ProblemCodeTooLarge, Message: message}
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(pgError.Code, dataExceptionClass) {
		return &problem.Error{
			Code:    contract.ProblemCodeInvalid,
			Message: "A value holds a character or a number that can't be saved.",
		}
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return &problem.Error{Code: contract.ProblemCodeUnavailable, Message: "Weighpoint is unavailable. Try again."}
	}
	return &problem.Error{Code: contract.ProblemCodeInternal, Message: "Something went wrong on our side. Try again."}
}
