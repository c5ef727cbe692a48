package testserver

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

// Socket is a WebSocket connection to /ws. It is closed when the test ends.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// DialSocket connects to /ws and sends the user's token.
func (u *User) DialSocket() *Socket {
	u.T.Helper()
	url := "ws" + strings.TrimPrefix(u.Client.Server, "http") + "/ws"
	connection, response, err := websocket.DefaultDialer.DialContext(u.T.Context(), url, nil)
	require.NoError(u.T, err)
	require.NoError(u.T, response.Body.Close())
	u.T.Cleanup(func() { _ = connection.Close() })
	require.NoError(u.T, connection.WriteJSON(api.RealtimeAuthentication{Token: u.Token}))
	return &Socket{Connection: connection, t: u.T}
}

// OpenSocket is DialSocket followed by waiting for the ready message.
func (u *User) OpenSocket() *Socket {
	u.T.Helper()
	socket := u.DialSocket()
	socket.WaitForMessage(api.RealtimeMessageTypeReady)
	return socket
}

// ReadMessagesUntil returns the messages up to and including the next one of lastType.
func (s *Socket) ReadMessagesUntil(lastType api.RealtimeMessageType) []api.RealtimeMessage {
	s.t.Helper()
	var messages []api.RealtimeMessage
	for {
		message, err := s.readMessage()
		require.NoError(s.t, err, "expected a %s message", lastType)
		messages = append(messages, message)
		if message.Type == lastType {
			return messages
		}
	}
}

// WaitForMessage returns the next message of expectedType, and discards earlier ones.
func (s *Socket) WaitForMessage(expectedType api.RealtimeMessageType) api.RealtimeMessage {
	s.t.Helper()
	messages := s.ReadMessagesUntil(expectedType)
	return messages[len(messages)-1]
}

// WaitForClose discards messages until the server closes the connection, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		_, err := s.readMessage()
		if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return closeError.Code
		}
		require.NoError(s.t, err, "expected a close frame")
	}
}

func (s *Socket) readMessage() (api.RealtimeMessage, error) {
	var message api.RealtimeMessage
	if err := s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return message, err
	}
	err := s.Connection.ReadJSON(&message)
	return message, err
}
