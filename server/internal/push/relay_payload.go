package push

import (
	"regexp"

	"matspot/server/api"
)

const (
	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
)

// unregisteredTokenPattern matches the errors of APNs and FCM for an uninstalled app.
var unregisteredTokenPattern = regexp.MustCompile(`(?i)unregistered|not[- ]?registered|requested entity was not found`)

type relayRequest struct {
	Notifications []relayNotification `json:"notifications"`
}

type relayNotification struct {
	Tokens   []string  `json:"tokens"`
	Platform int       `json:"platform"`
	Title    string    `json:"title"`
	Message  string    `json:"message"`
	Topic    string    `json:"topic,omitempty"`
	Sound    string    `json:"sound,omitempty"`
	Data     relayData `json:"data"`
}

// relayData nests the custom data under "body", where expo-notifications reads it.
type relayData struct {
	Body struct {
		Link string `json:"link"`
	} `json:"body"`
}

type relayResponse struct {
	Logs []relayLogEntry `json:"logs"`
}

type relayLogEntry struct {
	Type  string `json:"type"`
	Error string `json:"error"`
}

func newRelayRequest(device Device, message Message, iosBundleID string) relayRequest {
	notification := relayNotification{
		Tokens:   []string{device.Token},
		Platform: relayPlatformAndroid,
		Title:    message.Title,
		Message:  message.Body,
	}
	notification.Data.Body.Link = message.Link
	if device.Platform == api.PushPlatformIos {
		notification.Platform = relayPlatformIOS
		notification.Topic = iosBundleID
		// Without a sound, iOS does not vibrate either. Android takes both from the channel.
		notification.Sound = "default"
	}
	return relayRequest{Notifications: []relayNotification{notification}}
}

func (r relayResponse) findFailure() (relayLogEntry, bool) {
	for _, entry := range r.Logs {
		if entry.Type == "failed-push" {
			return entry, true
		}
	}
	return relayLogEntry{}, false
}

func (e relayLogEntry) isTokenUnregistered() bool {
	return unregisteredTokenPattern.MatchString(e.Error)
}
