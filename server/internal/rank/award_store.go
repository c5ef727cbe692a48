package rank

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// getBeltsByUserID returns the current belt in system, or nil, for each active member among userIDs.
func getBeltsByUserID(ctx context.Context, db postgres.Querier, system api.RankSystem, userIDs []uuid.UUID) (map[uuid.UUID]*api.Belt, error) {
	var beltsByUserID map[uuid.UUID]*api.Belt
	err := db.QueryRow(ctx, `
		SELECT json_object_agg(m.user_id, (SELECT belt FROM current_rank_awards WHERE user_id = m.user_id AND system_id = $2))
		FROM memberships m
		WHERE m.gym_id = $1 AND m.state = 'active' AND m.user_id = ANY($3)`, system.GymID, system.ID, userIDs,
	).Scan(&beltsByUserID)
	if err != nil {
		return nil, fmt.Errorf("read current belts in rank system %s: %w", system.ID, err)
	}
	return beltsByUserID, nil
}

// insertAwards returns the awards of request that did not exist yet.
func insertAwards(ctx context.Context, tx *postgres.Tx, awardedBy uuid.UUID, request api.AwardRanksRequest, now time.Time) ([]api.MemberStep, error) {
	batch := &pgx.Batch{}
	var newAwards []api.MemberStep
	for _, award := range request.Awards {
		batch.Queue(`
			INSERT INTO rank_awards (user_id, rank_id, stripe_count, awarded_on, note, awarded_by, created_at)
			VALUES ($1, $2, $3, $4, coalesce($5, ''), $6, $7)
			ON CONFLICT (user_id, rank_id, stripe_count) DO NOTHING`,
			award.UserID, award.RankID, award.StripeCount, request.AwardedOn.Time, request.Note, awardedBy, now,
		).Exec(func(tag pgconn.CommandTag) error {
			if tag.RowsAffected() == 1 {
				newAwards = append(newAwards, award)
			}
			return nil
		})
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("insert rank awards: %w", err)
	}
	return newAwards, nil
}

func upsertExistingRank(ctx context.Context, tx *postgres.Tx, request api.ExistingRankRequest, now time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO rank_awards (user_id, rank_id, stripe_count, awarded_on, earlier_class_count, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (user_id, rank_id, stripe_count) DO UPDATE SET awarded_on = $4, earlier_class_count = $5`,
		request.UserID, request.RankID, request.StripeCount, request.AwardedOn.Time, request.EarlierClassCount, now)
	if err != nil {
		return fmt.Errorf("store existing rank of user %s: %w", request.UserID, err)
	}
	return nil
}

func getAwardKeys(ctx context.Context, db postgres.Querier, awardID uuid.UUID) (gymID, userID uuid.UUID, err error) {
	err = db.QueryRow(ctx, `SELECT gym_id, user_id FROM rank_award_details WHERE id = $1`, awardID).Scan(&gymID, &userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return gymID, userID, ErrAwardNotFound
	}
	if err != nil {
		return gymID, userID, fmt.Errorf("read rank award %s: %w", awardID, err)
	}
	return gymID, userID, nil
}

func deleteAward(ctx context.Context, tx *postgres.Tx, awardID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM rank_awards WHERE id = $1`, awardID); err != nil {
		return fmt.Errorf("delete rank award %s: %w", awardID, err)
	}
	return nil
}
