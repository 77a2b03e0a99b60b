package pull

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tagstead/server/internal/contract"
)

// pageBuilder assembles a SyncPage from rows that PostgreSQL has already encoded.
type pageBuilder struct {
	tables       bytes.Buffer
	currentTable string
	removedIDs   map[string][]uuid.UUID
	byteCount    int
}

func newPageBuilder() *pageBuilder {
	return &pageBuilder{removedIDs: map[string][]uuid.UUID{}}
}

// addRow appends a row. The rows of one table must be consecutive.
func (b *pageBuilder) addRow(tableName string, rowJSON []byte) error {
	b.byteCount += len(rowJSON)
	switch {
	case tableName == tombstonesTable:
		return b.addTombstone(rowJSON)
	case tableName == b.currentTable:
		b.tables.WriteByte(',')
	case b.currentTable == "":
		fmt.Fprintf(&b.tables, "%q:[", tableName)
	default:
		fmt.Fprintf(&b.tables, "],%q:[", tableName)
	}
	b.currentTable = tableName
	b.tables.Write(rowJSON)
	return nil
}

func (b *pageBuilder) addTombstone(rowJSON []byte) error {
	var tombstone struct {
		TableName string    `json:"table_name"`
		RecordID  uuid.UUID `json:"record_id"`
	}
	if err := json.Unmarshal(rowJSON, &tombstone); err != nil {
		return fmt.Errorf("decode a tombstone: %w", err)
	}
	b.removedIDs[tombstone.TableName] = append(b.removedIDs[tombstone.TableName], tombstone.RecordID)
	return nil
}

func (b *pageBuilder) encodePage(next cursor, hasMore bool) ([]byte, error) {
	encodedCursor, err := encodeCursor(next)
	if err != nil {
		return nil, err
	}
	removedIDs, err := json.Marshal(b.removedIDs)
	if err != nil {
		return nil, err
	}
	if b.currentTable != "" {
		b.tables.WriteByte(']')
	}
	progressRatio := 1.0
	if next.Pass != nil {
		progressRatio = min(1, float64(next.Pass.SentCount)/float64(next.Pass.TotalCount))
	}
	return fmt.Appendf(nil,
		`{"tables":{%s},"removed_ids":%s,"cursor":%q,"has_more":%t,"progress_ratio":%g,"server_time":%q}`,
		b.tables.Bytes(), removedIDs, encodedCursor, hasMore, progressRatio, contract.FormatTime(time.Now())), nil
}
