package database

import "strings"

// UnreachableError reports a failed first connection in one line that names the setting to correct.
type UnreachableError struct {
	Cause error
}

func (e *UnreachableError) Error() string {
	// pgx puts each address that it tried on a line of its own.
	cause := strings.Join(strings.Fields(e.Cause.Error()), " ")
	return "cannot reach PostgreSQL: start it, or set DATABASE_URL, such as " +
		"postgres://user:password@localhost:5432/weighpoint (" + cause + ")"
}

func (e *UnreachableError) Unwrap() error { return e.Cause }
