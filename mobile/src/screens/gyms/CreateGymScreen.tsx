import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { zCreateGymRequest } from '../../api/generated/zod.gen';
import { useCreateGym } from '../../api/gyms';
import { FormError } from '../../components/form/FormError';
import { FormTextField } from '../../components/form/FormTextField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { AddressFields } from '../../components/gymForm/AddressFields';
import { DisciplinesField } from '../../components/gymForm/DisciplinesField';
import { createGymFormSchema, EMPTY_GYM_FORM_VALUES } from '../../components/gymForm/gymFormSchema';
import { Banner, Button, Screen } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useRequireVerifiedEmail } from '../../hooks/useRequireVerifiedEmail';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { playSuccessHaptic } from '../../services/feedback';
import { selectGym } from '../../store/selectedGymStore';

/** Asks for the minimum. The rest of the profile is edited in Manage. */
export function CreateGymScreen({ navigation }: RootScreenProps<'CreateGym'>): ReactNode {
  const { t } = useTranslation('gyms');
  const requireVerifiedEmail = useRequireVerifiedEmail();
  const { mutateAsync: createGym } = useCreateGym();
  const form = useSchemaForm({
    schema: createGymFormSchema(useLanguage()),
    defaultValues: EMPTY_GYM_FORM_VALUES,
    onSubmit: async (values) => {
      // Parsing drops is_listed, which only an update accepts.
      const gym = await createGym(zCreateGymRequest.parse(values));
      selectGym(gym.id);
      playSuccessHaptic();
      navigation.popTo('Tabs', { screen: 'Manage' });
    },
  });

  async function submitWithVerifiedEmail(): Promise<void> {
    const isValid = await form.trigger();
    // Submitting an invalid form only focuses its first error.
    if (isValid) requireVerifiedEmail(form.submit);
    else form.submit();
  }

  return (
    <Screen
      layout="form"
      title={t('create.title')}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t('create.submit')}
            pending={form.isSubmitting}
            onPress={() => void submitWithVerifiedEmail()}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <AddressFields form={form} />
      <DisciplinesField form={form} />
      <Banner icon="lock-closed" message={t('create.privacy')} />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
