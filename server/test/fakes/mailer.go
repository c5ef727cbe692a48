package fakes

import (
	"context"

	"matspot/server/internal/mail"
)

// FakeMailer is a mail.Mailer that records messages instead of sending them.
type FakeMailer struct {
	recorder[mail.Message]
}

// NewFakeMailer returns a FakeMailer without messages.
func NewFakeMailer() *FakeMailer {
	return &FakeMailer{}
}

// Send implements mail.Mailer.
func (m *FakeMailer) Send(ctx context.Context, message mail.Message) error {
	return m.recordItem(ctx, message)
}

// ListMessages returns the recorded messages, oldest first.
func (m *FakeMailer) ListMessages() []mail.Message {
	return m.listItems()
}
