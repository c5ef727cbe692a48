package account

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
)

// ExportData returns the personal data of userID, with that of each child profile under child_profiles.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	export, err := getExportSections(ctx, s.pool, userID)
	if err != nil {
		return nil, err
	}
	childIDs, err := listChildIDs(ctx, s.pool, userID)
	if err != nil {
		return nil, err
	}
	childExports := make([]api.AccountExport, len(childIDs))
	for index, childID := range childIDs {
		if childExports[index], err = getExportSections(ctx, s.pool, childID); err != nil {
			return nil, err
		}
	}
	export["child_profiles"] = childExports
	export["exported_at"] = s.clock.Now()
	return export, nil
}
