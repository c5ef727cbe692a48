package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/notification"
	"matspot/server/test/fakes"
	"matspot/server/test/testserver"
)

func TestPromotionIsPushedWithGymAndDayAsTitle(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	token := user.RegisterPushToken()

	createNotification(user, promotion)

	assert.Equal(t, []fakes.Push{{
		UserID: user.ID,
		Tokens: []string{token},
		Title:  "Northside Combat · Tue 12 Jan",
		Body:   "A spot opened in Muay Thai 18:00 — you're booked",
		Link:   "matspot://sessions/" + sessionInfo.ID.String(),
	}}, user.ListPushes())
	assert.Empty(t, user.ListEmails())
}

func TestUserWithoutDeviceIsEmailedInOwnLanguage(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUserWithOptions(testserver.UserOptions{Language: api.LanguagePtBR})

	createNotification(user, promotion)

	emails := user.ListEmails()
	require.Len(t, emails, 1)
	assert.Equal(t, "Northside Combat · ter., 12 de jan.", emails[0].Subject)
	assert.Contains(t, emails[0].Text, "Abriu uma vaga em Muay Thai às 18:00")
}

func TestUnverifiedAddressIsNeverEmailed(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUserWithOptions(testserver.UserOptions{IsUnverified: true})

	createNotification(user, promotion)

	assert.Empty(t, user.ListEmails())
}

func TestSessionChangeIsEmailedOnlyForANewTime(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	createNotification(user, notification.SessionChanged{Session: sessionInfo, NewRoom: new("Ring room")})
	createNotification(user, notification.SessionChanged{Session: sessionInfo, PreviousStartsAt: new(sessionInfo.StartsAt.Add(time.Hour))})

	emails := user.ListEmails()
	require.Len(t, emails, 1)
	assert.Contains(t, emails[0].Text, "It moved from")
}

func TestMutedCategoryReachesOnlyTheInbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, user := range []*testserver.User{createUserWithDevice(server), server.CreateUser()} {
		user.UpdateAccount(api.UpdateAccountRequest{MutedNotificationCategories: &[]api.NotificationCategory{api.NotificationCategoryWaitlist}})
		createNotification(user, promotion)

		assert.Empty(t, user.ListPushes())
		assert.Empty(t, user.ListEmails())
		assert.Len(t, user.ListNotifications(), 1)
	}
}

func TestMutingOneCategoryKeepsTheOthers(t *testing.T) {
	t.Parallel()
	user := createUserWithDevice(testserver.New(t))
	user.UpdateAccount(api.UpdateAccountRequest{MutedNotificationCategories: &[]api.NotificationCategory{api.NotificationCategoryEvents}})

	createNotification(user, promotion)

	assert.Len(t, user.ListPushes(), 1)
}

func TestDeliveryIsAttemptedOnceAfterTheSessionHasStarted(t *testing.T) {
	t.Parallel()
	user := createUserWithDevice(testserver.New(t))
	user.Server.Clock.SetTime(sessionInfo.StartsAt.Add(time.Minute))

	createNotification(user, notification.SessionCancelled{Session: sessionInfo})

	assert.Len(t, user.ListPushes(), 1)
}
