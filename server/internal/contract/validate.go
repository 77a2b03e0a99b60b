package contract

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"

	"github.com/santhosh-tekuri/jsonschema/v6"
	"github.com/santhosh-tekuri/jsonschema/v6/kind"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const documentURL = "urn:tagstead:openapi"

var getValidators = sync.OnceValues(func() (map[string]*jsonschema.Schema, error) {
	compiler := jsonschema.NewCompiler()
	compiler.AssertFormat()
	if err := compiler.AddResource(documentURL, mustParseDocument[any]()); err != nil {
		return nil, err
	}
	validators := map[string]*jsonschema.Schema{}
	for name := range document.Components.Schemas {
		validator, err := compiler.Compile(documentURL + "#/components/schemas/" + name)
		if err != nil {
			return nil, err
		}
		validators[name] = validator
	}
	return validators, nil
})

// Validate checks a decoded JSON value against the named schema. A violation is a 422 that names the field.
func Validate(schemaName string, value any) error {
	validators, err := getValidators()
	if err != nil {
		return fmt.Errorf("compile openapi.yaml: %w", err)
	}
	validator, ok := validators[schemaName]
	if !ok {
		return fmt.Errorf("openapi.yaml has no schema %q", schemaName)
	}
	err = validator.Validate(value)
	if violation, ok := errors.AsType[*jsonschema.ValidationError](err); ok {
		return describeViolation(violation)
	}
	return err
}

// DecodePayload validates raw against the schema that has the name of P, a generated api type, and refuses
// properties outside it. It also returns the properties that are present, with ids and timestamps in wire format.
func DecodePayload[P any](raw json.RawMessage) (P, map[string]any, error) {
	var payload P
	var values map[string]any
	if err := json.Unmarshal(raw, &values); err != nil {
		return payload, nil, problem.InvalidValue("payload", "must be a JSON object")
	}
	schemaName := reflect.TypeFor[P]().Name()
	if err := Validate(schemaName, values); err != nil {
		return payload, nil, err
	}
	for field, value := range values {
		property, ok := GetSchema(schemaName).Properties[field]
		if !ok {
			return payload, nil, problem.InvalidValue(field, "is not a field of "+schemaName)
		}
		values[field] = NormaliseValue(property, value)
		// An offset can move a valid timestamp into the year 10000, which no client could parse.
		if text, ok := values[field].(string); ok && property.Format == "date-time" && len(text) > len(timeLayout) {
			return payload, nil, problem.InvalidValue(field, "must be in the years 1 to 9999 in UTC")
		}
	}
	decoder := json.NewDecoder(bytes.NewReader(raw))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&payload); err != nil {
		return payload, nil, problem.InvalidValue("payload", "cannot be decoded: "+err.Error())
	}
	return payload, values, nil
}

// NormaliseValue returns an id or a timestamp in wire format, and any other value as it is.
func NormaliseValue(property Schema, value any) any {
	text, isText := value.(string)
	if isText && property.Format == "uuid" {
		return strings.ToLower(text)
	}
	if isText && property.Format == "date-time" {
		if timestamp, err := time.Parse(time.RFC3339, text); err == nil {
			return FormatTime(timestamp)
		}
	}
	return value
}

func describeViolation(violation *jsonschema.ValidationError) error {
	for len(violation.Causes) > 0 {
		violation = violation.Causes[0]
	}
	field := strings.Join(violation.InstanceLocation, ".")
	switch constraint := violation.ErrorKind.(type) {
	case *kind.Required:
		return problem.InvalidValue(strings.TrimPrefix(field+"."+constraint.Missing[0], "."), "is required")
	case *kind.MaxLength:
		return problem.LimitExceeded(field, constraint.Want)
	case *kind.MaxItems:
		return problem.LimitExceeded(field, constraint.Want)
	default:
		reason := constraint.LocalizedString(message.NewPrinter(language.English))
		return problem.Invalid(api.ErrorCodeInvalidValue, "%s is invalid: %.200s", field, reason).With("field", field)
	}
}
