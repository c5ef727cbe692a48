import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../form/FormTextField';
import type { GymFormProps } from './gymFormSchema';

export function ContactFields({ form }: GymFormProps): ReactNode {
  const { t } = useTranslation('gyms');

  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('form.phone')}
        autoComplete="tel"
        inputMode="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('website')}
      />
      <FormTextField
        control={form.control}
        name="website"
        label={t('form.website')}
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
      />
    </>
  );
}
