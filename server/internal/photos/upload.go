package photos

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/database"
	"tagstead/server/internal/photos/photosdb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// SaveUpload stores a photo and returns it in wire format. An id that is already stored, or was deleted before or
// after its upload, succeeds without storing anything.
func (s *Service) SaveUpload(ctx context.Context, actor access.Actor, upload Upload) (synctable.Values, error) {
	// The checks run here to refuse early, and again under the write lock, where they are conclusive.
	if photo, err := findEarlierResult(ctx, s.pool, actor, upload); photo != nil || err != nil {
		return photo, err
	}
	if _, err := authoriseParent(ctx, s.pool, actor, upload); err != nil {
		return nil, err
	}
	contentType, err := inspectImage(upload.File)
	if err != nil {
		return nil, err
	}
	storageID, err := s.storeObjects(ctx, actor.OrgID, Image{ContentType: contentType, Content: upload.File})
	if err != nil {
		return nil, err
	}

	var photo synctable.Values
	err = database.Write(ctx, s.pool, actor.OrgID, func(tx *database.WriteTx) error {
		if photo, err = findEarlierResult(ctx, tx, actor, upload); photo != nil || err != nil {
			return err
		}
		taskID, err := authoriseParent(ctx, tx, actor, upload)
		if err != nil {
			return err
		}
		photo = describeUpload(actor, upload)
		return photosdb.New(tx).InsertPhoto(ctx, photosdb.InsertPhotoParams{
			OrgID: tx.OrgID, Revision: tx.Revision, ID: upload.ID, ParentType: upload.ParentType, ParentID: upload.ParentID,
			TaskID: taskID, TakenAt: upload.TakenAt, IsSignature: upload.IsSignature, ByUserID: actor.UserID,
			ContentType: contentType, StorageID: storageID,
		})
	})
	return photo, err
}

// findEarlierResult returns the response for an id that is stored or deleted, and nil for a new id.
func findEarlierResult(ctx context.Context, db database.Querier, actor access.Actor, upload Upload) (synctable.Values, error) {
	row, err := synctable.ReadRow(ctx, db, "photos", actor.OrgID, upload.ID)
	if err == nil {
		if row.Values["by_user_id"] != actor.UserID.String() {
			return nil, problem.Invalid(api.ErrorCodeDuplicateRecord, "photo %s belongs to another user", upload.ID)
		}
		return row.Values, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return nil, err
	}
	isDeleted, err := photosdb.New(db).IsPhotoDeleted(ctx, photosdb.IsPhotoDeletedParams{OrgID: actor.OrgID, ID: upload.ID})
	if !isDeleted {
		return nil, err
	}
	return describeUpload(actor, upload), nil
}

// storeObjects stores an image and its thumbnail under a new id. They count as orphaned until their photo commits.
func (s *Service) storeObjects(ctx context.Context, orgID uuid.UUID, full Image) (uuid.UUID, error) {
	thumbnail, err := createThumbnail(full.Content)
	if err != nil {
		return uuid.Nil, err
	}
	storageID := uuid.New()
	if err := photosdb.New(s.pool).InsertOrphan(ctx, photosdb.InsertOrphanParams{OrgID: orgID, StorageID: storageID}); err != nil {
		return uuid.Nil, fmt.Errorf("record storage id %s: %w", storageID, err)
	}
	for size, image := range map[api.GetPhotoParamsSize]Image{
		api.GetPhotoParamsSizeFull:      full,
		api.GetPhotoParamsSizeThumbnail: {ContentType: thumbnailContentType, Content: thumbnail},
	} {
		if err := s.store.Put(ctx, buildKey(orgID, storageID, size), image.ContentType, image.Content); err != nil {
			return uuid.Nil, newStoreError(err)
		}
	}
	return storageID, nil
}

func describeUpload(actor access.Actor, upload Upload) synctable.Values {
	return synctable.Values{
		"id":           upload.ID,
		"parent_type":  upload.ParentType,
		"parent_id":    upload.ParentID,
		"taken_at":     contract.FormatTime(upload.TakenAt),
		"is_signature": upload.IsSignature,
		"by_user_id":   actor.UserID,
	}
}
