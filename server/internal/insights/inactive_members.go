package insights

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/pagination"
)

// A regular has minRegularVisitCount visits in the baselineWeekCount weeks that end with their
// last visit. They are inactive from minInactiveDayCount to maxInactiveDayCount days after it.
const (
	baselineWeekCount    = 4
	minRegularVisitCount = 4
	minInactiveDayCount  = 14
	maxInactiveDayCount  = 90
)

// ListInactiveMembers returns a page of the inactive regulars of gymID, most recently seen first.
func (s *Service) ListInactiveMembers(ctx context.Context, userID, gymID uuid.UUID, page pagination.Request) (api.InactiveMemberPage, error) {
	scope, err := s.authorizeReport(ctx, userID, gymID)
	if err != nil {
		return api.InactiveMemberPage{}, err
	}
	before, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return api.InactiveMemberPage{}, err
	}
	rows, err := listInactiveMembers(ctx, s.pool, scope, before, page.QueryLimit())
	if err != nil {
		return api.InactiveMemberPage{}, fmt.Errorf("list inactive members of gym %s: %w", gymID, err)
	}

	rows, nextCursor, err := pagination.BuildPage(page, rows, func(row inactiveMemberRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.LastVisitDate, ID: row.MembershipID}
	})
	result := api.InactiveMemberPage{Items: make([]api.InactiveMember, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index], result.TotalCount = row.InactiveMember, row.TotalCount
	}
	return result, err
}
