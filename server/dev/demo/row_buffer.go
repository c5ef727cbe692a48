package demo

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
)

// row maps column names to values.
type row map[string]any

// rowBuffer collects rows so that each table is written with one COPY.
type rowBuffer struct {
	tableNames  []string
	rowsByTable map[string][]row
}

// addRow buffers values for tableName. Between two flushes, all rows of a table must have the same columns.
func (b *rowBuffer) addRow(tableName string, values row) {
	if b.rowsByTable == nil {
		b.rowsByTable = map[string][]row{}
	}
	if len(b.rowsByTable[tableName]) == 0 {
		b.tableNames = append(b.tableNames, tableName)
	}
	b.rowsByTable[tableName] = append(b.rowsByTable[tableName], values)
}

// flushRows writes the tables in the order of their first buffered row and empties the buffer.
func (b *rowBuffer) flushRows(ctx context.Context, tx pgx.Tx) error {
	for _, tableName := range b.tableNames {
		rows := b.rowsByTable[tableName]
		columns := slices.Sorted(maps.Keys(rows[0]))
		source := pgx.CopyFromSlice(len(rows), func(rowIndex int) ([]any, error) {
			values := make([]any, len(columns))
			for columnIndex, column := range columns {
				values[columnIndex] = rows[rowIndex][column]
			}
			return values, nil
		})
		if _, err := tx.CopyFrom(ctx, pgx.Identifier{tableName}, columns, source); err != nil {
			return fmt.Errorf("copy %d rows into %s: %w", len(rows), tableName, err)
		}
	}
	*b = rowBuffer{}
	return nil
}
