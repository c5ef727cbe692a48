package contract_test

import (
	"net/url"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

var scheduleRows = rows{
	"listClassTemplates":         {allowed: adminOnly, buildRequest: buildGymRequest},
	"createClassTemplate":        {allowed: adminOnly, buildRequest: withBody(buildGymRequest, createTemplateRequest)},
	"updateClassTemplate":        {allowed: adminOnly, buildRequest: withBody(buildTemplateRequest, updateTemplateRequest)},
	"previewClassTemplateUpdate": {allowed: adminOnly, buildRequest: withBody(buildTemplateRequest, updateTemplateRequest)},
	"deleteClassTemplate":        {allowed: adminOnly, buildRequest: buildTemplateRequest},

	"getSchedule": {allowed: members, buildRequest: func(f *fixture) request {
		return request{id: f.ID, query: url.Values{"from_date": {"2027-01-04"}, "to_date": {"2027-01-10"}}}
	}},
	"createSession": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		return request{id: f.ID, body: f.NewCreateSessionRequest(testserver.SessionOptions{})}
	}},
	"updateSession": {allowed: instructorOrAdmin, buildRequest: func(f *fixture) request {
		var body api.UpdateSessionRequest
		body.InstructorID.Set(f.Admin.ID)
		return request{id: f.createInstructedSession().ID, body: body}
	}},
	"getSession":             {allowed: members, buildRequest: buildSessionRequest},
	"cancelSession":          {allowed: adminOnly, buildRequest: withBody(buildSessionRequest, api.CancelSessionRequest{})},
	"listUnassignedSessions": {allowed: adminOnly, buildRequest: buildGymRequest},
	"getSuggestedSession":    {allowed: signedIn},

	"listGymClosures": {allowed: adminOnly, buildRequest: buildGymRequest},
	"createGymClosure": {allowed: adminOnly, buildRequest: withBody(buildGymRequest, api.CreateGymClosureRequest{
		FirstDate: closureDate, LastDate: closureDate, Reason: "Holiday",
	})},
	"previewGymClosure": {allowed: adminOnly, buildRequest: withBody(buildGymRequest, api.PreviewGymClosureRequest{
		FirstDate: closureDate, LastDate: closureDate,
	})},
	"deleteGymClosure": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		if closures := f.ListClosures(); len(closures) > 0 {
			return request{id: closures[0].ID}
		}
		return request{id: f.CreateClosure(closureDate.String(), closureDate.String()).ID}
	}},
}

var (
	createTemplateRequest = testserver.NewCreateClassTemplateRequest(testserver.TemplateOptions{})
	updateTemplateRequest = api.UpdateClassTemplateRequest{Room: new("Mat 2")}
	closureDate           = testserver.MustParseDate("2027-01-25")
)
