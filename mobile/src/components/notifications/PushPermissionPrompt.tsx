import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnablePush, usePushPermission } from '../../hooks/usePushPermission';
import { updateSettings, useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { usePushPromptStore, withdrawPushOffer } from '../../store/pushPromptStore';
import { ConfirmSheet } from '../ui';

function closePrompt(): void {
  withdrawPushOffer();
  updateSettings({ hasAnsweredPushPrompt: true });
}

/** Explains notifications before the system dialog. It opens once, after offerPushPermission. */
export function PushPermissionPrompt(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const isOffered = usePushPromptStore((state) => state.isOffered);
  const hasAnswered = useDeviceSettingsStore((state) => state.hasAnsweredPushPrompt);
  const permission = usePushPermission();
  const { mutate: enablePush } = useEnablePush();

  return (
    <ConfirmSheet
      visible={isOffered && !hasAnswered && permission === 'askable'}
      title={t('prompt.title')}
      message={t('prompt.message')}
      confirmLabel={t('permission.request')}
      cancelLabel={t('common:actions.notNow')}
      onConfirm={() => {
        closePrompt();
        enablePush();
      }}
      onClose={closePrompt}
    />
  );
}
