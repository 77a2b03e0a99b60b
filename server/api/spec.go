// Package api holds the OpenAPI document and the code generated from it.
package api

import _ "embed"

// Document is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
