import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Belt, EventAttendee } from '../../api/generated';
import { useRankFormatters } from '../../hooks/useRankFormatters';
import { Icon, IconButton, ListRow, Row, Text } from '../ui';
import { BeltGraphic } from './BeltGraphic';

interface GradingAttendeeRowProps {
  attendee: EventAttendee;
  currentBelt: Belt | undefined;
  /** Undefined while the attendee is not selected. */
  awardedBelt: Belt | undefined;
  onToggle: () => void;
  onEdit: () => void;
}

export function GradingAttendeeRow({
  attendee,
  currentBelt,
  awardedBelt,
  onToggle,
  onEdit,
}: GradingAttendeeRowProps): ReactNode {
  const { t } = useTranslation('ranks');
  const { formatBelt } = useRankFormatters();
  const name = attendee.display_name;
  const displayedBelt = awardedBelt ?? currentBelt;
  return (
    <ListRow
      role="checkbox"
      aria-checked={awardedBelt !== undefined}
      leading={
        <Icon
          name={awardedBelt ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={awardedBelt ? 'primary' : 'textSecondary'}
        />
      }
      title={name}
      chevron={false}
      onPress={onToggle}
      inlineActions
      actions={
        awardedBelt && (
          <IconButton
            icon="create-outline"
            label={t('grading.change', { name })}
            onPress={onEdit}
          />
        )
      }
    >
      <Row wrap gap="xs" style={styles.belt}>
        {displayedBelt && <BeltGraphic belt={displayedBelt} />}
        {awardedBelt ? (
          <Text variant="captionStrong" color="primary">
            {t('grading.newBelt', { belt: formatBelt(awardedBelt) })}
          </Text>
        ) : (
          <Text variant="caption">{currentBelt ? formatBelt(currentBelt) : t('noRank')}</Text>
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  belt: { marginTop: 2 },
});
