// Package contract applies api/openapi.yaml at run time, so that each field and constraint is declared once.
package contract

import (
	"fmt"
	"maps"
	"path"
	"slices"
	"strings"
	"time"

	"go.yaml.in/yaml/v3"

	"tagstead/server/api"
)

// Schema is the part of a JSON Schema that the server reads directly.
type Schema struct {
	Ref        string            `yaml:"$ref"`
	Type       any               `yaml:"type"`
	OneOf      []Schema          `yaml:"oneOf"`
	Format     string            `yaml:"format"`
	Items      *Schema           `yaml:"items"`
	Properties map[string]Schema `yaml:"properties"`
}

// Operation describes one route.
type Operation struct {
	Security    *[]any `yaml:"security"`
	RequestBody struct {
		Content map[string]struct{ Schema Schema }
	} `yaml:"requestBody"`
}

type openAPIDocument struct {
	Paths      map[string]map[string]Operation
	Components struct{ Schemas map[string]Schema }
}

var document = mustParseDocument[openAPIDocument]()

func mustParseDocument[T any]() T {
	var parsed T
	if err := yaml.Unmarshal(api.Document, &parsed); err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return parsed
}

// GetSchema returns the named component schema, which has no properties when name is unknown.
func GetSchema(name string) Schema {
	return document.Components.Schemas[name]
}

// RefName returns the name of the component schema that s refers to.
func (s Schema) RefName() string {
	return path.Base(s.Ref)
}

// IsNullable reports whether s accepts null.
func (s Schema) IsNullable() bool {
	types, _ := s.Type.([]any)
	return s.Type == "null" || slices.Contains(types, "null") || slices.ContainsFunc(s.OneOf, Schema.IsNullable)
}

// PropertyNames returns the names of the properties in alphabetical order.
func (s Schema) PropertyNames() []string {
	return slices.Sorted(maps.Keys(s.Properties))
}

// GetOperation returns the operation of an HTTP method and a route pattern.
func GetOperation(method, pattern string) Operation {
	return document.Paths[pattern][strings.ToLower(method)]
}

// IsPublic reports whether the operation declares `security: []`.
func (o Operation) IsPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

// JSONBodySchema returns the name of the schema of the operation's JSON body, if it has one.
func (o Operation) JSONBodySchema() (string, bool) {
	content, ok := o.RequestBody.Content["application/json"]
	return content.Schema.RefName(), ok
}

const timeLayout = "2006-01-02T15:04:05.000Z"

// FormatTime returns the wire format of a timestamp: UTC with milliseconds.
func FormatTime(timestamp time.Time) string {
	return timestamp.UTC().Format(timeLayout)
}
