package importer

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/terms"
)

// custodyChange is where a row puts an asset. Each part is empty when the row leaves it as it is.
type custodyChange struct {
	location *locationMatch
	// holderIdentity describes holder, who is nil when the person does not exist.
	holderIdentity *identity
	holder         *person
	dueAt          *time.Time
	// status is missing or disposed, and only applies to a new asset.
	status     api.AssetStatus
	statusText string
}

type movement struct {
	id, assetID                  uuid.UUID
	kind                         api.MovementKind
	fromLocationID, toLocationID *uuid.UUID
	fromUserID, toUserID         *uuid.UUID
	dueAt                        *time.Time
	condition                    *api.Condition
	note                         string
	isTransfer                   bool
	at                           time.Time
}

func (c custodyChange) hasChanges() bool {
	return c.location != nil || c.holderIdentity != nil || c.dueAt != nil
}

func (p *assetPlanner) readCustody(r *record, current *asset) custodyChange {
	change := custodyChange{location: p.readLocation(r, current)}

	id, currentHolder := p.people.readIdentity(r, api.ImportFieldHolder), p.people.byID[valueOrZero(current.HolderID)]
	if _, isUnheld := terms.NoHolder.FindKey(id.name); isUnheld {
		id.name = ""
	}
	isCurrentHolder := currentHolder != nil && codes.ToNameKey(currentHolder.Name) == codes.ToNameKey(id.name) && currentHolder.isCompatible(id)
	if id != (identity{}) && !isCurrentHolder {
		holder := p.people.findPerson(r, api.ImportFieldHolder, id)
		if holder == nil && id.name == "" {
			r.refuse(r.findFilledField(api.ImportFieldHolder, api.ImportFieldStaffNumber, api.ImportFieldEmail), api.RefusalReasonUnknownPerson)
		}
		if holder == nil || holder != currentHolder {
			change.holderIdentity, change.holder = &id, holder
		}
	}

	day := r.readDate(r.getIndex(api.ImportFieldDueDate))
	isCurrentDay := current.DueAt != nil && current.DueAt.In(p.timeZone).Format(time.DateOnly) == day
	if day != "" && (change.holderIdentity != nil || (current.CheckedOutAt != nil && !isCurrentDay)) {
		date, _ := time.ParseInLocation(time.DateOnly, day, p.timeZone)
		change.dueAt = new(date.AddDate(0, 0, 1).Add(-time.Millisecond))
	}

	// Other systems have many more statuses, all of which mean that the asset is in use.
	change.statusText = r.GetText(r.getIndex(api.ImportFieldStatus))
	if key, ok := terms.Status.FindKey(change.statusText); ok && !current.isStored() {
		change.status = api.AssetStatus(key)
	}
	return change
}

// findFilledField returns the first of fields whose cell is not empty, or else the first.
func (r *record) findFilledField(fields ...api.ImportField) api.ImportField {
	index := slices.IndexFunc(fields, func(field api.ImportField) bool { return r.GetText(r.getIndex(field)) != "" })
	return fields[max(0, index)]
}

func (p *assetPlanner) readLocation(r *record, current *asset) *locationMatch {
	names := r.readPath(api.ImportFieldSite, api.ImportFieldBuilding, api.ImportFieldLocation)
	if current.isStored() && p.locations.byID[current.LocationID].hasPathSuffix(names) {
		return nil
	}
	if len(names) == 0 {
		names = []string{p.getDefault("location")}
	}
	match := p.locations.findPath(r, r.findFilledField(api.ImportFieldLocation, api.ImportFieldBuilding, api.ImportFieldSite), names)
	if len(match.missingNames) == 0 && match.found.ID == current.LocationID {
		return nil
	}
	return &match
}

// applyCustody plans the movements that a user would have recorded, and their effect on target.
func (p *assetPlanner) applyCustody(target *asset, change custodyChange) {
	at := p.startTime
	addMovement := func(m movement) {
		m.id, m.assetID, m.at = newID(), target.ID, at
		p.movements = append(p.movements, m)
		// History is ordered by time.
		target.CustodyMovementID, at = m.id, at.Add(time.Millisecond)
	}

	if change.location != nil {
		destination := p.locations.createMissing(*change.location, api.LocationKindRoom)
		m := movement{kind: api.MovementKindMove, fromLocationID: nilIfZero(target.LocationID), toLocationID: &destination.ID}
		if m.fromLocationID == nil {
			m.kind, m.condition = api.MovementKindRegister, &target.Condition
		}
		addMovement(m)
		target.LocationID = destination.ID
	}
	switch {
	case change.status == api.AssetStatusDisposed:
		addMovement(movement{kind: api.MovementKindDispose, fromLocationID: &target.LocationID, note: truncateText(change.statusText, maxNameLength)})
		target.Status = api.AssetStatusDisposed
	case change.holderIdentity != nil:
		holder := change.holder
		if holder == nil {
			holder = p.people.createPerson(*change.holderIdentity)
		}
		p.people.addStaffNumber(holder, change.holderIdentity.staffNumber)
		isTransfer := target.CheckedOutAt != nil
		if !isTransfer {
			target.ReturnLocationID = new(target.LocationID)
		}
		target.Status, target.CheckedOutAt, target.DueAt = api.AssetStatusCheckedOut, new(at), change.dueAt
		addMovement(movement{
			kind: api.MovementKindCheckOut, fromLocationID: &target.LocationID, fromUserID: target.HolderID,
			toUserID: &holder.ID, dueAt: change.dueAt, isTransfer: isTransfer,
		})
		target.HolderID = &holder.ID
	case change.dueAt != nil:
		addMovement(movement{kind: api.MovementKindExtend, dueAt: change.dueAt})
		target.DueAt = change.dueAt
	}
	if change.status == api.AssetStatusMissing {
		target.Status = api.AssetStatusMissing
	}
}
