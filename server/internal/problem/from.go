package problem

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"

	"tagstead/server/api"
)

// From classifies any error. Data that PostgreSQL refuses is a 422, an outage is a 503, and the rest is a 500.
func From(err error) *Error {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return MalformedRequest(err)
	}
	if isConnectionError(err) {
		return Unavailable("the database", err)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if classified := fromPostgres(pgError); classified != nil {
			return classified
		}
	}
	internal := New(http.StatusInternalServerError, api.ErrorCodeInternalError, "the request failed")
	internal.Cause = err
	return internal
}

// MalformedRequest classifies an error from reading or decoding a request: a 413 past the body limit, else a 400.
func MalformedRequest(err error) *Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge,
			"the request body exceeds %d bytes", tooLarge.Limit).With("limit", tooLarge.Limit)
	}
	// A device retries a 503, and an upload that a weak connection cut short is not the request's fault.
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError {
		return Unavailable("the connection", err)
	}
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, "the request is malformed: %.200v", err)
}

// IsConstraintViolation reports whether err violates the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}

func isConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}

// fromPostgres maps SQLSTATE codes: https://www.postgresql.org/docs/current/errcodes-appendix.html
func fromPostgres(pgError *pgconn.PgError) *Error {
	switch pgError.Code {
	case "23503": // foreign_key_violation; default constraint names are <table>_org_id_<column>_fkey
		column := strings.TrimPrefix(pgError.ConstraintName, pgError.TableName+"_org_id_")
		return UnknownReference(strings.TrimSuffix(column, "_fkey"))
	case "23505": // unique_violation
		return Invalid(api.ErrorCodeDuplicateRecord, "the record already exists in %s", pgError.TableName)
	case "25006", "25P03": // read_only_sql_transaction, after a failover; idle_in_transaction_session_timeout
		return Unavailable("the database", pgError)
	}
	switch pgError.Code[:2] {
	case "22", "23", "54": // data exception, integrity constraint violation, program limit exceeded
		return Invalid(api.ErrorCodeInvalidValue, "a value cannot be stored: %s", pgError.Message)
	case "08", "40", "53", "57", "58": // connection, rollback, resources, operator intervention, system error
		return Unavailable("the database", pgError)
	}
	return nil
}
