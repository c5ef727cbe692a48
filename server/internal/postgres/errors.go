package postgres

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const uniqueViolationCode = "23505"

var unavailableCodePrefixes = []string{
	"08",    // connection_exception
	"53",    // insufficient_resources
	"55P03", // lock_not_available
	"57",    // operator_intervention
}

// IsUniqueViolation reports whether err is a violation of the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that the database is unreachable or
// overloaded, so that the same request can succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(unavailableCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(pgError.Code, prefix)
		})
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.Timeout(err) || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF)
}
