package contract_test

import "matspot/server/api"

var notificationRows = rows{
	"registerPushToken":     {allowed: signedIn, buildRequest: withBody(nil, api.PushTokenRequest{Token: "token", Platform: api.PushPlatformIos})},
	"deletePushToken":       {allowed: signedIn},
	"listNotifications":     {allowed: signedIn},
	"markNotificationsRead": {allowed: signedIn, buildRequest: withBody(nil, api.MarkNotificationsReadRequest{})},
}
