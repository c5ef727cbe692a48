package httpapi

import "context"

func (h *Handler) ListRecurringBookings(ctx context.Context, _ ListRecurringBookingsRequestObject) (ListRecurringBookingsResponseObject, error) {
	recurringBookings, err := h.RecurringBookings.ListRecurringBookings(ctx, getProfileID(ctx))
	return ListRecurringBookings200JSONResponse(recurringBookings), err
}

func (h *Handler) CreateRecurringBooking(ctx context.Context, request CreateRecurringBookingRequestObject) (CreateRecurringBookingResponseObject, error) {
	sessions, err := h.RecurringBookings.CreateRecurringBooking(ctx, getProfileID(ctx), request.ID)
	return CreateRecurringBooking200JSONResponse(sessions), err
}

func (h *Handler) DeleteRecurringBooking(ctx context.Context, request DeleteRecurringBookingRequestObject) (DeleteRecurringBookingResponseObject, error) {
	shouldCancelBookings := request.Params.CancelBookings != nil && *request.Params.CancelBookings
	return DeleteRecurringBooking204Response{}, h.RecurringBookings.DeleteRecurringBooking(ctx, getProfileID(ctx), request.ID, shouldCancelBookings)
}
