import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zName } from '../../api/generated/zod.gen';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { BUILT_IN_DISCIPLINES, isSameDisciplineName } from '../../utils/disciplines';
import { createTrimmedSchema } from '../../utils/formSchemas';
import { toggleItem } from '../../utils/toggleItem';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { Chip, ChipRow, Field, Sheet } from '../ui';
import type { GymFormProps } from './gymFormSchema';

const customDisciplineSchema = z.object({ name: createTrimmedSchema(zName) });

export function DisciplinesField({ form }: GymFormProps): ReactNode {
  const { t } = useTranslation('gyms');
  const { formatDiscipline } = useFormatters();
  const { value: selected, onChange, error } = useFormField(form.control, 'disciplines');
  // A custom discipline stays among the options after it is deselected.
  const [options, setOptions] = useState([...new Set([...BUILT_IN_DISCIPLINES, ...selected])]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addDiscipline(name: string): void {
    const matchesName = (option: string) =>
      isSameDisciplineName(option, name) || isSameDisciplineName(formatDiscipline(option), name);
    const discipline = options.find(matchesName) ?? name;
    setOptions([...new Set([...options, discipline])]);
    onChange([...new Set([...selected, discipline])]);
    setIsSheetOpen(false);
  }

  return (
    <Field label={t('form.disciplines')} error={error}>
      <ChipRow wrap>
        {options.map((discipline) => (
          <Chip
            key={discipline}
            label={formatDiscipline(discipline)}
            selected={selected.includes(discipline)}
            onPress={() => onChange(toggleItem(selected, discipline))}
          />
        ))}
        <Chip icon="add" label={t('form.addDiscipline')} onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      <Sheet
        visible={isSheetOpen}
        title={t('form.customDiscipline')}
        onClose={() => setIsSheetOpen(false)}
      >
        <CustomDisciplineForm onAdd={addDiscipline} />
      </Sheet>
    </Field>
  );
}

function CustomDisciplineForm({ onAdd }: { onAdd: (name: string) => void }): ReactNode {
  const { t } = useTranslation('gyms');
  const form = useSchemaForm({
    schema: customDisciplineSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => onAdd(name),
  });

  return (
    <>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('form.disciplineName')}
        placeholder={t('form.disciplineExample')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('form.add')} />
    </>
  );
}
