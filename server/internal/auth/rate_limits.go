package auth

import (
	"time"

	"matspot/server/internal/ratelimit"
)

// emailRateLimit is strict per email and IP address together, and has a higher
// ceiling per email, so that one address cannot lock the email's owner out.
type emailRateLimit struct {
	name             string
	maxPerEmailAndIP int
	maxPerEmail      int
	window           time.Duration
}

var (
	failedLoginLimit = emailRateLimit{name: "failed logins", maxPerEmailAndIP: 10, maxPerEmail: 50, window: 15 * time.Minute}
	codeRequestLimit = emailRateLimit{name: "code requests", maxPerEmailAndIP: 5, maxPerEmail: 20, window: time.Hour}
	failedCodeLimit  = emailRateLimit{name: "failed codes", maxPerEmailAndIP: 10, maxPerEmail: 40, window: time.Hour}

	failedPasswordChangeRule = ratelimit.Rule{Name: "failed password changes per user", MaxAttempts: 10, Window: 15 * time.Minute}
	emailChangeRule          = ratelimit.Rule{Name: "email change requests per user", MaxAttempts: 10, Window: time.Hour}
)

func (s *Service) buildCounters(limit emailRateLimit, email, clientIP string) []ratelimit.Counter {
	strictRule := ratelimit.Rule{Name: limit.name + " per email and IP address", MaxAttempts: limit.maxPerEmailAndIP, Window: limit.window}
	ceilingRule := ratelimit.Rule{Name: limit.name + " per email", MaxAttempts: limit.maxPerEmail, Window: limit.window}
	return []ratelimit.Counter{
		strictRule.NewCounter(email, clientIP),
		s.limiter.NewIPCounter(limit.name, clientIP),
		ceilingRule.NewCounter(email),
	}
}
