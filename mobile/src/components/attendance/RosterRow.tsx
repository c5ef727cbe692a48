import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceStatus } from '../../api/generated';
import type { MarkHandler } from '../../hooks/useRosterMarking';
import { createThemedStyles, radius, sizes } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import type { RosterMember } from '../../utils/roster';
import { GuardianName } from '../family/GuardianName';
import { SmallBelts } from '../ranks/SmallBelts';
import { Avatar, Icon, ListRow, StatusPill, Text, Touchable, useIsNarrowLayout } from '../ui';

const STATUSES: AttendanceStatus[] = ['absent', 'present'];
const BUTTON_SIZE = sizes.touchTarget + 4;

interface RosterRowProps extends RosterMember {
  isReadOnly: boolean;
  onMark: MarkHandler;
}

/** Takes the member's fields as separate props, so that only a changed row renders again. */
export const RosterRow = memo(function RosterRow({
  isReadOnly,
  onMark,
  ...member
}: RosterRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { display_name: name, previous_attendance_count: classCount } = member;
  const isFirstClass = classCount === 0;

  function getSubtitle(): string {
    if (!member.is_walk_in) {
      return isFirstClass ? t('row.firstClass') : t('row.classCount', { count: classCount });
    }
    if (member.status === undefined) return t('row.noLongerListed');
    return joinDetails(t('row.walkIn'), isFirstClass && t('row.firstClass'));
  }

  return (
    <ListRow
      title={name}
      leading={!isNarrow && <Avatar name={name} photoUrl={member.photo_url} />}
      trailing={
        isReadOnly &&
        member.status && (
          <StatusPill
            tone={member.status === 'present' ? 'success' : 'danger'}
            label={t(`status.${member.status}`)}
          />
        )
      }
      inlineActions
      actions={
        !isReadOnly &&
        STATUSES.map((status) => {
          const isSelected = member.status === status;
          return (
            <Touchable
              key={status}
              role="radio"
              aria-label={`${name}: ${t(`status.${status}`)}`}
              aria-checked={isSelected}
              onPress={() => onMark([member], status)}
              style={[styles.button, isSelected && styles[status]]}
            >
              <Icon
                name={status === 'present' ? 'checkmark' : 'close'}
                size={24}
                color={isSelected ? 'onTone' : 'textSecondary'}
              />
            </Touchable>
          );
        })
      }
    >
      <SmallBelts belts={member.belts}>
        <Text variant="caption" color={isFirstClass ? 'primary' : undefined}>
          {getSubtitle()}
        </Text>
      </SmallBelts>
      <GuardianName name={member.guardian_name} />
    </ListRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  present: { backgroundColor: colors.success },
  absent: { backgroundColor: colors.danger },
}));
