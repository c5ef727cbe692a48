import { useMutation } from '@tanstack/react-query';

import { saveAccountChanges } from '../api/account';
import type { User } from '../api/generated';
import { showErrorToast } from '../services/feedback';
import { useCurrentUser } from '../store/accountStore';

type NotificationPreferences = Pick<User, 'muted_notification_categories' | 'reminder_lead_min'>;

interface EditablePreferences {
  /** Includes the change that is being saved. A failed save reverts it. */
  preferences: NotificationPreferences;
  savePreferences: (changes: Partial<NotificationPreferences>) => void;
}

export function useNotificationPreferences(): EditablePreferences {
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<NotificationPreferences>) => saveAccountChanges(changes),
    // Mutations in one scope run in order, so the last of several quick changes wins.
    scope: { id: 'notificationPreferences' },
    onError: showErrorToast,
  });
  return { preferences: isPending ? { ...user, ...variables } : user, savePreferences: mutate };
}
