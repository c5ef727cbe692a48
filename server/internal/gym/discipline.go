package gym

import (
	"context"
	"slices"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

// respellDisciplines gives the templates, sessions and rank systems of gym, which tx has locked, the
// spelling in gym.Disciplines. Filters, progress and ranks all compare disciplines by their exact name.
func (s *Service) respellDisciplines(ctx context.Context, tx *postgres.Tx, gym api.Gym) error {
	usedNames, err := listUsedDisciplines(ctx, tx, gym.ID)
	if err != nil {
		return err
	}
	for _, usedName := range usedNames {
		index := slices.IndexFunc(gym.Disciplines, func(name string) bool { return getDisciplineKey(name) == getDisciplineKey(usedName) })
		if index < 0 || gym.Disciplines[index] == usedName {
			continue
		}
		if err := renameDiscipline(ctx, tx, gym.ID, usedName, gym.Disciplines[index]); err != nil {
			return err
		}
		s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gym.ID), realtime.NewScheduleChangedMessage(gym.ID))
	}
	return nil
}
