package database_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/database"
	"tagstead/server/internal/testsupport"
)

func TestWriteLockHasIdleTimeout(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	var timeout string

	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		return tx.QueryRow(t.Context(), "SHOW idle_in_transaction_session_timeout").Scan(&timeout)
	})

	assert.Equal(t, "1min", timeout)
}

func TestWritersBehindLongWriteLeavePoolFree(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	pool := org.Server.Pool
	var writers sync.WaitGroup

	org.Server.Write(org.ID, func(*database.WriteTx) error {
		for range pool.Config().MaxConns {
			writers.Go(func() {
				assert.NoError(t, database.Write(t.Context(), pool, org.ID, func(*database.WriteTx) error { return nil }))
			})
		}
		assert.Never(t, func() bool { return pool.Stat().TotalConns() == pool.Config().MaxConns }, 500*time.Millisecond, 10*time.Millisecond)
		return nil
	})

	writers.Wait()
}
