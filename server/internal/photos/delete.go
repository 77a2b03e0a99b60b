package photos

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/photos/photosdb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// ChangeHandlers returns the change types of this package.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{changes.OnDelete("photos", access.Everyone, deletePhoto)}
}

// deletePhoto also accepts an id that is not uploaded yet. Its tombstone then cancels the upload.
func deletePhoto(ctx context.Context, tx *database.WriteTx, change changes.Change) error {
	queries := photosdb.New(tx)
	photo, err := queries.GetPhoto(ctx, photosdb.GetPhotoParams{OrgID: tx.OrgID, ID: change.RecordID})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read photo %s: %w", change.RecordID, err)
	}
	if err == nil {
		if err := authoriseDeletion(ctx, queries, change.Actor, photo); err != nil {
			return err
		}
	}
	if err := queries.DeletePhoto(ctx, photosdb.DeletePhotoParams{OrgID: tx.OrgID, ID: change.RecordID}); err != nil {
		return fmt.Errorf("delete photo %s: %w", change.RecordID, err)
	}
	err = queries.ClearCoverPhoto(ctx, photosdb.ClearCoverPhotoParams{OrgID: tx.OrgID, PhotoID: change.RecordID, Revision: tx.Revision})
	if err != nil {
		return fmt.Errorf("clear cover photo %s: %w", change.RecordID, err)
	}
	return synctable.AddTombstones(ctx, tx, "photos", nil, change.RecordID)
}

// authoriseDeletion lets anyone edit an asset's photos. Every other photo is evidence of what its author saw or signed for.
func authoriseDeletion(ctx context.Context, queries *photosdb.Queries, actor access.Actor, photo photosdb.Photo) error {
	if photo.ParentType != api.PhotoParentTypeAsset {
		if photo.ByUserID != actor.UserID && !actor.IsSupervisor() {
			return problem.Forbidden("only its author or a supervisor may delete a %s photo", photo.ParentType)
		}
		return nil
	}
	isDisposed, err := queries.IsAssetDisposed(ctx, photosdb.IsAssetDisposedParams{OrgID: photo.OrgID, ID: photo.ParentID})
	if err != nil {
		return fmt.Errorf("read asset %s: %w", photo.ParentID, err)
	}
	if isDisposed {
		return problem.Invalid(api.ErrorCodeAssetDisposed, "a disposed asset is read-only")
	}
	return nil
}
