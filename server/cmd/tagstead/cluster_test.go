package main

import (
	"bytes"
	"io"
	"net"
	"net/http/httptest"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

const (
	// childVariable makes the test binary run as the tagstead command.
	childVariable = "TAGSTEAD_TEST_CHILD"
	s3Secret      = "an S3 secret for the tests"
	waitTimeout   = time.Minute
	pollInterval  = 20 * time.Millisecond
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

func TestMain(m *testing.M) {
	if os.Getenv(childVariable) != "" {
		main()
		return
	}
	m.Run()
}

// cluster is one database, one S3 bucket and one SMTP server for any number of serve processes. The processes reach
// the database and the bucket through proxies, whereas the clients of Organisation use a server that bypasses them.
type cluster struct {
	*testsupport.Organisation
	t                      *testing.T
	databaseProxy, s3Proxy *tcpProxy
	inbox                  *inbox
	environment            []string
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	t.Parallel()
	c := &cluster{Organisation: testsupport.NewOrganisation(t), t: t, inbox: &inbox{}}
	// The scheduler reads the real clock, and must not add digests to a test that runs in the morning.
	c.Server.Execute("INSERT INTO digest_days (org_id, day) VALUES ($1, current_date + 1)", c.ID)

	connection := c.Server.Pool.Config().ConnConfig
	network, address := pgconn.NetworkAddress(connection.Host, connection.Port)
	c.databaseProxy = startProxy(t, network, address)
	databaseURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(connection.User, connection.Password),
		Host: c.databaseProxy.address, Path: connection.Database, RawQuery: "pool_max_conns=6",
	}

	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	s3Server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(s3Server.Close)
	c.s3Proxy = startProxy(t, "tcp", s3Server.Listener.Addr().String())

	smtpListener := listenOnFreePort(t)
	go func() { _ = smtp.NewServer(c.inbox).Serve(smtpListener) }()

	c.environment = []string{
		childVariable + "=1", "LISTEN_ADDRESS=127.0.0.1:0", "LOG_LEVEL=debug", "PUBLIC_URL=https://assets.example.org",
		"DATABASE_URL=" + databaseURL.String(), "JWT_SECRET=" + testsupport.JWTSecret,
		"S3_ENDPOINT=http://" + c.s3Proxy.address, "S3_BUCKET=photos", "S3_REGION=us-east-1",
		"S3_ACCESS_KEY_ID=test", "S3_SECRET_ACCESS_KEY=" + s3Secret,
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(smtpListener.Addr().(*net.TCPAddr).Port),
		"SMTP_TLS=none", "SMTP_FROM=assets@example.org",
	}
	return c
}

// instance is a running serve process.
type instance struct {
	*exec.Cmd
	url, logPath string
}

// startInstance returns once the process listens. It is killed after the test.
func (c *cluster) startInstance() instance {
	c.t.Helper()
	started := instance{Cmd: exec.CommandContext(c.t.Context(), os.Args[0], "serve"), logPath: filepath.Join(c.t.TempDir(), "log")}
	logFile, err := os.Create(started.logPath)
	require.NoError(c.t, err)
	defer logFile.Close()
	started.Env, started.Stdout, started.Stderr = c.environment, logFile, logFile
	require.NoError(c.t, started.Start())
	c.t.Cleanup(func() { _ = started.Wait() })

	require.EventuallyWithT(c.t, func(collect *assert.CollectT) {
		require.Regexp(collect, listeningPattern, started.readLog(collect))
	}, waitTimeout, pollInterval)
	started.url = "http://" + listeningPattern.FindStringSubmatch(started.readLog(c.t))[1]
	return started
}

func (i instance) readLog(t require.TestingT) string {
	content, err := os.ReadFile(i.logPath)
	require.NoError(t, err)
	return string(content)
}

// waitForMails waits until every job has finished, and returns the raw mails.
func (c *cluster) waitForMails() []string {
	c.t.Helper()
	require.Eventually(c.t, func() bool {
		var unfinishedCount int
		err := c.Server.Pool.QueryRow(c.t.Context(), "SELECT count(*) FROM river_job WHERE finalized_at IS NULL").Scan(&unfinishedCount)
		return err == nil && unfinishedCount == 0
	}, waitTimeout, pollInterval)
	c.inbox.mutex.Lock()
	defer c.inbox.mutex.Unlock()
	return slices.Clone(c.inbox.mails)
}

// inbox is an SMTP backend, and the session of each of its connections.
type inbox struct {
	mutex sync.Mutex
	mails []string
}

func (i *inbox) NewSession(*smtp.Conn) (smtp.Session, error) { return i, nil }
func (i *inbox) Mail(string, *smtp.MailOptions) error        { return nil }
func (i *inbox) Rcpt(string, *smtp.RcptOptions) error        { return nil }
func (i *inbox) Reset()                                      {}
func (i *inbox) Logout() error                               { return nil }

func (i *inbox) Data(reader io.Reader) error {
	var content bytes.Buffer
	_, err := content.ReadFrom(reader)
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.mails = append(i.mails, content.String())
	return err
}
