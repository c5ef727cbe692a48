package contract_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/test/testserver"
)

// invalidRequest differs from a valid request in field only.
type invalidRequest struct {
	rawRequest
	field string
}

func (r rawRequest) String() string {
	return fmt.Sprintf("id %q, query %.100q, body %.300s", r.id, r.query, fmt.Sprint(r.body))
}

func (r rawRequest) withProperty(name string, value any) rawRequest {
	r.body = replaceProperty(r.body, name, value)
	return r
}

func (r rawRequest) withQueryParameter(name string, value any) rawRequest {
	if rawValue, ok := value.(json.RawMessage); ok {
		value = string(rawValue)
	}
	r.query = maps.Clone(r.query)
	r.query.Set(name, fmt.Sprint(value))
	return r
}

func (r rawRequest) withoutField(name string) rawRequest {
	r.body, r.query = maps.Clone(r.body), maps.Clone(r.query)
	delete(r.body, name)
	delete(r.query, name)
	return r
}

func (o operation) listQueryParameters() []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range o.definition.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

func (o operation) listInvalidParameterRequests(valid rawRequest) []invalidRequest {
	var requests []invalidRequest
	if o.hasPathID() {
		for _, id := range []string{"123", "\x00", "\xff"} {
			requests = append(requests, invalidRequest{rawRequest{id: id, query: valid.query, body: valid.body}, "id"})
		}
	}
	for _, parameter := range o.listQueryParameters() {
		for _, value := range append(listConstraintViolations(parameter.Schema.Value), "\x00") {
			requests = append(requests, invalidRequest{valid.withQueryParameter(parameter.Name, value), parameter.Name})
		}
		if parameter.Required {
			requests = append(requests, invalidRequest{valid.withoutField(parameter.Name), parameter.Name})
		}
	}
	return requests
}

func (o operation) listInvalidBodyRequests(valid rawRequest) []invalidRequest {
	schema := o.getBodySchema("application/json")
	if schema == nil {
		return nil
	}
	var requests []invalidRequest
	for name, property := range schema.Properties {
		for _, value := range listInvalidValues(property.Value, valid.body[name]) {
			requests = append(requests, invalidRequest{valid.withProperty(name, value), name})
		}
		upperCaseName := strings.ToUpper(name)
		requests = append(requests, invalidRequest{valid.withProperty(upperCaseName, valid.body[name]), upperCaseName})
	}
	for _, name := range schema.Required {
		requests = append(requests, invalidRequest{valid.withoutField(name), name})
	}
	return requests
}

// listRejectedFields returns the top-level field of each field error.
func listRejectedFields(response *testserver.Response) []string {
	var fields []string
	for _, path := range slices.Sorted(maps.Keys(response.GetFieldErrorCodes())) {
		field, _, _ := strings.Cut(path, ".")
		fields = append(fields, field)
	}
	return slices.Compact(fields)
}

func TestInvalidValueIsRefusedByFieldNameAndWritesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for operationID, operation := range loadOperations(t) {
		valid := operation.buildValidRequest(f)
		expectedTables := f.dumpDomainTables()

		for _, invalid := range slices.Concat(operation.listInvalidParameterRequests(valid), operation.listInvalidBodyRequests(valid)) {
			response := operation.sendRequest(f.caller, invalid.rawRequest)

			assert.Equal(t, []string{invalid.field}, listRejectedFields(response), "%s with %s: %s", operationID, invalid, response.Body)
		}
		assert.Equal(t, expectedTables, f.dumpDomainTables(), operationID)
	}
}

func TestUnknownIDIsRefused(t *testing.T) {
	t.Parallel()
	f, operations := newFixture(t), loadOperations(t)
	// An unknown gym gives the same empty list as an unlisted gym without open events.
	delete(operations, "listGymEvents")

	for operationID, operation := range operations {
		if !operation.hasPathID() {
			continue
		}
		raw := operation.buildValidRequest(f)
		raw.id = uuid.NewString()

		response := operation.sendRequest(f.caller, raw)

		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, "%s: %s", operationID, response.Body)
	}
}
