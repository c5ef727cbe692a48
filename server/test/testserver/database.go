package testserver

import "github.com/stretchr/testify/require"

// ExecSQL runs sql on the server's database, for state that the API cannot create.
func (s *Server) ExecSQL(sql string, args ...any) {
	s.T.Helper()
	_, err := s.Pool.Exec(s.T.Context(), sql, args...)
	require.NoError(s.T, err)
}

// CountRows counts the rows of source, such as "bookings WHERE user_id = $1".
func (s *Server) CountRows(source string, args ...any) int {
	s.T.Helper()
	var rowCount int
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// DumpTables returns the content of every table as text, by table name.
func (s *Server) DumpTables() map[string]string {
	s.T.Helper()
	var contentByTable map[string]string
	require.NoError(s.T, s.Pool.QueryRow(s.T.Context(), `
		SELECT json_object_agg(tablename, query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), true, false, ''))
		FROM pg_tables WHERE schemaname = 'public'`,
	).Scan(&contentByTable))
	return contentByTable
}
