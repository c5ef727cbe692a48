package contract_test

import (
	"matspot/server/api"
	"matspot/server/test/testserver"
)

var rankRows = rows{
	"listMyRanks":                {allowed: signedIn},
	"listMemberRanks":            {allowed: staff, buildRequest: buildMembershipRequest},
	"getMemberProgress":          {allowed: staff, buildRequest: buildMembershipRequest},
	"listMemberAttendedSessions": {allowed: staff, buildRequest: buildMembershipRequest},
	"listGradingCandidates":      {allowed: staff, buildRequest: buildGymRequest},
	"listRankSystems":            {allowed: staff, buildRequest: buildGymRequest},
	"updateRankSettings":         {allowed: adminOnly, buildRequest: withBody(buildGymRequest, api.RankSettings{})},
	"createRankSystem":           {allowed: adminOnly, buildRequest: withBody(buildGymRequest, testserver.NewRankSystemRequest())},
	"replaceRankSystem":          {allowed: adminOnly, buildRequest: withBody(buildRankSystemRequest, testserver.NewRankSystemRequest())},
	"deleteRankSystem":           {allowed: adminOnly, buildRequest: buildRankSystemRequest},
	"awardRanks": {allowed: staff, buildRequest: func(f *fixture) request {
		system := f.createOnlyRankSystem()
		return request{id: system.ID, body: f.NewAwardRanksRequest(testserver.NewMemberStep(f.AddStudent(), system.Ranks[0], 1))}
	}},
	"setExistingRank": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		system := f.createOnlyRankSystem()
		return request{id: system.ID, body: api.ExistingRankRequest{
			UserID: f.AddStudent().ID, RankID: system.Ranks[0].ID, AwardedOn: testserver.MustParseDate("2026-06-01"),
		}}
	}},
	"deleteRankAward": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		system, member := f.createOnlyRankSystem(), f.AddStudent()
		f.instructor.TryAwardRanks(system.ID, f.NewAwardRanksRequest(testserver.NewMemberStep(member, system.Ranks[0], 0))).RequireSuccess()
		return request{id: member.ListRanks()[0].Awards[0].ID}
	}},
}

func buildRankSystemRequest(f *fixture) request {
	return request{id: f.createOnlyRankSystem().ID}
}

// createOnlyRankSystem deletes the earlier systems, because a test builds more requests than a gym can have systems.
func (f *fixture) createOnlyRankSystem() api.RankSystem {
	f.Server.ExecSQL(`DELETE FROM rank_awards`)
	f.Server.ExecSQL(`DELETE FROM rank_systems`)
	return f.CreateRankSystem()
}
