package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
)

type category struct {
	ID           uuid.UUID
	Name         string
	TemplateID   *uuid.UUID
	IsArchived   bool
	MergedIntoID *uuid.UUID

	isNew bool
}

type template struct {
	ID     uuid.UUID
	Name   string
	Fields []api.FormField

	isPlanned bool
	// labels holds the name key of each field's label.
	labels []string
}

// categoryIndex finds categories and their custom fields by name, and plans the missing ones.
type categoryIndex struct {
	byID          map[uuid.UUID]*category
	byName        map[string]*category
	templatesByID map[uuid.UUID]*template
	// fieldsByLabel holds the fields that existed before the import, from every template.
	fieldsByLabel map[string][]api.FormField

	created, edited                   []*category
	createdTemplates, editedTemplates []*template
	addedLabels                       map[string]bool
}

func loadCategoryIndex(ctx context.Context, db database.Querier, orgID uuid.UUID) (*categoryIndex, error) {
	categories, err := loadRows[category](ctx, db, `SELECT id, name, form_template_id, archived_at IS NOT NULL, merged_into_id
		FROM categories WHERE org_id = $1 ORDER BY merged_into_id IS NULL, id`, orgID)
	if err != nil {
		return nil, err
	}
	templates, err := loadRows[template](ctx, db, "SELECT id, name, fields FROM form_templates WHERE org_id = $1 ORDER BY id", orgID)
	index := &categoryIndex{
		byID: map[uuid.UUID]*category{}, byName: map[string]*category{}, templatesByID: map[uuid.UUID]*template{},
		fieldsByLabel: map[string][]api.FormField{}, addedLabels: map[string]bool{},
	}
	for _, row := range categories {
		index.byID[row.ID] = row
	}
	for _, row := range categories {
		if target := followMerges(row, index.byID, func(c *category) *uuid.UUID { return c.MergedIntoID }); !target.IsArchived {
			index.byName[codes.ToNameKey(row.Name)] = target
		}
	}
	for _, row := range templates {
		index.templatesByID[row.ID] = row
		for _, field := range row.Fields {
			label := codes.ToNameKey(field.Label)
			row.labels = append(row.labels, label)
			index.fieldsByLabel[label] = append(index.fieldsByLabel[label], field)
		}
	}
	return index, err
}

// findCategory returns a category without an ID when none has name. It prefers current, which may be nil.
func (i *categoryIndex) findCategory(name string, current *category) *category {
	key := codes.ToNameKey(name)
	if current != nil && (name == "" || codes.ToNameKey(current.Name) == key) {
		return current
	}
	if found := i.byName[key]; found != nil {
		return found
	}
	return &category{Name: name, isNew: true}
}

// createMissing plans a result of findCategory that does not exist.
func (i *categoryIndex) createMissing(c *category) {
	if c.ID == uuid.Nil {
		c.ID = newID()
		i.byID[c.ID], i.byName[codes.ToNameKey(c.Name)] = c, c
		i.created = append(i.created, c)
	}
}

// getTemplate returns an empty template for a category that has none.
func (i *categoryIndex) getTemplate(c *category) *template {
	if c.TemplateID == nil {
		return &template{}
	}
	return i.templatesByID[*c.TemplateID]
}

func (t *template) findField(labelKey string) (api.FormField, bool) {
	if index := slices.Index(t.labels, labelKey); index >= 0 {
		return t.Fields[index], true
	}
	return api.FormField{}, false
}

// addField plans field in the category's template, and the template itself if there is none.
func (i *categoryIndex) addField(c *category, field api.FormField) {
	target, label := i.getTemplate(c), codes.ToNameKey(field.Label)
	if c.TemplateID == nil {
		target.ID, target.Name, target.isPlanned = newID(), c.Name, true
		c.TemplateID, i.templatesByID[target.ID] = &target.ID, target
		i.createdTemplates = append(i.createdTemplates, target)
		if !c.isNew {
			i.edited = append(i.edited, c)
		}
	}
	if !target.isPlanned {
		target.isPlanned = true
		i.editedTemplates = append(i.editedTemplates, target)
	}
	target.Fields, target.labels = append(target.Fields, field), append(target.labels, label)
	i.addedLabels[label] = true
}

func (i *categoryIndex) listBatches() []batch {
	getTemplateValues := func(t *template) []any { return []any{t.ID, t.Name, t.Fields} }
	getCategoryValues := func(c *category) []any { return []any{c.ID, c.Name, c.TemplateID} }
	return []batch{
		newBatch(modeInsert, "form_templates", "id name fields", i.createdTemplates, getTemplateValues),
		newBatch(modeEdit, "form_templates", "id name fields", i.editedTemplates, getTemplateValues),
		newBatch(modeInsert, "categories", "id name form_template_id", i.created, getCategoryValues),
		newBatch(modeEdit, "categories", "id name form_template_id", i.edited, getCategoryValues),
	}
}
