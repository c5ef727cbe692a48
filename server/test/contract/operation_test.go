// Package contract_test runs the permission matrix and the bad-input tests over every operation in openapi.yaml.
//
// A new operation needs a row in the *_rows_test.go file of its resource.
package contract_test

import (
	"encoding/json"
	"maps"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// rows maps an operationId to its row.
type rows map[string]row

var rowsByResource = map[string]rows{
	"account":      accountRows,
	"announcement": announcementRows,
	"attendance":   attendanceRows,
	"auth":         authRows,
	"booking":      bookingRows,
	"event":        eventRows,
	"family":       familyRows,
	"gym":          gymRows,
	"membership":   membershipRows,
	"notification": notificationRows,
	"rank":         rankRows,
	"schedule":     scheduleRows,
}

// row says who may call an operation, and how to build a valid request for it.
type row struct {
	allowed []actor
	// conflicting actors are permitted, but their state gives 409.
	conflicting []actor
	// buildRequest creates what the request needs. It is nil for an operation without input.
	buildRequest func(f *fixture) request
}

type request struct {
	id    uuid.UUID
	query url.Values
	body  any
}

// operation is an operation of the contract and its row.
type operation struct {
	row
	definition *openapi3.Operation
	method     string
	path       string
}

// rawRequest is a request in a form that can hold invalid values.
type rawRequest struct {
	id    string
	query url.Values
	body  map[string]any
}

func collectRows() rows {
	allRows := rows{}
	for _, resourceRows := range rowsByResource {
		maps.Copy(allRows, resourceRows)
	}
	return allRows
}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Contract)
})

func loadOperations(t *testing.T) map[string]operation {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	allRows := collectRows()
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[definition.OperationID] = operation{row: allRows[definition.OperationID], definition: definition, method: method, path: path}
		}
	}
	return operations
}

// runForEachResource runs test as one parallel subtest per resource, with its operations in name
// order. They share one server, because creating a database costs more than testing an operation.
func runForEachResource(t *testing.T, test func(server *testserver.Server, operations []operation)) {
	t.Helper()
	operationsByID := loadOperations(t)
	for resource, resourceRows := range rowsByResource {
		t.Run(resource, func(t *testing.T) {
			t.Parallel()
			var operations []operation
			for _, operationID := range slices.Sorted(maps.Keys(resourceRows)) {
				operation, exists := operationsByID[operationID]
				require.True(t, exists, "the contract has no operation %s", operationID)
				operations = append(operations, operation)
			}
			test(newServer(t), operations)
		})
	}
}

func (o operation) String() string {
	return o.definition.OperationID
}

func (o operation) getBodySchema(mediaType string) *openapi3.Schema {
	if o.definition.RequestBody == nil || o.definition.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return o.definition.RequestBody.Value.Content[mediaType].Schema.Value
}

func (o operation) hasJSONBody() bool {
	return o.getBodySchema("application/json") != nil
}

func (o operation) hasPhotoBody() bool {
	return o.getBodySchema("multipart/form-data") != nil
}

func (o operation) hasPathID() bool {
	return strings.Contains(o.path, "{id}")
}

func (o operation) buildValidRequest(f *fixture) rawRequest {
	f.T.Helper()
	var valid request
	if o.buildRequest != nil {
		valid = o.buildRequest(f)
	}
	raw := rawRequest{id: valid.id.String(), query: url.Values{}}
	maps.Copy(raw.query, valid.query)
	encodedBody, err := json.Marshal(valid.body)
	require.NoError(f.T, err)
	require.NoError(f.T, json.Unmarshal(encodedBody, &raw.body))
	return raw
}

func (o operation) formatURL(raw rawRequest) string {
	return strings.Replace(o.path, "{id}", url.PathEscape(raw.id), 1) + "?" + raw.query.Encode()
}

func (o operation) sendRequest(caller *testserver.User, raw rawRequest) *testserver.Response {
	switch {
	case o.hasPhotoBody():
		return caller.TryUploadSamplePhoto(o.formatURL(raw))
	case o.hasJSONBody():
		return caller.SendRequest(o.method, o.formatURL(raw), raw.body)
	default:
		return caller.SendRequest(o.method, o.formatURL(raw), nil)
	}
}

func TestEveryOperationHasRow(t *testing.T) {
	t.Parallel()

	assert.Equal(t, slices.Sorted(maps.Keys(loadOperations(t))), slices.Sorted(maps.Keys(collectRows())))
}
