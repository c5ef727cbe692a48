package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/test/testserver"
)

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	runForEachResource(t, func(server *testserver.Server, operations []operation) {
		for _, operation := range operations {
			operation.sendExtremeValues(server)
		}
		// The jobs read what the accepted requests have stored.
		server.RunJobs()
	})
}

func (o operation) sendExtremeValues(server *testserver.Server) {
	for _, parameter := range o.listQueryParameters() {
		for _, value := range listExtremeValues(parameter.Schema.Value, nil) {
			o.assertNoServerError(server, func(valid rawRequest) rawRequest { return valid.withQueryParameter(parameter.Name, value) })
		}
	}
	if schema := o.getBodySchema("application/json"); schema != nil {
		validBody := o.buildValidRequest(createGymFixture(server)).body
		for name, property := range schema.Properties {
			for _, value := range listExtremeValues(property.Value, validBody[name]) {
				o.assertNoServerError(server, func(valid rawRequest) rawRequest { return valid.withProperty(name, value) })
			}
		}
	}
}

// assertNoServerError uses a new gym, so that no per-gym or per-user limit refuses the request early.
func (o operation) assertNoServerError(server *testserver.Server, editRequest func(valid rawRequest) rawRequest) {
	f := createGymFixture(server)
	f.caller = f.createActor(o.allowed[len(o.allowed)-1])
	raw := editRequest(o.buildValidRequest(f))

	response := o.sendRequest(f.caller, raw)

	assert.NoError(f.T, response.Err, "%s with %s", o, raw)
	assert.Less(f.T, response.Status, http.StatusInternalServerError, "%s with %s", o, raw)
}
