package app

import (
	"runtime"

	"matspot/server/internal/account"
	"matspot/server/internal/announcement"
	"matspot/server/internal/attendance"
	"matspot/server/internal/auth"
	"matspot/server/internal/booking"
	"matspot/server/internal/config"
	"matspot/server/internal/event"
	"matspot/server/internal/family"
	"matspot/server/internal/gym"
	"matspot/server/internal/httpapi"
	"matspot/server/internal/insights"
	"matspot/server/internal/membership"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/progress"
	"matspot/server/internal/rank"
	"matspot/server/internal/ratelimit"
	"matspot/server/internal/realtime"
	"matspot/server/internal/recurring"
	"matspot/server/internal/schedule"
	"matspot/server/internal/upload"
)

// newServices constructs each feature service after the services that it calls.
func newServices(
	settings config.Config, dependencies Dependencies, photos *upload.Store, publisher *realtime.Publisher, limiter *ratelimit.Limiter,
) httpapi.Services {
	pool, clock, logger := dependencies.Pool, dependencies.Clock, dependencies.Logger
	reads := postgres.NewReadPipeline(pool, runtime.GOMAXPROCS(0))

	var services httpapi.Services
	services.Auth = auth.NewService(pool, reads, clock, limiter, dependencies.Mailer, publisher, auth.Config{
		TokenKey:    settings.DeriveKey(config.KeyPurposeAuthTokens),
		CodeHashKey: settings.DeriveKey(config.KeyPurposeLoginCodes),
		BcryptCost:  settings.BcryptCost,
	})
	services.Notifications = notification.NewService(pool, clock, logger, publisher, dependencies.PushGateway, dependencies.Mailer)
	services.Bookings = booking.NewService(pool, clock, publisher, services.Notifications)
	services.RecurringBookings = recurring.NewService(pool, clock, services.Notifications, services.Bookings)
	services.Schedule = schedule.NewService(pool, reads, clock, publisher, services.Notifications, services.Bookings, services.RecurringBookings)
	services.Events = event.NewService(pool, clock, publisher, services.Notifications)
	services.Announcements = announcement.NewService(pool, clock, limiter, services.Notifications, services.Events)
	services.Memberships = membership.NewService(pool, clock, membership.Dependencies{
		Limiter: limiter, Publisher: publisher, Notifications: services.Notifications,
		Schedule: services.Schedule, Events: services.Events,
	})
	services.Gyms = gym.NewService(pool, clock, gym.Dependencies{
		Photos: photos, Publisher: publisher, Notifications: services.Notifications,
		Memberships: services.Memberships, Schedule: services.Schedule, Events: services.Events,
	})
	services.Attendance = attendance.NewService(pool, clock, publisher)
	services.Insights = insights.NewService(pool, clock)
	services.Progress = progress.NewService(pool, reads, clock, services.Memberships)
	services.Ranks = rank.NewService(pool, clock, publisher, services.Notifications, services.Memberships)
	services.Accounts = account.NewService(pool, clock, account.Dependencies{
		Auth: services.Auth, Photos: photos, Notifications: services.Notifications,
		Memberships: services.Memberships, Events: services.Events,
	})
	services.Families = family.NewService(pool, clock, publisher, services.Accounts)
	return services
}
