package accounts

import (
	"net/http"
	"sync"
	"time"

	"github.com/go-chi/httprate"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	limitWindow = 15 * time.Minute

	// A pair is one account at one client address.
	pairLimit        = 10
	reducedPairLimit = 2
	// The failures of one account, or of one address, from which its pairs have reducedPairLimit.
	accountThreshold = 30
	addressThreshold = 300

	maxRequestsPerAccount = 10
	maxRequestsPerAddress = 300
)

var errRateLimited = problem.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "too many attempts")

// failureLimiter limits guesses. Only a pair is ever blocked, so failures at other addresses never lock an account
// out, and failures of other accounts never lock out an office behind one address.
type failureLimiter struct {
	mutex   sync.Mutex
	counter windowCounter
}

func newFailureLimiter() *failureLimiter {
	return &failureLimiter{counter: newWindowCounter()}
}

// checkLimits returns a 429 when email has reached its limit at clientAddress.
func (l *failureLimiter) checkLimits(email, clientAddress string) error {
	limit := pairLimit
	if l.counter.getCount(email, anyValue) >= accountThreshold || l.counter.getCount(anyValue, clientAddress) >= addressThreshold {
		limit = reducedPairLimit
	}
	if l.counter.getCount(email, clientAddress) >= limit {
		return errRateLimited
	}
	return nil
}

// recordOutcome checks the limits again, because concurrent guesses all pass checkLimits before the first one fails.
// After a 429 the caller must not reveal the outcome.
func (l *failureLimiter) recordOutcome(email, clientAddress string, isCorrect bool) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err := l.checkLimits(email, clientAddress); err != nil || isCorrect {
		return err
	}
	l.counter.addEvent(email, clientAddress)
	return nil
}

// requestLimiter limits requests that send a mail, so that no number of addresses can flood a mailbox.
type requestLimiter struct {
	mutex   sync.Mutex
	counter windowCounter
}

func newRequestLimiter() *requestLimiter {
	return &requestLimiter{counter: newWindowCounter()}
}

// recordRequest counts a request, or returns a 429 when email or clientAddress has reached its limit.
func (l *requestLimiter) recordRequest(email, clientAddress string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.counter.getCount(email, anyValue) >= maxRequestsPerAccount || l.counter.getCount(anyValue, clientAddress) >= maxRequestsPerAddress {
		return errRateLimited
	}
	l.counter.addEvent(email, clientAddress)
	return nil
}

// anyValue stands for every account or every address in a key. Real values are lower case.
const anyValue = "ANY"

// windowCounter counts each event for 15 to 30 minutes. Its in-memory store returns no errors.
type windowCounter struct {
	store httprate.LimitCounter
}

func newWindowCounter() windowCounter {
	return windowCounter{httprate.NewLocalLimitCounter(limitWindow)}
}

func (c windowCounter) addEvent(email, clientAddress string) {
	for _, key := range []string{buildKey(email, clientAddress), buildKey(email, anyValue), buildKey(anyValue, clientAddress)} {
		_ = c.store.Increment(key, getCurrentWindow())
	}
}

func (c windowCounter) getCount(email, clientAddress string) int {
	window := getCurrentWindow()
	currentCount, previousCount, _ := c.store.Get(buildKey(email, clientAddress), window, window.Add(-limitWindow))
	return currentCount + previousCount
}

func buildKey(email, clientAddress string) string {
	return clientAddress + " " + email
}

func getCurrentWindow() time.Time {
	return time.Now().UTC().Truncate(limitWindow)
}
