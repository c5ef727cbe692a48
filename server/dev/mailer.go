package main

import (
	"context"
	"log/slog"

	"matspot/server/internal/mail"
	"matspot/server/test/fakes"
)

// loggingMailer also writes each email to the log, where a developer can read its login code.
type loggingMailer struct {
	*fakes.FakeMailer
}

func (m loggingMailer) Send(ctx context.Context, message mail.Message) error {
	slog.InfoContext(ctx, "email", "to", message.To, "subject", message.Subject, "text", message.Text)
	return m.FakeMailer.Send(ctx, message)
}
