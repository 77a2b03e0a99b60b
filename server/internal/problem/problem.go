// Package problem defines the one error type that reaches clients, as an RFC 9457 problem.
package problem

import (
	"fmt"
	"maps"
	"net/http"

	"tagstead/server/api"
)

// Error is a refusal or failure with a stable code. Build it with a constructor of this package.
type Error struct {
	Status int
	Code   api.ErrorCode
	Detail string
	// Members are the optional properties of the Problem schema, such as field or existing_asset.
	Members map[string]any
	// Cause is logged and never sent.
	Cause error
}

// New returns an error with an HTTP status and a formatted detail.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid returns a 422: the request is understood and breaks a rule.
func Invalid(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, args...)
}

// InvalidValue returns a 422 invalid_value for field. requirement completes a sentence that starts with the field.
func InvalidValue(field, requirement string) *Error {
	return Invalid(api.ErrorCodeInvalidValue, "%s %s", field, requirement).With("field", field)
}

// LimitExceeded returns a 422 limit_exceeded for field.
func LimitExceeded(field string, limit int) *Error {
	return Invalid(api.ErrorCodeLimitExceeded, "%s exceeds the limit of %d", field, limit).
		With("field", field).With("limit", limit)
}

// UnknownReference returns a 422 for an id in field that does not exist in the organisation.
func UnknownReference(field string) *Error {
	return Invalid(api.ErrorCodeUnknownReference, "%s refers to an unknown record", field).With("field", field)
}

// Conflict returns a 409.
func Conflict(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// Forbidden returns a 403.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, format, args...)
}

// NotFound returns a 404.
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, format, args...)
}

// Unavailable returns a retryable 503 for an outage of dependency.
func Unavailable(dependency string, cause error) *Error {
	unavailable := New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable, "%s is unavailable", dependency)
	unavailable.Cause = cause
	return unavailable
}

// With returns a copy of the error with one more member of the Problem schema.
func (e *Error) With(member string, value any) *Error {
	extended := *e
	extended.Members = map[string]any{}
	maps.Copy(extended.Members, e.Members)
	extended.Members[member] = value
	return &extended
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Detail, e.Cause)
	}
	return e.Detail
}

func (e *Error) Unwrap() error { return e.Cause }
