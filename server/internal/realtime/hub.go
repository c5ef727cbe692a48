package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/clock"
	"matspot/server/internal/postgres"
)

const (
	authenticationTimeout = 10 * time.Second
	maxFrameBytes         = 4096
	socketBufferBytes     = 512
)

var readyMessage = &Message{Type: api.RealtimeMessageTypeReady}

// Identity is the owner of a bearer token.
type Identity struct {
	UserID      uuid.UUID
	AuthTokenID uuid.UUID
}

// Authenticator verifies a bearer token.
type Authenticator func(ctx context.Context, token string) (Identity, error)

// Hub serves the WebSocket endpoint of one replica.
type Hub struct {
	pool              *pgxpool.Pool
	clock             clock.Clock
	logger            *slog.Logger
	authenticateToken Authenticator
	upgrader          websocket.Upgrader
	registry          *registry
	refreshCount      atomic.Uint64
	isListening       atomic.Bool
}

// NewHub returns a Hub that forwards no messages until Run is called.
func NewHub(pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger, authenticateToken Authenticator) *Hub {
	return &Hub{
		pool:              pool,
		clock:             clock,
		logger:            logger,
		authenticateToken: authenticateToken,
		registry:          newRegistry(),
		upgrader: websocket.Upgrader{
			ReadBufferSize:  socketBufferBytes,
			WriteBufferSize: socketBufferBytes,
			WriteBufferPool: &sync.Pool{},
			// Authentication uses no cookie, so a cross-origin connection has no credentials.
			CheckOrigin: func(*http.Request) bool { return true },
		},
	}
}

// CountClients returns the number of authenticated connections.
func (h *Hub) CountClients() int {
	return h.registry.countClients()
}

// ServeHTTP upgrades the request, authenticates the first frame and answers with a ready message.
// It then returns, which frees the request's buffers while the connection stays open.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	token, err := readToken(connection)
	if err != nil {
		closeConnection(connection, websocket.CloseProtocolError)
		return
	}
	ctx, cancel := context.WithTimeout(request.Context(), databaseTimeout)
	defer cancel()
	identity, err := h.authenticateToken(ctx, token)
	if err != nil {
		closeConnection(connection, getCloseCode(err))
		return
	}

	subscriber := newClient(connection, identity)
	h.registry.addClient(subscriber)
	go subscriber.writeFrames()
	go func() {
		subscriber.readFrames()
		h.disconnectClient(subscriber, websocket.CloseNormalClosure)
	}()

	if err := h.refreshClients(ctx, h.pool, []*client{subscriber}); err != nil {
		h.logger.Warn("subscribe WebSocket client", "user_id", identity.UserID, "error", err)
		h.disconnectClient(subscriber, websocket.CloseTryAgainLater)
		return
	}
	// Otherwise the listener sends the ready message when it has connected.
	if h.isListening.Load() {
		h.sendMessage(subscriber, readyMessage)
	}
}

// getCloseCode distinguishes a refused token from a failure to verify it.
func getCloseCode(authenticationErr error) int {
	if _, isRefusal := errors.AsType[*apperror.Error](authenticationErr); isRefusal {
		return websocket.ClosePolicyViolation
	}
	return websocket.CloseTryAgainLater
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxFrameBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", fmt.Errorf("set authentication deadline: %w", err)
	}
	var authentication api.RealtimeAuthentication
	if err := connection.ReadJSON(&authentication); err != nil {
		return "", fmt.Errorf("read authentication frame: %w", err)
	}
	return authentication.Token, nil
}

// refreshClients reloads the topics of clients, and disconnects those without a valid auth token.
func (h *Hub) refreshClients(ctx context.Context, db postgres.Querier, clients []*client) error {
	authTokenIDs := make([]uuid.UUID, len(clients))
	for index, subscriber := range clients {
		authTokenIDs[index] = subscriber.identity.AuthTokenID
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	version := h.refreshCount.Add(1)
	topicsByAuthTokenID, err := getTopicsByAuthTokenID(ctx, db, authTokenIDs, h.clock.Now())
	if err != nil {
		return err
	}
	for _, subscriber := range clients {
		if topics, isValid := topicsByAuthTokenID[subscriber.identity.AuthTokenID]; isValid {
			h.registry.updateSubscription(subscriber, subscription{topics: topics, version: version})
		} else {
			h.disconnectClient(subscriber, websocket.ClosePolicyViolation)
		}
	}
	return nil
}

// sendMessage never blocks: it disconnects a subscriber whose send buffer is full.
func (h *Hub) sendMessage(subscriber *client, message *Message) {
	select {
	case subscriber.sendBuffer <- message:
	default:
		h.disconnectClient(subscriber, websocket.CloseTryAgainLater)
	}
}

func (h *Hub) disconnectClient(subscriber *client, closeCode int) {
	h.registry.removeClient(subscriber)
	subscriber.requestClose(closeCode)
}
