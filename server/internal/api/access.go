package api

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
	"weighpoint/server/internal/problem"
)

// accessLevel is the value of an operation's x-access.
type accessLevel string

const (
	accessGuest       accessLevel = "guest"
	accessSignedIn    accessLevel = "signedIn"
	accessProOrLapsed accessLevel = "proOrLapsed"
	accessPro         accessLevel = "pro"
)

func parseAccessLevel(value any) (accessLevel, error) {
	switch level := accessLevel(fmt.Sprint(value)); level {
	case accessGuest, accessSignedIn, accessProOrLapsed, accessPro:
		return level, nil
	default:
		return "", fmt.Errorf("x-access is %v; expected guest, signedIn, proOrLapsed or pro", value)
	}
}

// authenticate treats an expired token as a guest, so that the free features outlive a session.
func (s *Server) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		token, hasToken := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
		if !hasToken {
			next.ServeHTTP(w, r)
			return
		}
		caller, err := s.Accounts.Authenticate(r.Context(), token)
		if err != nil && !isUnauthenticated(err) {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(identity.NewContext(r.Context(), caller)))
	})
}

func isUnauthenticated(err error) bool {
	refusal, ok := errors.AsType[*problem.Error](err)
	return ok && refusal.Code == contract.ProblemCodeUnauthenticated
}

func (s *Server) authorize(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := checkAccess(getOperation(r).access, identity.FromContext(r.Context()), s.Clock.Now()); err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func checkAccess(level accessLevel, caller identity.Caller, now time.Time) error {
	switch {
	case level == accessGuest:
		return nil
	case caller.IsGuest():
		return problem.Unauthenticated("Sign in to continue.")
	case level == accessSignedIn:
		return nil
	case caller.ProUntil == nil:
		return problem.ProRequired("This needs Weighpoint Pro.")
	case level == accessPro && !caller.IsPro(now):
		return problem.ProRequired("Your Pro has ended. Renew it to make changes.")
	default:
		return nil
	}
}
