package dbtest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to PostgreSQL, so that a test can simulate an outage.
type Proxy struct {
	// URL is the database URL that goes through the proxy.
	URL string

	mutex       sync.Mutex
	isBlocking  bool
	connections []net.Conn
}

// StartProxy starts a proxy to databaseURL that stops when the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	proxyURL.Host = listener.Addr().String()
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.RawQuery = query.Encode()

	proxy := &Proxy{URL: proxyURL.String()}
	t.Cleanup(func() {
		listener.Close()
		proxy.StartOutage()
	})
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// StartOutage closes the open connections and refuses new ones.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isBlocking = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// EndOutage accepts connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isBlocking = false
}

func (p *Proxy) forwardConnection(client net.Conn, network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isBlocking {
		client.Close()
		return
	}
	server, err := net.Dial(network, address)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyAndClose(client, server)
	go copyAndClose(server, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source) // An error is the normal end of a closed connection.
	destination.Close()
}
