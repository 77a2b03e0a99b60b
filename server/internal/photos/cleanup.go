package photos

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"tagstead/server/api"
	"tagstead/server/internal/photos/photosdb"
)

const (
	// orphanRetention lets a database backup of up to this age be restored with all of its photos.
	orphanRetention = 30 * 24 * time.Hour
	cleanupInterval = time.Hour
)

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
