package membership_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func createListedGym(t *testing.T) *testserver.Gym {
	t.Helper()
	return testserver.New(t).CreateGymWithOptions(testserver.GymOptions{IsListed: true})
}

func addApplicant(gym *testserver.Gym) *testserver.User {
	gym.T.Helper()
	applicant := gym.Server.CreateUser()
	applicant.CreateJoinRequest(gym.ID)
	return applicant
}

func newRequestWithMaxUses(maxUses int) api.CreateInviteCodeRequest {
	return api.CreateInviteCodeRequest{MaxUses: nullable.NewNullableWithValue(maxUses)}
}

func newRequestWithLifetime(lifetime time.Duration) api.CreateInviteCodeRequest {
	return api.CreateInviteCodeRequest{ExpiresAt: nullable.NewNullableWithValue(testserver.DefaultStartTime.Add(lifetime))}
}

func listInviteCodes(gym *testserver.Gym, params api.ListInviteCodesParams) api.InviteCodePage {
	gym.T.Helper()
	response := gym.Admin.ReadResponse(gym.Admin.Client.ListInviteCodes(gym.T.Context(), gym.ID, &params))
	return testserver.Decode[api.InviteCodePage](response)
}

func assertCodeIsRefused(user *testserver.User, code string) {
	user.T.Helper()
	user.TryRedeemInviteCode(code).AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInviteCode)
}
