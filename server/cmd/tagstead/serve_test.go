package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

const (
	loadClientCount      = 4
	loadChangesPerClient = 30
)

func TestLiveUpdateCrossesInstances(t *testing.T) {
	c := newCluster(t)
	first, second := c.startInstance(), c.startInstance()
	socket := c.Supervisor.WithURL(first.url).OpenSocket()
	socket.RequirePullMessage()

	// One further signal can come from the listener's start, so a single write would prove nothing.
	for range 3 {
		c.Officer.WithURL(second.url).MustPush(c.NewAssetInsert(nil))

		socket.RequirePullMessage()
	}
}

func TestPhotoCrossesInstances(t *testing.T) {
	c := newCluster(t)
	form := testsupport.NewPhotoForm(t, "asset", c.CreateAsset(nil))
	c.Officer.WithURL(c.startInstance().url).UploadPhoto(form).RequireStatus(http.StatusCreated)

	response := c.Supervisor.WithURL(c.startInstance().url).Get("/photos/" + form.Fields["id"])

	assert.Equal(t, form.File, response.Bytes)
}

func TestEachJobRunsOnceOnTwoInstances(t *testing.T) {
	const taskCount = 20
	c := newCluster(t)
	instances := []instance{c.startInstance(), c.startInstance()}

	for index := range taskCount {
		c.Supervisor.WithURL(instances[index%2].url).
			MustInsert("tasks", testsupport.Object{"title": "Inspect", "type": "general", "assignee_id": c.Officer.UserID})
	}

	assert.Len(t, c.waitForMails(), taskCount)
}

// pushWithRetry acts like a device behind a load balancer: it tries urls in turn, and resends change after a lost
// connection or a 503. Any other failure is an error.
func pushWithRetry(ctx context.Context, accessToken string, change testsupport.Change, urls []string) error {
	body, err := json.Marshal(testsupport.Object{"changes": []testsupport.Change{change}})
	if err != nil {
		return err
	}
	for attempt := 0; ctx.Err() == nil; attempt++ {
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, urls[attempt%len(urls)]+"/changes", bytes.NewReader(body))
		if err != nil {
			return err
		}
		request.Header.Set("Authorization", "Bearer "+accessToken)
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
			if response.StatusCode == http.StatusOK {
				return nil
			}
			if response.StatusCode != http.StatusServiceUnavailable {
				return fmt.Errorf("change %s got status %d", change.ID, response.StatusCode)
			}
		}
		time.Sleep(pollInterval)
	}
	return ctx.Err()
}

// assertLoadSurvives registers assets from concurrent clients, calls injectFault a third of the way through, and
// checks that each registration was applied once.
func (c *cluster) assertLoadSurvives(urls []string, injectFault func()) {
	const changeCount = loadClientCount * loadChangesPerClient
	ctx, cancel := context.WithTimeout(c.t.Context(), 2*waitTimeout)
	defer cancel()
	var startedCount atomic.Int32
	var clients sync.WaitGroup
	for range loadClientCount {
		clients.Go(func() {
			for range loadChangesPerClient {
				if startedCount.Add(1) == changeCount/3 {
					injectFault()
				}
				assert.NoError(c.t, pushWithRetry(ctx, c.Officer.Session.AccessToken, c.NewAssetInsert(nil), urls))
			}
		})
	}
	clients.Wait()

	tables := c.Supervisor.Pull("").Tables
	assert.Len(c.t, tables["assets"], changeCount)
	assert.Len(c.t, tables["movements"], changeCount)
}

func TestStoppingInstanceUnderLoadLosesNothing(t *testing.T) {
	c := newCluster(t)
	first, second := c.startInstance(), c.startInstance()

	c.assertLoadSurvives([]string{first.url, second.url}, func() { assert.NoError(t, first.Process.Signal(syscall.SIGTERM)) })

	assert.NoError(t, first.Wait(), "exit status after SIGTERM")
}

func TestKillingInstanceUnderLoadLosesNothing(t *testing.T) {
	c := newCluster(t)
	first, second := c.startInstance(), c.startInstance()

	c.assertLoadSurvives([]string{first.url, second.url}, func() { assert.NoError(t, first.Process.Kill()) })
}

func TestDatabaseRestartUnderLoadLosesNothing(t *testing.T) {
	c := newCluster(t)

	c.assertLoadSurvives([]string{c.startInstance().url}, func() {
		c.databaseProxy.beginOutage()
		time.AfterFunc(200*time.Millisecond, c.databaseProxy.endOutage)
	})
}

// interruptDatabase calls duringOutage while running cannot reach the database.
func (c *cluster) interruptDatabase(running instance, duringOutage func()) {
	c.databaseProxy.beginOutage()
	require.EventuallyWithT(c.t, func(collect *assert.CollectT) {
		assert.Contains(collect, running.readLog(collect), "live update listener disconnected")
	}, waitTimeout, pollInterval)
	duringOutage()
	c.databaseProxy.endOutage()
}

func TestLiveUpdatesResumeAfterDatabaseRestart(t *testing.T) {
	c := newCluster(t)
	running := c.startInstance()
	socket := c.Supervisor.WithURL(running.url).OpenSocket()
	socket.RequirePullMessage()

	c.interruptDatabase(running, func() { c.CreateAsset(nil) })

	socket.RequirePullMessage()
	for range 2 {
		c.CreateAsset(nil)
		socket.RequirePullMessage()
	}
}

func TestJobsResumeAfterDatabaseRestart(t *testing.T) {
	c := newCluster(t)

	c.interruptDatabase(c.startInstance(), func() {
		c.Supervisor.MustInsert("tasks", testsupport.Object{"title": "Inspect", "type": "general", "assignee_id": c.Officer.UserID})
	})

	assert.Len(t, c.waitForMails(), 1)
}

func TestPhotosRecoverAfterStoreOutage(t *testing.T) {
	c := newCluster(t)
	officer, assetID := c.Officer.WithURL(c.startInstance().url), c.CreateAsset(nil)
	storedPath, form := "/photos/"+officer.MustUploadPhoto("asset", assetID), testsupport.NewPhotoForm(t, "asset", assetID)

	c.s3Proxy.beginOutage()
	officer.UploadPhoto(form).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	officer.Get(storedPath).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	c.s3Proxy.endOutage()

	officer.UploadPhoto(form).RequireStatus(http.StatusCreated)
	officer.Get(storedPath).RequireStatus(http.StatusOK)
}

func TestNoSecretReachesLog(t *testing.T) {
	const email, password = "ada@example.org", "a password that no log may hold"
	c := newCluster(t)
	running := c.startInstance()
	supervisor, ada := c.Supervisor.WithURL(running.url), c.Server.NewClient().WithURL(running.url)

	invitation := supervisor.Post("/users", testsupport.Object{"display_name": "Ada", "email": email, "role": "officer"})
	credentials := testsupport.Object{"email": email, "password": password, "one_time_code": invitation.Body["one_time_code"]}
	ada.Post("/auth/request-password-reset", testsupport.Object{"email": email}).RequireStatus(http.StatusAccepted)
	mails := c.waitForMails()
	require.Len(t, mails, 2)
	ada.Post("/auth/set-password", credentials).RequireStatus(http.StatusNoContent)
	ada.Post("/auth/login", testsupport.Object{"email": email, "password": password}).RequireStatus(http.StatusOK).Decode(&ada.Session)
	ada.OpenSocket().RequirePullMessage()

	// Failures log their causes, so each request is also sent malformed and during an outage.
	sendRequests := func() {
		ada.Get("/sync?access_token=" + ada.Session.AccessToken)
		ada.UploadPhoto(testsupport.NewPhotoForm(t, "asset", c.CreateAsset(nil)))
		for path, body := range map[string]testsupport.Object{
			"/auth/login":           {"email": email, "password": password + "?"},
			"/auth/set-password":    credentials,
			"/auth/refresh":         {"refresh_token": ada.Session.RefreshToken},
			"/auth/change-password": {"current_password": password + "?", "new_password": password},
		} {
			ada.Post(path, body)
			ada.Post(path, []any{body})
		}
	}
	c.s3Proxy.beginOutage()
	sendRequests()
	c.interruptDatabase(running, sendRequests)

	secrets := []string{password, testsupport.JWTSecret, s3Secret, ada.Session.AccessToken, ada.Session.RefreshToken}
	for _, mail := range mails {
		secrets = append(secrets, regexp.MustCompile(`\b[A-Z2-9]{5}-[A-Z2-9]{5}\b`).FindString(mail))
	}
	log := running.readLog(t)
	require.Contains(t, log, "request failed")
	for _, secret := range secrets {
		assert.NotContains(t, log, secret)
	}
}
