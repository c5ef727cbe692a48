package notification

import (
	"matspot/server/api"
	"matspot/server/internal/translation"
)

// RankAwarded tells a member about a new rank or stripe.
type RankAwarded struct {
	GymName     string `json:"gym_name"`
	Discipline  string `json:"discipline"`
	RankName    string `json:"rank_name"`
	StripeCount int    `json:"stripe_count"`
}

func (RankAwarded) getHeader() header {
	return header{Type: api.NotificationTypeRankAwarded, Link: buildLink("progress")}
}

func (d RankAwarded) renderContent(localizer *translation.Localizer) content {
	params := translation.Params{"Discipline": localizer.TranslateDiscipline(d.Discipline), "Rank": d.RankName}
	if d.StripeCount == 0 {
		return content{Title: d.GymName, Body: localizer.Translate("rank.awarded", params)}
	}
	return content{Title: d.GymName, Body: localizer.TranslatePlural("rank.awarded_with_stripes", d.StripeCount, params)}
}
