package importer

import (
	"cmp"
	"slices"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/organisation"
	"tagstead/server/internal/terms"
)

// locationPlanner plans a file of locations, which match by path.
type locationPlanner struct {
	tree *locationTree
	// pathsByName holds the path of each row by its last name, for rows that name a parent without its ancestors.
	pathsByName map[string][][]string
	parentNames map[string]bool
	seen        map[*location]bool
}

func newLocationPlanner(p *plan) *locationPlanner {
	planner := &locationPlanner{
		tree: p.locations, pathsByName: map[string][][]string{}, parentNames: map[string]bool{}, seen: map[*location]bool{},
	}
	for _, row := range p.file.Rows {
		names := readLocationPath(&record{Row: row, plan: p})
		for index, key := range toNameKeys(names) {
			if index < len(names)-1 {
				planner.parentNames[key] = true
			} else {
				planner.pathsByName[key] = append(planner.pathsByName[key], names)
			}
		}
	}
	return planner
}

func readLocationPath(r *record) []string {
	return r.readPath(api.ImportFieldSite, api.ImportFieldBuilding, api.ImportFieldParent, api.ImportFieldName)
}

// expandPath prepends the ancestors that other rows give to the first of names. A cycle makes the path too deep.
func (l *locationPlanner) expandPath(r *record, names []string) []string {
	for len(names) > 1 && len(names) <= organisation.MaxLocationDepth {
		paths := l.pathsByName[codes.ToNameKey(names[0])]
		if len(paths) == 0 || slices.ContainsFunc(paths, func(path []string) bool { return len(path) == 1 }) {
			break
		}
		if len(paths) > 1 {
			r.refuse(api.ImportFieldParent, api.RefusalReasonAmbiguousLocation)
			break
		}
		names = slices.Concat(paths[0], names[1:])
	}
	return names
}

func (l *locationPlanner) planRow(r *record) outcome {
	names := l.expandPath(r, readLocationPath(r))
	kind := api.LocationKind(r.readTerm(r.getIndex(api.ImportFieldKind), terms.LocationKind))
	lat, lng := r.readCoordinate(api.ImportFieldLatitude, 90), r.readCoordinate(api.ImportFieldLongitude, 180)
	if lat == nil && lng != nil {
		r.refuse(api.ImportFieldLatitude, api.RefusalReasonMissingValue)
	} else if lat != nil && lng == nil {
		r.refuse(api.ImportFieldLongitude, api.RefusalReasonMissingValue)
	}
	if len(names) == 0 {
		r.refuse(api.ImportFieldName, api.RefusalReasonMissingValue)
		return outcome{}
	}
	match := l.tree.findPath(r, api.ImportFieldName, names)
	if len(match.missingNames) == 0 && l.seen[match.found] {
		r.refuse(api.ImportFieldName, api.RefusalReasonDuplicateRow)
	}
	if r.isRefused() {
		return outcome{}
	}

	target := l.tree.createMissing(match, l.inferKind(names))
	l.seen[target] = true
	isChanged := (kind != "" && kind != target.Kind) ||
		(lat != nil && (target.Lat == nil || target.Lng == nil || *lat != *target.Lat || *lng != *target.Lng))
	target.Kind, target.Lat, target.Lng = cmp.Or(kind, target.Kind), cmp.Or(lat, target.Lat), cmp.Or(lng, target.Lng)
	if isChanged && !target.isNew {
		l.tree.edited = append(l.tree.edited, target)
	}
	return outcome{name: joinPath(names), isCreated: target.isNew, isUpdated: isChanged}
}

func (l *locationPlanner) inferKind(names []string) api.LocationKind {
	switch {
	case !l.parentNames[codes.ToNameKey(names[len(names)-1])]:
		return api.LocationKindRoom
	case len(names) == 1:
		return api.LocationKindSite
	default:
		return api.LocationKindBuilding
	}
}

func (*locationPlanner) listBatches() []batch { return nil }
