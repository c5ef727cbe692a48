import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { useClosurePreview } from '../../api/closures';
import { zPreviewGymClosureRequest } from '../../api/generated/zod.gen';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { LocalDate } from '../../utils/dates';
import { CancellationBanner } from '../templates/CancellationBanner';
import { PreviewError } from '../templates/PreviewError';
import { Banner, Text } from '../ui';

interface ClosurePreviewProps {
  gymId: string;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Says what closing the gym would cancel, once both dates are set. */
export function ClosurePreview({ gymId, firstDate, lastDate }: ClosurePreviewProps): ReactNode {
  const { t } = useTranslation('closures');
  const dates = zPreviewGymClosureRequest.safeParse({ first_date: firstDate, last_date: lastDate });
  const { data: effect, error, refetch } = useClosurePreview(gymId, dates.data);

  if (hasErrorCode(error, 'closure_overlap'))
    return <Banner tone="danger" message={getErrorMessage(error)} />;
  if (!effect) return <PreviewError error={error} onRetry={refetch} />;
  return (
    <>
      <CancellationBanner
        sessionCount={effect.cancelled_session_count}
        userCount={effect.cancelled_user_count}
      />
      <Text variant="caption">{t('create.laterClasses')}</Text>
    </>
  );
}
