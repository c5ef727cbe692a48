import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildProfile, useRenameChildProfile } from '../../api/family';
import type { ChildProfileRequest } from '../../api/generated';
import { NameForm } from '../../components/auth/NameForm';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { playSuccessHaptic } from '../../services/feedback';

export function RenameChildScreen({
  navigation,
  route,
}: RootScreenProps<'RenameChild'>): ReactNode {
  const { childId } = route.params;
  const { t } = useTranslation(['family', 'common']);
  const child = useChildProfile(childId);
  const { mutateAsync: renameChild } = useRenameChildProfile(childId);

  async function saveName(request: ChildProfileRequest): Promise<void> {
    await renameChild(request);
    playSuccessHaptic();
    navigation.goBack();
  }

  return (
    <Screen layout="form" title={t('rename')}>
      <NameForm
        isOwnName={false}
        defaultName={child?.display_name}
        submitLabel={t('common:actions.save')}
        onSubmit={saveName}
      />
    </Screen>
  );
}
