package contract_test

import "matspot/server/api"

var announcementRows = rows{
	"listAnnouncements":       {allowed: adminOnly, buildRequest: buildGymRequest},
	"sendGymAnnouncement":     {allowed: adminOnly, buildRequest: withBody(buildGymRequest, announcementRequest)},
	"sendEventAnnouncement":   {allowed: adminOnly, buildRequest: withBody(buildEventRequest, announcementRequest)},
	"sendSessionAnnouncement": {allowed: instructorOrAdmin, buildRequest: withBody(buildSessionRequest, announcementRequest)},
}

var announcementRequest = api.AnnouncementRequest{Text: "Bring shin guards."}
