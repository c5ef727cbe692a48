import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zCreateInviteCodeRequest } from '../../api/generated/zod.gen';
import { useCreateInviteCode } from '../../api/inviteCodes';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { playSuccessHaptic } from '../../services/feedback';
import { getCurrentTime } from '../../store/clockStore';
import { createOptionalIntegerSchema } from '../../utils/formSchemas';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { Chip, ChipRow, Field } from '../ui';

/** null means that the code does not expire. */
const VALID_DAY_COUNTS = [null, 1, 7, 30];

const schema = z.object({
  max_uses: createOptionalIntegerSchema(zCreateInviteCodeRequest.shape.max_uses.unwrap()),
  validDayCount: z.number().nullable(),
});

export function NewInviteCodeForm({
  gymId,
  onCreated,
}: {
  gymId: string;
  onCreated: () => void;
}): ReactNode {
  const { t } = useTranslation('manage');
  const { mutateAsync: createInviteCode } = useCreateInviteCode(gymId);
  const form = useSchemaForm({
    schema,
    defaultValues: { max_uses: '', validDayCount: null },
    onSubmit: async ({ max_uses, validDayCount }) => {
      const expiryTime = validDayCount === null ? null : addDays(getCurrentTime(), validDayCount);
      await createInviteCode({ max_uses, expires_at: expiryTime?.toISOString() });
      playSuccessHaptic();
      onCreated();
    },
  });
  const expiryField = useFormField(form.control, 'validDayCount');

  return (
    <>
      <FormTextField
        control={form.control}
        name="max_uses"
        label={t('codes.form.maxUses')}
        placeholder={t('codes.form.noLimit')}
        hint={t('codes.form.maxUsesHint')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <Field label={t('codes.form.validFor')}>
        <ChipRow wrap>
          {VALID_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={count === null ? t('codes.noExpiry') : t('codes.form.days', { count })}
              selected={count === expiryField.value}
              onPress={() => expiryField.onChange(count)}
            />
          ))}
        </ChipRow>
      </Field>
      <SubmitButton form={form} label={t('codes.form.submit')} />
    </>
  );
}
