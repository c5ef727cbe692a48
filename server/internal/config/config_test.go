package config_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/config"
)

var requiredEnvironment = []string{
	"DATABASE_URL=postgres://localhost/matspot",
	"AUTH_SECRET=0123456789abcdef0123456789abcdef",
	"UPLOAD_DIRECTORY=uploads",
	"SMTP_HOST=localhost",
	"SMTP_FROM=matspot@example.com",
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{})

	for _, name := range []string{"DATABASE_URL", "AUTH_SECRET", "UPLOAD_DIRECTORY", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	for entry, expectedName := range map[string]string{
		"AUTH_SECRET=short":                    "AUTH_SECRET",
		"BCRYPT_COST=4":                        "BCRYPT_COST",
		"DATABASE_MAX_CONNECTIONS=1":           "DATABASE_MAX_CONNECTIONS",
		"MAX_HOURLY_ATTEMPTS_PER_IP=0":         "MAX_HOURLY_ATTEMPTS_PER_IP",
		"PUSH_RELAY_URL=localhost:8088":        "PUSH_RELAY_URL",
		"PUSH_RELAY_URL=http://localhost:8088": "IOS_BUNDLE_ID",
	} {
		_, err := config.Load(append(slices.Clone(requiredEnvironment), entry))

		assert.ErrorContains(t, err, expectedName)
	}
}

func TestDefaultsRequireTLSForMailAndTrustNoProxy(t *testing.T) {
	settings, err := config.Load(requiredEnvironment)

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Empty(t, settings.TrustedProxies)
}

func TestDefaultIPLimitAdmits300MembersOnOneNetwork(t *testing.T) {
	settings, err := config.Load(requiredEnvironment)

	require.NoError(t, err)
	assert.GreaterOrEqual(t, settings.MaxHourlyAttemptsPerIP, 300)
}
