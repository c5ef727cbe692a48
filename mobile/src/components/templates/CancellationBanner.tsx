import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

interface CancellationBannerProps {
  sessionCount: number;
  userCount: number;
}

/** Says how many sessions an action cancels, and how many people lose a booking. */
export function CancellationBanner({
  sessionCount,
  userCount,
}: CancellationBannerProps): ReactNode {
  const { t } = useTranslation('templates');
  if (sessionCount === 0) return <Banner message={t('effect.none')} />;

  const sentences = [t('effect.cancelledSessions', { count: sessionCount })];
  if (userCount > 0) sentences.push(t('effect.cancelledUsers', { count: userCount }));
  return <Banner tone="warning" message={sentences.join(' ')} />;
}
