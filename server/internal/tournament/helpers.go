package tournament

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// wrapError names the failed operation, and returns nil for nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// wrapLookupError is wrapError that reports a missing row as notFound, which is nil where absence is success.
func wrapLookupError(operation string, err, notFound error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return notFound
	}
	return wrapError(operation, err)
}

func isSameID(optional *uuid.UUID, id uuid.UUID) bool {
	return optional != nil && *optional == id
}

func getValueOr[Value any](optional *Value, fallback Value) Value {
	if optional == nil {
		return fallback
	}
	return *optional
}

// mapSlice never returns nil, so that an empty list is encoded as [].
func mapSlice[Input, Output any](items []Input, convert func(Input) Output) []Output {
	converted := make([]Output, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
