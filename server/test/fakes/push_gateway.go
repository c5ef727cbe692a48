package fakes

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/internal/push"
)

// Push is one recorded FakePushGateway.Send call.
type Push struct {
	UserID uuid.UUID `json:"user_id"`
	Tokens []string  `json:"tokens"`
	Title  string    `json:"title"`
	Body   string    `json:"body"`
	Link   string    `json:"link"`
}

// FakePushGateway is a push.PushGateway that stores device tokens in the database and records
// messages instead of sending them.
type FakePushGateway struct {
	recorder[Push]
	tokens *push.TokenStore
}

// NewFakePushGateway returns a FakePushGateway without pushes.
func NewFakePushGateway(tokens *push.TokenStore) *FakePushGateway {
	return &FakePushGateway{tokens: tokens}
}

// Register implements push.PushGateway.
func (g *FakePushGateway) Register(ctx context.Context, registration push.Registration) error {
	return g.tokens.SaveToken(ctx, registration)
}

// Send implements push.PushGateway. It records nothing for a user without a device token.
func (g *FakePushGateway) Send(ctx context.Context, userID uuid.UUID, message push.Message) error {
	devices, err := g.tokens.ListDevices(ctx, userID)
	if err != nil {
		return err
	}
	sentPush := Push{UserID: userID, Title: message.Title, Body: message.Body, Link: message.Link}
	for _, device := range devices {
		sentPush.Tokens = append(sentPush.Tokens, device.Token)
	}
	return g.recordItem(ctx, sentPush)
}

// ListPushes returns the recorded pushes, oldest first.
func (g *FakePushGateway) ListPushes() []Push {
	return g.listItems()
}
