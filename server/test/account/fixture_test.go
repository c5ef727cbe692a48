package account_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

// activeUser is a user who, with their child, appears in every column that refers to a user.
type activeUser struct {
	*testserver.User
	child       *testserver.User
	gym         *testserver.Gym
	otherMember *testserver.User
}

// userReference is a column with a foreign key to users.
type userReference struct {
	Table  string
	Column string
}

func createActiveUser(t *testing.T) activeUser {
	t.Helper()
	server := testserver.New(t)
	user := activeUser{User: server.CreateUserWithOptions(testserver.UserOptions{Email: "zenobia@example.com", DisplayName: "Zenobia Quill"})}
	user.gym = server.CreateGymWithOptions(testserver.GymOptions{Admin: user.User, IsListed: true})
	user.otherMember = user.gym.AddAdmin()
	user.RegisterPushToken()
	user.UploadSamplePhoto("/me/photo")
	user.CreateJoinRequest(server.CreateGymWithOptions(testserver.GymOptions{IsListed: true}).ID)
	user.addChild()
	user.addTeachingData()
	user.addTrainingData()
	user.TryRequestEmailChange("new." + user.Email).RequireSuccess()
	user.RequestLoginCode(user.Email)
	return user
}

func (u *activeUser) addChild() {
	u.child = u.AddChild("Yannick Quill")
	u.UploadSamplePhoto("/children/" + u.child.ID.String() + "/photo")
	u.child.CreateJoinRequest(u.gym.ID)
	u.gym.AnswerJoinRequest(u.child, api.MembershipStateActive)
}

func (u *activeUser) addTeachingData() {
	u.gym.CreateClassTemplate(testserver.TemplateOptions{Instructor: u.User})
	session := u.gym.CreateSession(testserver.SessionOptions{})
	u.otherMember.BookSession(session.ID)
	var substitution api.UpdateSessionRequest
	substitution.InstructorID.Set(u.ID)
	u.gym.UpdateSession(session.ID, substitution)
	u.SendSessionAnnouncement(session.ID, "I am teaching tomorrow. "+u.DisplayName)
}

func (u *activeUser) addTrainingData() {
	u.CreateRecurringBooking(u.gym.CreateClassTemplate(testserver.TemplateOptions{}).ID)
	u.SignUpForEvent(u.gym.CreateEvent(testserver.EventOptions{}).ID)
	u.gym.CreateAttendedSession(testserver.SessionOptions{}, u.User, u.child, u.otherMember)
	system := u.gym.CreateRankSystem()
	for _, recipient := range []*testserver.User{u.User, u.child, u.otherMember} {
		u.TryAwardRanks(system.ID, u.gym.NewAwardRanksRequest(testserver.NewMemberStep(recipient, system.Ranks[0], 1))).RequireSuccess()
	}
}

func listUserReferences(server *testserver.Server) []userReference {
	server.T.Helper()
	references, err := postgres.QueryRows(server.T.Context(), server.Pool, pgx.RowToStructByPos[userReference], `
		SELECT conrelid::regclass::text, attname::text
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE confrelid = 'users'::regclass`)
	require.NoError(server.T, err)
	require.NotEmpty(server.T, references)
	return references
}

func runPurge(server *testserver.Server) {
	server.T.Helper()
	server.Clock.Advance(5 * time.Minute)
	server.RunJobs()
}
