// Package problem defines the errors that a client may see. Their messages are written for anglers.
package problem

import (
	"time"

	"weighpoint/server/internal/contract"
)

// Error is a refusal with a cause that is safe to show.
type Error struct {
	Code       contract.ProblemCode
	Message    string
	Fields     []contract.FieldError
	RetryAfter time.Duration
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// Malformed reports a request that cannot be parsed (400).
func Malformed(message string) error {
	return &Error{Code: contract.ProblemCodeMalformed, Message: message}
}

// Unauthenticated reports a missing or expired session (401).
func Unauthenticated(message string) error {
	return &Error{Code: contract.ProblemCodeUnauthenticated, Message: message}
}

// ProRequired reports a caller without the subscription that the operation needs (403).
func ProRequired(message string) error {
	return &Error{Code: contract.ProblemCodeProRequired, Message: message}
}

// Forbidden reports a record that the caller may see but not change (403).
func Forbidden(message string) error {
	return &Error{Code: contract.ProblemCodeForbidden, Message: message}
}

// NotFound reports a record that is absent or hidden from the caller (404).
func NotFound(message string) error {
	return &Error{Code: contract.ProblemCodeNotFound, Message: message}
}

// Conflict reports a change that the record's state does not allow (409).
func Conflict(message string) error {
	return &Error{Code: contract.ProblemCodeConflict, Message: message}
}

// Gone reports something that has expired or was already used (410).
func Gone(message string) error {
	return &Error{Code: contract.ProblemCodeGone, Message: message}
}

// TooLarge reports a body past its size limit (413).
func TooLarge(message string) error {
	return &Error{Code: contract.ProblemCodeTooLarge, Message: message}
}

// Invalid reports one field, named by its parameter or dotted body path, that breaks a rule (422).
func Invalid(field, message string) error {
	return InvalidFields([]contract.FieldError{{Field: field, Message: message}})
}

// InvalidFields reports one or more fields that break a rule (422).
func InvalidFields(fields []contract.FieldError) error {
	return &Error{Code: contract.ProblemCodeInvalid, Message: fields[0].Message, Fields: fields}
}

// RateLimited reports a caller who must wait for retryAfter (429).
func RateLimited(message string, retryAfter time.Duration) error {
	return &Error{Code: contract.ProblemCodeRateLimited, Message: message, RetryAfter: retryAfter}
}

// Unavailable reports a dependency that failed (503). Join it with the cause, which is then logged.
func Unavailable(message string) error {
	return &Error{Code: contract.ProblemCodeUnavailable, Message: message}
}
