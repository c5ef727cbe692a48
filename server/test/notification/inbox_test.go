package notification_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/internal/notification"
	"matspot/server/internal/realtime"
	"matspot/server/test/testserver"
)

func TestInboxIsPaginatedNewestFirst(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	for _, gymName := range []string{"First", "Second", "Third"} {
		createNotification(user, notification.GymClosed{Gym: notification.GymInfo{Name: gymName}})
	}

	firstPage := user.GetInbox(api.ListNotificationsParams{Limit: new(2)})
	lastPage := user.GetInbox(api.ListNotificationsParams{Cursor: firstPage.NextCursor})

	var titles []string
	for _, item := range slices.Concat(firstPage.Items, lastPage.Items) {
		titles = append(titles, item.Title)
	}
	assert.Equal(t, []string{"Third", "Second", "First"}, titles)
	assert.Equal(t, 3, firstPage.UnreadCount)
}

func TestInboxIsRenderedInTheCurrentLanguage(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	createNotification(user, notification.SessionCancelled{Session: sessionInfo, Reason: "Neue Matten", OtherSessionCount: 2})

	user.UpdateAccount(api.UpdateAccountRequest{Language: new(api.LanguageDe)})

	item := user.ListNotifications()[0]
	assert.Equal(t, "Northside Combat · Di., 12. Jan.", item.Title)
	assert.Equal(t, "Muay Thai (Sparring) um 18:00 fällt aus. Auch 2 weitere deiner Kurse fallen aus. Grund: Neue Matten", item.Body)
}

func TestSessionChangeNamesEachChangedField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user, instructor := server.CreateUser(), server.CreateUser()

	createNotification(user, notification.SessionChanged{
		Session:          sessionInfo,
		PreviousStartsAt: new(sessionInfo.StartsAt.Add(-time.Hour)),
		NewRoom:          new("Ring room"),
		NewInstructor:    &notification.InstructorInfo{ID: instructor.ID, Name: "Nina Berg"},
	})

	assert.Equal(t,
		"Muay Thai (Sparring) 18:00 has changed. It moved from Tue 12 Jan, 17:00. New room: Ring room. Nina Berg is teaching.",
		user.ListNotifications()[0].Body)
}

func TestMarkReadWithIDsLeavesOtherNotificationsUnread(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	createNotification(user, promotion)
	createNotification(user, promotion)

	user.MarkNotificationsRead(api.MarkNotificationsReadRequest{Ids: &[]uuid.UUID{user.ListNotifications()[0].ID}})

	inbox := user.GetInbox(api.ListNotificationsParams{})
	assert.True(t, inbox.Items[0].IsRead)
	assert.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkReadWithEmptyIDsMarksNothing(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	createNotification(user, promotion)

	user.MarkNotificationsRead(api.MarkNotificationsReadRequest{Ids: &[]uuid.UUID{}})

	assert.False(t, user.ListNotifications()[0].IsRead)
}

func TestMarkReadWithoutIDsMarksTheWholeInbox(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	createNotification(user, promotion)
	createNotification(user, promotion)

	user.MarkNotificationsRead(api.MarkNotificationsReadRequest{})

	assert.Equal(t, 0, user.GetInbox(api.ListNotificationsParams{}).UnreadCount)
}

func TestUserCannotAccessAnotherInbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient, otherUser := server.CreateUser(), server.CreateUser()
	createNotification(recipient, promotion)

	otherUser.MarkNotificationsRead(api.MarkNotificationsReadRequest{Ids: &[]uuid.UUID{recipient.ListNotifications()[0].ID}})

	assert.False(t, recipient.ListNotifications()[0].IsRead)
	assert.Empty(t, otherUser.ListNotifications())
}

func TestNewNotificationIsPublishedToItsRecipient(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	socket := user.OpenSocket()

	createNotification(user, promotion)

	assert.Equal(t, realtime.NewNotificationCreatedMessage(), socket.WaitForMessage(api.RealtimeMessageTypeNotificationCreated))
}

func TestInboxOmitsAnUnknownType(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	insertUnknownNotification(user)
	createNotification(user, notification.GymClosed{})

	inbox := user.GetInbox(api.ListNotificationsParams{})

	assert.Len(t, inbox.Items, 1)
	assert.Equal(t, 1, inbox.UnreadCount)
}
