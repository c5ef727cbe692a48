// Package notification stores notifications in each user's inbox and delivers them by push or email.
//
// To add a type, add it to NotificationType in openapi.yaml, implement Draft in a new file, add
// its texts to translation/messages, and add its row to typeDefinitions.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/mail"
	"matspot/server/internal/postgres"
	"matspot/server/internal/push"
	"matspot/server/internal/realtime"
)

const retryWindow = 24 * time.Hour

// Service creates, lists and delivers notifications.
type Service struct {
	pool         *pgxpool.Pool
	clock        clock.Clock
	logger       *slog.Logger
	publisher    *realtime.Publisher
	pushGateway  push.PushGateway
	mailer       mail.Mailer
	pushChannel  *deliveryChannel
	emailChannel *deliveryChannel
}

// NewService returns a Service that delivers nothing until RunDelivery is called.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger,
	publisher *realtime.Publisher, pushGateway push.PushGateway, mailer mail.Mailer,
) *Service {
	service := &Service{pool: pool, clock: clock, logger: logger, publisher: publisher, pushGateway: pushGateway, mailer: mailer}
	service.pushChannel = newDeliveryChannel(channelPush, pushConcurrency, pushTimeout, service.deliverPush)
	service.emailChannel = newDeliveryChannel(channelEmail, emailConcurrency, emailTimeout, service.deliverEmail)
	return service
}

// CreateNotifications stores draft once for each distinct user in recipientIDs. Delivery starts
// when tx commits.
func (s *Service) CreateNotifications(ctx context.Context, tx *postgres.Tx, draft Draft, recipientIDs []uuid.UUID) error {
	drafts := make(map[uuid.UUID]Draft, len(recipientIDs))
	for _, recipientID := range recipientIDs {
		drafts[recipientID] = draft
	}
	return s.CreateIndividualNotifications(ctx, tx, drafts)
}

// CreateIndividualNotifications is CreateNotifications with one draft per recipient id.
func (s *Service) CreateIndividualNotifications(ctx context.Context, tx *postgres.Tx, drafts map[uuid.UUID]Draft) error {
	if len(drafts) == 0 {
		return nil
	}
	now := s.clock.Now()
	rows := make([]notificationRow, 0, len(drafts))
	for recipientID, draft := range drafts {
		header := draft.getHeader()
		if _, isDefined := typeDefinitions[header.Type]; !isDefined {
			return fmt.Errorf("notification type %q is missing from typeDefinitions", header.Type)
		}
		rows = append(rows, notificationRow{
			ID:            uuid.Must(uuid.NewV7()),
			UserID:        recipientID,
			SubjectUserID: header.SubjectUserID,
			Type:          header.Type,
			Params:        draft,
			Link:          header.Link,
			RetryUntil:    calculateRetryDeadline(now, header.StartsAt),
		})
	}

	inboxUserIDs, err := insertNotifications(ctx, tx, rows, now)
	if err != nil {
		return err
	}
	for _, userID := range inboxUserIDs {
		s.publisher.PublishAfterCommit(tx, realtime.UserTopic(userID), realtime.NewNotificationCreatedMessage())
	}
	tx.AfterCommit(s.pushChannel.wakeWorker)
	return nil
}

func calculateRetryDeadline(now, startsAt time.Time) time.Time {
	deadline := now.Add(retryWindow)
	if !startsAt.IsZero() && startsAt.Before(deadline) {
		return startsAt
	}
	return deadline
}

// RegisterPushToken assigns a device token to authTokenID and its user.
func (s *Service) RegisterPushToken(ctx context.Context, authTokenID uuid.UUID, request api.PushTokenRequest) error {
	return s.pushGateway.Register(ctx, push.Registration{Token: request.Token, Platform: request.Platform, AuthTokenID: authTokenID})
}

// DeletePushToken deletes the device token of authTokenID, so that the email fallback applies.
func (s *Service) DeletePushToken(ctx context.Context, authTokenID uuid.UUID) error {
	return push.DeleteToken(ctx, s.pool, authTokenID)
}

// DeleteUserNotifications deletes the inbox of userID and every notification that names userID.
func (s *Service) DeleteUserNotifications(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	return deleteUserNotifications(ctx, tx, userID)
}

// CountUndeliveredNotifications returns the number of notifications that await a delivery attempt.
func (s *Service) CountUndeliveredNotifications(ctx context.Context) (int, error) {
	return countUndeliveredNotifications(ctx, s.pool)
}
