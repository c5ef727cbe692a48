package insights

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
)

const (
	defaultWeekCount         = 12
	maxOversubscribedClasses = 5
)

// GetInsights returns the figures of gymID for the current week and the weeks before it.
func (s *Service) GetInsights(ctx context.Context, userID, gymID uuid.UUID, params api.GetGymInsightsParams) (api.GymInsights, error) {
	scope, err := s.authorizeReport(ctx, userID, gymID)
	if err != nil {
		return api.GymInsights{}, err
	}
	weekCount := defaultWeekCount
	if params.WeekCount != nil {
		weekCount = *params.WeekCount
	}
	firstDate := scope.getFirstDate(weekCount)
	counts, err := getPeriodCounts(ctx, s.pool, scope, firstDate)
	if err != nil {
		return api.GymInsights{}, fmt.Errorf("read %d weeks of insights of gym %s: %w", weekCount, gymID, err)
	}
	return summarizeCounts(counts, firstDate, weekCount), nil
}

func summarizeCounts(counts periodCounts, firstDate time.Time, weekCount int) api.GymInsights {
	insights := api.GymInsights{
		WeeklyVisits:          make([]api.WeeklyVisits, weekCount),
		FillRate:              calculateRate(counts.BookedCount, counts.Capacity),
		OversubscribedClasses: counts.OversubscribedClasses,
	}
	for index := range insights.WeeklyVisits {
		insights.WeeklyVisits[index].WeekStartDate.Time = firstDate.AddDate(0, 0, daysPerWeek*index)
	}

	var noShowCount, markedBookingCount int
	for _, day := range counts.Days {
		insights.WeeklyVisits[day.DayIndex/daysPerWeek].VisitCount += day.VisitCount
		insights.VisitCount += day.VisitCount
		noShowCount += day.NoShowCount
		markedBookingCount += day.MarkedBookingCount
	}
	insights.NoShowRate = calculateRate(noShowCount, markedBookingCount)
	return insights
}

// calculateRate returns nil when denominator is 0, because the rate is then unknown rather than 0.
func calculateRate(numerator, denominator int) *float64 {
	if denominator == 0 {
		return nil
	}
	return new(float64(numerator) / float64(denominator))
}
