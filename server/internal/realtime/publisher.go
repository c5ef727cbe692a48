package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

const (
	// maxPayloadBytes is below PostgreSQL's limit of 8,000 bytes for a NOTIFY payload.
	maxPayloadBytes = 7900
	queueCapacity   = 32768
	batchInterval   = 10 * time.Millisecond
	databaseTimeout = 10 * time.Second
	retryDelay      = 250 * time.Millisecond
)

// Publisher queues messages in memory and sends them in batches. NOTIFY takes a database-wide
// lock at commit, so it runs outside the business transactions.
type Publisher struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
	queue  chan *envelope
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{pool: pool, logger: logger, queue: make(chan *envelope, queueCapacity)}
}

// Publish queues message for the subscribers of topic. It never blocks.
func (p *Publisher) Publish(topic Topic, message Message) {
	isOwnMembershipChange := message.Type == api.RealtimeMessageTypeMembershipChanged &&
		strings.HasPrefix(string(topic), userTopicPrefix)
	p.enqueueEnvelope(&envelope{Topic: topic, Message: &message, ShouldRefresh: isOwnMembershipChange})
}

// PublishAfterCommit calls Publish if tx commits.
func (p *Publisher) PublishAfterCommit(tx *postgres.Tx, topic Topic, message Message) {
	tx.AfterCommit(func() { p.Publish(topic, message) })
}

// RefreshSubscriptions reloads the subscriptions of userID's clients on every replica, and
// disconnects the clients whose auth token has been revoked.
func (p *Publisher) RefreshSubscriptions(userID uuid.UUID) {
	p.enqueueEnvelope(&envelope{Topic: UserTopic(userID), ShouldRefresh: true})
}

// RefreshSubscriptionsAfterCommit calls RefreshSubscriptions if tx commits.
func (p *Publisher) RefreshSubscriptionsAfterCommit(tx *postgres.Tx, userID uuid.UUID) {
	tx.AfterCommit(func() { p.RefreshSubscriptions(userID) })
}

func (p *Publisher) enqueueEnvelope(item *envelope) {
	select {
	case p.queue <- item:
	default:
		p.logger.Warn("realtime queue is full; dropping message", "topic", item.Topic)
	}
}

// Run sends queued messages, at most one batch per batchInterval, until ctx is cancelled.
func (p *Publisher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case firstItem := <-p.queue:
			batch := []*envelope{firstItem}
			for range len(p.queue) {
				batch = append(batch, <-p.queue)
			}
			p.sendBatchWithRetry(ctx, batch)
			waitForDuration(ctx, batchInterval)
		}
	}
}

func (p *Publisher) sendBatchWithRetry(ctx context.Context, batch []*envelope) {
	for {
		err := p.sendBatch(ctx, batch)
		if err == nil || ctx.Err() != nil {
			return
		}
		p.logger.Warn("publish realtime messages", "message_count", len(batch), "error", err)
		waitForDuration(ctx, retryDelay)
	}
}

func (p *Publisher) sendBatch(ctx context.Context, batch []*envelope) error {
	payloads, err := encodePayloads(batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	_, err = p.pool.Exec(ctx, `SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`, notifyChannel, payloads)
	if err != nil {
		return fmt.Errorf("notify channel %s: %w", notifyChannel, err)
	}
	return nil
}

// encodePayloads removes duplicates from batch and encodes it as JSON arrays of at most maxPayloadBytes.
func encodePayloads(batch []*envelope) ([]string, error) {
	var payloads, elements []string
	payloadBytes := 0
	isEncoded := make(map[string]bool, len(batch))
	for _, item := range batch {
		element, err := json.Marshal(item)
		if err != nil {
			return nil, fmt.Errorf("encode message for topic %s: %w", item.Topic, err)
		}
		if isEncoded[string(element)] {
			continue
		}
		isEncoded[string(element)] = true
		if payloadBytes+len(element) > maxPayloadBytes {
			payloads = append(payloads, joinJSONArray(elements))
			elements, payloadBytes = nil, 0
		}
		elements = append(elements, string(element))
		payloadBytes += len(element) + len(",")
	}
	return append(payloads, joinJSONArray(elements)), nil
}

func joinJSONArray(elements []string) string {
	return "[" + strings.Join(elements, ",") + "]"
}

// waitForDuration returns after duration, or earlier when ctx is cancelled.
func waitForDuration(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
