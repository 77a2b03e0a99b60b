// Package photos stores, serves and deletes the photos of assets, tasks, notes, scans and movements.
package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// Service keeps the photos table and the store consistent.
type Service struct {
	pool  *pgxpool.Pool
	store Store
}

// NewService returns a Service that keeps image files in store.
func NewService(pool *pgxpool.Pool, store Store) *Service {
	return &Service{pool: pool, store: store}
}

// Image is an encoded image.
type Image struct {
	ContentType string
	Content     []byte
}

// ReadImage returns a photo in the given size, or a 404 unless a pull would send the photo to actor.
func (s *Service) ReadImage(ctx context.Context, actor access.Actor, id uuid.UUID, size api.GetPhotoParamsSize) (Image, error) {
	var storageID uuid.UUID
	var contentType string
	err := s.pool.QueryRow(ctx,
		"SELECT storage_id, content_type FROM photos WHERE org_id = @org_id AND id = @id AND "+
			synctable.MustGet("photos").VisibilityCondition(),
		pgx.NamedArgs{"org_id": actor.OrgID, "id": id, "user_id": actor.UserID, "is_supervisor": actor.IsSupervisor()},
	).Scan(&storageID, &contentType)
	if errors.Is(err, pgx.ErrNoRows) {
		return Image{}, problem.NotFound("photo %s does not exist", id)
	}
	if err != nil {
		return Image{}, fmt.Errorf("read photo %s: %w", id, err)
	}
	if size == api.GetPhotoParamsSizeThumbnail {
		contentType = thumbnailContentType
	}

	content, err := s.store.Get(ctx, buildKey(actor.OrgID, storageID, size))
	if errors.Is(err, fs.ErrNotExist) {
		return Image{}, problem.NotFound("the file of photo %s is missing from the store", id)
	}
	if err != nil {
		return Image{}, newStoreError(err)
	}
	return Image{ContentType: contentType, Content: content}, nil
}

func buildKey(orgID, storageID uuid.UUID, size api.GetPhotoParamsSize) string {
	return fmt.Sprintf("%s/%s/%s", orgID, size, storageID)
}

func newStoreError(cause error) error {
	return problem.Unavailable("the photo store", cause)
}
