package organisation

// PathSeparator joins the names of a location's ancestors in files.
const PathSeparator = " > "

// LocationPathsCTE starts a query with the table paths (id, path, ancestor_ids) of the organisation @org_id.
// ancestor_ids includes the location's own id.
const LocationPathsCTE = `WITH RECURSIVE paths AS (
	SELECT id, name AS path, ARRAY[id] AS ancestor_ids FROM locations WHERE org_id = @org_id AND parent_id IS NULL
	UNION ALL
	SELECT locations.id, paths.path || '` + PathSeparator + `' || locations.name, paths.ancestor_ids || locations.id
	FROM paths JOIN locations ON locations.org_id = @org_id AND locations.parent_id = paths.id
)
`
