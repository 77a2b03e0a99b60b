package photos

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"io/fs"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"tagstead/server/internal/config"
)

type s3Store struct {
	client *minio.Client
	bucket string
}

func openS3Store(settings config.S3) (Store, error) {
	client, err := minio.New(settings.Endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Secure: settings.Endpoint.Scheme != "http",
		Region: settings.Region,
		// Devices retry with backoff, so an outage should fail quickly.
		MaxRetries: 2,
	})
	if err != nil {
		return nil, fmt.Errorf("S3_ENDPOINT must be a URL such as https://s3.example.org: %w", err)
	}
	return s3Store{client: client, bucket: settings.Bucket}, nil
}

func (s s3Store) Put(ctx context.Context, key, contentType string, content []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(content), int64(len(content)),
		minio.PutObjectOptions{ContentType: contentType})
	return err
}

func (s s3Store) Get(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer object.Close()
	// A missing object is reported by the first read.
	content, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, fmt.Errorf("object %s: %w", key, fs.ErrNotExist)
	}
	return content, err
}

func (s s3Store) Delete(ctx context.Context, key string) error {
	return s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{})
}
