package importer

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation"
)

// A slash separates only between spaces, because names such as "Lab 1/2" are common.
var pathSeparatorPattern = regexp.MustCompile(`\s*(?:->|[>›»\\])\s*|\s+/\s+`)

type location struct {
	ID           uuid.UUID
	Name         string
	ParentID     *uuid.UUID
	Kind         api.LocationKind
	Lat, Lng     *float64
	IsArchived   bool
	MergedIntoID *uuid.UUID

	isNew bool
	// path holds the keys of the segments of the ancestors' names and of this name.
	path  []string
	depth int
}

type childKey struct {
	parentID uuid.UUID
	name     string
}

// locationTree finds locations by path and plans the missing ones.
type locationTree struct {
	byID            map[uuid.UUID]*location
	byPath          map[string]*location
	byParentAndName map[childKey]*location
	// storedByName holds only the locations that existed before the import, so the order of rows does not matter.
	storedByName    map[string][]*location
	created, edited []*location
}

// locationMatch is the deepest existing location of a path, or nil, and the names below it that do not exist.
type locationMatch struct {
	found        *location
	missingNames []string
}

func loadLocationTree(ctx context.Context, db database.Querier, orgID uuid.UUID) (*locationTree, error) {
	rows, err := loadRows[location](ctx, db, `SELECT id, name, parent_id, kind, lat, lng, archived_at IS NOT NULL, merged_into_id
		FROM locations WHERE org_id = $1 ORDER BY merged_into_id NULLS FIRST, id`, orgID)
	tree := &locationTree{
		byID: map[uuid.UUID]*location{}, byPath: map[string]*location{},
		byParentAndName: map[childKey]*location{}, storedByName: map[string][]*location{},
	}
	for _, row := range rows {
		tree.byID[row.ID] = row
	}
	for _, row := range rows {
		tree.setPath(row)
		target := followMerges(row, tree.byID, func(l *location) *uuid.UUID { return l.MergedIntoID })
		if target.IsArchived {
			continue
		}
		tree.addToIndexes(row, target)
		if name := codes.ToNameKey(row.Name); !slices.Contains(tree.storedByName[name], target) {
			tree.storedByName[name] = append(tree.storedByName[name], target)
		}
	}
	return tree, err
}

func (t *locationTree) setPath(l *location) {
	for ancestor := l; ancestor != nil && l.depth < organisation.MaxLocationDepth; ancestor = t.byID[valueOrZero(ancestor.ParentID)] {
		l.path = append(toNameKeys(splitPath(ancestor.Name)), l.path...)
		l.depth++
	}
}

// addToIndexes makes the name and the path of source lead to target, unless they already lead to a location.
func (t *locationTree) addToIndexes(source, target *location) {
	if key := (childKey{valueOrZero(source.ParentID), codes.ToNameKey(source.Name)}); t.byParentAndName[key] == nil {
		t.byParentAndName[key] = target
	}
	if key := joinPath(source.path); t.byPath[key] == nil {
		t.byPath[key] = target
	}
}

func splitPath(text string) []string {
	if text == "" {
		return nil
	}
	return slices.DeleteFunc(pathSeparatorPattern.Split(text, -1), func(name string) bool { return name == "" })
}

func joinPath(names []string) string {
	return strings.Join(names, organisation.PathSeparator)
}

func toNameKeys(names []string) []string {
	keys := make([]string, len(names))
	for index, name := range names {
		keys[index] = codes.ToNameKey(name)
	}
	return keys
}

// hasPathSuffix reports whether names are the last names of the location's path.
func (l *location) hasPathSuffix(names []string) bool {
	return len(names) <= len(l.path) && slices.Equal(l.path[len(l.path)-len(names):], toNameKeys(names))
}

// readPath joins the cells of fields, each of which may hold a path.
func (r *record) readPath(fields ...api.ImportField) []string {
	var names []string
	for _, field := range fields {
		index := r.getIndex(field)
		if text := r.GetText(index); !isPlaceholder(text) && !errorValuePattern.MatchString(text) {
			for _, name := range splitPath(text) {
				r.validateLength(index, name, maxNameLength)
				names = append(names, name)
			}
		}
	}
	return names
}

// findPath matches names, whose first is a top-level location or the only location with that name.
// It refuses field when that name is ambiguous or the path too deep.
func (t *locationTree) findPath(r *record, field api.ImportField, names []string) locationMatch {
	keys := toNameKeys(names)
	if found := t.byPath[joinPath(keys)]; found != nil {
		return locationMatch{found: found}
	}
	start := t.byParentAndName[childKey{name: keys[0]}]
	if namesakes := t.storedByName[keys[0]]; start == nil && len(namesakes) == 1 {
		start = namesakes[0]
	} else if start == nil && len(namesakes) > 1 {
		r.refuse(field, api.RefusalReasonAmbiguousLocation)
	}
	match := locationMatch{missingNames: names}
	for next := start; next != nil; {
		match = locationMatch{next, match.missingNames[1:]}
		if len(match.missingNames) == 0 {
			break
		}
		next = t.byParentAndName[childKey{next.ID, codes.ToNameKey(match.missingNames[0])}]
	}
	if valueOrZero(match.found).depth+len(match.missingNames) > organisation.MaxLocationDepth {
		r.refuseCell(r.getIndex(field), field, api.RefusalReasonLocationTooDeep, organisation.MaxLocationDepth)
	}
	return match
}

// createMissing plans the missing locations of match and returns the last one, which gets leafKind when it is new.
func (t *locationTree) createMissing(match locationMatch, leafKind api.LocationKind) *location {
	current := match.found
	for index, name := range match.missingNames {
		child := &location{ID: newID(), Name: name, Kind: api.LocationKindSite, isNew: true}
		if current != nil {
			child.ParentID, child.Kind = &current.ID, api.LocationKindBuilding
		}
		if index == len(match.missingNames)-1 {
			child.Kind = leafKind
		}
		t.byID[child.ID] = child
		t.setPath(child)
		t.addToIndexes(child, child)
		t.created = append(t.created, child)
		current = child
	}
	return current
}

func (t *locationTree) listBatches() []batch {
	return []batch{
		newBatch(modeInsert, "locations", "id name parent_id kind lat lng", t.created, func(l *location) []any {
			return []any{l.ID, l.Name, l.ParentID, l.Kind, l.Lat, l.Lng}
		}),
		newBatch(modeEdit, "locations", "id kind lat lng", t.edited, func(l *location) []any {
			return []any{l.ID, l.Kind, l.Lat, l.Lng}
		}),
	}
}
