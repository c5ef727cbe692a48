package pagination

import "github.com/jackc/pgx/v5"

// BuildStartTimeClauses returns the SQL that follows a WHERE condition to select request's page of
// tableAlias, ordered by starts_at and id, and its arguments. The cursor holds a TimeKey.
func BuildStartTimeClauses(request Request, tableAlias string, isDescending bool) (string, pgx.NamedArgs, error) {
	cursor, err := DecodeCursor[*TimeKey](request, nil)
	if err != nil {
		return "", nil, err
	}
	comparison, direction := `>`, ` ASC`
	if isDescending {
		comparison, direction = `<`, ` DESC`
	}

	timeColumn, idColumn := tableAlias+`.starts_at`, tableAlias+`.id`
	sql := ` ORDER BY ` + timeColumn + direction + `, ` + idColumn + direction + ` LIMIT @limit`
	args := pgx.NamedArgs{"limit": request.QueryLimit()}
	if cursor != nil {
		sql = ` AND (` + timeColumn + `, ` + idColumn + `) ` + comparison + ` (@cursor_time, @cursor_id)` + sql
		args["cursor_time"], args["cursor_id"] = cursor.Time, cursor.ID
	}
	return sql, args, nil
}
