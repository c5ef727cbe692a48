package httpapi

import "context"

func (h *Handler) ListMyBookings(ctx context.Context, request ListMyBookingsRequestObject) (ListMyBookingsResponseObject, error) {
	page, err := h.Bookings.ListMyBookings(ctx, getProfileID(ctx), request.Params)
	return ListMyBookings200JSONResponse(page), err
}

func (h *Handler) ListSessionBookings(ctx context.Context, request ListSessionBookingsRequestObject) (ListSessionBookingsResponseObject, error) {
	bookings, err := h.Bookings.ListSessionBookings(ctx, getProfileID(ctx), request.ID)
	return ListSessionBookings200JSONResponse(bookings), err
}

func (h *Handler) BookSession(ctx context.Context, request BookSessionRequestObject) (BookSessionResponseObject, error) {
	session, err := h.Bookings.BookSession(ctx, getProfileID(ctx), request.ID)
	return BookSession200JSONResponse(session), err
}

func (h *Handler) BookSessionForMember(ctx context.Context, request BookSessionForMemberRequestObject) (BookSessionForMemberResponseObject, error) {
	session, err := h.Bookings.BookSessionForMember(ctx, getProfileID(ctx), request.ID, request.Body.UserID)
	return BookSessionForMember200JSONResponse(session), err
}

func (h *Handler) CancelBooking(ctx context.Context, request CancelBookingRequestObject) (CancelBookingResponseObject, error) {
	session, err := h.Bookings.CancelBooking(ctx, getProfileID(ctx), request.ID)
	return CancelBooking200JSONResponse(session), err
}

func (h *Handler) JoinWaitlist(ctx context.Context, request JoinWaitlistRequestObject) (JoinWaitlistResponseObject, error) {
	session, err := h.Bookings.JoinWaitlist(ctx, getProfileID(ctx), request.ID)
	return JoinWaitlist200JSONResponse(session), err
}

func (h *Handler) LeaveWaitlist(ctx context.Context, request LeaveWaitlistRequestObject) (LeaveWaitlistResponseObject, error) {
	session, err := h.Bookings.LeaveWaitlist(ctx, getProfileID(ctx), request.ID)
	return LeaveWaitlist200JSONResponse(session), err
}
