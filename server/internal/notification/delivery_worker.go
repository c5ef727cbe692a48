package notification

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	channelPush  = "push"
	channelEmail = "email"

	pushConcurrency  = 64
	pushTimeout      = 10 * time.Second
	emailConcurrency = 8
	emailTimeout     = time.Minute

	// pollInterval finds due retries and the notifications of a replica that has stopped.
	pollInterval = time.Second
	// claimInterval lets notifications accumulate under load, so that one query claims or finishes several.
	claimInterval = 20 * time.Millisecond
)

type deliverFunc func(ctx context.Context, claimed claimedNotification, rendered renderedDraft) error

// deliveryChannel is push or email. Each has its own worker, so an unresponsive SMTP server does
// not delay pushes.
type deliveryChannel struct {
	name                string
	concurrency         int
	timeout             time.Duration
	deliverNotification deliverFunc
	wakeSignal          chan struct{}
}

func newDeliveryChannel(name string, concurrency int, timeout time.Duration, deliverNotification deliverFunc) *deliveryChannel {
	return &deliveryChannel{
		name:                name,
		concurrency:         concurrency,
		timeout:             timeout,
		deliverNotification: deliverNotification,
		wakeSignal:          make(chan struct{}, 1),
	}
}

func (c *deliveryChannel) wakeWorker() {
	select {
	case c.wakeSignal <- struct{}{}:
	default:
	}
}

// RunDelivery delivers due notifications until ctx is cancelled. Every replica can run it.
func (s *Service) RunDelivery(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { s.runWorker(ctx, s.pushChannel) })
	workers.Go(func() { s.runWorker(ctx, s.emailChannel) })
	workers.Wait()
}

type attemptResult struct {
	notificationID uuid.UUID
	isFinished     bool
}

// claimSet holds the ids that a worker has claimed. A value is true when that delivery has finished but is not saved yet.
type claimSet map[uuid.UUID]bool

func (s *Service) runWorker(ctx context.Context, channel *deliveryChannel) {
	var attempts sync.WaitGroup
	pollTicker := time.NewTicker(pollInterval)
	defer pollTicker.Stop()
	claims := claimSet{}
	results := make(chan attemptResult, channel.concurrency)

	for ctx.Err() == nil {
		for _, claimed := range s.claimNotifications(ctx, channel, slices.Collect(maps.Keys(claims))) {
			claims[claimed.ID] = false
			attempts.Go(func() {
				isFinished, err := s.attemptDelivery(ctx, channel, claimed)
				if err != nil {
					s.logger.ErrorContext(ctx, "save delivery outcome", "notification_id", claimed.ID, "error", err)
				}
				results <- attemptResult{notificationID: claimed.ID, isFinished: isFinished}
				channel.wakeWorker()
			})
		}
		time.Sleep(claimInterval)
		select {
		case <-channel.wakeSignal:
		case <-pollTicker.C:
		case <-ctx.Done():
		}
		s.saveResults(ctx, results, claims)
	}
	attempts.Wait()
	s.saveResults(ctx, results, claims)
}

// saveResults applies the buffered results to claims, and saves the finished deliveries together.
// One that cannot be saved stays in claims for the next call, so that it is not sent again.
func (s *Service) saveResults(ctx context.Context, results <-chan attemptResult, claims claimSet) {
	for range len(results) {
		if result := <-results; result.isFinished {
			claims[result.notificationID] = true
		} else {
			delete(claims, result.notificationID)
		}
	}
	var finishedIDs []uuid.UUID
	for id, isFinished := range claims {
		if isFinished {
			finishedIDs = append(finishedIDs, id)
		}
	}
	if len(finishedIDs) == 0 {
		return
	}

	saveCtx, cancel := newSaveContext(ctx)
	defer cancel()
	skippedIDs, err := finishDeliveries(saveCtx, s.pool, finishedIDs)
	if err != nil {
		s.logger.ErrorContext(ctx, "save finished deliveries", "notification_count", len(finishedIDs), "error", err)
		return
	}
	maps.DeleteFunc(claims, func(id uuid.UUID, isFinished bool) bool { return isFinished && !slices.Contains(skippedIDs, id) })
}

// claimNotifications claims as many due notifications as channel has spare concurrency for.
func (s *Service) claimNotifications(ctx context.Context, channel *deliveryChannel, claimedIDs []uuid.UUID) []claimedNotification {
	if len(claimedIDs) == channel.concurrency {
		return nil
	}
	now := s.clock.Now()
	claimed, err := claimDueNotifications(ctx, s.pool, claimQuery{
		channelName:    channel.name,
		now:            now,
		leaseExpiresAt: now.Add(channel.timeout + saveTimeout),
		excludedIDs:    claimedIDs,
		limit:          channel.concurrency - len(claimedIDs),
	})
	if err != nil && ctx.Err() == nil {
		s.logger.ErrorContext(ctx, "claim notifications", "channel", channel.name, "error", err)
	}
	return claimed
}
