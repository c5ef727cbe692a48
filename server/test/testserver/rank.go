package testserver

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

// NewRankSystemRequest returns a BJJ system that also counts Grappling. White has 4 stripes, blue has
// none, and each step requires 2 classes and 7 days.
func NewRankSystemRequest() api.RankSystemRequest {
	return api.RankSystemRequest{
		Discipline:         "Brazilian Jiu-Jitsu",
		Name:               "Adults",
		CountedDisciplines: []string{"Grappling"},
		Ranks: []api.RankDefinition{
			{Name: "White belt", Color: api.RankColorWhite, MaxStripeCount: 4, RequiredClassCount: 2, RequiredDayCount: 7},
			{Name: "Blue belt", Color: api.RankColorBlue, RequiredClassCount: 2, RequiredDayCount: 7},
		},
	}
}

// TryCreateRankSystem sends POST /gyms/{id}/rank-systems.
func (u *User) TryCreateRankSystem(gymID uuid.UUID, request api.RankSystemRequest) *Response {
	return u.ReadResponse(u.Client.CreateRankSystem(u.T.Context(), gymID, request))
}

// CreateRankSystem creates the system of NewRankSystemRequest as the gym's admin.
func (g *Gym) CreateRankSystem() api.RankSystem {
	g.T.Helper()
	return Decode[api.RankSystem](g.Admin.TryCreateRankSystem(g.ID, NewRankSystemRequest()))
}

// NewMemberStep returns the step of member at rank with stripeCount stripes.
func NewMemberStep(member *User, rank api.Rank, stripeCount int) api.MemberStep {
	return api.MemberStep{UserID: member.ID, RankID: rank.ID, StripeCount: stripeCount}
}

// NewAwardRanksRequest returns a request that awards steps on the gym's current date.
func (g *Gym) NewAwardRanksRequest(steps ...api.MemberStep) api.AwardRanksRequest {
	return api.AwardRanksRequest{Awards: steps, AwardedOn: types.Date{Time: localtime.GetDate(g.Server.Clock.Now(), g.Location)}}
}

// TryAwardRanks sends POST /rank-systems/{id}/awards.
func (u *User) TryAwardRanks(systemID uuid.UUID, request api.AwardRanksRequest) *Response {
	return u.ReadResponse(u.Client.AwardRanks(u.T.Context(), systemID, request))
}

// ListRanks returns the user's own ranks.
func (u *User) ListRanks() []api.MemberRank {
	u.T.Helper()
	return Decode[api.MemberRankList](u.ReadResponse(u.Client.ListMyRanks(u.T.Context()))).Items
}
