package contract_test

import (
	"matspot/server/api"
	"matspot/server/test/testserver"
)

var eventRows = rows{
	"listMyEvents":       {allowed: signedIn},
	"listOpenEvents":     {allowed: signedIn},
	"listGymEvents":      {allowed: signedIn, buildRequest: buildGymRequest},
	"getEvent":           {allowed: members, buildRequest: buildEventRequest},
	"signUpForEvent":     {allowed: members, buildRequest: buildEventRequest},
	"withdrawFromEvent":  {allowed: members, buildRequest: buildEventRequest},
	"listEventAttendees": {allowed: staff, buildRequest: buildEventRequest},
	"updateEvent":        {allowed: adminOnly, buildRequest: withBody(buildEventRequest, api.UpdateEventRequest{Title: new("Renamed")})},
	"cancelEvent":        {allowed: adminOnly, buildRequest: buildEventRequest},
	"createEvent": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		return request{id: f.ID, body: f.NewCreateEventRequest(testserver.EventOptions{})}
	}},
}
