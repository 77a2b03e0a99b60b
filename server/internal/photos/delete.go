package photos

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/photos/photosdb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

const (
	// orphanRetention lets a database backup of up to this age be restored with all of its photos.
	orphanRetention = 30 * 24 * time.Hour
	cleanupInterval = time.Hour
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
	// Anyone edits an asset's photos. Every other photo is evidence of what its author saw or signed for.
	isEvidence := err == nil && photo.ParentType != api.PhotoParentTypeAsset
	if isEvidence && photo.ByUserID != change.Actor.UserID && !change.Actor.IsSupervisor() {
		return problem.Forbidden("only its author or a supervisor may delete a %s photo", photo.ParentType)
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

// RunCleanup deletes expired orphans periodically until ctx ends. Several instances may run it at once.
func (s *Service) RunCleanup(ctx context.Context, logger *slog.Logger) {
	for {
		if err := s.DeleteOrphans(ctx, time.Now().Add(-orphanRetention)); err != nil && ctx.Err() == nil {
			logger.WarnContext(ctx, "photo cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}

// DeleteOrphans deletes the stored objects to which no photo has referred since orphanedBefore.
func (s *Service) DeleteOrphans(ctx context.Context, orphanedBefore time.Time) error {
	queries := photosdb.New(s.pool)
	orphans, err := queries.ListOrphans(ctx, orphanedBefore)
	if err != nil {
		return fmt.Errorf("list orphaned objects: %w", err)
	}
	for _, orphan := range orphans {
		err := errors.Join(
			s.store.Delete(ctx, buildKey(orphan.OrgID, orphan.StorageID, api.GetPhotoParamsSizeFull)),
			s.store.Delete(ctx, buildKey(orphan.OrgID, orphan.StorageID, api.GetPhotoParamsSizeThumbnail)),
		)
		if err != nil {
			return newStoreError(err)
		}
		if err := queries.DeleteOrphan(ctx, photosdb.DeleteOrphanParams(orphan)); err != nil {
			return fmt.Errorf("delete the record of storage id %s: %w", orphan.StorageID, err)
		}
	}
	return nil
}
