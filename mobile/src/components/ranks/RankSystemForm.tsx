import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym, RankSystem, RankSystemRequest } from '../../api/generated';
import { useSaveRankSystem } from '../../api/ranks';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { toggleItem } from '../../utils/toggleItem';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Chip, ChipRow, Field, Screen, SelectField } from '../ui';
import { rankSystemFormSchema } from './rankFormSchemas';
import { RankListField } from './RankListField';

interface RankSystemFormProps {
  gym: Gym;
  /** The system to edit. Without it, the form creates one. */
  system?: RankSystem;
  initialValues: RankSystemRequest;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

export function RankSystemForm({
  gym,
  system,
  initialValues,
  actions,
}: RankSystemFormProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatDiscipline } = useFormatters();
  const navigation = useNavigation();
  const { mutateAsync: saveSystem } = useSaveRankSystem(gym.id, system?.id);
  const form = useSchemaForm({
    schema: rankSystemFormSchema,
    defaultValues: {
      ...initialValues,
      // The server adds the system's own discipline.
      counted_disciplines: initialValues.counted_disciplines.filter(
        (name) => name !== initialValues.discipline,
      ),
    },
    onSubmit: async (request) => {
      await saveSystem(request);
      showSuccessToast(t('editor.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const disciplineField = useFormField(control, 'discipline');
  const countedField = useFormField(control, 'counted_disciplines');
  const ranksField = useFormField(control, 'ranks');
  const disciplines = [...new Set([...gym.disciplines, ...initialValues.counted_disciplines])];
  const otherDisciplines = disciplines.filter((name) => name !== disciplineField.value);

  return (
    <Screen
      layout="form"
      title={t(system ? 'editor.editTitle' : 'editor.createTitle')}
      actions={actions}
      footer={<SubmitButton form={form} label={t('editor.submit')} />}
    >
      <SelectField
        {...disciplineField}
        label={t('editor.discipline')}
        options={disciplines.map((name) => ({ value: name, label: formatDiscipline(name) }))}
      />
      <FormTextField control={control} name="name" label={t('editor.name')} returnKeyType="done" />
      {otherDisciplines.length > 0 && (
        <Field label={t('editor.countedDisciplines')} error={countedField.error}>
          <ChipRow wrap>
            {otherDisciplines.map((name) => (
              <Chip
                key={name}
                label={formatDiscipline(name)}
                selected={countedField.value.includes(name)}
                onPress={() => countedField.onChange(toggleItem(countedField.value, name))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <RankListField {...ranksField} savedRanks={system?.ranks ?? []} />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
