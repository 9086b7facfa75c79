// Package identity carries the authenticated caller through a request.
package identity

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Caller is the user behind a request. The zero value is a guest.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// ProUntil is nil for a user who never had Pro.
	ProUntil *time.Time
}

// IsGuest reports whether the request has no valid session.
func (c Caller) IsGuest() bool { return c.UserID == uuid.Nil }

// IsPro reports whether the subscription is active at now.
func (c Caller) IsPro(now time.Time) bool { return c.ProUntil != nil && c.ProUntil.After(now) }

type contextKey struct{}

// NewContext returns a copy of ctx that carries caller.
func NewContext(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the caller in ctx, or a guest.
func FromContext(ctx context.Context) Caller {
	caller, _ := ctx.Value(contextKey{}).(Caller)
	return caller
}
