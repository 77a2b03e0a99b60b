package photos

import (
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"time"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/problem"
)

const maxFileBytes = 10 << 20

// Upload is a validated PhotoUpload form.
type Upload struct {
	ID          uuid.UUID           `json:"id"`
	ParentType  api.PhotoParentType `json:"parent_type"`
	ParentID    uuid.UUID           `json:"parent_id"`
	TakenAt     time.Time           `json:"taken_at"`
	IsSignature bool                `json:"is_signature"`
	File        []byte              `json:"-"`
}

// ReadUpload reads a PhotoUpload form, whose parts may come in any order.
func ReadUpload(form *multipart.Reader) (Upload, error) {
	var upload Upload
	fields := map[string]any{}
	for {
		name, content, err := readPart(form)
		if errors.Is(err, io.EOF) {
			break
		}
		switch {
		case err != nil:
			return Upload{}, problem.MalformedRequest(err)
		case len(content) > maxFileBytes:
			return Upload{}, problem.Invalid(api.ErrorCodeImageTooLarge, "file exceeds %d bytes", maxFileBytes).
				With("field", "file").With("limit", maxFileBytes)
		case name == "file":
			upload.File, fields[name] = content, ""
		case name == "is_signature" && (string(content) == "true" || string(content) == "false"):
			fields[name] = string(content) == "true"
		default:
			fields[name] = string(content)
		}
	}

	if err := contract.Validate("PhotoUpload", fields); err != nil {
		return Upload{}, err
	}
	encodedFields, err := json.Marshal(fields)
	if err != nil {
		return Upload{}, err
	}
	if err := json.Unmarshal(encodedFields, &upload); err != nil {
		return Upload{}, problem.MalformedRequest(err)
	}
	upload.TakenAt = changes.ClampTime(upload.TakenAt)
	return upload, nil
}

// readPart reads at most one byte more than maxFileBytes.
func readPart(form *multipart.Reader) (name string, content []byte, err error) {
	part, err := form.NextPart()
	if err != nil {
		return "", nil, err
	}
	content, err = io.ReadAll(io.LimitReader(part, maxFileBytes+1))
	return part.FormName(), content, err
}
