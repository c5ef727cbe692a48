import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listCountryTimezones } from '../../data/cities';
import { useFormField } from '../../hooks/useFormField';
import { Banner, SelectField } from '../ui';
import type { GymFormProps } from './gymFormSchema';

/** "Sao Paulo" for America/Sao_Paulo */
function formatTimezone(timezone: string): string {
  return timezone.replace(/^.*\//, '').replaceAll('_', ' ');
}

export function TimezoneField({
  form,
  savedTimezone,
}: GymFormProps & { savedTimezone: string }): ReactNode {
  const { t } = useTranslation('gyms');
  const field = useFormField(form.control, 'timezone');
  const countryCode = useWatch({ control: form.control, name: 'country_code' });
  const options = useMemo(() => {
    const timezones = new Set([...listCountryTimezones(countryCode), savedTimezone]);
    return [...timezones].map((value) => ({ value, label: formatTimezone(value) }));
  }, [countryCode, savedTimezone]);

  return (
    <>
      <SelectField {...field} label={t('form.timezone')} options={options} />
      {field.value !== savedTimezone && <Banner message={t('form.timezoneChange')} />}
    </>
  );
}
