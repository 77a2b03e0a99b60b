package accounts

import (
	"net/http"
	"time"

	"github.com/go-chi/httprate"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	failureWindow         = 15 * time.Minute
	maxFailuresPerAccount = 10
	maxFailuresPerAddress = 300
)

// failureLimiter counts failures only, and stops counting for an account at its limit. Neither successful sign-ins
// nor one user's mistakes can therefore lock out the other users behind an address.
type failureLimiter struct {
	counter httprate.LimitCounter
}

func newFailureLimiter() *failureLimiter {
	return &failureLimiter{counter: httprate.NewLocalLimitCounter(failureWindow)}
}

// checkLimits returns a 429 when email or clientAddress has reached its limit.
func (l *failureLimiter) checkLimits(email, clientAddress string) error {
	if l.countFailures("account:"+email) >= maxFailuresPerAccount ||
		l.countFailures("address:"+clientAddress) >= maxFailuresPerAddress {
		return problem.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "too many failed attempts")
	}
	return nil
}

func (l *failureLimiter) recordFailure(email, clientAddress string) {
	// The in-memory counter returns no errors.
	_ = l.counter.Increment("account:"+email, getCurrentWindow())
	_ = l.counter.Increment("address:"+clientAddress, getCurrentWindow())
}

// countFailures sums the current and the previous window, so a failure counts for 15 to 30 minutes.
func (l *failureLimiter) countFailures(key string) int {
	window := getCurrentWindow()
	currentCount, previousCount, _ := l.counter.Get(key, window, window.Add(-failureWindow))
	return currentCount + previousCount
}

func getCurrentWindow() time.Time {
	return time.Now().UTC().Truncate(failureWindow)
}
