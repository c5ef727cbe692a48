import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Session } from '../../api/generated';
import { differsFromDeviceOffset } from '../../utils/dates';
import { Icon, Row, Text } from '../ui';

interface GymTimeNoteProps {
  sessions: Session[];
}

/** Labels the times of one gym's `sessions` when the phone is at another UTC offset. */
export function GymTimeNote({ sessions }: GymTimeNoteProps): ReactNode {
  const { t } = useTranslation('schedule');
  const session = sessions.find(({ starts_at }) => differsFromDeviceOffset(starts_at));
  if (!session) return null;
  return (
    <Row>
      <Icon name="globe-outline" size={16} />
      <Text variant="caption" style={styles.text}>
        {t('gymTime.note', { city: session.gym_city })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
