package notification_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

var (
	sessionInfo = notification.SessionInfo{
		ID:         uuid.New(),
		GymName:    "Northside Combat",
		Discipline: "Muay Thai",
		Title:      "Sparring",
		StartsAt:   time.Date(2027, time.January, 12, 18, 0, 0, 0, time.FixedZone("", 60*60)),
	}
	promotion = notification.WaitlistPromotion{Session: sessionInfo}
)

func createNotification(recipient *testserver.User, draft notification.Draft) {
	recipient.T.Helper()
	ctx, server := recipient.T.Context(), recipient.Server
	require.NoError(recipient.T, postgres.RunInTx(ctx, server.Pool, func(tx *postgres.Tx) error {
		return server.App.Services.Notifications.CreateNotifications(ctx, tx, draft, []uuid.UUID{recipient.ID})
	}))
}

func createUserWithDevice(server *testserver.Server) *testserver.User {
	server.T.Helper()
	user := server.CreateUser()
	user.RegisterPushToken()
	return user
}

// insertUnknownNotification stores a due notification of a type that only a newer server defines.
func insertUnknownNotification(recipient *testserver.User) {
	recipient.T.Helper()
	recipient.Server.ExecSQL(`
		INSERT INTO notifications (user_id, type, params, link, created_at, next_attempt_at, retry_until)
		VALUES ($1, 'unknown_type', '{}', '', $2, $2, $2)`, recipient.ID, recipient.Server.Clock.Now())
}
