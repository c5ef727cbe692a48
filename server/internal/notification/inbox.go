package notification

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/pagination"
)

// ListNotifications returns one page of the inbox of userID, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, page pagination.Request) (api.NotificationPage, error) {
	beforeKey, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, unreadCount, err := getInboxPage(ctx, s.pool, userID, beforeKey, page.QueryLimit(), s.clock.Now())
	if err != nil {
		return api.NotificationPage{}, err
	}
	items, nextCursor, err := pagination.BuildPage(page, rows, func(item api.Notification) pagination.TimeKey {
		return pagination.TimeKey{Time: item.CreatedAt, ID: item.ID}
	})
	return api.NotificationPage{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, err
}

// MarkNotificationsRead marks request.Ids in the inbox of userID, or the whole inbox when Ids is nil.
func (s *Service) MarkNotificationsRead(ctx context.Context, userID uuid.UUID, request api.MarkNotificationsReadRequest) error {
	return updateReadAt(ctx, s.pool, userID, request.Ids, s.clock.Now())
}
