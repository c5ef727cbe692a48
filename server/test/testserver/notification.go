package testserver

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/mail"
	"matspot/server/test/fakes"
)

// RegisterPushToken registers a new iOS device token and returns it.
func (u *User) RegisterPushToken() string {
	u.T.Helper()
	token := uuid.NewString()
	u.RegisterDevice(api.PushTokenRequest{Token: token, Platform: api.PushPlatformIos})
	return token
}

// RegisterDevice registers the device token in request.
func (u *User) RegisterDevice(request api.PushTokenRequest) {
	u.T.Helper()
	u.ReadResponse(u.Client.RegisterPushToken(u.T.Context(), request)).RequireSuccess()
}

// GetInbox returns one page of the user's inbox.
func (u *User) GetInbox(params api.ListNotificationsParams) api.NotificationPage {
	u.T.Helper()
	return Decode[api.NotificationPage](u.ReadResponse(u.Client.ListNotifications(u.T.Context(), &params)))
}

// ListNotifications returns the user's newest 200 notifications, limited to types when any is given.
func (u *User) ListNotifications(types ...api.NotificationType) []api.Notification {
	u.T.Helper()
	return slices.DeleteFunc(u.GetInbox(api.ListNotificationsParams{Limit: new(200)}).Items, func(item api.Notification) bool {
		return len(types) > 0 && !slices.Contains(types, item.Type)
	})
}

// ListNotificationBodies returns the body of each of ListNotifications.
func (u *User) ListNotificationBodies(types ...api.NotificationType) []string {
	u.T.Helper()
	var bodies []string
	for _, notification := range u.ListNotifications(types...) {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}

// MarkNotificationsRead marks the notifications in request as read.
func (u *User) MarkNotificationsRead(request api.MarkNotificationsReadRequest) {
	u.T.Helper()
	u.ReadResponse(u.Client.MarkNotificationsRead(u.T.Context(), request)).RequireSuccess()
}

// WaitForDelivery waits until no notification awaits a delivery attempt.
func (s *Server) WaitForDelivery() {
	s.T.Helper()
	s.WaitUntil("all notifications are delivered", func() bool {
		return s.CountRows("notifications WHERE next_attempt_at IS NOT NULL") == 0
	})
}

// WaitForFailedDelivery waits until the first retry of a notification has been scheduled.
func (s *Server) WaitForFailedDelivery() {
	s.T.Helper()
	s.WaitUntil("a retry is due in 2 seconds", func() bool {
		return s.CountRows("notifications WHERE next_attempt_at = $1", s.Clock.Now().Add(2*time.Second)) > 0
	})
}

// ListPushes waits for delivery and returns the user's pushes. They require RegisterPushToken.
func (u *User) ListPushes() []fakes.Push {
	u.T.Helper()
	u.Server.WaitForDelivery()
	return slices.DeleteFunc(u.Server.PushGateway.ListPushes(), func(push fakes.Push) bool { return push.UserID != u.ID })
}

// ListEmails waits for delivery and returns the emails to the user's address.
func (u *User) ListEmails() []mail.Message {
	u.T.Helper()
	u.Server.WaitForDelivery()
	return slices.DeleteFunc(u.Server.Mailer.ListMessages(), func(message mail.Message) bool { return message.To != u.Email })
}
