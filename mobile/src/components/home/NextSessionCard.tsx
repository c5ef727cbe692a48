import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Session } from '../../api/generated';
import { useSelectedGym } from '../../api/memberships';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone, spacing } from '../../theme';
import { MINUTE_MS } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { SessionStatusPill } from '../booking/SessionStatusPill';
import { Column, DetailText, GradientCard, Icon, type IconName, Row, Text } from '../ui';

const MAX_COUNTDOWN_MINUTES = 12 * 60;

interface NextSessionCardProps {
  session: Session;
}

export function NextSessionCard({ session }: NextSessionCardProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDiscipline, formatDuration, formatRelativeDay } = useFormatters();
  const { formatInstructor, formatSessionTimeRange } = useSessionFormatters();
  const { gym: selectedGym } = useSelectedGym();
  const currentTime = useCurrentTime();
  const tone = getDisciplineTone(session.discipline);

  function getHeadline(): string {
    const minutes = Math.ceil((Date.parse(session.starts_at) - currentTime.getTime()) / MINUTE_MS);
    if (minutes <= 0) return t('nextClass.inProgress');
    if (minutes > MAX_COUNTDOWN_MINUTES) return t('nextClass.title');
    return t('nextClass.countdown', { duration: formatDuration(minutes) });
  }

  const day = formatRelativeDay(session.starts_at, currentTime);
  return (
    <GradientCard
      tone={tone}
      gap="sm"
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Row justify="space-between">
        <DetailText variant="overline" color={tone} style={styles.shrinking}>
          {getHeadline()}
        </DetailText>
        <SessionStatusPill session={session} />
      </Row>
      <Column gap="xs">
        <Text variant="title">{formatDiscipline(session.discipline)}</Text>
        <DetailText variant="bodyStrong">
          {joinDetails(`${day} ${formatSessionTimeRange(session)}`, session.title)}
        </DetailText>
      </Column>
      <Row wrap gap="xs">
        <Fact icon="person-outline" text={formatInstructor(session)} />
        {session.room !== '' && <Fact icon="location-outline" text={session.room} />}
        {session.gym_id !== selectedGym?.id && (
          <Fact icon="business-outline" text={session.gym_name} />
        )}
      </Row>
    </GradientCard>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={16} color="neutral" />
      <Text variant="label" color="neutral" style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  fact: { flexShrink: 1, marginRight: spacing.md },
});
