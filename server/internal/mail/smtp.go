package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

// Values of SMTPConfig.Security.
const (
	SecuritySTARTTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// SMTPConfig describes an SMTP server. An empty Username disables authentication.
type SMTPConfig struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	Security string
}

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPMailer validates config without connecting to the server.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP sender %q: %w", config.From, err)
	}
	options, err := buildClientOptions(config)
	if err != nil {
		return nil, err
	}
	if _, err := gomail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("configure SMTP client for host %q: %w", config.Host, err)
	}
	return &SMTPMailer{host: config.Host, from: config.From, options: options}, nil
}

func buildClientOptions(config SMTPConfig) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case SecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP security must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	return options, nil
}

// Send returns after the SMTP server has accepted message.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(m.from); err != nil {
		return fmt.Errorf("set email sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set email recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(m.host, m.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client for host %q: %w", m.host, err)
	}
	err = client.DialAndSendWithContext(ctx, email)
	// The text of a SendError contains the recipient's address, which must stay out of the logs.
	if refusal, isRefusal := errors.AsType[*gomail.SendError](err); isRefusal {
		return fmt.Errorf("send email through %s: %s: SMTP status %d", m.host, refusal.Reason, refusal.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send email through %s: %w", m.host, err)
	}
	return nil
}
