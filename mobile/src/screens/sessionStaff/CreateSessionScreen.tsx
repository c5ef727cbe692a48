import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymMembership } from '../../api/memberships';
import { useCreateSession } from '../../api/sessionManagement';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { SessionFields } from '../../components/sessionStaff/SessionFields';
import { Screen } from '../../components/ui';
import { useGymDate } from '../../hooks/useGymDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';
import { getNewClassValues, sessionFormSchema } from '../../utils/classForms';

export function CreateSessionScreen({
  navigation,
  route,
}: RootScreenProps<'CreateSession'>): ReactNode {
  const { gymId, date } = route.params;
  const { t } = useTranslation('templates');
  const user = useCurrentUser();
  const today = useGymDate(gymId);
  const disciplines = useGymMembership(gymId)?.gym.disciplines ?? [];
  const createMutation = useCreateSession(gymId);

  const form = useSchemaForm({
    schema: sessionFormSchema,
    defaultValues: { ...getNewClassValues(disciplines, user.id), start_date: date ?? today },
    onSubmit: async (values) => {
      const session = await createMutation.mutateAsync(values);
      showSuccessToast(t('create.done'));
      navigation.replace('SessionDetail', { sessionId: session.id });
    },
  });

  return (
    <Screen
      layout="form"
      title={t('session.createTitle')}
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <SessionFields form={form} gymId={gymId} instructorName={user.display_name} />
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
