import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui';

interface GuardianNameProps {
  /** A guardian_name from the API, which only a child profile has. */
  name: string | undefined;
}

export function GuardianName({ name }: GuardianNameProps): ReactNode {
  const { t } = useTranslation('family');
  return name ? <Text variant="caption">{t('guardian', { name })}</Text> : null;
}
