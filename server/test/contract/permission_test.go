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
	includeAll := func(operation) bool { return true }

	runForOperations(t, includeAll, func(t *testing.T, operation operation) {
		f := newFixture(t)
		for _, caller := range everyone {
			f.caller = f.createActor(caller)
			validRequest := operation.buildValidRequest(f)
			if slices.Contains(operation.allowed, caller) {
				response := operation.sendRequest(f.caller, validRequest)
				assert.True(t, response.IsSuccess(), "%s must be allowed: %s", caller, response.Body)
				continue
			}

			expectedTables := f.dumpDomainTables()
			response := operation.sendRequest(f.caller, validRequest)
			assert.Contains(t, operation.listRefusalStatuses(caller), response.Status, "%s must be refused: %s", caller, response.Body)
			assert.Equal(t, expectedTables, f.dumpDomainTables(), "the refused request of %s changed the database", caller)
		}
	})
}

func TestNoOperationActsForAnotherUsersProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stranger := f.createActor(visitor)
	callers := []*testserver.User{stranger.WithProfileID(f.Admin.ID), stranger.WithProfileID(buildChildRequest(f).id)}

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
