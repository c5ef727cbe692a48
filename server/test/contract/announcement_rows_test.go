package contract_test

import "matspot/server/api"

var announcementRows = rows{
	"listAnnouncements":       {allowed: adminOnly, buildRequest: buildGymRequest},
	"sendGymAnnouncement":     {allowed: adminOnly, buildRequest: withBody(buildGymRequest, announcement)},
	"sendEventAnnouncement":   {allowed: adminOnly, buildRequest: withBody(buildEventRequest, announcement)},
	"sendSessionAnnouncement": {allowed: instructorOrAdmin, buildRequest: withBody(buildSessionRequest, announcement)},
}

var announcement = api.AnnouncementRequest{Text: "Bring shin guards."}
