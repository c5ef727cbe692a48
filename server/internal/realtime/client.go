package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	sendBufferCapacity = 256
	writeTimeout       = 10 * time.Second
	closeTimeout       = time.Second
	pingInterval       = 30 * time.Second
	pongTimeout        = 75 * time.Second
)

// client is an authenticated WebSocket connection with one reading and one writing goroutine.
type client struct {
	identity   Identity
	connection *websocket.Conn
	sendBuffer chan *Message
	// closeCode receives the status code of the close frame, at most once.
	closeCode chan int
	closeOnce sync.Once
}

func newClient(connection *websocket.Conn, identity Identity) *client {
	return &client{
		identity:   identity,
		connection: connection,
		sendBuffer: make(chan *Message, sendBufferCapacity),
		closeCode:  make(chan int, 1),
	}
}

func (c *client) requestClose(code int) {
	c.closeOnce.Do(func() { c.closeCode <- code })
}

// writeFrames closes the connection and returns after requestClose or a failed write.
func (c *client) writeFrames() {
	defer c.connection.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case code := <-c.closeCode:
			closeConnection(c.connection, code)
			return
		case message := <-c.sendBuffer:
			err = c.writeMessage(message)
		case <-pingTicker.C:
			err = c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
		if err != nil {
			return
		}
	}
}

func (c *client) writeMessage(message *Message) error {
	if err := c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.connection.WriteJSON(message)
}

// readFrames handles control frames and discards data frames. It returns when the connection is
// closed or no pong arrives within pongTimeout.
func (c *client) readFrames() {
	extendDeadline := func(string) error {
		return c.connection.SetReadDeadline(time.Now().Add(pongTimeout))
	}
	c.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.connection.NextReader()
	}
}

// closeConnection ignores errors, because the peer may already have closed the connection.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	_ = connection.Close()
}
