package pagination_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/pagination"
)

func getTextKey(text string) pagination.TextKey {
	return pagination.TextKey{Text: text}
}

func TestNextCursorHoldsKeyOfLastItem(t *testing.T) {
	items, cursor, err := pagination.BuildPage(pagination.Request{Limit: 2}, []string{"Ana", `Ben \u0000`, "Cem"}, getTextKey)
	require.NoError(t, err)

	key, err := pagination.DecodeCursor(pagination.NewRequest(cursor, nil), pagination.TextKey{})

	require.NoError(t, err)
	assert.Len(t, items, 2)
	assert.Equal(t, getTextKey(`Ben \u0000`), key)
}

func TestFullLastPageHasNoNextCursor(t *testing.T) {
	_, cursor, err := pagination.BuildPage(pagination.Request{Limit: 2}, []string{"Ana", "Ben"}, getTextKey)

	require.NoError(t, err)
	assert.Nil(t, cursor)
}

func TestDecodeCursorRefusesInvalidCursors(t *testing.T) {
	encodeCursor := func(text string) string { return base64.RawURLEncoding.EncodeToString([]byte(text)) }

	for name, cursor := range map[string]string{
		"not base64":       "***",
		"not JSON":         encodeCursor("text"),
		"another key type": encodeCursor(`{"time":"2027-01-04T09:00:00Z"}`),
		"NUL character":    encodeCursor(`{"text":"\u0000"}`),
	} {
		_, err := pagination.DecodeCursor(pagination.Request{Cursor: cursor}, pagination.TextKey{})

		assert.ErrorIs(t, err, pagination.ErrInvalidCursor, name)
	}
}
