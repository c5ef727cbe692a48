import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCountryName } from '../../data/countries';
import { useFormField } from '../../hooks/useFormField';
import { useLanguage } from '../../hooks/useLanguage';
import type { City } from '../../utils/citySearch';
import { CityPickerSheet } from '../city/CityPickerSheet';
import { FormTextField } from '../form/FormTextField';
import { PickerField } from '../ui';
import type { GymFormProps } from './gymFormSchema';

/** The street and the city. Choosing a city also sets the coordinates and the time zone. */
export function AddressFields({ form }: GymFormProps): ReactNode {
  const { t } = useTranslation('gyms');
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cityField = useFormField(form.control, 'city');
  const countryCode = useWatch({ control: form.control, name: 'country_code' });

  function selectCity(city: City): void {
    const options = { shouldDirty: true, shouldValidate: true };
    cityField.onChange(city.name);
    form.setValue('country_code', city.countryCode, options);
    form.setValue('lat', String(city.lat), options);
    form.setValue('lng', String(city.lng), options);
    form.setValue('timezone', city.timezone, options);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('form.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
      />
      <PickerField
        label={t('form.city')}
        value={cityField.value && `${cityField.value}, ${getCountryName(countryCode, language)}`}
        placeholder={t('form.cityPlaceholder')}
        hint={t('form.cityHint')}
        error={cityField.error}
        icon="search"
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        visible={isPickerOpen}
        onSelect={selectCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
