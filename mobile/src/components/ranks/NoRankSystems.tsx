import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsGymAdmin } from '../../api/memberships';
import { EmptyState } from '../ui';
import { PresetSheet } from './PresetSheet';

export function NoRankSystems({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation('ranks');
  const isAdmin = useIsGymAdmin(gymId);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  return (
    <>
      <EmptyState
        icon="ribbon"
        tone="pink"
        title={t('empty.title')}
        message={t(isAdmin ? 'empty.adminMessage' : 'empty.trainerMessage')}
        action={
          isAdmin
            ? { label: t('empty.action'), onPress: () => setIsPresetSheetOpen(true) }
            : undefined
        }
      />
      <PresetSheet
        gymId={gymId}
        visible={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
      />
    </>
  );
}
