package tasks

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// assigneeFields are the fields that a user other than a supervisor may update.
var assigneeFields = []string{"status", "work_description", "signoff_name"}

func insertTask(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.TaskInsert) error {
	task := api.Task{Type: payload.Type, AssetID: payload.AssetID, AssigneeID: payload.AssigneeID}
	if err := validateServiceJob(task); err != nil {
		return err
	}
	if err := validateAssignee(ctx, tx, task.AssigneeID); err != nil {
		return err
	}
	err := change.InsertRow(ctx, tx, synctable.Merge(change.Values, synctable.Values{
		"created_by": change.Actor.UserID,
		"created_at": change.OccurredAt,
		"updated_at": change.OccurredAt,
	}))
	if err != nil {
		return err
	}
	return recordAssignment(ctx, tx, change, task.AssigneeID)
}

func updateTask(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.TaskUpdate) error {
	if err := checkUpdatePermission(change, payload); err != nil {
		return err
	}
	row, current, err := loadTask(ctx, tx, change)
	if err != nil {
		return err
	}
	// This precedes the conflict check, because a conflict would show the task to its former assignee.
	if !change.Actor.IsSupervisor() && current.AssigneeID != change.Actor.UserID {
		return recordLateUpdate(ctx, tx, change, payload)
	}
	if err := change.CheckConflict(row); err != nil {
		return err
	}
	changed := row.FilterChanged(change.Values)
	if len(changed) == 0 {
		return nil
	}

	updated, err := decodeTask(synctable.Merge(row.Values, changed))
	if err != nil {
		return err
	}
	if err := validateUpdate(ctx, tx, change, current, updated); err != nil {
		return err
	}
	if change.OccurredAt.After(current.UpdatedAt) {
		changed["updated_at"] = change.OccurredAt
	}
	if err := change.UpdateRow(ctx, tx, row, changed); err != nil {
		return err
	}

	if updated.Status != current.Status {
		if err := insertEntry(ctx, tx, change, api.TaskNoteKindStatus, synctable.Values{"status": updated.Status}); err != nil {
			return err
		}
	}
	if updated.AssigneeID != current.AssigneeID {
		return reassignTask(ctx, tx, change, current.AssigneeID, updated.AssigneeID)
	}
	return nil
}

// checkUpdatePermission depends on the payload alone, so its refusal says nothing about the task.
func checkUpdatePermission(change changes.Change, payload api.TaskUpdate) error {
	if change.Actor.IsSupervisor() {
		return nil
	}
	for field := range change.Values {
		if !slices.Contains(assigneeFields, field) {
			return problem.Forbidden("only a supervisor may change %s", field)
		}
	}
	if payload.Status != nil && *payload.Status == api.TaskStatusCancelled {
		return problem.Forbidden("only a supervisor may cancel a task")
	}
	return nil
}

// loadTask gives the same not_found for an unknown task and for one that was never the actor's.
func loadTask(ctx context.Context, tx *database.WriteTx, change changes.Change) (synctable.Row, api.Task, error) {
	mayContribute, err := mayContributeTo(ctx, tx, change.Actor, change.RecordID)
	if err != nil {
		return synctable.Row{}, api.Task{}, err
	}
	if !mayContribute {
		return synctable.Row{}, api.Task{}, problem.Invalid(api.ErrorCodeNotFound, "tasks has no record %s", change.RecordID)
	}
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return row, api.Task{}, err
	}
	task, err := decodeTask(row.Values)
	return row, task, err
}

func decodeTask(values synctable.Values) (api.Task, error) {
	var task api.Task
	encoded, err := json.Marshal(values)
	if err != nil {
		return task, fmt.Errorf("encode task %v: %w", values["id"], err)
	}
	if err := json.Unmarshal(encoded, &task); err != nil {
		return task, fmt.Errorf("decode task %v: %w", values["id"], err)
	}
	return task, nil
}

func validateUpdate(ctx context.Context, tx *database.WriteTx, change changes.Change, current, updated api.Task) error {
	isReopening := current.Status == api.TaskStatusCancelled && updated.Status != api.TaskStatusCancelled
	if isReopening && !change.Actor.IsSupervisor() {
		return problem.Invalid(api.ErrorCodeInvalidStatusTransition, "only a supervisor may reopen a cancelled task")
	}
	if err := validateServiceJob(updated); err != nil {
		return err
	}
	if updated.AssigneeID != current.AssigneeID {
		return validateAssignee(ctx, tx, updated.AssigneeID)
	}
	return nil
}

func validateServiceJob(task api.Task) error {
	if task.Type != api.TaskTypeService {
		return nil
	}
	if task.AssetID == nil {
		return problem.InvalidValue("asset_id", "is required for type service")
	}
	if task.Status == api.TaskStatusDone && (isBlank(&task.WorkDescription) || isBlank(task.SignoffName)) {
		return problem.Invalid(api.ErrorCodeSignoffRequired, "a service job needs work_description and signoff_name to be done")
	}
	return nil
}
