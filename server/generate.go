// Package server holds the code generation directives. Run them with `go generate ./...`.
package server

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate env CGO_ENABLED=0 go tool -modfile=tools/go.mod sqlc generate
