package importer

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/spreadsheet"
)

type stockItem struct {
	ID            uuid.UUID
	Code, CodeKey string
	Name, Unit    string
	ReorderLevel  decimal.Decimal

	// balances holds the quantity in each store where the item has a transaction or a count.
	balances map[uuid.UUID]decimal.Decimal
	// seenStores holds the path key of the store of each row so far.
	seenStores map[string]bool
}

type balance struct {
	ItemID, StoreID uuid.UUID
	Quantity        decimal.Decimal
}

// stockPlanner plans a file of stock items, which match by code. An item may have one row per store.
type stockPlanner struct {
	*plan
	byCodeKey map[string]*stockItem
	// defaultStorePath is for rows that name no store.
	defaultStorePath []string
	created, edited  []*stockItem
	openingBalances  []balance
}

func loadStockPlanner(ctx context.Context, db database.Querier, p *plan) (*stockPlanner, error) {
	items, err := loadRows[stockItem](ctx, db,
		"SELECT id, code, code_key, name, unit, reorder_level FROM stock_items WHERE org_id = $1", p.request.OrgID)
	if err != nil {
		return nil, err
	}
	// An opening balance after a count would be added to the variance of that count.
	balances, err := loadRows[balance](ctx, db, `SELECT item_id, location_id, sum(quantity) FROM (
			SELECT item_id, location_id, quantity FROM stock_balances WHERE org_id = $1
			UNION ALL
			SELECT item_id, location_id, 0 FROM stock_counts
			JOIN stock_takes ON stock_takes.org_id = stock_counts.org_id AND stock_takes.id = take_id
			WHERE stock_counts.org_id = $1
		) AS recorded GROUP BY item_id, location_id`, p.request.OrgID)

	planner := &stockPlanner{plan: p, byCodeKey: map[string]*stockItem{}, defaultStorePath: p.getDefaultStorePath()}
	byID := map[uuid.UUID]*stockItem{}
	for _, item := range items {
		item.balances = map[uuid.UUID]decimal.Decimal{}
		planner.byCodeKey[item.CodeKey], byID[item.ID] = item, item
	}
	for _, row := range balances {
		byID[row.ItemID].balances[row.StoreID] = row.Quantity
	}
	return planner, err
}

// getDefaultStorePath returns the path of the organisation's only store, or else a default name.
func (p *plan) getDefaultStorePath() []string {
	var stores []*location
	for _, candidate := range p.locations.byID {
		if candidate.Kind == api.LocationKindStore && !candidate.IsArchived && candidate.MergedIntoID == nil {
			stores = append(stores, candidate)
		}
	}
	if len(stores) == 1 {
		return stores[0].path
	}
	return []string{p.getDefault("store")}
}

func (p *stockPlanner) planRow(r *record) outcome {
	code := r.readCode(api.ImportFieldCode, func(code string) bool { return p.byCodeKey[codes.ToKey(code)] != nil })
	r.requireValue(api.ImportFieldCode, code)
	name, unit := r.readText(api.ImportFieldName, maxNameLength), r.readText(api.ImportFieldUnit, maxNameLength)
	reorderLevel, quantity := r.readQuantity(api.ImportFieldReorderLevel), r.readQuantity(api.ImportFieldQuantity)
	storePath := r.readPath(api.ImportFieldStore)
	storeKey := joinPath(toNameKeys(storePath))

	item, isKnown := p.byCodeKey[codes.ToKey(code)]
	if !isKnown {
		r.requireValue(api.ImportFieldName, name)
		item = &stockItem{ID: newID(), Code: code, CodeKey: codes.ToKey(code), Unit: p.getDefault("unit"), balances: map[uuid.UUID]decimal.Decimal{}}
	}
	if item.seenStores[storeKey] {
		r.refuse(api.ImportFieldCode, api.RefusalReasonDuplicateRow)
	}
	var store locationMatch
	if quantity != nil {
		store = p.findStore(r, storePath)
	}
	if r.isRefused() {
		return outcome{}
	}

	result := outcome{isCreated: !isKnown}
	// The first row of an item gives its details.
	if item.seenStores == nil {
		item.seenStores = map[string]bool{}
		result.isUpdated = item.applyDetails(name, unit, reorderLevel)
	}
	item.seenStores[storeKey] = true
	if !isKnown {
		p.byCodeKey[item.CodeKey] = item
		p.created = append(p.created, item)
	} else if result.isUpdated {
		p.edited = append(p.edited, item)
	}
	if quantity != nil {
		if recorded, ok := item.findBalance(store, len(storePath) > 0); ok {
			result.isKept = !recorded.Equal(*quantity)
		} else if quantity.IsPositive() {
			p.addOpeningBalance(item, store, *quantity)
			result.isUpdated = true
		}
	}
	result.code, result.name = item.Code, item.Name
	return result
}

func (p *stockPlanner) findStore(r *record, path []string) locationMatch {
	if len(path) == 0 {
		path = p.defaultStorePath
	}
	match := p.locations.findPath(r, api.ImportFieldStore, path)
	if len(match.missingNames) == 0 && match.found.Kind != api.LocationKindStore {
		r.refuse(api.ImportFieldStore, api.RefusalReasonNotAStore)
	}
	return match
}

// applyDetails stores the values that are not empty, and reports whether any differs.
func (i *stockItem) applyDetails(name, unit string, reorderLevel *decimal.Decimal) bool {
	isChanged := (name != "" && name != spreadsheet.CleanText(i.Name)) || (unit != "" && unit != spreadsheet.CleanText(i.Unit)) ||
		(reorderLevel != nil && !reorderLevel.Equal(i.ReorderLevel))
	i.Name, i.Unit, i.ReorderLevel = cmp.Or(name, i.Name), cmp.Or(unit, i.Unit), *cmp.Or(reorderLevel, &i.ReorderLevel)
	return isChanged
}

// findBalance returns the item's balance in store, or its total when the row names no store.
func (i *stockItem) findBalance(store locationMatch, isStoreNamed bool) (quantity decimal.Decimal, ok bool) {
	for storeID, storeQuantity := range i.balances {
		if !isStoreNamed || (len(store.missingNames) == 0 && storeID == store.found.ID) {
			quantity, ok = quantity.Add(storeQuantity), true
		}
	}
	return quantity, ok
}

func (p *stockPlanner) addOpeningBalance(item *stockItem, store locationMatch, quantity decimal.Decimal) {
	storeID := p.locations.createMissing(store, api.LocationKindStore).ID
	item.balances[storeID] = quantity
	p.openingBalances = append(p.openingBalances, balance{item.ID, storeID, quantity})
}

func (p *stockPlanner) listBatches() []batch {
	const itemColumns = "id code code_key name unit reorder_level"
	getItemValues := func(i *stockItem) []any { return []any{i.ID, i.Code, i.CodeKey, i.Name, i.Unit, i.ReorderLevel} }
	reason := p.getDefault("reason")
	return []batch{
		newBatch(modeInsert, "stock_items", itemColumns, p.created, getItemValues),
		newBatch(modeEdit, "stock_items", itemColumns, p.edited, getItemValues),
		newBatch(modeInsert, "stock_transactions", "id item_id location_id qty_change kind reason by_user_id at effective_at",
			p.openingBalances, func(b balance) []any {
				return []any{newID(), b.ItemID, b.StoreID, b.Quantity, api.StockTransactionKindAdjustment, reason, p.request.UserID, p.startTime, p.startTime}
			}),
		newBatch(modeInsert, "stock_balances", "item_id location_id quantity", p.openingBalances, func(b balance) []any {
			return []any{b.ItemID, b.StoreID, b.Quantity}
		}),
	}
}
