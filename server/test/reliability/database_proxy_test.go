package reliability_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"

	"github.com/stretchr/testify/require"
)

// databaseProxy forwards TCP connections to the test's database, so that the test can make it unreachable.
type databaseProxy struct {
	databaseURL     string
	upstreamAddress string

	mutex       sync.Mutex
	isBlocked   bool
	connections []net.Conn
}

func (d *deployment) startDatabaseProxy() *databaseProxy {
	d.T.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(d.T, err)
	databaseURL, err := url.Parse(d.Config.DatabaseURL)
	require.NoError(d.T, err)
	proxy := &databaseProxy{upstreamAddress: databaseURL.Host}
	databaseURL.Host = listener.Addr().String()
	proxy.databaseURL = databaseURL.String()

	d.RunInBackground(func(context.Context) {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	})
	d.T.Cleanup(func() { listener.Close() })
	return proxy
}

// setBlocked closes all open connections. While isBlocked is true, new ones are closed too.
func (p *databaseProxy) setBlocked(isBlocked bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isBlocked = isBlocked
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	defer client.Close()
	if !p.admitConnection(client) {
		return
	}
	upstream, err := net.Dial("tcp", p.upstreamAddress)
	if err != nil {
		return
	}
	go copyUntilClosed(upstream, client)
	copyUntilClosed(client, upstream)
}

func (p *databaseProxy) admitConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isBlocked
}

func copyUntilClosed(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source) // An error only means that one side has closed.
}
