import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateChildProfile } from '../../api/family';
import type { ChildProfileRequest } from '../../api/generated';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { NameForm } from '../../components/auth/NameForm';
import type { RootScreenProps } from '../../navigation/types';
import { playSuccessHaptic } from '../../services/feedback';

export function AddChildScreen({ navigation }: RootScreenProps<'AddChild'>): ReactNode {
  const { t } = useTranslation('family');
  const { mutateAsync: createChildProfile } = useCreateChildProfile();

  async function addChild(request: ChildProfileRequest): Promise<void> {
    const child = await createChildProfile(request);
    playSuccessHaptic();
    navigation.replace('ChildProfile', { childId: child.id });
  }

  return (
    <AuthLayout icon="happy" title={t('add.title')} message={t('add.message')}>
      <NameForm isOwnName={false} submitLabel={t('add.submit')} onSubmit={addChild} />
    </AuthLayout>
  );
}
