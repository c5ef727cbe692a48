package notification

import (
	"context"
	"errors"
	"slices"
	"time"

	"matspot/server/internal/mail"
	"matspot/server/internal/push"
	"matspot/server/internal/translation"
)

const (
	initialRetryDelay = 2 * time.Second
	maxRetryDelay     = 15 * time.Minute
	saveTimeout       = 5 * time.Second
)

// errEmailRequired moves a notification from the push channel to the email channel.
var errEmailRequired = errors.New("recipient is reachable by email only")

// attemptDelivery sends one claimed notification, and schedules another attempt unless isFinished.
// It holds no database connection while it waits for the relay or the SMTP server.
func (s *Service) attemptDelivery(ctx context.Context, channel *deliveryChannel, claimed claimedNotification) (isFinished bool, err error) {
	sendErr := s.sendNotification(ctx, channel, claimed)
	if sendErr == nil {
		return true, nil
	}

	saveCtx, cancel := newSaveContext(ctx)
	defer cancel()
	if errors.Is(sendErr, errEmailRequired) {
		defer s.emailChannel.wakeWorker()
		return false, moveToEmailChannel(saveCtx, s.pool, claimed.ID, s.clock.Now())
	}
	s.logger.WarnContext(ctx, "notification delivery failed",
		"notification_id", claimed.ID, "channel", channel.name, "attempt_count", claimed.AttemptCount, "error", sendErr)
	return false, scheduleRetry(saveCtx, s.pool, claimed.ID, claimed.ClaimedAt.Add(calculateRetryDelay(claimed.AttemptCount)))
}

// newSaveContext outlives ctx, so that an outcome is saved during shutdown too and a restart does not repeat the delivery.
func newSaveContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
}

// calculateRetryDelay doubles initialRetryDelay for each further attempt, up to maxRetryDelay.
func calculateRetryDelay(attemptCount int) time.Duration {
	delay := initialRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}

// sendNotification skips a notification whose category is muted, and an obsolete retry.
func (s *Service) sendNotification(ctx context.Context, channel *deliveryChannel, claimed claimedNotification) error {
	rendered, err := claimed.renderDraft()
	if err != nil {
		return err
	}
	if slices.Contains(claimed.MutedCategories, rendered.category) {
		return nil
	}
	if isObsolete, err := s.isObsoleteRetry(ctx, claimed, rendered.header); isObsolete || err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, channel.timeout)
	defer cancel()
	return channel.deliverNotification(ctx, claimed, rendered)
}

func (s *Service) isObsoleteRetry(ctx context.Context, claimed claimedNotification, header header) (bool, error) {
	switch {
	case claimed.AttemptCount == 1:
		return false, nil
	case !claimed.ClaimedAt.Before(claimed.RetryUntil):
		return true, nil
	case header.ReservedSubjectID == nil:
		return false, nil
	}
	isReserved, err := hasReservation(ctx, s.pool, claimed.ProfileID, *header.ReservedSubjectID)
	return !isReserved, err
}

func (s *Service) deliverPush(ctx context.Context, claimed claimedNotification, rendered renderedDraft) error {
	err := s.pushGateway.Send(ctx, claimed.UserID, push.Message{Title: rendered.Title, Body: rendered.Body, Link: claimed.Link})
	if !errors.Is(err, push.ErrUnreachable) {
		return err
	}
	if rendered.hasEmailFallback && claimed.VerifiedEmail != nil {
		return errEmailRequired
	}
	return nil
}

func (s *Service) deliverEmail(ctx context.Context, claimed claimedNotification, rendered renderedDraft) error {
	if claimed.VerifiedEmail == nil {
		return nil
	}
	footer := translation.NewLocalizer(claimed.Language).Translate("notification.email_footer", nil)
	return s.mailer.Send(ctx, mail.Message{To: *claimed.VerifiedEmail, Subject: rendered.Title, Text: rendered.Body + "\n\n" + footer})
}
