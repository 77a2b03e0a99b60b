package accounts

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFailuresAcrossAccountsLimitOnlyThatAddress(t *testing.T) {
	t.Parallel()
	limiter := newFailureLimiter()

	for index := range maxFailuresPerAddress {
		limiter.recordFailure(strconv.Itoa(index)+"@example.org", "192.0.2.1")
	}

	assert.Error(t, limiter.checkLimits("ada@example.org", "192.0.2.1"))
	assert.NoError(t, limiter.checkLimits("ada@example.org", "192.0.2.2"))
}
