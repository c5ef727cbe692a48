import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { type ApiErrorCode, getErrorCode, hasErrorCode } from '../api/apiError';
import { useBookingMutation } from '../api/bookings';
import type { Session } from '../api/generated';
import { getErrorMessage } from '../i18n/errorMessages';
import { playSuccessHaptic, showErrorToast } from '../services/feedback';
import { useProfileId } from '../store/accountStore';
import { offerPushPermission } from '../store/pushPromptStore';
import { type BookingAction, getBookingAction, isActionApplied } from '../utils/sessions';
import { useCurrentTime } from './useCurrentTime';

/** The action that each refusal points to. Its message shows only while that action is offered. */
const ALTERNATIVE_ACTIONS = {
  full: 'joinWaitlist',
  not_full: 'book',
  already_booked: 'cancel',
} as const satisfies Partial<Record<ApiErrorCode, BookingAction>>;

function hasAlternativeAction(code: string | undefined): code is keyof typeof ALTERNATIVE_ACTIONS {
  return code !== undefined && code in ALTERNATIVE_ACTIONS;
}

export interface BookingController {
  profileId: string;
  /** The action on offer, or undefined when the session is cancelled or has started. */
  action: BookingAction | undefined;
  isPending: boolean;
  /** The inline explanation of the last failure. Being offline is shown in a toast instead. */
  failure: { message: string; tone: 'warning' | 'danger' } | undefined;
  submitAction: (action: BookingAction, onSuccess?: () => void) => void;
}

interface BookingControllerOptions {
  /** Defaults to the acting profile. `session` must have been fetched as the same profile. */
  profileId?: string;
  onSubmit?: () => void;
}

/** Returns the booking action that `session` offers, and the state of its submission. */
export function useBookingController(
  session: Session,
  options: BookingControllerOptions = {},
): BookingController {
  const { t } = useTranslation('schedule');
  const actingProfileId = useProfileId();
  const profileId = options.profileId ?? actingProfileId;
  const mutation = useBookingMutation(profileId, session);
  const action = getBookingAction(session, useCurrentTime());

  function getFailure(): BookingController['failure'] {
    if (!mutation.isError) return undefined;
    const code = getErrorCode(mutation.error);
    if (hasAlternativeAction(code)) {
      const isCurrent = ALTERNATIVE_ACTIONS[code] === action;
      return isCurrent ? { message: t(`refusals.${code}`), tone: 'warning' } : undefined;
    }
    if (code === 'offline' || isActionApplied(session, mutation.variables)) return undefined;
    return { message: getErrorMessage(mutation.error), tone: 'danger' };
  }

  function submitAction(submittedAction: BookingAction, onSuccess?: () => void): void {
    options.onSubmit?.();
    mutation.mutate(submittedAction, {
      onSuccess: (updatedSession) => {
        playSuccessHaptic();
        AccessibilityInfo.announceForAccessibility(t(`confirmations.${submittedAction}`));
        if (updatedSession.my_booking) offerPushPermission();
        onSuccess?.();
      },
      onError: (error) => {
        if (hasErrorCode(error, 'offline')) showErrorToast(error);
      },
    });
  }

  return { profileId, action, isPending: mutation.isPending, failure: getFailure(), submitAction };
}
