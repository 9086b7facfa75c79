// Package pagination implements keyset paging with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"weighpoint/server/internal/problem"
)

// DefaultPageSize applies to a request without a limit.
const DefaultPageSize = 30

// Page is a request for the rows that follow a sort key of type Key.
type Page[Key any] struct {
	// After is the sort key of the previous page's last row; nil on the first page.
	After *Key
	Size  int
}

// ParsePage reads the cursor and limit parameters.
func ParsePage[Key any](cursor *string, limit *int) (Page[Key], error) {
	page := Page[Key]{Size: DefaultPageSize}
	if limit != nil {
		page.Size = *limit
	}
	if cursor == nil {
		return page, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &page.After) != nil {
		return page, problem.Invalid("cursor", "This list has changed. Reload it from the top.")
	}
	return page, nil
}

// QueryLimit is the SQL LIMIT: one row more than the page, to detect a following page.
func (p Page[Key]) QueryLimit() int32 { return int32(p.Size) + 1 }

// TrimRows cuts rows, read with QueryLimit, to the page and returns the next cursor, which is nil on the last page.
func TrimRows[Row, Key any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= page.Size {
		return rows, nil, nil
	}
	rows = rows[:page.Size]
	encodedKey, err := json.Marshal(getKey(rows[page.Size-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}
