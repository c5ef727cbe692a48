package contract_test

import (
	"matspot/server/api"
	"matspot/server/test/testserver"
)

var gymRows = rows{
	"getGymDirectory": {allowed: signedIn},
	"createGym":       {allowed: signedIn, buildRequest: withBody(nil, testserver.NewCreateGymRequest())},
	"getGym":          {allowed: members, buildRequest: buildGymRequest},
	"updateGym":       {allowed: adminOnly, buildRequest: withBody(buildGymRequest, api.UpdateGymRequest{Name: new("Renamed")})},
	"closeGym":        {allowed: adminOnly, buildRequest: buildGymRequest},
	"uploadGymPhoto":  {allowed: adminOnly, buildRequest: buildGymRequest},
	"deleteGymPhoto":  {allowed: adminOnly, buildRequest: buildGymRequest},
	"getGymOverview":  {allowed: adminOnly, buildRequest: buildGymRequest},

	"getGymInsights":      {allowed: adminOnly, buildRequest: buildGymRequest},
	"listInactiveMembers": {allowed: adminOnly, buildRequest: buildGymRequest},
	"exportMembers":       {allowed: adminOnly, buildRequest: buildGymRequest},
	"exportAttendance":    {allowed: adminOnly, buildRequest: buildGymRequest},
}
