import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { splitCoordinatePair, type Axis } from '../../utils/coordinates';
import { FieldRow } from '../form/FieldRow';
import { FormTextField } from '../form/FormTextField';
import { Column, Text } from '../ui';
import type { GymFormProps } from './gymFormSchema';

const AXES: Axis[] = ['lat', 'lng'];

/** Latitude and longitude. A pair in either field fills both. */
export function CoordinateFields({ form }: GymFormProps): ReactNode {
  const { t } = useTranslation('gyms');
  const language = useLanguage();

  function distributePair(text: string): void {
    const pair = splitCoordinatePair(text, language);
    if (!pair) return;
    for (const axis of AXES) {
      form.setValue(axis, pair[axis], { shouldDirty: true, shouldValidate: true });
    }
    // A user who types the pair continues in the longitude field.
    form.setFocus('lng');
  }

  return (
    <Column gap="xs">
      <FieldRow>
        {AXES.map((axis) => (
          <FormTextField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`form.${axis}`)}
            autoCorrect={false}
            // The decimal keypads have no minus sign, and Android's drops pasted separators.
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            onChangeText={distributePair}
          />
        ))}
      </FieldRow>
      <Text variant="caption">{t('form.coordinatesHint')}</Text>
    </Column>
  );
}
