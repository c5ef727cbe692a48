import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/generated';
import { useEndMembership } from '../../api/memberships';
import { showSuccessToast } from '../../services/feedback';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { Banner, Button } from '../ui';

/** Removes member after a confirmation, and then leaves the screen. */
export function RemoveMemberButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('manage');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync: endMembership } = useEndMembership();
  const name = member.display_name;

  async function removeMember(): Promise<void> {
    await endMembership(member);
    showSuccessToast(t('remove.done', { name }));
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        label={t('remove.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmActionSheet
        destructive
        visible={isSheetOpen}
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={removeMember}
        onClose={() => setIsSheetOpen(false)}
      >
        {member.role !== 'student' && (
          <Banner tone="warning" message={t('remove.instructorWarning')} />
        )}
      </ConfirmActionSheet>
    </>
  );
}
