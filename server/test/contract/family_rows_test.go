package contract_test

import "matspot/server/api"

var familyRows = rows{
	"listChildProfiles":  {allowed: signedIn},
	"createChildProfile": {allowed: signedIn, buildRequest: withBody(nil, api.ChildProfileRequest{DisplayName: "Mia"})},
	"updateChildProfile": {allowed: guardianOnly, buildRequest: withBody(buildChildRequest, api.ChildProfileRequest{DisplayName: "Mia"})},
	"deleteChildProfile": {allowed: guardianOnly, buildRequest: buildChildRequest},
	"uploadChildPhoto":   {allowed: guardianOnly, buildRequest: buildChildRequest},
	"deleteChildPhoto":   {allowed: guardianOnly, buildRequest: buildChildRequest},
}

var guardianOnly = []actor{instructor}

// buildChildRequest addresses a child of the instructor who is a member of the gym.
func buildChildRequest(f *fixture) request {
	return request{id: f.AddMember(f.instructor.AddChild("Leo"), api.RoleStudent).ID}
}
