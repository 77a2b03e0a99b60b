// Package labels prints QR labels as a PDF for sheets of label stock.
package labels

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation"
	"tagstead/server/internal/problem"
)

const (
	maxLabelCount = 5000
	// codeAlphabet is Crockford's base 32, as in the app's generated codes.
	codeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
)

type label struct {
	// Payload is what the QR code holds.
	Payload string
	Title   string
	Detail  string
}

const filterByRequest = `(@ids::uuid[] IS NULL OR subject.id = ANY(@ids))
	AND (@location_id::uuid IS NULL OR @location_id = ANY(ancestor_ids))`

// Labels are in the order of a walk through the building. A room that ids names is printed whatever its kind.
var queries = map[api.LabelKind]string{
	api.LabelKindAssets: `SELECT code, code, description FROM assets AS subject JOIN paths ON paths.id = location_id
		WHERE org_id = @org_id AND deleted_at IS NULL AND (@ids::uuid[] IS NOT NULL OR status <> 'disposed') AND ` + filterByRequest + `
		ORDER BY path, code_key`,
	api.LabelKindRooms: `SELECT 'tagstead:location:' || subject.id, name, coalesce(parent.path, '')
		FROM locations AS subject JOIN paths ON paths.id = subject.id
		LEFT JOIN (SELECT id, path FROM paths) AS parent ON parent.id = parent_id
		WHERE org_id = @org_id AND archived_at IS NULL AND merged_into_id IS NULL
			AND (@ids::uuid[] IS NOT NULL OR kind IN ('room', 'store')) AND ` + filterByRequest + `
		ORDER BY paths.path`,
}

// Write writes the PDF of a request that is valid under its schema.
func Write(ctx context.Context, db database.Querier, orgID uuid.UUID, request api.LabelRequest, output io.Writer) error {
	sheet := layouts[request.Layout]
	skipCount := 0
	if request.SkipCount != nil {
		skipCount = *request.SkipCount
	}
	if skipCount >= sheet.getLabelCount() {
		return problem.LimitExceeded("skip_count", sheet.getLabelCount()-1)
	}
	var organisationName string
	if err := db.QueryRow(ctx, "SELECT name FROM organisations WHERE id = $1", orgID).Scan(&organisationName); err != nil {
		return fmt.Errorf("read organisation %s: %w", orgID, err)
	}

	if request.Kind == api.LabelKindUnusedCodes {
		count := sheet.getLabelCount() - skipCount
		if request.Count != nil {
			count = *request.Count
		}
		return writePDF(output, sheet, skipCount, organisationName, generateUnusedLabels(count))
	}
	labels, err := listLabels(ctx, db, orgID, request)
	if err != nil {
		return err
	}
	return writePDF(output, sheet, skipCount, organisationName, labels)
}

func listLabels(ctx context.Context, db database.Querier, orgID uuid.UUID, request api.LabelRequest) ([]label, error) {
	rows, _ := db.Query(ctx, organisation.LocationPathsCTE+queries[request.Kind]+" LIMIT @limit",
		pgx.NamedArgs{"org_id": orgID, "ids": request.Ids, "location_id": request.LocationID, "limit": maxLabelCount + 1})
	labels, err := pgx.CollectRows(rows, pgx.RowToStructByPos[label])
	switch {
	case err != nil:
		return nil, fmt.Errorf("list the labels of %s: %w", request.Kind, err)
	case len(labels) == 0:
		return nil, problem.Invalid(api.ErrorCodeNoLabels, "no %s match ids and location_id", request.Kind)
	case len(labels) > maxLabelCount:
		return nil, problem.Invalid(api.ErrorCodeTooManyLabels, "more than %d %s match", maxLabelCount, request.Kind).
			With("limit", maxLabelCount)
	}
	return labels, nil
}

// generateUnusedLabels returns codes such as 7KQ2M-X94TD. With 50 random bits each, they need no reservation.
func generateUnusedLabels(count int) []label {
	labels := make([]label, count)
	for index := range labels {
		characters := make([]byte, 10)
		rand.Read(characters)
		for position, randomByte := range characters {
			characters[position] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
		}
		code := fmt.Sprintf("%s-%s", characters[:5], characters[5:])
		labels[index] = label{Payload: code, Title: code}
	}
	return labels
}
