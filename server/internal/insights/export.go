package insights

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
)

// exportBatchDayCount is the number of days of attendance that an export holds in memory.
// No database connection is held while a batch is sent to a slow client.
const exportBatchDayCount = 28

// CSVFile is an authorized export whose rows are read while Stream writes them.
type CSVFile struct {
	Name   string
	Stream func(output io.Writer) error
}

// ExportMembers returns the active members of gymID by name.
func (s *Service) ExportMembers(ctx context.Context, userID, gymID uuid.UUID) (CSVFile, error) {
	scope, err := s.authorizeReport(ctx, userID, gymID)
	if err != nil {
		return CSVFile{}, err
	}
	stream := func(output io.Writer) error {
		return s.writeMembers(ctx, newSpreadsheetWriter(output, scope.Language), scope)
	}
	return CSVFile{Name: "members.csv", Stream: stream}, nil
}

// ExportAttendance returns the attendance marks of gymID by session start, limited to params.WeekCount if set.
func (s *Service) ExportAttendance(ctx context.Context, userID, gymID uuid.UUID, params api.ExportAttendanceParams) (CSVFile, error) {
	scope, err := s.authorizeReport(ctx, userID, gymID)
	if err != nil {
		return CSVFile{}, err
	}
	var firstDate time.Time
	if params.WeekCount != nil {
		firstDate = scope.getFirstDate(*params.WeekCount)
	}
	stream := func(output io.Writer) error {
		return s.writeAttendance(ctx, newSpreadsheetWriter(output, scope.Language), scope, firstDate)
	}
	return CSVFile{Name: "attendance.csv", Stream: stream}, nil
}

func (s *Service) writeMembers(ctx context.Context, writer spreadsheetWriter, scope reportScope) error {
	if err := writer.writeHeader("name", "email", "guardian", "role", "member_since", "visits", "last_visit"); err != nil {
		return err
	}
	members, err := listExportedMembers(ctx, s.pool, scope.GymID)
	if err != nil {
		return fmt.Errorf("export members of gym %s: %w", scope.GymID, err)
	}
	records := make([][]string, len(members))
	for index, member := range members {
		records[index] = []string{
			member.DisplayName,
			member.Email,
			member.GuardianName,
			writer.Translate("export.role."+member.Role, nil),
			member.JoinedAt.In(scope.Location).Format(time.DateOnly),
			strconv.Itoa(member.VisitCount),
			member.LastVisitDate,
		}
	}
	return writer.writeRecords(records)
}

func (s *Service) writeAttendance(ctx context.Context, writer spreadsheetWriter, scope reportScope, firstDate time.Time) error {
	if err := writer.writeHeader("date", "time", "discipline", "class", "name", "email", "status", "booking"); err != nil {
		return err
	}
	for {
		marks, err := listExportedMarks(ctx, s.pool, scope.GymID, firstDate, exportBatchDayCount)
		if err != nil {
			return fmt.Errorf("export attendance of gym %s from %s: %w", scope.GymID, firstDate.Format(time.DateOnly), err)
		}
		records := make([][]string, len(marks))
		for index, mark := range marks {
			records[index] = formatMark(writer, mark, scope.Location)
		}
		if err := writer.writeRecords(records); err != nil || len(marks) == 0 {
			return err
		}
		firstDate = marks[len(marks)-1].SessionDate.AddDate(0, 0, 1)
	}
}

func formatMark(writer spreadsheetWriter, mark exportedMark, location *time.Location) []string {
	booking := "booked"
	if mark.IsWalkIn {
		booking = "walk_in"
	}
	return []string{
		mark.SessionDate.Format(time.DateOnly),
		writer.FormatTime(mark.StartsAt.In(location)),
		writer.TranslateDiscipline(mark.Discipline),
		mark.Title,
		cmp.Or(mark.DisplayName, writer.Translate("export.deleted_user", nil)),
		mark.Email,
		writer.Translate("export.status."+mark.Status, nil),
		writer.Translate("export.booking."+booking, nil),
	}
}
