package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/mail"
)

type receivedEmail struct {
	recipients []string
	data       string
}

// smtpSession sends each accepted email to received.
type smtpSession struct {
	received   chan<- receivedEmail
	recipients []string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                             { s.recipients = nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == "unknown@example.com" {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.received <- receivedEmail{recipients: s.recipients, data: string(data)}
	return err
}

// startSMTPServer returns a mailer for a local SMTP server without TLS, and the server's emails.
func startSMTPServer(t *testing.T, security string) (*mail.SMTPMailer, <-chan receivedEmail) {
	t.Helper()
	received := make(chan receivedEmail, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{received: received}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		From:     "Matspot <hello@example.com>",
		Security: security,
	})
	require.NoError(t, err)
	return mailer, received
}

func parseEmail(t *testing.T, email receivedEmail) *netmail.Message {
	t.Helper()
	message, err := netmail.ReadMessage(strings.NewReader(email.data))
	require.NoError(t, err)
	return message
}

func TestSendDeliversSubjectAndTextWithAccents(t *testing.T) {
	t.Parallel()
	mailer, received := startSMTPServer(t, mail.SecurityNone)

	err := mailer.Send(t.Context(), mail.Message{To: "joao@example.com", Subject: "Graduação · sáb.", Text: "Você está na lista."})

	require.NoError(t, err)
	email := <-received
	message := parseEmail(t, email)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, []string{"joao@example.com"}, email.recipients)
	assert.Equal(t, "Graduação · sáb.", subject)
	assert.Equal(t, "Você está na lista.", strings.TrimSpace(string(text)))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	mailer, received := startSMTPServer(t, mail.SecurityNone)

	err := mailer.Send(t.Context(), mail.Message{To: "alex@example.com", Subject: "Gym\r\nReply-To: other@example.com"})

	require.NoError(t, err)
	assert.Empty(t, parseEmail(t, <-received).Header.Get("Reply-To"))
}

func TestRejectedRecipientIsReportedWithoutTheAddress(t *testing.T) {
	t.Parallel()
	mailer, _ := startSMTPServer(t, mail.SecurityNone)

	err := mailer.Send(t.Context(), mail.Message{To: "unknown@example.com"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "unknown@example.com")
}

func TestSTARTTLSModeRefusesServerWithoutTLS(t *testing.T) {
	t.Parallel()
	mailer, received := startSMTPServer(t, mail.SecuritySTARTTLS)

	err := mailer.Send(t.Context(), mail.Message{To: "alex@example.com"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, received)
}

func TestNewSMTPMailerNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	configsByExpectedError := map[string]mail.SMTPConfig{
		"SMTP sender":   {Host: "localhost", Port: 587, From: "Matspot", Security: mail.SecurityTLS},
		"SMTP security": {Host: "localhost", Port: 587, From: "hello@example.com", Security: "ssl"},
		"invalid port":  {Host: "localhost", Port: 0, From: "hello@example.com", Security: mail.SecurityTLS},
	}

	for expectedError, config := range configsByExpectedError {
		_, err := mail.NewSMTPMailer(config)

		assert.ErrorContains(t, err, expectedError)
	}
}
