// Package pagination implements keyset pagination with opaque cursors.
//
// A cursor encodes the sort key of a page's last item. The key type is a
// struct with exported fields, such as TimeKey.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

const defaultLimit = 50

// ErrInvalidCursor means that the cursor parameter is not a next_cursor of the same list.
var ErrInvalidCursor = apperror.NewFieldError("cursor", api.FieldErrorCodeInvalid, "must be a next_cursor of this list")

// TimeKey is the sort key of a list ordered by a timestamp and an id.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// MaxTimeKey sorts after every row. It is the first page key of a list in descending order.
var MaxTimeKey = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// TextKey is the sort key of a list ordered by a text and an id.
type TextKey struct {
	Text string    `json:"text"`
	ID   uuid.UUID `json:"id"`
}

// Request identifies one page.
type Request struct {
	Cursor string
	Limit  int
}

// NewRequest builds a Request from the optional cursor and limit query parameters.
func NewRequest(cursor *string, limit *int) Request {
	request := Request{Limit: defaultLimit}
	if cursor != nil {
		request.Cursor = *cursor
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// QueryLimit is the SQL LIMIT for the page. The extra row shows whether another page follows.
func (r Request) QueryLimit() int {
	return r.Limit + 1
}

// DecodeCursor returns the key that the page starts after, or firstPageKey when request has no cursor.
func DecodeCursor[Key any](request Request, firstPageKey Key) (Key, error) {
	if request.Cursor == "" {
		return firstPageKey, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	if err != nil || containsEscapedNUL(encodedKey) {
		return key, ErrInvalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(encodedKey))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&key); err != nil {
		return key, ErrInvalidCursor
	}
	return key, nil
}

// BuildPage returns the page's items and its next_cursor, given the rows of a query with QueryLimit.
func BuildPage[Item, Key any](request Request, rows []Item, getKey func(Item) Key) ([]Item, *string, error) {
	if len(rows) <= request.Limit {
		return rows, nil, nil
	}
	items := rows[:request.Limit]
	encodedKey, err := json.Marshal(getKey(items[len(items)-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return items, new(base64.RawURLEncoding.EncodeToString(encodedKey)), nil
}

// containsEscapedNUL reports whether a string in encodedJSON contains U+0000, which PostgreSQL rejects.
func containsEscapedNUL(encodedJSON []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(encodedJSON, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
