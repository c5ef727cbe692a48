package testserver

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

// AddStudent creates a user who is a student of the gym.
func (g *Gym) AddStudent() *User {
	g.T.Helper()
	return g.AddMember(g.Server.CreateUser(), api.RoleStudent)
}

// AddStudents creates studentCount students.
func (g *Gym) AddStudents(studentCount int) []*User {
	g.T.Helper()
	students := make([]*User, studentCount)
	for index := range students {
		students[index] = g.AddStudent()
	}
	return students
}

// AddTrainer creates a user who is a trainer of the gym.
func (g *Gym) AddTrainer() *User {
	g.T.Helper()
	return g.AddMember(g.Server.CreateUser(), api.RoleTrainer)
}

// AddAdmin creates a user who is another admin of the gym.
func (g *Gym) AddAdmin() *User {
	g.T.Helper()
	return g.AddMember(g.Server.CreateUser(), api.RoleAdmin)
}

// AddNamedMember creates a user with displayName who has role at the gym.
func (g *Gym) AddNamedMember(displayName string, role api.Role) *User {
	g.T.Helper()
	return g.AddMember(g.Server.CreateUserWithOptions(UserOptions{DisplayName: displayName}), role)
}

// AddMember makes user an active member with role, through a new invite code, and returns user.
func (g *Gym) AddMember(user *User, role api.Role) *User {
	g.T.Helper()
	user.RedeemInviteCode(g.CreateInviteCode(api.CreateInviteCodeRequest{}).Code)
	if role != api.RoleStudent {
		g.SetRole(user, role)
	}
	return user
}

// SetRole changes the role of member as the gym's admin.
func (g *Gym) SetRole(member *User, role api.Role) {
	g.T.Helper()
	g.Admin.TryUpdateMembership(member.GetMembership(g.ID).ID, api.UpdateMembershipRequest{Role: &role}).RequireSuccess()
}

// AnswerJoinRequest sets the state of the request of applicant as the gym's admin.
func (g *Gym) AnswerJoinRequest(applicant *User, state api.MembershipState) {
	g.T.Helper()
	g.Admin.TryUpdateMembership(applicant.GetMembership(g.ID).ID, api.UpdateMembershipRequest{State: &state}).RequireSuccess()
}

// RemoveMember removes member as the gym's admin.
func (g *Gym) RemoveMember(member *User) {
	g.T.Helper()
	g.Admin.TryEndMembership(member.GetMembership(g.ID).ID).RequireSuccess()
}

// CreateInviteCode creates an invite code as the gym's admin.
func (g *Gym) CreateInviteCode(request api.CreateInviteCodeRequest) api.InviteCode {
	g.T.Helper()
	return Decode[api.InviteCode](g.Admin.TryCreateInviteCode(g.ID, request))
}

// RevokeInviteCode revokes inviteCodeID as the gym's admin.
func (g *Gym) RevokeInviteCode(inviteCodeID uuid.UUID) {
	g.T.Helper()
	g.Admin.ReadResponse(g.Admin.Client.RevokeInviteCode(g.T.Context(), inviteCodeID)).RequireSuccess()
}

// TryCreateInviteCode sends POST /gyms/{id}/invite-codes.
func (u *User) TryCreateInviteCode(gymID uuid.UUID, request api.CreateInviteCodeRequest) *Response {
	return u.ReadResponse(u.Client.CreateInviteCode(u.T.Context(), gymID, request))
}

// TryRedeemInviteCode sends POST /invite-codes/redeem.
func (u *User) TryRedeemInviteCode(code string) *Response {
	return u.ReadResponse(u.Client.RedeemInviteCode(u.T.Context(), api.RedeemInviteCodeRequest{Code: code}))
}

// RedeemInviteCode joins the gym of code.
func (u *User) RedeemInviteCode(code string) api.Membership {
	u.T.Helper()
	return Decode[api.Membership](u.TryRedeemInviteCode(code))
}

// TryCreateJoinRequest sends POST /gyms/{id}/join-requests.
func (u *User) TryCreateJoinRequest(gymID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.CreateJoinRequest(u.T.Context(), gymID))
}

// CreateJoinRequest asks to join gymID, which must be listed.
func (u *User) CreateJoinRequest(gymID uuid.UUID) api.Membership {
	u.T.Helper()
	return Decode[api.Membership](u.TryCreateJoinRequest(gymID))
}

// ListMemberships returns the user's active and pending memberships.
func (u *User) ListMemberships() []api.Membership {
	u.T.Helper()
	return Decode[api.MembershipList](u.ReadResponse(u.Client.ListMyMemberships(u.T.Context()))).Items
}

// GetMembership returns the user's active or pending membership at gymID.
func (u *User) GetMembership(gymID uuid.UUID) api.Membership {
	u.T.Helper()
	memberships := u.ListMemberships()
	index := slices.IndexFunc(memberships, func(membership api.Membership) bool { return membership.GymID == gymID })
	require.NotEqual(u.T, -1, index, "user %s has no membership at gym %s", u.ID, gymID)
	return memberships[index]
}

// TryUpdateMembership sends PATCH /memberships/{id}.
func (u *User) TryUpdateMembership(membershipID uuid.UUID, request api.UpdateMembershipRequest) *Response {
	return u.ReadResponse(u.Client.UpdateMembership(u.T.Context(), membershipID, request))
}

// TryEndMembership sends DELETE /memberships/{id}.
func (u *User) TryEndMembership(membershipID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.EndMembership(u.T.Context(), membershipID))
}

// LeaveGym ends the user's membership or join request at gymID.
func (u *User) LeaveGym(gymID uuid.UUID) {
	u.T.Helper()
	u.TryEndMembership(u.GetMembership(gymID).ID).RequireSuccess()
}
