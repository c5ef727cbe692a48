// Package api holds the OpenAPI contract and the models generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
