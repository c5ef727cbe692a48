package contract_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func (o operation) listRefusalStatuses(caller actor) []int {
	switch {
	case caller == anonymous:
		return []int{http.StatusUnauthorized}
	case slices.Contains(o.conflicting, caller):
		return []int{http.StatusConflict}
	default:
		return []int{http.StatusForbidden, http.StatusNotFound}
	}
}

func TestPermissionMatrix(t *testing.T) {
	t.Parallel()
	runForEachResource(t, func(server *testserver.Server, operations []operation) {
		for _, operation := range operations {
			f := createGymFixture(server)
			operation.assertOtherActorsAreRefused(f)
			operation.assertAllowedActorsSucceed(f)
		}
	})
}

// assertOtherActorsAreRefused sends the same valid request as each actor, which must leave the database unchanged.
func (o operation) assertOtherActorsAreRefused(f *fixture) {
	callersByActor := map[actor]*testserver.User{}
	for _, actor := range everyone {
		if !slices.Contains(o.allowed, actor) {
			callersByActor[actor] = f.createActor(actor)
		}
	}
	validRequest := o.buildValidRequest(f)
	expectedTables := f.dumpDomainTables()

	for actor, caller := range callersByActor {
		response := o.sendRequest(caller, validRequest)
		assert.Contains(f.T, o.listRefusalStatuses(actor), response.Status, "%s must refuse %s: %s", o, actor, response.Body)
	}
	assert.Equal(f.T, expectedTables, f.dumpDomainTables(), "a refused %s request changed the database", o)
}

func (o operation) assertAllowedActorsSucceed(f *fixture) {
	for _, actor := range o.allowed {
		f.caller = f.createActor(actor)
		response := o.sendRequest(f.caller, o.buildValidRequest(f))
		assert.True(f.T, response.IsSuccess(), "%s must allow %s: %s", o, actor, response.Body)
	}
}

func TestNoOperationActsForAnotherUsersProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherUser := f.createActor(visitor)
	callers := []*testserver.User{otherUser.WithProfileID(f.Admin.ID), otherUser.WithProfileID(buildChildRequest(f).id)}

	for operationID, operation := range loadOperations(t) {
		if slices.Contains(operation.allowed, anonymous) {
			continue
		}
		for _, caller := range callers {
			response := operation.sendRequest(caller, rawRequest{id: f.ID.String()})

			assert.Equal(t, api.ErrorCodeInvalidProfile, response.GetProblem().Code, operationID)
		}
	}
}
