//go:debug x509usefallbackroots=1

package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/config"
	"tagstead/server/internal/mailer"
)

const smtpUsername, smtpPassword = "tagstead", "p@ss wörd"

// getTrustedTLSConfig returns httptest's certificate for 127.0.0.1, and makes it the only root of this process.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// authenticatingSession accepts mail only after AUTH, which go-smtp offers only over TLS.
type authenticatingSession struct {
	*session
	isAuthenticated bool
}

func (*authenticatingSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == smtpUsername && password == smtpPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *authenticatingSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (f *fixture) newAuthenticatingServer() *smtp.Server {
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &authenticatingSession{session: &session{inbox: f.inbox}}, nil
	}))
	server.TLSConfig = getTrustedTLSConfig()
	return server
}

func (f *fixture) configureSMTP(port int, tlsMode string) {
	settings := &f.Server.Config.SMTP
	settings.Port, settings.TLS, settings.Username, settings.Password = port, tlsMode, smtpUsername, smtpPassword
}

func TestMailAuthenticatesAfterSTARTTLS(t *testing.T) {
	f := newFixture(t)
	f.configureSMTP(serveSMTP(t, f.newAuthenticatingServer(), listenOnFreePort(t)), "starttls")
	f.inviteUser(nil)

	assert.Len(t, f.runJobs(), 1)
}

func TestMailAuthenticatesOverImplicitTLS(t *testing.T) {
	f := newFixture(t)
	listener := tls.NewListener(listenOnFreePort(t), getTrustedTLSConfig())
	f.configureSMTP(serveSMTP(t, f.newAuthenticatingServer(), listener), "implicit")
	f.inviteUser(nil)

	assert.Len(t, f.runJobs(), 1)
}

// disconnectingSession closes its connection as soon as it has accepted a mail.
type disconnectingSession struct {
	*session
	connection *smtp.Conn
}

func (s *disconnectingSession) Reset() {
	if len(s.recipients) > 0 {
		_ = s.connection.Conn().Close()
	}
}

func TestDisconnectionAfterDeliveryIsNotRetried(t *testing.T) {
	f := newFixture(t)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &disconnectingSession{&session{inbox: f.inbox}, connection}, nil
	}))
	f.Server.Config.SMTP.Port = serveSMTP(t, server, listenOnFreePort(t))
	f.inviteUser(nil)

	assert.Len(t, f.runJobs(), 1)
}

func TestStartRefusesCredentialsWithoutTLS(t *testing.T) {
	t.Parallel()
	settings := config.SMTP{Host: "127.0.0.1", TLS: "none", Username: smtpUsername, From: "assets@example.org"}

	_, err := mailer.Start(t.Context(), mailer.Dependencies{Config: config.Server{SMTP: settings}})

	assert.ErrorContains(t, err, "SMTP_USERNAME needs SMTP_TLS")
}
