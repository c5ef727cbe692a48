import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGradingCandidates } from '../../api/ranks';
import { IconTile, ListRow } from '../ui';

export function RanksMenuRow({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const count = useGradingCandidates(gymId).data?.totalCount ?? 0;
  return (
    <ListRow
      leading={<IconTile icon="ribbon" tone="pink" />}
      title={t('title')}
      subtitle={count > 0 ? t('candidates.count', { count }) : t('menuHint')}
      onPress={() => navigation.navigate('Ranks', { gymId })}
    />
  );
}
