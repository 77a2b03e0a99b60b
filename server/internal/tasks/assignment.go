package tasks

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/outbox"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/tasks/tasksdb"
)

// mayContributeTo reports whether actor is a supervisor, or the current or a former assignee of the task.
func mayContributeTo(ctx context.Context, tx *database.WriteTx, actor access.Actor, taskID uuid.UUID) (bool, error) {
	if actor.IsSupervisor() {
		return true, nil
	}
	wasAssignee, err := tasksdb.New(tx).WasEverAssignee(ctx, tasksdb.WasEverAssigneeParams{
		OrgID: tx.OrgID, TaskID: taskID, UserID: actor.UserID,
	})
	if err != nil {
		return false, fmt.Errorf("read the assignees of task %s: %w", taskID, err)
	}
	return wasAssignee, nil
}

func validateAssignee(ctx context.Context, tx *database.WriteTx, assigneeID uuid.UUID) error {
	isActive, err := tasksdb.New(tx).IsActiveAccount(ctx, tasksdb.IsActiveAccountParams{OrgID: tx.OrgID, ID: assigneeID})
	if err != nil {
		return fmt.Errorf("read assignee %s: %w", assigneeID, err)
	}
	if !isActive {
		return problem.Invalid(api.ErrorCodeInvalidAssignee, "assignee_id is not an active account").With("field", "assignee_id")
	}
	return nil
}

// recordAssignment runs once for every assignment, first or later, in the transaction that stores the task.
func recordAssignment(ctx context.Context, tx *database.WriteTx, change changes.Change, assigneeID uuid.UUID) error {
	err := tasksdb.New(tx).InsertAssignee(ctx, tasksdb.InsertAssigneeParams{
		OrgID: tx.OrgID, TaskID: change.RecordID, UserID: assigneeID,
	})
	if err != nil {
		return fmt.Errorf("record the assignee of task %s: %w", change.RecordID, err)
	}
	if assigneeID != change.Actor.UserID {
		mail := outbox.TaskAssignmentMail{OrgID: tx.OrgID, TaskID: change.RecordID, UserID: assigneeID, AssignerID: change.Actor.UserID}
		if err := outbox.Enqueue(ctx, tx, mail); err != nil {
			return err
		}
	}
	return insertEntry(ctx, tx, change, api.TaskNoteKindAssignment, synctable.Values{"assignee_id": assigneeID})
}

// reassignTask moves a task between devices. Its notes and photos get the current revision, so that the new assignee's
// next pull includes them, and tombstones remove everything from the former assignee's devices.
func reassignTask(ctx context.Context, tx *database.WriteTx, change changes.Change, formerID, assigneeID uuid.UUID) error {
	queries, taskID := tasksdb.New(tx), change.RecordID
	noteIDs, err := queries.RestampNotes(ctx, tasksdb.RestampNotesParams{OrgID: tx.OrgID, TaskID: taskID, Revision: tx.Revision})
	if err != nil {
		return fmt.Errorf("restamp the notes of task %s: %w", taskID, err)
	}
	photoIDs, err := queries.RestampPhotos(ctx, tasksdb.RestampPhotosParams{OrgID: tx.OrgID, TaskID: taskID, Revision: tx.Revision})
	if err != nil {
		return fmt.Errorf("restamp the photos of task %s: %w", taskID, err)
	}
	for tableName, ids := range map[string][]uuid.UUID{"tasks": {taskID}, "task_notes": noteIDs, "photos": photoIDs} {
		if err := synctable.AddTombstones(ctx, tx, tableName, &formerID, ids...); err != nil {
			return err
		}
	}
	return recordAssignment(ctx, tx, change, assigneeID)
}
