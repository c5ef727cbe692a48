package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) CreateInviteCode(ctx context.Context, request CreateInviteCodeRequestObject) (CreateInviteCodeResponseObject, error) {
	inviteCode, err := h.Memberships.CreateInviteCode(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateInviteCode201JSONResponse(inviteCode), err
}

func (h *Handler) ListInviteCodes(ctx context.Context, request ListInviteCodesRequestObject) (ListInviteCodesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Memberships.ListInviteCodes(ctx, getProfileID(ctx), request.ID, pageRequest)
	return ListInviteCodes200JSONResponse(page), err
}

func (h *Handler) RevokeInviteCode(ctx context.Context, request RevokeInviteCodeRequestObject) (RevokeInviteCodeResponseObject, error) {
	return RevokeInviteCode204Response{}, h.Memberships.RevokeInviteCode(ctx, getProfileID(ctx), request.ID)
}

func (h *Handler) RedeemInviteCode(ctx context.Context, request RedeemInviteCodeRequestObject) (RedeemInviteCodeResponseObject, error) {
	membership, err := h.Memberships.RedeemInviteCode(ctx, getProfileID(ctx), request.Body.Code, getClientIP(ctx))
	return RedeemInviteCode200JSONResponse(membership), err
}
