import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnablePush, usePushPermission } from '../../hooks/usePushPermission';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

export function PushPermissionCard(): ReactNode {
  const { t } = useTranslation('notifications');
  const permission = usePushPermission();
  const enablePush = useEnablePush();
  if (!permission) return null;

  const isGranted = permission === 'granted';
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile
          icon={isGranted ? 'notifications' : 'notifications-off'}
          tone={isGranted ? 'success' : 'warning'}
        />
        <Column flex>
          <Text variant="row">{t(`permission.${permission}.title`)}</Text>
          <Text variant="caption">{t(`permission.${permission}.message`)}</Text>
        </Column>
      </Row>
      {!isGranted && (
        <Button
          compact
          label={t(
            permission === 'blocked' ? 'permission.openSystemSettings' : 'permission.request',
          )}
          pending={enablePush.isPending}
          onPress={() => enablePush.mutate()}
        />
      )}
    </Card>
  );
}
