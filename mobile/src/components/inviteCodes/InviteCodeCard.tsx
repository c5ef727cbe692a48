import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InviteCode, InviteCodeStatus } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme';
import { toDeviceTimestamp } from '../../utils/dates';
import { formatInviteCode } from '../../utils/inviteCodes';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Column, Row, StatusPill, Text } from '../ui';
import { InviteCodeActions } from './InviteCodeActions';

const STATUS_TONES: Record<InviteCodeStatus, Tone> = {
  active: 'success',
  revoked: 'danger',
  expired: 'neutral',
  used_up: 'neutral',
};

export function InviteCodeCard({ inviteCode }: { inviteCode: InviteCode }): ReactNode {
  const { t } = useTranslation('manage');
  const { formatDate, formatTime } = useFormatters();
  const { code, status, uses, max_uses: maxUses, expires_at: expiresAt } = inviteCode;
  const isActive = status === 'active';

  function describeExpiry(): string | undefined {
    if (!isActive && status !== 'expired') return undefined;
    if (expiresAt === undefined) return t('codes.noExpiry');
    const timestamp = toDeviceTimestamp(expiresAt);
    const time = `${formatDate(timestamp, 'short')}, ${formatTime(timestamp)}`;
    return t(isActive ? 'codes.validUntil' : 'codes.wasValidUntil', { time });
  }

  const usage =
    maxUses === undefined
      ? t('codes.uses', { count: uses })
      : t('codes.limitedUses', { uses, maxUses });
  return (
    <Card gap="md">
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text
            selectable
            variant={isActive ? 'heading' : 'row'}
            color={isActive ? 'text' : 'textSecondary'}
            style={styles.code}
          >
            {formatInviteCode(code)}
          </Text>
          <StatusPill tone={STATUS_TONES[status]} label={t(`codes.status.${status}`)} />
        </Row>
        <Text variant="caption">{joinDetails(usage, describeExpiry())}</Text>
      </Column>
      {isActive && <InviteCodeActions key={inviteCode.id} inviteCode={inviteCode} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});
