// Package outbox defines the mail jobs and enqueues them. Package mailer runs them.
package outbox

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

// River waits attempt⁴ seconds before a retry, so 12 attempts span 11 hours.
const maxAttempts = 12

// getClient returns a client without a pool, which can only insert in a given transaction.
var getClient = sync.OnceValues(func() (*river.Client[pgx.Tx], error) {
	return river.NewClient(riverpgxv5.New(nil), &river.Config{MaxAttempts: maxAttempts})
})

// Enqueue adds a job that runs only if tx commits.
func Enqueue(ctx context.Context, tx pgx.Tx, job river.JobArgs) error {
	client, err := getClient()
	if err != nil {
		return fmt.Errorf("create the job client: %w", err)
	}
	if _, err := client.InsertTx(ctx, tx, job, nil); err != nil {
		return fmt.Errorf("enqueue %s: %w", job.Kind(), err)
	}
	return nil
}

// OneTimeCodeMail delivers a code that a supervisor issued.
type OneTimeCodeMail struct {
	OrgID         uuid.UUID `json:"org_id"`
	UserID        uuid.UUID `json:"user_id"`
	EncryptedCode []byte    `json:"encrypted_code"`
}

// PasswordResetMail issues and delivers a code, if Email has an active account.
type PasswordResetMail struct {
	Email string `json:"email"`
}

// TaskAssignmentMail tells UserID about a task.
type TaskAssignmentMail struct {
	OrgID      uuid.UUID `json:"org_id"`
	UserID     uuid.UUID `json:"user_id"`
	TaskID     uuid.UUID `json:"task_id"`
	AssignerID uuid.UUID `json:"assigner_id"`
}

// DigestMail lists what needs the attention of UserID.
type DigestMail struct {
	OrgID  uuid.UUID `json:"org_id"`
	UserID uuid.UUID `json:"user_id"`
}

func (OneTimeCodeMail) Kind() string    { return "one_time_code_mail" }
func (PasswordResetMail) Kind() string  { return "password_reset_mail" }
func (TaskAssignmentMail) Kind() string { return "task_assignment_mail" }
func (DigestMail) Kind() string         { return "digest_mail" }
