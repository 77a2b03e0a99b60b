package importer

import (
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
)

// ReadRequest reads a supervisor's ImportUpload form, whose parts may come in any order.
func ReadRequest(actor access.Actor, form *multipart.Reader) (Request, error) {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return Request{}, err
	}
	parts := map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err == nil {
			parts[part.FormName()], err = spreadsheet.ReadContent(part)
		}
		if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
			return Request{}, err
		}
		if err != nil {
			return Request{}, problem.MalformedRequest(err)
		}
	}
	for _, name := range []string{"options", "file"} {
		if _, ok := parts[name]; !ok {
			return Request{}, problem.InvalidValue(name, "is required")
		}
	}
	options, _, err := contract.DecodePayload[api.ImportOptions](json.RawMessage(parts["options"]))
	return Request{OrgID: actor.OrgID, UserID: &actor.UserID, Content: parts["file"], Options: options}, err
}
