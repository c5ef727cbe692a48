import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Session } from '../../api/generated';
import { zCancelSessionRequest } from '../../api/generated/zod.gen';
import { useCancelSession } from '../../api/sessionManagement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { showSuccessToast } from '../../services/feedback';
import { createTrimmedSchema } from '../../utils/formSchemas';
import { FormError } from '../form/FormError';
import { FormTextField } from '../form/FormTextField';
import { ConfirmSheet } from '../ui';

const schema = z.object({
  reason: createTrimmedSchema(zCancelSessionRequest.shape.reason.unwrap()),
});

interface CancelSessionSheetProps {
  session: Session;
  visible: boolean;
  onClose: () => void;
}

export function CancelSessionSheet({
  session,
  visible,
  onClose,
}: CancelSessionSheetProps): ReactNode {
  const { t } = useTranslation('templates');
  const { formatSessionPhrase, formatStartPhrase } = useSessionFormatters();
  const currentTime = useCurrentTime();
  const cancelMutation = useCancelSession(session.id);
  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async (values) => {
      await cancelMutation.mutateAsync(values);
      showSuccessToast(t('cancel.done'));
      closeSheet();
    },
  });

  function closeSheet(): void {
    form.reset();
    onClose();
  }

  const userCount = session.booked_count + session.waitlist_count;
  const sentences = [
    t('cancel.message', {
      name: formatSessionPhrase(session),
      start: formatStartPhrase(session.starts_at, currentTime),
    }),
  ];
  if (userCount > 0) sentences.push(t('effect.cancelledUsers', { count: userCount }));

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('cancel.title')}
      message={sentences.join(' ')}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      pending={form.isSubmitting}
      onConfirm={form.submit}
      onClose={closeSheet}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('cancel.reason')}
        hint={t('cancel.reasonHint')}
        returnKeyType="done"
      />
      <FormError form={form} />
    </ConfirmSheet>
  );
}
