import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym } from '../../api/generated';
import { useGym, useUpdateGym } from '../../api/gyms';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { AddressFields } from '../../components/gymForm/AddressFields';
import { ContactFields } from '../../components/gymForm/ContactFields';
import { CoordinateFields } from '../../components/gymForm/CoordinateFields';
import { DisciplinesField } from '../../components/gymForm/DisciplinesField';
import { createGymFormSchema, getGymFormValues } from '../../components/gymForm/gymFormSchema';
import { GymPhotoField } from '../../components/gymForm/GymPhotoField';
import { TimezoneField } from '../../components/gymForm/TimezoneField';
import { CloseGymButton } from '../../components/gyms/CloseGymButton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { IconTile, RowGroup, Screen, SectionHeader, SwitchRow, Text } from '../../components/ui';
import { useFormField } from '../../hooks/useFormField';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { getChangedFields } from '../../utils/changedFields';

export function EditGymScreen({ route, navigation }: RootScreenProps<'EditGym'>): ReactNode {
  const { t } = useTranslation('gyms');
  const query = useGym(route.params.gymId);
  const gym = getAccessibleData(query);
  const [isClosed, setIsClosed] = useState(false);

  // The form unmounts first, so that it does not ask about unsaved changes to a closed gym.
  useEffect(() => {
    if (isClosed) navigation.popTo('Tabs', { screen: 'Home' });
  }, [isClosed, navigation]);

  if (gym && !isClosed) return <EditGymForm gym={gym} onClosed={() => setIsClosed(true)} />;

  return (
    <Screen title={t('edit.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function EditGymForm({ gym, onClosed }: { gym: Gym; onClosed: () => void }): ReactNode {
  const { t } = useTranslation(['gyms', 'common']);
  const navigation = useNavigation();
  const { mutateAsync: updateGym } = useUpdateGym(gym.id);
  const schema = createGymFormSchema(useLanguage());
  const [defaultValues] = useState(getGymFormValues(gym));
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: async (values) => {
      await updateGym(getChangedFields(schema.parse(defaultValues), values));
      showSuccessToast(t('edit.done'));
      navigation.goBack();
    },
  });
  const listedField = useFormField(form.control, 'is_listed');

  return (
    <Screen
      layout="form"
      title={t('edit.title')}
      footer={<SubmitButton form={form} label={t('common:actions.saveChanges')} />}
    >
      <GymPhotoField gym={gym} />
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="compass" />}
          title={t('form.listed')}
          subtitle={t('form.listedHint')}
          value={listedField.value}
          onValueChange={listedField.onChange}
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('form.description')}
      />
      <DisciplinesField form={form} />

      <SectionHeader title={t('edit.location')} />
      <AddressFields form={form} />
      <CoordinateFields form={form} />
      <TimezoneField form={form} savedTimezone={defaultValues.timezone} />

      <SectionHeader title={t('edit.contact')} />
      <ContactFields form={form} />

      <SectionHeader title={t('edit.closing')} />
      <Text variant="caption">{t('edit.closingHint')}</Text>
      <CloseGymButton gym={gym} onClosed={onClosed} />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
