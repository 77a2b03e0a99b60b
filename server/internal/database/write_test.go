package database_test

import (
	"testing"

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
