package httpapi

import "context"

func (h *Handler) ListClassTemplates(ctx context.Context, request ListClassTemplatesRequestObject) (ListClassTemplatesResponseObject, error) {
	templates, err := h.Schedule.ListClassTemplates(ctx, getProfileID(ctx), request.ID)
	return ListClassTemplates200JSONResponse(templates), err
}

func (h *Handler) CreateClassTemplate(ctx context.Context, request CreateClassTemplateRequestObject) (CreateClassTemplateResponseObject, error) {
	template, err := h.Schedule.CreateClassTemplate(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateClassTemplate201JSONResponse(template), err
}

func (h *Handler) PreviewClassTemplateUpdate(
	ctx context.Context, request PreviewClassTemplateUpdateRequestObject,
) (PreviewClassTemplateUpdateResponseObject, error) {
	effect, err := h.Schedule.PreviewClassTemplateUpdate(ctx, getProfileID(ctx), request.ID, *request.Body)
	return PreviewClassTemplateUpdate200JSONResponse(effect), err
}

func (h *Handler) UpdateClassTemplate(ctx context.Context, request UpdateClassTemplateRequestObject) (UpdateClassTemplateResponseObject, error) {
	template, err := h.Schedule.UpdateClassTemplate(ctx, getProfileID(ctx), request.ID, *request.Body)
	return UpdateClassTemplate200JSONResponse(template), err
}

func (h *Handler) DeleteClassTemplate(ctx context.Context, request DeleteClassTemplateRequestObject) (DeleteClassTemplateResponseObject, error) {
	return DeleteClassTemplate204Response{}, h.Schedule.DeleteClassTemplate(ctx, getProfileID(ctx), request.ID)
}
