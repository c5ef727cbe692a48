import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateClassTemplate } from '../../api/classTemplates';
import { useGymMembership } from '../../api/memberships';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { TemplateFields } from '../../components/templates/TemplateFields';
import { Screen } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';
import {
  getNewClassValues,
  getTemplateFormValues,
  templateFormSchema,
} from '../../utils/classForms';

export function CreateClassTemplateScreen({
  navigation,
  route,
}: RootScreenProps<'CreateClassTemplate'>): ReactNode {
  const { gymId, sourceTemplate } = route.params;
  const { t } = useTranslation('templates');
  const user = useCurrentUser();
  const disciplines = useGymMembership(gymId)?.gym.disciplines ?? [];
  const createMutation = useCreateClassTemplate(gymId);

  const initialValues = sourceTemplate
    ? getTemplateFormValues(sourceTemplate)
    : getNewClassValues(disciplines, user.id);
  const form = useSchemaForm({
    schema: templateFormSchema,
    defaultValues: { first_date: null, last_date: null, ...initialValues, weekdays: [] },
    onSubmit: async (values) => {
      await createMutation.mutateAsync(values);
      showSuccessToast(t('create.done'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      layout="form"
      title={t('create.title')}
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <TemplateFields
        isNew
        form={form}
        gymId={gymId}
        instructorName={sourceTemplate ? sourceTemplate.instructor_name : user.display_name}
      />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
