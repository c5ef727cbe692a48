import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { InviteCode } from '../../api/generated';
import { useRevokeInviteCode } from '../../api/inviteCodes';
import { useGymMembership } from '../../api/memberships';
import { useDeviceServices } from '../../services/deviceServices';
import { playSuccessHaptic, showErrorToast, showSuccessToast } from '../../services/feedback';
import { formatInviteCode, getInvitePageUrl } from '../../utils/inviteCodes';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { Button, IconButton, Row } from '../ui';

export function InviteCodeActions({ inviteCode }: { inviteCode: InviteCode }): ReactNode {
  const { t } = useTranslation('manage');
  const { apiBaseUrl, sharing } = useDeviceServices();
  const gym = useGymMembership(inviteCode.gym_id)?.gym;
  const { mutateAsync: revokeInviteCode } = useRevokeInviteCode(inviteCode);
  const [isRevokeSheetOpen, setIsRevokeSheetOpen] = useState(false);
  const code = formatInviteCode(inviteCode.code);
  const pageUrl = getInvitePageUrl(apiBaseUrl, inviteCode.code);

  function shareInvitation(): void {
    sharing
      .shareText(t('codes.shareText', { gym: gym?.name, code, pageUrl }))
      .catch(showErrorToast);
  }

  function copyCode(): void {
    setStringAsync(code).then(() => showSuccessToast(t('codes.copied')), showErrorToast);
  }

  return (
    <Row wrap gap="xs">
      <Button
        compact
        variant="tonal"
        icon="share-outline"
        label={t('codes.share')}
        aria-label={t('codes.shareLabel', { code })}
        style={styles.shareButton}
        onPress={shareInvitation}
      />
      <IconButton
        icon="copy-outline"
        size={22}
        label={t('codes.copyLabel', { code })}
        onPress={copyCode}
      />
      <IconButton
        icon="qr-code-outline"
        size={22}
        label={t('codes.printLabel', { code })}
        onPress={() => void Linking.openURL(pageUrl).catch(showErrorToast)}
      />
      <IconButton
        icon="ban-outline"
        size={22}
        color="danger"
        label={t('codes.revokeLabel', { code })}
        onPress={() => setIsRevokeSheetOpen(true)}
      />
      <ConfirmActionSheet
        destructive
        visible={isRevokeSheetOpen}
        title={t('codes.revoke.title', { code })}
        message={t('codes.revoke.message')}
        confirmLabel={t('codes.revoke.confirm')}
        onConfirm={() => revokeInviteCode().then(playSuccessHaptic)}
        onClose={() => setIsRevokeSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shareButton: { flexGrow: 1 },
});
