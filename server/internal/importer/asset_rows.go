package importer

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/assets"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/terms"
)

const maxAlternateCodeCount = 50

type asset struct {
	ID             uuid.UUID
	Code, CodeKey  string
	Description    string
	SerialNumber   string
	AlternateCodes []string
	CategoryID     uuid.UUID
	Condition      api.Condition
	ConditionAt    time.Time
	Custom         api.CustomValues

	Status                     api.AssetStatus
	LocationID                 uuid.UUID
	HolderID, ReturnLocationID *uuid.UUID
	CheckedOutAt, DueAt        *time.Time
	CustodyMovementID          uuid.UUID
	// IsCustodyRecorded is true once a user has registered, moved, lent or verified the asset.
	IsCustodyRecorded bool
	// IsConditionRecorded is true once a user has changed the condition since the registration.
	IsConditionRecorded bool

	isSeen bool
}

type assetEdit struct {
	assetID                   uuid.UUID
	previousValues, newValues synctable.Values
}

// assetPlanner plans a file of assets, which match by code.
type assetPlanner struct {
	*plan
	byCodeKey                   map[string]*asset
	created, edited, reassigned []*asset
	edits                       []assetEdit
	movements                   []movement
}

func loadAssetPlanner(ctx context.Context, db database.Querier, p *plan) (*assetPlanner, error) {
	// A movement that an import wrote has no author, and an edit that it wrote has no change.
	rows, err := loadRows[asset](ctx, db, `SELECT assets.id, code, code_key, description, coalesce(serial_number, ''),
			alternate_codes, category_id, assets.condition, condition_at, custom, status, location_id, holder_user_id,
			return_location_id, checked_out_at, assets.due_at, custody_movement_id,
			by_user_id IS NOT NULL OR last_verified_at IS NOT NULL OR status IN ('missing', 'disposed'),
			observed.asset_id IS NOT NULL
		FROM assets LEFT JOIN movements ON movements.org_id = assets.org_id AND movements.id = custody_movement_id
		LEFT JOIN (
			SELECT asset_id FROM movements
			WHERE org_id = $1 AND by_user_id IS NOT NULL AND condition IS NOT NULL AND kind <> 'register'
			UNION
			SELECT asset_id FROM asset_edits JOIN applied_changes USING (org_id, id) WHERE org_id = $1 AND new_values ? 'condition'
		) AS observed ON observed.asset_id = assets.id
		WHERE assets.org_id = $1 AND deleted_at IS NULL`, p.request.OrgID)
	planner := &assetPlanner{plan: p, byCodeKey: make(map[string]*asset, len(rows))}
	for _, row := range rows {
		planner.byCodeKey[row.CodeKey] = row
	}
	return planner, err
}

// assetDetails are the editable values of a row. Each is empty when the row leaves it as it is.
type assetDetails struct {
	description, serialNumber string
	alternateCodes            []string
	category                  *category
	condition                 api.Condition
	custom                    api.CustomValues
	missingFields             []api.FormField
}

func (p *assetPlanner) planRow(r *record) outcome {
	code := r.readCode(api.ImportFieldCode, func(code string) bool { return p.byCodeKey[codes.ToKey(code)] != nil })
	r.requireValue(api.ImportFieldCode, code)
	codeKey := codes.ToKey(code)
	target, isStored := p.byCodeKey[codeKey]
	if !isStored {
		target = &asset{Code: code, CodeKey: codeKey}
	}
	if target.isSeen {
		r.refuse(api.ImportFieldCode, api.RefusalReasonDuplicateRow)
		return outcome{}
	}
	details, custody := p.readDetails(r, target), p.readCustody(r, target)
	isConditionKept := details.condition != "" && target.IsConditionRecorded
	if isConditionKept {
		details.condition = ""
	}
	if target.Status == api.AssetStatusDisposed && details.hasChanges() {
		r.refuse(api.ImportFieldCode, api.RefusalReasonAssetDisposed)
	}
	if r.isRefused() {
		return outcome{}
	}

	target.isSeen = true
	if !isStored {
		p.createAsset(target, details, custody)
		return outcome{code: code, name: target.Description, isCreated: true}
	}
	if details.hasChanges() {
		p.editAsset(target, details)
	}
	isReassigned := custody.hasChanges() && !target.IsCustodyRecorded
	if isReassigned {
		p.applyCustody(target, custody)
		p.reassigned = append(p.reassigned, target)
	}
	return outcome{
		code: target.Code, name: target.Description,
		isUpdated: details.hasChanges() || isReassigned, isKept: isConditionKept || (custody.hasChanges() && !isReassigned),
	}
}

func (a *asset) isStored() bool {
	return a.ID != uuid.Nil
}

func (p *assetPlanner) readDetails(r *record, current *asset) assetDetails {
	var details assetDetails
	if description := r.readText(api.ImportFieldDescription, maxNameLength); description != spreadsheet.CleanText(current.Description) {
		details.description = description
	}
	serialNumber := r.readCode(api.ImportFieldSerialNumber, func(code string) bool { return code == current.SerialNumber })
	if serialNumber != current.SerialNumber {
		details.serialNumber = serialNumber
	}
	if condition := api.Condition(r.readTerm(r.getIndex(api.ImportFieldCondition), terms.Condition)); condition != current.Condition {
		details.condition = condition
	}
	details.alternateCodes = r.readAlternateCodes(current.AlternateCodes)

	categoryName := r.readName(api.ImportFieldCategory)
	if !current.isStored() {
		r.requireValue(api.ImportFieldDescription, details.description)
		categoryName = cmp.Or(categoryName, p.getDefault("category"))
	}
	category := p.categories.findCategory(categoryName, p.categories.byID[current.CategoryID])
	if !current.isStored() || category.ID != current.CategoryID {
		details.category = category
	}
	details.custom, details.missingFields = r.readCustomValues(p.categories.getTemplate(category), current.Custom)
	return details
}

// readAlternateCodes returns current with the cell's other codes appended, or nil when the cell adds none.
func (r *record) readAlternateCodes(current []string) []string {
	index := r.getIndex(api.ImportFieldAlternateCodes)
	text := r.GetText(index)
	if isPlaceholder(text) || text == strings.Join(current, assets.AlternateCodeSeparator) {
		return nil
	}
	merged := slices.Clone(current)
	for part := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(";|\n", character) }) {
		code := codes.Normalise(part)
		if code == "" || slices.Contains(merged, code) || !r.validateLength(index, code, maxCodeLength) {
			continue
		}
		if damagedCodePattern.MatchString(code) {
			r.refuse(api.ImportFieldAlternateCodes, api.RefusalReasonDamagedCode)
		}
		if merged = append(merged, code); len(merged) > maxAlternateCodeCount {
			r.refuseCell(index, api.ImportFieldAlternateCodes, api.RefusalReasonTooManyValues, maxAlternateCodeCount)
			return nil
		}
	}
	if len(merged) == len(current) {
		return nil
	}
	return merged
}

func (d assetDetails) hasChanges() bool {
	return d.description != "" || d.serialNumber != "" || d.alternateCodes != nil || d.category != nil ||
		d.condition != "" || len(d.custom) > 0
}

func (p *assetPlanner) applyDetails(target *asset, details assetDetails) {
	target.Description = cmp.Or(details.description, target.Description)
	target.SerialNumber = cmp.Or(details.serialNumber, target.SerialNumber)
	target.Custom = assets.MergeCustomValues(target.Custom, details.custom)
	if details.alternateCodes != nil {
		target.AlternateCodes = details.alternateCodes
	}
	if details.condition != "" {
		target.Condition, target.ConditionAt = details.condition, p.startTime
	}
	if details.category != nil {
		p.categories.createMissing(details.category)
		target.CategoryID = details.category.ID
	}
	for _, field := range details.missingFields {
		p.categories.addField(p.categories.byID[target.CategoryID], field)
	}
}

func (p *assetPlanner) createAsset(target *asset, details assetDetails, custody custodyChange) {
	target.ID, target.Status, target.AlternateCodes = newID(), api.AssetStatusAvailable, []string{}
	details.condition = cmp.Or(details.condition, api.ConditionGood)
	p.applyDetails(target, details)
	p.applyCustody(target, custody)
	p.byCodeKey[target.CodeKey] = target
	p.created = append(p.created, target)
}

func (p *assetPlanner) editAsset(target *asset, details assetDetails) {
	before := synctable.Row{Values: target.getEditableValues()}
	p.applyDetails(target, details)
	previousValues, newValues := assets.DescribeEdit(before.Values, before.FilterChanged(target.getEditableValues()))
	p.edits = append(p.edits, assetEdit{target.ID, previousValues, newValues})
	p.edited = append(p.edited, target)
}

func (a *asset) getEditableValues() synctable.Values {
	return synctable.Values{
		"description": a.Description, "serial_number": nilIfZero(a.SerialNumber), "alternate_codes": a.AlternateCodes,
		"category_id": a.CategoryID, "condition": a.Condition, "custom": map[string]any(a.Custom),
	}
}
