// Package smtpserver runs a local SMTP server without TLS or authentication.
package smtpserver

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	// Host is the address that a Server listens on.
	Host = "127.0.0.1"
	// UnknownAddress is the one recipient that a Server refuses.
	UnknownAddress = "unknown@example.com"

	emailBufferCapacity = 100
)

// Email is one accepted message. Data holds its encoded headers and body.
type Email struct {
	Recipients []string
	Data       string
}

// Server sends each email that it accepts to Emails.
type Server struct {
	Port   int
	Emails <-chan Email
}

// Start starts a Server on a free port. It stops when t ends.
func Start(t testing.TB) Server {
	t.Helper()
	emails := make(chan Email, emailBufferCapacity)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{emails: emails}, nil
	}))
	listener, err := net.Listen("tcp", Host+":0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return Server{Port: listener.Addr().(*net.TCPAddr).Port, Emails: emails}
}

type session struct {
	emails     chan<- Email
	recipients []string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Logout() error                        { return nil }
func (s *session) Reset()                             { s.recipients = nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == UnknownAddress {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.emails <- Email{Recipients: s.recipients, Data: string(data)}
	return err
}
