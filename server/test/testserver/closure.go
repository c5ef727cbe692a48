package testserver

import (
	"github.com/google/uuid"

	"matspot/server/api"
)

// ClosureReason is the reason of every closure that CreateClosure returns.
const ClosureReason = "New mats"

// TryCreateClosure sends POST /gyms/{id}/closures as the gym's admin.
func (g *Gym) TryCreateClosure(firstDate, lastDate string) *Response {
	request := api.CreateGymClosureRequest{FirstDate: MustParseDate(firstDate), LastDate: MustParseDate(lastDate), Reason: ClosureReason}
	return g.Admin.ReadResponse(g.Admin.Client.CreateGymClosure(g.T.Context(), g.ID, request))
}

// CreateClosure closes the gym between two inclusive dates such as "2027-01-05".
func (g *Gym) CreateClosure(firstDate, lastDate string) api.GymClosure {
	g.T.Helper()
	return Decode[api.GymClosure](g.TryCreateClosure(firstDate, lastDate))
}

// ListClosures returns the gym's current and future closures.
func (g *Gym) ListClosures() []api.GymClosure {
	g.T.Helper()
	return Decode[api.GymClosureList](g.Admin.ReadResponse(g.Admin.Client.ListGymClosures(g.T.Context(), g.ID))).Items
}

// DeleteClosure deletes closureID as the gym's admin.
func (g *Gym) DeleteClosure(closureID uuid.UUID) {
	g.T.Helper()
	g.Admin.ReadResponse(g.Admin.Client.DeleteGymClosure(g.T.Context(), closureID)).RequireSuccess()
}
