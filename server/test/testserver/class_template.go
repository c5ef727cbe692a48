package testserver

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
)

// TemplateOptions overrides the defaults of CreateClassTemplate.
type TemplateOptions struct {
	Weekday    int
	StartTime  string
	Capacity   int
	Discipline string
	Instructor *User
	FirstDate  string
	LastDate   string
}

// NewNullableDate returns null for an empty text, and otherwise the result of MustParseDate.
func NewNullableDate(text string) nullable.Nullable[types.Date] {
	if text == "" {
		return nullable.NewNullNullable[types.Date]()
	}
	return nullable.NewNullableWithValue(MustParseDate(text))
}

// NewCreateClassTemplateRequest returns the request that CreateClassTemplate sends.
func NewCreateClassTemplateRequest(options TemplateOptions) api.CreateClassTemplateRequest {
	return api.CreateClassTemplateRequest{
		Weekday:      cmp.Or(options.Weekday, 2),
		StartTime:    cmp.Or(options.StartTime, "18:00"),
		DurationMin:  60,
		Capacity:     cmp.Or(options.Capacity, 20),
		Discipline:   cmp.Or(options.Discipline, "Muay Thai"),
		InstructorID: getNullableUserID(options.Instructor),
		FirstDate:    NewNullableDate(options.FirstDate),
		LastDate:     NewNullableDate(options.LastDate),
	}
}

// CreateClassTemplate creates a template as the gym's admin. The default is 60
// minutes of Muay Thai on Tuesdays at 18:00, with a capacity of 20 and no instructor.
func (g *Gym) CreateClassTemplate(options TemplateOptions) api.ClassTemplate {
	g.T.Helper()
	return Decode[api.ClassTemplate](g.Admin.TryCreateClassTemplate(g.ID, NewCreateClassTemplateRequest(options)))
}

// ListClassTemplates returns the gym's templates.
func (g *Gym) ListClassTemplates() []api.ClassTemplate {
	g.T.Helper()
	return Decode[api.ClassTemplateList](g.Admin.ReadResponse(g.Admin.Client.ListClassTemplates(g.T.Context(), g.ID))).Items
}

// UpdateClassTemplate changes the given fields as the gym's admin.
func (g *Gym) UpdateClassTemplate(templateID uuid.UUID, request api.UpdateClassTemplateRequest) api.UpdatedClassTemplate {
	g.T.Helper()
	return Decode[api.UpdatedClassTemplate](g.Admin.TryUpdateClassTemplate(templateID, request))
}

// PreviewClassTemplateUpdate returns the effect that UpdateClassTemplate would have.
func (g *Gym) PreviewClassTemplateUpdate(templateID uuid.UUID, request api.UpdateClassTemplateRequest) api.ClassTemplateUpdateEffect {
	g.T.Helper()
	return Decode[api.ClassTemplateUpdateEffect](g.Admin.ReadResponse(g.Admin.Client.PreviewClassTemplateUpdate(g.T.Context(), templateID, request)))
}

// DeleteClassTemplate deletes templateID as the gym's admin.
func (g *Gym) DeleteClassTemplate(templateID uuid.UUID) {
	g.T.Helper()
	g.Admin.ReadResponse(g.Admin.Client.DeleteClassTemplate(g.T.Context(), templateID)).RequireSuccess()
}

// ListTemplateSessions returns the sessions of templateID from today on, cancelled ones included.
func (g *Gym) ListTemplateSessions(templateID uuid.UUID) []api.Session {
	g.T.Helper()
	today := g.Server.Clock.Now().In(g.Location)
	schedule := g.Admin.GetSchedule(g.ID, today.Format(time.DateOnly), today.AddDate(0, 0, 61).Format(time.DateOnly))
	return slices.DeleteFunc(schedule.Items, func(session api.Session) bool {
		return session.TemplateID == nil || *session.TemplateID != templateID
	})
}

// TryCreateClassTemplate sends POST /gyms/{id}/class-templates.
func (u *User) TryCreateClassTemplate(gymID uuid.UUID, request api.CreateClassTemplateRequest) *Response {
	return u.ReadResponse(u.Client.CreateClassTemplate(u.T.Context(), gymID, request))
}

// TryUpdateClassTemplate sends PATCH /class-templates/{id}.
func (u *User) TryUpdateClassTemplate(templateID uuid.UUID, request api.UpdateClassTemplateRequest) *Response {
	return u.ReadResponse(u.Client.UpdateClassTemplate(u.T.Context(), templateID, request))
}

// DescribeTemplateSessions formats ListTemplateSessions as "01-05 18:00" or "01-12 18:00 cancelled".
func (g *Gym) DescribeTemplateSessions(templateID uuid.UUID) []string {
	g.T.Helper()
	return MapSessions(g.ListTemplateSessions(templateID), func(session api.Session) string {
		description := session.StartsAt.Format("01-02 15:04")
		if session.State == api.SessionStateCancelled {
			return description + " cancelled"
		}
		return description
	})
}
