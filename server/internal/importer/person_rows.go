package importer

import (
	"cmp"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/spreadsheet"
)

// personPlanner plans a file of people.
type personPlanner struct {
	people *peopleIndex
	seen   map[*person]bool
}

func newPersonPlanner(p *plan) *personPlanner {
	return &personPlanner{people: p.people, seen: map[*person]bool{}}
}

func (p *personPlanner) planRow(r *record) outcome {
	id := p.people.readIdentity(r, api.ImportFieldName)
	target := p.people.findPerson(r, api.ImportFieldName, id)
	if target == nil {
		r.requireValue(api.ImportFieldName, id.name)
	} else if p.seen[target] {
		r.refuse(api.ImportFieldName, api.RefusalReasonDuplicateRow)
	}
	if r.isRefused() {
		return outcome{}
	}
	if target == nil {
		p.seen[p.people.createPerson(id)] = true
		return outcome{code: id.staffNumber, name: id.name, isCreated: true}
	}

	p.seen[target] = true
	hasIdentifier := id.staffNumber != "" || id.email != ""
	isRenamed := hasIdentifier && id.name != "" && id.name != spreadsheet.CleanText(target.Name)
	isRenumbered := id.staffNumber != "" && p.people.byStaffNumber[codes.ToKey(id.staffNumber)] == nil
	if isRenamed {
		target.Name = id.name
	}
	if isRenumbered {
		target.StaffNumber = id.staffNumber
		p.people.byStaffNumber[codes.ToKey(id.staffNumber)] = target
	}
	if isRenamed || isRenumbered {
		p.people.edited = append(p.people.edited, target)
	}
	hasNewEmail := p.people.addEmail(target, id.email)
	return outcome{code: cmp.Or(target.StaffNumber, id.email), name: target.Name, isUpdated: isRenamed || isRenumbered || hasNewEmail}
}

func (*personPlanner) listBatches() []batch { return nil }
