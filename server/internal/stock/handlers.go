// Package stock keeps stock items, the append-only ledger with its balances, and stock takes.
//
// Every write holds its organisation's lock (see database.Write), so a balance cannot change between its check and
// its update.
package stock

import (
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
)

// ChangeHandlers returns the change types of this package. Ledger operations and decisions on takes are online calls.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{
		changes.OnInsert("stock_items", access.Controllers, insertItem),
		changes.OnUpdate("stock_items", access.Controllers, updateItem),
		changes.OnInsert("stock_takes", access.Controllers, insertTake),
		changes.OnUpdate("stock_takes", access.Controllers, updateTake),
		changes.OnInsert("stock_counts", access.Controllers, recordCount),
	}
}
