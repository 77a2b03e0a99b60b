package main

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// tcpProxy simulates an outage of the server behind it without touching that server.
type tcpProxy struct {
	address string
	mutex   sync.Mutex
	// uptime ends when an outage begins, which closes every connection.
	uptime    context.Context
	endUptime context.CancelFunc
}

func listenOnFreePort(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func startProxy(t *testing.T, network, targetAddress string) *tcpProxy {
	t.Helper()
	listener := listenOnFreePort(t)
	proxy := &tcpProxy{address: listener.Addr().String()}
	proxy.endOutage()
	t.Cleanup(proxy.beginOutage)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.relayConnection(client, network, targetAddress)
		}
	}()
	return proxy
}

func (p *tcpProxy) beginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

func (p *tcpProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

func (p *tcpProxy) relayConnection(client net.Conn, network, targetAddress string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.uptime)
	p.mutex.Unlock()
	defer cancel()
	target, err := new(net.Dialer).DialContext(ctx, network, targetAddress)
	if err != nil {
		return
	}
	defer target.Close()

	copyStream := func(destination io.Writer, source io.Reader) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyStream(target, client)
	go copyStream(client, target)
	<-ctx.Done()
}
