package httpapi

import "context"

func (h *Handler) ListMyMemberships(ctx context.Context, _ ListMyMembershipsRequestObject) (ListMyMembershipsResponseObject, error) {
	memberships, err := h.Memberships.ListMemberships(ctx, getProfileID(ctx))
	return ListMyMemberships200JSONResponse(memberships), err
}

func (h *Handler) CreateJoinRequest(ctx context.Context, request CreateJoinRequestRequestObject) (CreateJoinRequestResponseObject, error) {
	membership, err := h.Memberships.CreateJoinRequest(ctx, getProfileID(ctx), request.ID)
	return CreateJoinRequest201JSONResponse(membership), err
}

func (h *Handler) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	page, err := h.Memberships.ListMembers(ctx, getProfileID(ctx), request.ID, request.Params)
	return ListMembers200JSONResponse(page), err
}

func (h *Handler) ListInstructors(ctx context.Context, request ListInstructorsRequestObject) (ListInstructorsResponseObject, error) {
	instructors, err := h.Memberships.ListInstructors(ctx, getProfileID(ctx), request.ID)
	return ListInstructors200JSONResponse(instructors), err
}

func (h *Handler) GetMember(ctx context.Context, request GetMemberRequestObject) (GetMemberResponseObject, error) {
	member, err := h.Memberships.GetMember(ctx, getProfileID(ctx), request.ID)
	return GetMember200JSONResponse(member), err
}

func (h *Handler) UpdateMembership(ctx context.Context, request UpdateMembershipRequestObject) (UpdateMembershipResponseObject, error) {
	member, err := h.Memberships.UpdateMembership(ctx, getProfileID(ctx), request.ID, *request.Body)
	return UpdateMembership200JSONResponse(member), err
}

func (h *Handler) EndMembership(ctx context.Context, request EndMembershipRequestObject) (EndMembershipResponseObject, error) {
	return EndMembership204Response{}, h.Memberships.EndMembership(ctx, getProfileID(ctx), request.ID)
}
