package sessionview

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

const selectSessionsSQL = `SELECT ` + sessionColumns + ` FROM ` + sessionTables

// PageQuery selects one page of sessions, ordered by starts_at.
type PageQuery struct {
	// Condition is a constant SQL expression over the session s, its gym g and
	// the viewer's booking b. It can use @viewer_id and the names in Args.
	Condition    string
	Args         pgx.NamedArgs
	Cursor       *string
	Limit        *int
	IsDescending bool
}

// ListSessionPage returns the page of query as viewerID sees it.
func ListSessionPage(ctx context.Context, db postgres.Querier, viewerID uuid.UUID, query PageQuery) (api.SessionPage, error) {
	page := pagination.NewRequest(query.Cursor, query.Limit)
	pageClauses, args, err := pagination.BuildStartTimeClauses(page, "s", query.IsDescending)
	if err != nil {
		return api.SessionPage{}, err
	}
	args["viewer_id"] = viewerID
	maps.Copy(args, query.Args)
	sessions, err := querySessions(ctx, db, selectSessionsSQL+` WHERE (`+query.Condition+`)`+pageClauses, args)
	if err != nil {
		return api.SessionPage{}, fmt.Errorf("list sessions for user %s: %w", viewerID, err)
	}

	items, nextCursor, err := pagination.BuildPage(page, sessions, func(session api.Session) pagination.TimeKey {
		return pagination.TimeKey{Time: session.StartsAt, ID: session.ID}
	})
	return api.SessionPage{Items: items, NextCursor: nextCursor}, err
}

// QueueListSessions adds a query for all sessions that match condition (see
// PageQuery) to batch. Closing the batch's results sets sessions, ordered by starts_at.
func QueueListSessions(batch *pgx.Batch, viewerID uuid.UUID, condition string, conditionArgs pgx.NamedArgs, sessions *[]api.Session) {
	args := pgx.NamedArgs{"viewer_id": viewerID}
	maps.Copy(args, conditionArgs)
	query := batch.Queue(selectSessionsSQL+` WHERE `+condition+` ORDER BY s.starts_at, s.discipline, s.id`, args)
	query.Query(func(rows pgx.Rows) (err error) {
		*sessions, err = collectSessions(rows)
		return err
	})
}

func querySessions(ctx context.Context, db postgres.Querier, sql string, args pgx.NamedArgs) ([]api.Session, error) {
	rows, err := db.Query(ctx, sql, args)
	if err != nil {
		return nil, err
	}
	return collectSessions(rows)
}
