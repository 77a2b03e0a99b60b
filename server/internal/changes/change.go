// Package changes applies the changes that devices push. Domain packages supply one Handler per table and operation.
package changes

import (
	"context"
	"encoding/json"
	"maps"
	"time"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// Change is one user action.
type Change struct {
	ID       uuid.UUID           `json:"id"`
	Table    string              `json:"table"`
	RecordID uuid.UUID           `json:"record_id"`
	Op       api.ChangeOperation `json:"op"`
	// OccurredAt has millisecond precision and is never in the future.
	OccurredAt  time.Time        `json:"occurred_at"`
	BaseVersion *int             `json:"base_version"`
	BaseValues  synctable.Values `json:"base_values"`
	Payload     json.RawMessage  `json:"payload"`

	// Values holds the validated fields that are present in the payload, including those set to null.
	Values synctable.Values `json:"-"`
	Actor  access.Actor     `json:"-"`
}

// HasField reports whether the payload contains field, which tells null from absent.
func (c Change) HasField(field string) bool {
	_, ok := c.Values[field]
	return ok
}

// ApplyFunc applies a change. When it returns an error, everything that it wrote is rolled back.
type ApplyFunc func(ctx context.Context, tx *database.WriteTx, change Change) error

// PayloadFunc is an ApplyFunc that takes the decoded payload. P is the generated api type of the payload's schema.
type PayloadFunc[P any] func(ctx context.Context, tx *database.WriteTx, change Change, payload P) error

// Handler applies one operation on one table for the roles that may perform it.
type Handler struct {
	table string
	op    api.ChangeOperation
	roles access.Roles
	apply ApplyFunc
}

// String returns the change type, such as assets.insert.
func (h Handler) String() string {
	return h.table + "." + string(h.op)
}

// OnInsert returns the handler of inserts into table.
func OnInsert[P any](table string, roles access.Roles, apply PayloadFunc[P]) Handler {
	return Handler{table, api.ChangeOperationInsert, roles, withPayload(apply)}
}

// OnUpdate returns the handler of updates of table.
func OnUpdate[P any](table string, roles access.Roles, apply PayloadFunc[P]) Handler {
	return Handler{table, api.ChangeOperationUpdate, roles, withPayload(apply)}
}

// OnDelete returns the handler of deletes from table.
func OnDelete(table string, roles access.Roles, apply ApplyFunc) Handler {
	return Handler{table, api.ChangeOperationDelete, roles, apply}
}

func withPayload[P any](apply PayloadFunc[P]) ApplyFunc {
	return func(ctx context.Context, tx *database.WriteTx, change Change) error {
		payload, values, err := contract.DecodePayload[P](change.Payload)
		if err != nil {
			return err
		}
		change.Values = values
		return apply(ctx, tx, change, payload)
	}
}

// decodeChangeID reads only the id, because a repeated change is reported as applied whatever else it contains.
func decodeChangeID(raw json.RawMessage) (uuid.UUID, error) {
	var envelope struct {
		ID *uuid.UUID `json:"id"`
	}
	if err := json.Unmarshal(raw, &envelope); err != nil || envelope.ID == nil {
		return uuid.Nil, problem.InvalidValue("id", "must be a UUID")
	}
	return *envelope.ID, nil
}

func decodeChange(raw json.RawMessage, actor access.Actor) (Change, error) {
	var fields map[string]any
	if err := json.Unmarshal(raw, &fields); err != nil {
		return Change{}, problem.InvalidValue("change", "cannot be decoded: "+err.Error())
	}
	maps.DeleteFunc(fields, func(_ string, value any) bool { return value == nil })
	if err := contract.Validate("Change", fields); err != nil {
		return Change{}, err
	}
	change := Change{Actor: actor}
	if err := json.Unmarshal(raw, &change); err != nil {
		return Change{}, problem.InvalidValue("change", "cannot be decoded: "+err.Error())
	}
	if fields["payload"] == nil {
		change.Payload = json.RawMessage("{}")
	}
	change.OccurredAt = ClampTime(change.OccurredAt)
	return change, nil
}

// ClampTime returns a device's timestamp in UTC with millisecond precision. One before 1970 or in the future
// becomes now.
func ClampTime(timestamp time.Time) time.Time {
	if now := time.Now(); timestamp.Unix() < 0 || timestamp.After(now) {
		timestamp = now
	}
	return timestamp.UTC().Truncate(time.Millisecond)
}
