package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) ListRankSystems(ctx context.Context, request ListRankSystemsRequestObject) (ListRankSystemsResponseObject, error) {
	systems, err := h.Ranks.ListSystems(ctx, getProfileID(ctx), request.ID)
	return ListRankSystems200JSONResponse(systems), err
}

func (h *Handler) CreateRankSystem(ctx context.Context, request CreateRankSystemRequestObject) (CreateRankSystemResponseObject, error) {
	system, err := h.Ranks.CreateSystem(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateRankSystem201JSONResponse(system), err
}

func (h *Handler) ReplaceRankSystem(ctx context.Context, request ReplaceRankSystemRequestObject) (ReplaceRankSystemResponseObject, error) {
	system, err := h.Ranks.ReplaceSystem(ctx, getProfileID(ctx), request.ID, *request.Body)
	return ReplaceRankSystem200JSONResponse(system), err
}

func (h *Handler) DeleteRankSystem(ctx context.Context, request DeleteRankSystemRequestObject) (DeleteRankSystemResponseObject, error) {
	return DeleteRankSystem204Response{}, h.Ranks.DeleteSystem(ctx, getProfileID(ctx), request.ID)
}

func (h *Handler) UpdateRankSettings(ctx context.Context, request UpdateRankSettingsRequestObject) (UpdateRankSettingsResponseObject, error) {
	return UpdateRankSettings204Response{}, h.Ranks.UpdateSettings(ctx, getProfileID(ctx), request.ID, *request.Body)
}

func (h *Handler) AwardRanks(ctx context.Context, request AwardRanksRequestObject) (AwardRanksResponseObject, error) {
	return AwardRanks204Response{}, h.Ranks.AwardRanks(ctx, getProfileID(ctx), request.ID, *request.Body)
}

func (h *Handler) SetExistingRank(ctx context.Context, request SetExistingRankRequestObject) (SetExistingRankResponseObject, error) {
	return SetExistingRank204Response{}, h.Ranks.SetExistingRank(ctx, getProfileID(ctx), request.ID, *request.Body)
}

func (h *Handler) DeleteRankAward(ctx context.Context, request DeleteRankAwardRequestObject) (DeleteRankAwardResponseObject, error) {
	return DeleteRankAward204Response{}, h.Ranks.DeleteAward(ctx, getProfileID(ctx), request.ID)
}

func (h *Handler) ListMyRanks(ctx context.Context, _ ListMyRanksRequestObject) (ListMyRanksResponseObject, error) {
	ranks, err := h.Ranks.ListMyRanks(ctx, getProfileID(ctx))
	return ListMyRanks200JSONResponse{Items: ranks}, err
}

func (h *Handler) ListMemberRanks(ctx context.Context, request ListMemberRanksRequestObject) (ListMemberRanksResponseObject, error) {
	ranks, err := h.Ranks.ListMemberRanks(ctx, getProfileID(ctx), request.ID)
	return ListMemberRanks200JSONResponse{Items: ranks}, err
}

func (h *Handler) ListGradingCandidates(ctx context.Context, request ListGradingCandidatesRequestObject) (ListGradingCandidatesResponseObject, error) {
	page, err := h.Ranks.ListGradingCandidates(ctx, getProfileID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return ListGradingCandidates200JSONResponse(page), err
}
