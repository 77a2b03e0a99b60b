package photos

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/database"
	"tagstead/server/internal/photos/photosdb"
	"tagstead/server/internal/problem"
)

const maxPhotoCount = 10

type parentRule struct {
	// query returns a row when @parent_id exists and the actor may add photos to it. Its one column is the id of
	// the task that decides who sees the photo, or null when everyone does.
	query         string
	hasPhotoLimit bool
}

var parentRules = map[api.PhotoParentType]parentRule{
	api.PhotoParentTypeAsset: {
		query:         "SELECT NULL::uuid FROM assets WHERE org_id = @org_id AND id = @parent_id",
		hasPhotoLimit: true,
	},
	api.PhotoParentTypeVerification: {
		query: "SELECT NULL::uuid FROM verification_items WHERE org_id = @org_id AND id = @parent_id",
	},
	// The condition has two parts because the batch index omits movements that are their own batch.
	api.PhotoParentTypeMovementBatch: {
		query: `SELECT NULL::uuid FROM movements WHERE org_id = @org_id AND batch_id = @parent_id AND id = @parent_id
			UNION ALL
			SELECT NULL FROM movements WHERE org_id = @org_id AND batch_id = @parent_id AND batch_id <> id LIMIT 1`,
	},
	// A former assignee's queued photos are still accepted.
	api.PhotoParentTypeTask: {
		query: `SELECT id FROM tasks WHERE org_id = @org_id AND id = @parent_id AND (@is_supervisor OR assignee_id = @user_id
			OR EXISTS (SELECT 1 FROM task_assignees WHERE org_id = @org_id AND task_id = @parent_id AND user_id = @user_id))`,
	},
	api.PhotoParentTypeTaskNote: {
		query: `SELECT task_id FROM task_notes WHERE org_id = @org_id AND id = @parent_id AND (@is_supervisor OR by_user_id = @user_id
			OR task_id IN (SELECT id FROM tasks WHERE org_id = @org_id AND assignee_id = @user_id))`,
		hasPhotoLimit: true,
	},
}

// authoriseParent checks that actor may add upload to its parent, and returns the photo's task_id.
func authoriseParent(ctx context.Context, db database.Querier, actor access.Actor, upload Upload) (*uuid.UUID, error) {
	rule := parentRules[upload.ParentType]
	var taskID *uuid.UUID
	err := db.QueryRow(ctx, rule.query, pgx.NamedArgs{
		"org_id": actor.OrgID, "user_id": actor.UserID, "is_supervisor": actor.IsSupervisor(), "parent_id": upload.ParentID,
	}).Scan(&taskID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.UnknownReference("parent_id")
	}
	if err != nil {
		return nil, fmt.Errorf("read %s %s: %w", upload.ParentType, upload.ParentID, err)
	}
	if !rule.hasPhotoLimit {
		return taskID, nil
	}

	photoCount, err := photosdb.New(db).CountPhotos(ctx, photosdb.CountPhotosParams{
		OrgID: actor.OrgID, ParentType: upload.ParentType, ParentID: upload.ParentID,
	})
	if err != nil {
		return nil, fmt.Errorf("count the photos of %s %s: %w", upload.ParentType, upload.ParentID, err)
	}
	if photoCount >= maxPhotoCount {
		return nil, problem.Invalid(api.ErrorCodePhotoLimitReached, "the parent already has %d photos", maxPhotoCount).
			With("limit", maxPhotoCount)
	}
	return taskID, nil
}
