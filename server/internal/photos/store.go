package photos

import (
	"context"
	"errors"

	"tagstead/server/internal/config"
)

// Store holds image files by key. A key is a relative path that the server generates.
type Store interface {
	Put(ctx context.Context, key, contentType string, content []byte) error
	// Get returns an error that wraps fs.ErrNotExist for an unknown key.
	Get(ctx context.Context, key string) ([]byte, error)
	// Delete accepts an unknown key.
	Delete(ctx context.Context, key string) error
}

// OpenStore returns the store that settings select.
func OpenStore(settings config.Photos) (Store, error) {
	if (settings.Directory == "") == (settings.S3.Bucket == "") {
		return nil, errors.New("set exactly one of PHOTO_DIRECTORY and S3_BUCKET")
	}
	if settings.Directory != "" {
		return openDirectoryStore(settings.Directory)
	}
	return openS3Store(settings.S3)
}
