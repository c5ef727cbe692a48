package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

var exportSectionByReference = map[userReference]string{
	{"announcements", "author_id"}:        "sent_announcements",
	{"attendance", "marked_by"}:           "marked_sessions",
	{"attendance", "user_id"}:             "attendance",
	{"auth_tokens", "user_id"}:            "devices",
	{"bookings", "user_id"}:               "bookings",
	{"class_templates", "instructor_id"}:  "taught_class_templates",
	{"event_signups", "user_id"}:          "event_signups",
	{"gyms", "created_by"}:                "created_gyms",
	{"login_codes", "user_id"}:            "pending_email_changes",
	{"memberships", "user_id"}:            "memberships",
	{"notifications", "child_profile_id"}: "notifications",
	{"notifications", "subject_user_id"}:  "mentions_in_notifications",
	{"notifications", "user_id"}:          "notifications",
	{"push_tokens", "user_id"}:            "devices",
	{"rank_awards", "awarded_by"}:         "granted_rank_awards",
	{"rank_awards", "user_id"}:            "rank_awards",
	{"recurring_bookings", "user_id"}:     "recurring_bookings",
	{"sessions", "instructor_id"}:         "taught_sessions",
	{"users", "guardian_id"}:              "child_profiles",
}

type profileExport struct {
	Profile       api.User          `json:"profile"`
	Attendance    []api.RosterEntry `json:"attendance"`
	ChildProfiles []profileExport   `json:"child_profiles"`
}

func TestExportHasSectionForEveryUserReference(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)

	export := testserver.Decode[api.AccountExport](user.TryExportAccountData())

	for _, reference := range listUserReferences(user.Server) {
		assert.NotEmpty(t, export[exportSectionByReference[reference]], "no export section covers %v", reference)
	}
}

func TestExportListsEachProfileWithItsOwnAttendance(t *testing.T) {
	t.Parallel()
	user := createActiveUser(t)

	export := testserver.Decode[profileExport](user.TryExportAccountData())

	assert.Equal(t, user.Email, export.Profile.Email)
	assert.Len(t, export.Attendance, 1)
	require.Len(t, export.ChildProfiles, 1)
	assert.Equal(t, user.child.DisplayName, export.ChildProfiles[0].Profile.DisplayName)
	assert.Len(t, export.ChildProfiles[0].Attendance, 1)
}

func TestExportHoldsNoPasswordHashOrOtherUsersEmail(t *testing.T) {
	t.Parallel()
	const bcryptPrefix = "$2a$"
	user := createActiveUser(t)

	response := user.TryExportAccountData()

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), bcryptPrefix)
	assert.NotContains(t, string(response.Body), user.otherMember.Email)
}
