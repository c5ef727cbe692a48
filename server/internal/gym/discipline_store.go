package gym

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

func listUsedDisciplines(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]string, error) {
	names, err := postgres.QueryRows(ctx, db, pgx.RowTo[string], `
		SELECT discipline FROM class_templates WHERE gym_id = $1 AND deleted_at IS NULL
		UNION SELECT discipline FROM sessions WHERE gym_id = $1
		UNION SELECT unnest(counted_disciplines) FROM rank_systems WHERE gym_id = $1`, gymID)
	if err != nil {
		return nil, fmt.Errorf("list used disciplines of gym %s: %w", gymID, err)
	}
	return names, nil
}

func renameDiscipline(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, oldName, newName string) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE class_templates SET discipline = $3 WHERE gym_id = $1 AND discipline = $2 AND deleted_at IS NULL`,
		gymID, oldName, newName)
	batch.Queue(`
		UPDATE sessions SET discipline = $3
		WHERE id IN (SELECT id FROM sessions WHERE gym_id = $1 AND discipline = $2 ORDER BY id FOR UPDATE)`,
		gymID, oldName, newName)
	batch.Queue(`
		UPDATE rank_systems SET
			discipline = CASE WHEN discipline = $2 THEN $3 ELSE discipline END,
			counted_disciplines = array_replace(counted_disciplines, $2, $3)
		WHERE gym_id = $1`,
		gymID, oldName, newName)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("rename discipline %q of gym %s to %q: %w", oldName, gymID, newName, err)
	}
	return nil
}
