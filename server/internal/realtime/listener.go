package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
)

// fullRefreshInterval bounds how long an expired auth token, or a refresh that a crashed replica
// never published, leaves a subscription in place.
const fullRefreshInterval = time.Minute

// Run forwards published messages until ctx is cancelled, and then disconnects every client. It
// holds one database connection outside the pool and reconnects after a failure.
func (h *Hub) Run(ctx context.Context) {
	for ctx.Err() == nil {
		if err := h.listenForPayloads(ctx); ctx.Err() == nil {
			h.logger.Warn("realtime listener failed; reconnecting", "error", err)
			waitForDuration(ctx, retryDelay)
		}
	}
	for _, subscriber := range h.registry.listClients() {
		h.disconnectClient(subscriber, websocket.CloseGoingAway)
	}
}

func (h *Hub) listenForPayloads(ctx context.Context) error {
	config := h.pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = notifyChannel
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", notifyChannel, err)
	}
	h.isListening.Store(true)
	defer h.isListening.Store(false)

	// Messages published without a listener are lost. A ready message makes a client refetch.
	clients := h.registry.listClients()
	if err := h.refreshClients(ctx, connection, clients); err != nil {
		return err
	}
	for _, subscriber := range clients {
		h.sendMessage(subscriber, readyMessage)
	}

	for {
		if err := h.dispatchPayloadsUntilTimeout(ctx, connection, fullRefreshInterval); err != nil {
			return err
		}
		if err := h.refreshClients(ctx, connection, h.registry.listClients()); err != nil {
			return err
		}
	}
}

// dispatchPayloadsUntilTimeout returns nil when timeout has elapsed.
func (h *Hub) dispatchPayloadsUntilTimeout(ctx context.Context, connection *pgx.Conn, timeout time.Duration) error {
	waitCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		notification, err := connection.WaitForNotification(waitCtx)
		if errors.Is(err, context.DeadlineExceeded) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("wait on channel %s: %w", notifyChannel, err)
		}
		if err := h.dispatchPayload(ctx, connection, notification.Payload); err != nil {
			return err
		}
	}
}

// dispatchPayload refreshes subscriptions before it forwards messages, so that a removed member
// receives no message that was published after the removal.
func (h *Hub) dispatchPayload(ctx context.Context, connection *pgx.Conn, payload string) error {
	var batch []envelope
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		return fmt.Errorf("decode payload of channel %s: %w", notifyChannel, err)
	}

	var staleClients []*client
	for _, item := range batch {
		if item.ShouldRefresh {
			staleClients = append(staleClients, h.registry.listSubscribers(item.Topic)...)
		}
	}
	if len(staleClients) > 0 {
		if err := h.refreshClients(ctx, connection, staleClients); err != nil {
			return err
		}
	}

	for _, item := range batch {
		if item.Message == nil {
			continue
		}
		for _, subscriber := range h.registry.listSubscribers(item.Topic) {
			h.sendMessage(subscriber, item.Message)
		}
	}
	return nil
}
