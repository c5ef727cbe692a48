package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/mail"
	"matspot/server/test/smtpserver"
)

// startSMTPServer returns a mailer for a local SMTP server without TLS, and the server's emails.
func startSMTPServer(t *testing.T, security string) (*mail.SMTPMailer, <-chan smtpserver.Email) {
	t.Helper()
	server := smtpserver.Start(t)
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host:     smtpserver.Host,
		Port:     server.Port,
		From:     "Matspot <hello@example.com>",
		Security: security,
	})
	require.NoError(t, err)
	return mailer, server.Emails
}

func parseEmail(t *testing.T, email smtpserver.Email) *netmail.Message {
	t.Helper()
	message, err := netmail.ReadMessage(strings.NewReader(email.Data))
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
	assert.Equal(t, []string{"joao@example.com"}, email.Recipients)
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

	err := mailer.Send(t.Context(), mail.Message{To: smtpserver.UnknownAddress})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtpserver.UnknownAddress)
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
