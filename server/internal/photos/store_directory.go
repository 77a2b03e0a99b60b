package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

type directoryStore struct {
	directory string
}

func openDirectoryStore(directory string) (Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return directoryStore{directory}, nil
}

// Put needs no temporary file, because nothing reads a key before Put has returned.
func (s directoryStore) Put(_ context.Context, key, _ string, content []byte) error {
	path := filepath.Join(s.directory, key)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s directoryStore) Get(_ context.Context, key string) ([]byte, error) {
	return os.ReadFile(filepath.Join(s.directory, key))
}

func (s directoryStore) Delete(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(s.directory, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
