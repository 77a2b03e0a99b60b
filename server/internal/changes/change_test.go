package changes

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/problem"
)

// FuzzDecodeChange checks that any input is either a 422 or a change whose values can be stored.
func FuzzDecodeChange(f *testing.F) {
	const envelope = `{"id": "0b7e3f52-6c1d-4a8e-9f20-3d5c7b9a1e44", "record_id": "5f1c9d20-7a3b-4e6f-8c15-2b4d6f8a0c37", "table": "tasks", `
	f.Add(envelope + `"op": "delete", "payload": null}`)
	f.Add(envelope + `"op": "update", "base_version": 3, "base_values": {"title": "Paint"}, "payload": {"status": "done", "asset_id": null}}`)
	f.Add(envelope + `"op": "update", "occurred_at": "0000-01-01T00:00:00+01:00"}`)
	f.Add(envelope + `"op": "update", "occurred_at": "2026-03-01T09:00:00Z", "payload": {"due_at": "9999-12-31T23:00:00-10:00"}}`)
	f.Add(`[]`)

	f.Fuzz(func(t *testing.T, raw string) {
		change, values, err := decodeTaskUpdate(json.RawMessage(raw))
		if err != nil {
			require.Equal(t, http.StatusUnprocessableEntity, problem.From(err).Status, "error: %v", err)
			return
		}
		require.WithinRange(t, change.OccurredAt, time.Unix(0, 0), time.Now())
		require.NoError(t, contract.Validate("TaskUpdate", values))
	})
}

// decodeTaskUpdate runs the decoders in the order of a push.
func decodeTaskUpdate(raw json.RawMessage) (Change, map[string]any, error) {
	if _, err := decodeChangeID(raw); err != nil {
		return Change{}, nil, err
	}
	change, err := decodeChange(raw, access.Actor{})
	if err != nil {
		return Change{}, nil, err
	}
	_, values, err := contract.DecodePayload[api.TaskUpdate](change.Payload)
	return change, values, err
}
