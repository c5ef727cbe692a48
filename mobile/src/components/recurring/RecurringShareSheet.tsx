import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym } from '../../api/generated';
import { useUpdateGym } from '../../api/gyms';
import { useFormatters } from '../../hooks/useFormatters';
import { playSuccessHaptic } from '../../services/feedback';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { Banner, Card, IconButton, ProgressBar, Row, Text } from '../ui';

const STEP_PERCENT = 10;
const EXAMPLE_CAPACITY = 20;

interface RecurringShareSheetProps {
  visible: boolean;
  gym: Gym;
  onClose: () => void;
}

export function RecurringShareSheet({
  visible,
  gym,
  onClose,
}: RecurringShareSheetProps): ReactNode {
  const { t } = useTranslation(['recurring', 'common']);
  const { formatPercent } = useFormatters();
  const { mutateAsync: updateGym } = useUpdateGym(gym.id);
  const [editedPercent, setEditedPercent] = useState<number>();
  const savedPercent = gym.recurring_booking_share_percent;
  const sharePercent = editedPercent ?? savedPercent;
  const exampleCount = Math.floor((EXAMPLE_CAPACITY * sharePercent) / 100);

  function closeSheet(): void {
    setEditedPercent(undefined);
    onClose();
  }

  async function saveShare(): Promise<void> {
    await updateGym({ recurring_booking_share_percent: sharePercent });
    playSuccessHaptic();
  }

  return (
    <ConfirmActionSheet
      visible={visible}
      title={t('share.title')}
      message={t('share.explanation')}
      confirmLabel={t('common:actions.save')}
      onConfirm={saveShare}
      onClose={closeSheet}
    >
      <Card gap="md">
        <Row justify="space-between">
          <IconButton
            icon="remove-circle"
            size={36}
            label={t('share.decrease')}
            disabled={sharePercent === 0}
            onPress={() => setEditedPercent(Math.max(sharePercent - STEP_PERCENT, 0))}
          />
          <Text variant="title" aria-live="polite">
            {sharePercent === 0 ? t('share.off') : formatPercent(sharePercent / 100)}
          </Text>
          <IconButton
            icon="add-circle"
            size={36}
            label={t('share.increase')}
            disabled={sharePercent === 100}
            onPress={() => setEditedPercent(Math.min(sharePercent + STEP_PERCENT, 100))}
          />
        </Row>
        <ProgressBar label={t('share.title')} progress={sharePercent / 100} />
        <Text variant="caption" align="center">
          {sharePercent === 0
            ? t('share.offExample')
            : t('share.example', { spotCount: exampleCount, capacity: EXAMPLE_CAPACITY })}
        </Text>
      </Card>
      <Banner
        tone={sharePercent < savedPercent ? 'warning' : 'neutral'}
        message={t('share.reductionNote')}
      />
    </ConfirmActionSheet>
  );
}
