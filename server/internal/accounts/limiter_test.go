package accounts

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	email         = "ada@example.org"
	officeAddress = "192.0.2.1"
)

// countAllowedGuesses fails for email at officeAddress until it is refused.
func countAllowedGuesses(limiter *failureLimiter) (guessCount int) {
	for limiter.recordOutcome(email, officeAddress, false) == nil {
		guessCount++
	}
	return guessCount
}

func newLimiterAfterFailuresOfOtherAccounts() *failureLimiter {
	limiter := newFailureLimiter()
	for index := range addressThreshold {
		_ = limiter.recordOutcome(fmt.Sprintf("%d@example.org", index), officeAddress, false)
	}
	return limiter
}

func newLimiterAfterFailuresAtOtherAddresses() *failureLimiter {
	limiter := newFailureLimiter()
	for index := range accountThreshold {
		_ = limiter.recordOutcome(email, fmt.Sprintf("198.51.100.%d", index), false)
	}
	return limiter
}

func TestFailuresOfOtherAccountsDoNotLockOutOffice(t *testing.T) {
	t.Parallel()
	assert.NoError(t, newLimiterAfterFailuresOfOtherAccounts().recordOutcome(email, officeAddress, true))
}

func TestFailuresOfOtherAccountsReduceGuessesOfAddress(t *testing.T) {
	t.Parallel()
	assert.Equal(t, reducedPairLimit, countAllowedGuesses(newLimiterAfterFailuresOfOtherAccounts()))
}

func TestFailuresAtOtherAddressesDoNotLockOutAccount(t *testing.T) {
	t.Parallel()
	assert.NoError(t, newLimiterAfterFailuresAtOtherAddresses().recordOutcome(email, officeAddress, true))
}

func TestFailuresAtOtherAddressesReduceGuessesOfAccount(t *testing.T) {
	t.Parallel()
	assert.Equal(t, reducedPairLimit, countAllowedGuesses(newLimiterAfterFailuresAtOtherAddresses()))
}

func TestCorrectGuessIsRefusedWhenConcurrentOnesReachedLimit(t *testing.T) {
	t.Parallel()
	limiter := newFailureLimiter()
	assert.NoError(t, limiter.checkLimits(email, officeAddress))

	countAllowedGuesses(limiter)

	assert.ErrorIs(t, limiter.recordOutcome(email, officeAddress, true), errRateLimited)
}
