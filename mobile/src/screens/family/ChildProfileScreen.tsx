import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChildProfile, useDeleteChildProfile, useSaveChildPhoto } from '../../api/family';
import type { ChildProfile } from '../../api/generated';
import { ChildGyms } from '../../components/family/ChildGyms';
import { ConfirmActionSheet } from '../../components/form/ConfirmActionSheet';
import { ProfilePhotoEditor } from '../../components/settings/ProfilePhotoEditor';
import { Button, EmptyState, IconButton, Screen, SectionHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function ChildProfileScreen({
  navigation,
  route,
}: RootScreenProps<'ChildProfile'>): ReactNode {
  const { childId } = route.params;
  const { t } = useTranslation(['family', 'common', 'errors']);
  const child = useChildProfile(childId);

  if (!child) {
    return (
      <Screen>
        <EmptyState
          icon="help-circle"
          title={t('common:queryError.notFoundTitle')}
          message={t('errors:codes.invalid_profile')}
          action={{ label: t('common:actions.goBack'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={child.display_name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('rename')}
          onPress={() => navigation.navigate('RenameChild', { childId })}
        />
      }
    >
      <ChildDetails child={child} />
    </Screen>
  );
}

function ChildDetails({ child }: { child: ChildProfile }): ReactNode {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { mutateAsync: savePhoto } = useSaveChildPhoto(child);
  const { mutateAsync: deleteChildProfile } = useDeleteChildProfile();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteProfile(): Promise<void> {
    await deleteChildProfile(child.id);
    navigation.goBack();
  }

  return (
    <>
      <ProfilePhotoEditor name={child.display_name} photoUrl={child.photo_url} onSave={savePhoto} />
      <SectionHeader variant="overline" title={t('gyms')} />
      <ChildGyms childId={child.id} />
      <Button
        variant="dangerTonal"
        label={t('delete.action')}
        style={styles.deleteButton}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        destructive
        visible={isConfirming}
        title={t('delete.title', { name: child.display_name })}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={deleteProfile}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 'auto' },
});
