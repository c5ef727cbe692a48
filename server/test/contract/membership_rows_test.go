package contract_test

import (
	"time"

	"matspot/server/api"
)

var membershipRows = rows{
	"listInviteCodes":  {allowed: adminOnly, buildRequest: buildGymRequest},
	"createInviteCode": {allowed: adminOnly, buildRequest: withBody(buildGymRequest, api.CreateInviteCodeRequest{})},
	"revokeInviteCode": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		return request{id: f.CreateInviteCode(api.CreateInviteCodeRequest{}).ID}
	}},
	"redeemInviteCode": {allowed: signedIn, buildRequest: func(f *fixture) request {
		// A removed member needs a code that is newer than the removal.
		f.Server.Clock.Advance(time.Second)
		return request{body: api.RedeemInviteCodeRequest{Code: f.CreateInviteCode(api.CreateInviteCodeRequest{}).Code}}
	}},
	"createJoinRequest": {
		allowed:     []actor{visitor, removedAdmin, otherGymAdmin},
		conflicting: append([]actor{pendingMember}, members...),
		buildRequest: func(f *fixture) request {
			f.Update(api.UpdateGymRequest{IsListed: new(true)})
			return request{id: f.ID}
		},
	},
	"listMyMemberships": {allowed: signedIn},
	"listMembers":       {allowed: staff, buildRequest: buildGymRequest},
	"listInstructors":   {allowed: staff, buildRequest: buildGymRequest},
	"getMember":         {allowed: staff, buildRequest: buildMembershipRequest},
	"updateMembership":  {allowed: adminOnly, buildRequest: withBody(buildMembershipRequest, api.UpdateMembershipRequest{Role: new(api.RoleTrainer)})},
	"endMembership":     {allowed: adminOnly, buildRequest: buildMembershipRequest},
}
