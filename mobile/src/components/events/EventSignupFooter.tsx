import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { useEventSignup } from '../../api/events';
import type { Event } from '../../api/generated';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSuccessHaptic, showErrorToast } from '../../services/feedback';
import { offerPushPermission } from '../../store/pushPromptStore';
import { getEventAvailableCount } from '../../utils/events';
import { Banner, Button } from '../ui';

const BUTTON_VARIANTS = { signUp: 'primary', withdraw: 'dangerTonal', full: 'outline' } as const;

export function EventSignupFooter({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('events');
  const { mutate: setSignedUp, error, isPending } = useEventSignup(event.id);
  const action = event.is_signed_up ? 'withdraw' : 'signUp';
  const isFull = !event.is_signed_up && getEventAvailableCount(event) === 0;
  const buttonState = isFull ? 'full' : action;

  function submitAction(): void {
    setSignedUp(action === 'signUp', {
      onSuccess: () => {
        playSuccessHaptic();
        AccessibilityInfo.announceForAccessibility(t(`confirmations.${action}`));
        if (action === 'signUp') offerPushPermission();
      },
      onError: (failure) => {
        if (hasErrorCode(failure, 'offline')) showErrorToast(failure);
      },
    });
  }

  return (
    <>
      {error && !hasErrorCode(error, 'offline') && (
        <Banner tone="danger" message={getErrorMessage(error)} />
      )}
      <Button
        variant={BUTTON_VARIANTS[buttonState]}
        label={t(`actions.${buttonState}`)}
        disabled={isFull}
        pending={isPending}
        onPress={submitAction}
      />
    </>
  );
}
