// Package mail sends plain-text email.
package mail

import "context"

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailer sends email. Implementations are safe for concurrent use.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}
