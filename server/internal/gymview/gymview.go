// Package gymview reads and locks gyms for the packages that cannot import package gym.
package gymview

import (
	"time"

	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

// Columns is the select list that ScanGym reads, for the gyms table aliased as g.
const Columns = `g.id, g.name, g.description, g.phone, g.website, g.address, g.city, g.country_code,
	g.lat, g.lng, g.timezone, g.disciplines, g.photo_url, g.is_listed, g.recurring_booking_share_percent`

// ScanGym scans a row that starts with Columns, and its remaining columns into
// otherTargets. The gym's UTC offset is the one at now.
func ScanGym(row pgx.Row, now time.Time, otherTargets ...any) (api.Gym, error) {
	var gym api.Gym
	targets := []any{
		&gym.ID, &gym.Name, &gym.Description, &gym.Phone, &gym.Website, &gym.Address, &gym.City, &gym.CountryCode,
		&gym.Lat, &gym.Lng, &gym.Timezone, &gym.Disciplines, &gym.PhotoURL, &gym.IsListed, &gym.RecurringBookingSharePercent,
	}
	if err := row.Scan(append(targets, otherTargets...)...); err != nil {
		return api.Gym{}, err
	}
	location, err := localtime.LoadLocation(gym.Timezone)
	if err != nil {
		return api.Gym{}, err
	}
	gym.UtcOffsetMin = int(localtime.GetUTCOffset(now, location).Minutes())
	return gym, nil
}
