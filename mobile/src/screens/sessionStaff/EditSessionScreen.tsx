import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSession } from '../../api/sessionManagement';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { SessionFields } from '../../components/sessionStaff/SessionFields';
import { Banner, Screen } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { getSessionChanges, getSessionFormValues, sessionFormSchema } from '../../utils/classForms';

export function EditSessionScreen({
  navigation,
  route,
}: RootScreenProps<'EditSession'>): ReactNode {
  const { session } = route.params;
  const { t } = useTranslation(['templates', 'common']);
  const updateMutation = useUpdateSession(session.id);
  const userCount = session.booked_count + session.waitlist_count;

  const form = useSchemaForm({
    schema: sessionFormSchema,
    defaultValues: getSessionFormValues(session),
    fieldsByErrorCode: { capacity_below_booked: 'capacity' },
    onSubmit: async (values) => {
      await updateMutation.mutateAsync(getSessionChanges(session, values));
      showSuccessToast(t('edit.done'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      layout="form"
      title={t('session.edit')}
      subtitle={session.template_id && t('session.onlyThisDate')}
      footer={<SubmitButton form={form} label={t('common:actions.saveChanges')} />}
    >
      <SessionFields form={form} gymId={session.gym_id} instructorName={session.instructor_name} />
      {userCount > 0 && <Banner message={t('session.editNote', { count: userCount })} />}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
