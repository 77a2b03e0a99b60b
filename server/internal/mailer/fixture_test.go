package mailer_test

import (
	"io"
	"log/slog"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"tagstead/server/internal/config"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/mailer"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

type receivedMail struct {
	recipients []string
	subject    string
	raw        string
	text       string
	html       string
}

// inbox is an SMTP backend that keeps what it receives.
type inbox struct {
	mutex sync.Mutex
	mails []receivedMail
	// refusalCodes are the replies to the next RCPT commands.
	refusalCodes []int
}

type session struct {
	inbox      *inbox
	recipients []string
}

func (i *inbox) NewSession(*smtp.Conn) (smtp.Session, error) { return &session{inbox: i}, nil }
func (s *session) Reset()                                    { s.recipients = nil }
func (s *session) Logout() error                             { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error      { return nil }

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if len(s.inbox.refusalCodes) > 0 {
		code := s.inbox.refusalCodes[0]
		s.inbox.refusalCodes = s.inbox.refusalCodes[1:]
		return &smtp.SMTPError{Code: code, Message: "refused"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	parsed, err := mail.EMLToMsgFromString(string(raw))
	if err != nil {
		return err
	}
	bodies := map[mail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		bodies[part.GetContentType()] = string(content)
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.mails = append(s.inbox.mails, receivedMail{
		recipients: s.recipients, subject: parsed.GetGenHeader(mail.HeaderSubject)[0],
		raw: string(raw), text: bodies[mail.TypeTextPlain], html: bodies[mail.TypeTextHTML],
	})
	return nil
}

func listenOnFreePort(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func serveSMTP(t *testing.T, server *smtp.Server, listener net.Listener) (port int) {
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return listener.Addr().(*net.TCPAddr).Port
}

type fixture struct {
	*testsupport.Organisation
	t     *testing.T
	inbox *inbox
	log   strings.Builder
}

// newFixture starts an organisation and an SMTP server. Jobs wait until runJobs is called.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, inbox: &inbox{}}
	port := serveSMTP(t, smtp.NewServer(f.inbox), listenOnFreePort(t))
	f.Organisation = testsupport.NewServer(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Config.PublicURL = "https://assets.example.org"
		dependencies.Config.SMTP = config.SMTP{
			Host: "127.0.0.1", Port: port, TLS: "none", From: "Tagstead <assets@example.org>",
		}
	}).CreateOrganisation()
	// The scheduler reads the real clock, and must not add digests to a test that runs in the morning.
	f.Server.Execute("INSERT INTO digest_days (org_id, day) VALUES ($1, current_date + 1)", f.ID)
	return f
}

func (f *fixture) startMailer() (stop func()) {
	f.t.Helper()
	stop, err := mailer.Start(f.t.Context(), mailer.Dependencies{
		Config: f.Server.Config, Pool: f.Server.Pool, Accounts: f.Server.Accounts,
		Logger: slog.New(slog.NewJSONHandler(&f.log, &slog.HandlerOptions{Level: slog.LevelDebug})),
	})
	require.NoError(f.t, err)
	return stop
}

// runJobs works the queue until every job has finished, and returns the mails received so far.
func (f *fixture) runJobs() []receivedMail {
	f.t.Helper()
	stop := f.startMailer()
	defer stop()
	require.EventuallyWithT(f.t, func(collect *assert.CollectT) {
		var unfinishedJobs *string
		err := f.Server.Pool.QueryRow(f.t.Context(), "SELECT json_agg(river_job)::text FROM river_job WHERE finalized_at IS NULL").Scan(&unfinishedJobs)
		require.NoError(collect, err)
		assert.Empty(collect, unfinishedJobs)
	}, time.Minute, 20*time.Millisecond)
	return f.inbox.listMails()
}

func (i *inbox) listMails() []receivedMail {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.mails
}

// requireOneMail runs the jobs and returns the only mail that they sent.
func (f *fixture) requireOneMail() receivedMail {
	f.t.Helper()
	mails := f.runJobs()
	require.Len(f.t, mails, 1)
	return mails[0]
}

func (f *fixture) setPreferences(client *testsupport.Client, preferences object) {
	client.MustPush(testsupport.NewUpdate("user_profiles", client.UserID, 1, preferences))
}

func getEmail(client *testsupport.Client) string {
	return *client.Session.Profile.Email
}
