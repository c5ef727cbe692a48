package notification

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

func TestEveryContractTypeHasADefinitionForItsDraft(t *testing.T) {
	t.Parallel()
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	require.NoError(t, err)

	for _, value := range contract.Components.Schemas["NotificationType"].Value.Enum {
		notificationType := api.NotificationType(value.(string))
		require.Contains(t, typeDefinitions, notificationType)
		draft, err := typeDefinitions[notificationType].decodeDraft([]byte(`{}`))
		require.NoError(t, err)
		assert.Equal(t, notificationType, draft.getHeader().Type)
	}
}

func TestEveryTypeHasABodyText(t *testing.T) {
	t.Parallel()
	for notificationType := range typeDefinitions {
		rendered, err := storedDraft{Type: notificationType, Params: []byte(`{"text": "Hello"}`), Language: api.LanguageEn}.renderDraft()

		require.NoError(t, err)
		assert.NotEmpty(t, rendered.Body, notificationType)
		assert.NotContains(t, rendered.Title+rendered.Body, "<no value>", notificationType)
	}
}
