// Package push stores device tokens and sends push notifications to them.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/api"
)

// ErrUnreachable reports that a retry cannot succeed: the user has no valid device token, or no
// relay is configured.
var ErrUnreachable = errors.New("user is unreachable by push")

// Registration assigns a native device token to the auth token that submitted it.
type Registration struct {
	Token       string
	Platform    api.PushPlatform
	AuthTokenID uuid.UUID
}

// Message is the content of a push notification. Link is the deep link that a tap opens.
type Message struct {
	Title string
	Body  string
	Link  string
}

// PushGateway delivers messages to a user's devices. Implementations are safe for concurrent use.
type PushGateway interface {
	Register(ctx context.Context, registration Registration) error
	// Send succeeds when at least one of userID's devices accepted message. It returns
	// ErrUnreachable for a permanent failure; every other error is temporary.
	Send(ctx context.Context, userID uuid.UUID, message Message) error
}
