package tasks

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

const maxNotePhotoCount = 10

func insertNote(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.TaskNoteInsert) error {
	if err := validateNote(payload); err != nil {
		return err
	}
	mayContribute, err := mayContributeTo(ctx, tx, change.Actor, payload.TaskID)
	if err != nil {
		return err
	}
	if !mayContribute {
		return problem.UnknownReference("task_id")
	}
	return change.InsertRow(ctx, tx, stampEntry(change, api.TaskNoteKindNote, change.Values))
}

func validateNote(payload api.TaskNoteInsert) error {
	photoCount := 0
	if payload.PhotoCount != nil {
		photoCount = *payload.PhotoCount
	}
	switch {
	case photoCount < 0:
		return problem.InvalidValue("photo_count", "must not be negative")
	case photoCount > maxNotePhotoCount:
		return problem.LimitExceeded("photo_count", maxNotePhotoCount)
	case photoCount == 0 && isBlank(payload.Text):
		return problem.InvalidValue("text", "is required for a note without photos")
	}
	return nil
}

// recordLateUpdate stores a former assignee's update as a note and leaves the task unchanged. The note's status is the
// one that they asked for, and its text is their work description and sign-off name.
func recordLateUpdate(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.TaskUpdate) error {
	var lines []string
	if !isBlank(payload.WorkDescription) {
		lines = append(lines, *payload.WorkDescription)
	}
	if !isBlank(payload.SignoffName) {
		lines = append(lines, "— "+*payload.SignoffName)
	}
	if payload.Status == nil && len(lines) == 0 {
		return nil
	}
	return insertEntry(ctx, tx, change, api.TaskNoteKindNote, synctable.Values{
		"status": payload.Status,
		"text":   strings.Join(lines, "\n"),
	})
}

// insertEntry logs a consequence of a change to a task. A device derives the same id for its local copy: a UUIDv5 with
// the change id as namespace and kind as name.
func insertEntry(ctx context.Context, tx *database.WriteTx, change changes.Change, kind api.TaskNoteKind, values synctable.Values) error {
	values = synctable.Merge(values, synctable.Values{"task_id": change.RecordID})
	return synctable.InsertRow(ctx, tx, "task_notes", uuid.NewSHA1(change.ID, []byte(kind)), stampEntry(change, kind, values))
}

func stampEntry(change changes.Change, kind api.TaskNoteKind, values synctable.Values) synctable.Values {
	return synctable.Merge(values, synctable.Values{"kind": kind, "by_user_id": change.Actor.UserID, "at": change.OccurredAt})
}

func isBlank(text *string) bool {
	return text == nil || strings.TrimSpace(*text) == ""
}
