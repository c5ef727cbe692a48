import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../api/generated';
import { useUpdateMember } from '../../api/members';
import { showSuccessToast } from '../../services/feedback';
import { useProfileId } from '../../store/accountStore';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { Banner } from '../ui';

interface ChangeRoleSheetProps {
  member: Member;
  newRole: Role;
  onChanged: () => void;
  onClose: () => void;
}

export function ChangeRoleSheet({
  member,
  newRole,
  onChanged,
  onClose,
}: ChangeRoleSheetProps): ReactNode {
  const { t } = useTranslation('manage');
  const { mutateAsync: updateMember } = useUpdateMember();
  const isOwnRole = member.user_id === useProfileId();
  const name = member.display_name;

  async function changeRole(): Promise<void> {
    await updateMember({ member, role: newRole });
    showSuccessToast(t(`role.${newRole}.done`, { name }));
    onChanged();
  }

  return (
    <ConfirmActionSheet
      visible
      title={t(`role.${newRole}.title`, { name })}
      message={t(`role.${newRole}.message`)}
      confirmLabel={t('role.confirm')}
      onConfirm={changeRole}
      onClose={onClose}
    >
      {isOwnRole && <Banner tone="warning" message={t('role.ownRoleWarning')} />}
    </ConfirmActionSheet>
  );
}
