package rank

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

func getSettings(ctx context.Context, db postgres.Querier, gymID uuid.UUID) (api.RankSettings, error) {
	var settings api.RankSettings
	err := db.QueryRow(ctx, `SELECT is_rank_progress_visible FROM gyms WHERE id = $1`, gymID).Scan(&settings.IsProgressVisible)
	if err != nil {
		return settings, fmt.Errorf("read rank settings of gym %s: %w", gymID, err)
	}
	return settings, nil
}

func updateSettings(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, settings api.RankSettings) error {
	if _, err := tx.Exec(ctx, `UPDATE gyms SET is_rank_progress_visible = $2 WHERE id = $1`, gymID, settings.IsProgressVisible); err != nil {
		return fmt.Errorf("update rank settings of gym %s: %w", gymID, err)
	}
	return nil
}

const selectSystemsSQL = `
	SELECT s.id, s.gym_id, s.discipline, s.name, s.counted_disciplines,
	       (SELECT json_agg(r ORDER BY r.position)
	        FROM (SELECT *, (SELECT max(stripe_count) FROM rank_awards WHERE rank_id = ranks.id) AS max_awarded_stripe_count
	              FROM ranks WHERE system_id = s.id) r) AS ranks
	FROM rank_systems s`

func listSystems(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]api.RankSystem, error) {
	systems, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.RankSystem],
		selectSystemsSQL+` WHERE s.gym_id = $1 ORDER BY s.discipline, s.name, s.id`, gymID)
	if err != nil {
		return nil, fmt.Errorf("list rank systems of gym %s: %w", gymID, err)
	}
	return systems, nil
}

func getSystem(ctx context.Context, db postgres.Querier, systemID uuid.UUID) (api.RankSystem, error) {
	system, err := postgres.QueryOneRow(ctx, db, pgx.RowToStructByName[api.RankSystem], selectSystemsSQL+` WHERE s.id = $1`, systemID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.RankSystem{}, ErrSystemNotFound
	}
	if err != nil {
		return api.RankSystem{}, fmt.Errorf("read rank system %s: %w", systemID, err)
	}
	return system, nil
}

// upsertSystem stores request as systemID and deletes the ranks that request omits.
func upsertSystem(ctx context.Context, tx *postgres.Tx, gymID, systemID uuid.UUID, request api.RankSystemRequest) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO rank_systems (id, gym_id, discipline, name, counted_disciplines) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET (discipline, name, counted_disciplines) = ($3, $4, $5)`,
		systemID, gymID, request.Discipline, request.Name, request.CountedDisciplines)
	rankIDs := make([]uuid.UUID, len(request.Ranks))
	for position, rank := range request.Ranks {
		rankIDs[position] = uuid.New()
		optional.AssignIfPresent(&rankIDs[position], rank.ID)
		batch.Queue(`
			INSERT INTO ranks (id, system_id, position, name, color, secondary_color, max_stripe_count, required_class_count, required_day_count)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (id) DO UPDATE
			SET (position, name, color, secondary_color, max_stripe_count, required_class_count, required_day_count) = ($3, $4, $5, $6, $7, $8, $9)`,
			rankIDs[position], systemID, position, rank.Name, rank.Color, rank.SecondaryColor,
			rank.MaxStripeCount, rank.RequiredClassCount, rank.RequiredDayCount)
	}
	batch.Queue(`DELETE FROM ranks WHERE system_id = $1 AND id <> ALL($2)`, systemID, rankIDs)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store rank system %s: %w", systemID, err)
	}
	return nil
}

func deleteSystem(ctx context.Context, tx *postgres.Tx, systemID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM rank_systems WHERE id = $1`, systemID); err != nil {
		return fmt.Errorf("delete rank system %s: %w", systemID, err)
	}
	return nil
}
