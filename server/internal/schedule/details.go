package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

// classDetails holds the values that a session copies from its template.
type classDetails struct {
	Discipline   string
	Title        string
	Room         string
	DurationMin  int
	Capacity     int
	InstructorID uuid.NullUUID
}

// detailsPatch holds the classDetails fields of a request. An absent field keeps its value.
type detailsPatch struct {
	Discipline   *string
	Title        *string
	Room         *string
	DurationMin  *int
	Capacity     *int
	InstructorID nullable.Nullable[uuid.UUID]
}

// applyDetailsPatch returns current with patch applied. It validates changed values
// only, so a class stays editable after the gym has removed its discipline.
func applyDetailsPatch(ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, current classDetails, patch detailsPatch) (classDetails, error) {
	details := current
	optional.AssignIfPresent(&details.Discipline, patch.Discipline)
	optional.AssignIfPresent(&details.Title, patch.Title)
	optional.AssignIfPresent(&details.Room, patch.Room)
	optional.AssignIfPresent(&details.DurationMin, patch.DurationMin)
	optional.AssignIfPresent(&details.Capacity, patch.Capacity)
	if patch.InstructorID.IsSpecified() {
		instructorID, err := patch.InstructorID.Get()
		details.InstructorID = uuid.NullUUID{UUID: instructorID, Valid: err == nil}
	}

	if details.Discipline != current.Discipline {
		discipline, isFound := gymview.FindDiscipline(gym.Disciplines, details.Discipline)
		if !isFound {
			return classDetails{}, ErrUnknownDiscipline
		}
		details.Discipline = discipline
	}
	if details.InstructorID.Valid && details.InstructorID != current.InstructorID {
		role, err := authz.GetRole(ctx, tx, details.InstructorID.UUID, gym.ID)
		if err != nil {
			return classDetails{}, err
		}
		if !authz.IsStaff(role) {
			return classDetails{}, ErrInstructorNotStaff
		}
	}
	return details, nil
}
