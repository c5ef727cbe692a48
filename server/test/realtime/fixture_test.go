package realtime_test

import (
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/realtime"
	"matspot/server/test/testserver"
)

// startPublisher runs a Publisher like that of another replica on the server's database.
func startPublisher(server *testserver.Server) *realtime.Publisher {
	publisher := realtime.NewPublisher(server.Pool, slog.New(slog.DiscardHandler))
	server.RunInBackground(publisher.Run)
	return publisher
}

// isSubscribed publishes a message on topic and then a marker on the user's own topic, and reports
// whether socket receives the message before the marker.
func isSubscribed(user *testserver.User, socket *testserver.Socket, topic realtime.Topic) bool {
	user.T.Helper()
	publisher, probeID := startPublisher(user.Server), uuid.New()
	publisher.Publish(topic, realtime.NewGymChangedMessage(probeID))
	publisher.Publish(realtime.UserTopic(user.ID), realtime.NewProgressChangedMessage())
	return slices.ContainsFunc(socket.ReadMessagesUntil(api.RealtimeMessageTypeProgressChanged), func(message realtime.Message) bool {
		return message.GymID != nil && *message.GymID == probeID
	})
}
