import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveAccountChanges, saveAccountPhoto } from '../../api/account';
import type { UpdateAccountRequest } from '../../api/generated';
import { NameForm } from '../../components/auth/NameForm';
import { ProfilePhotoEditor } from '../../components/settings/ProfilePhotoEditor';
import { Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { useCurrentUser } from '../../store/accountStore';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const user = useCurrentUser();

  async function saveName(changes: UpdateAccountRequest): Promise<void> {
    await saveAccountChanges(changes);
    showSuccessToast(t('profile.saved'));
    navigation.goBack();
  }

  return (
    <Screen layout="form" title={t('profile.title')}>
      <ProfilePhotoEditor
        name={user.display_name}
        photoUrl={user.photo_url}
        onSave={(photo) => saveAccountPhoto(user.id, photo)}
      />
      <NameForm
        defaultName={user.display_name}
        submitLabel={t('common:actions.save')}
        onSubmit={saveName}
      />
    </Screen>
  );
}
