package mailer

import (
	"context"
	"fmt"

	"tagstead/server/internal/mailer/mailerdb"
	"tagstead/server/internal/outbox"
)

// sendTaskAssignment sends nothing for a task that has since been finished or reassigned.
func (m *mailer) sendTaskAssignment(ctx context.Context, job outbox.TaskAssignmentMail) error {
	to, err := m.loadRecipient(ctx, job.OrgID, job.UserID)
	if err != nil {
		return err
	}
	task, err := m.queries.GetAssignedTask(ctx, mailerdb.GetAssignedTaskParams{
		OrgID: job.OrgID, TaskID: job.TaskID, UserID: job.UserID, AssignerID: job.AssignerID,
	})
	if err != nil {
		return fmt.Errorf("read task %s: %w", job.TaskID, err)
	}

	details := section{Title: task.Title}
	if task.Description != "" {
		details.Lines = append(details.Lines, line{to.translate("task.details", nil), task.Description})
	}
	if task.AssetCode != nil {
		details.Lines = append(details.Lines, line{to.translate("task.asset", nil), joinParts(*task.AssetCode, *task.AssetDescription)})
	}
	if task.DueAt != nil {
		details.Lines = append(details.Lines, line{to.translate("task.due", nil), to.formatDay(*task.DueAt)})
	}
	return m.sender.send(ctx, to, message{
		Subject:    to.translate("task.subject", values{"Title": task.Title}),
		Paragraphs: []string{to.translate("task.introduction", values{"Name": task.AssignerName})},
		Sections:   []section{details},
		Footer:     to.translate("task.footer", nil),
	})
}
