// Package apiclient holds the Go client generated from api/openapi.yaml.
package apiclient

//go:generate go tool oapi-codegen -config codegen.yaml ../../api/openapi.yaml
