import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '../../api/generated';
import { useUpdateMember } from '../../api/members';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { showErrorToast, showSuccessToast } from '../../services/feedback';
import { toDeviceTimestamp } from '../../utils/dates';
import { GuardianName } from '../family/GuardianName';
import { Avatar, Button, Card, Column, Row, Text } from '../ui';

type JoinRequestAnswer = 'active' | 'rejected';

export function JoinRequestCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('manage');
  const { formatRelativeDay, formatTime } = useFormatters();
  const currentTime = useCurrentTime();
  const { mutateAsync: updateMember, isPending, variables } = useUpdateMember();
  const pendingAnswer = isPending ? variables.state : undefined;
  const name = member.display_name;
  const requestedAt = toDeviceTimestamp(member.joined_at);

  async function answerRequest(state: JoinRequestAnswer): Promise<void> {
    try {
      await updateMember({ member, state });
      showSuccessToast(t(`requests.done.${state}`, { name }));
    } catch (error) {
      // A toast outlives the card, which disappears when the request was withdrawn meanwhile.
      showErrorToast(error);
    }
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar size={48} name={name} photoUrl={member.photo_url} />
        <Column flex>
          <Text variant="row">{name}</Text>
          <GuardianName name={member.guardian_name} />
          {member.email !== undefined && <Text variant="caption">{member.email}</Text>}
          <Text variant="caption">
            {`${formatRelativeDay(requestedAt, currentTime, 'short')}, ${formatTime(requestedAt)}`}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button
          compact
          variant="outline"
          label={t('requests.reject')}
          aria-label={t('requests.rejectLabel', { name })}
          pending={pendingAnswer === 'rejected'}
          disabled={pendingAnswer === 'active'}
          style={styles.button}
          onPress={() => void answerRequest('rejected')}
        />
        <Button
          compact
          label={t('requests.approve')}
          aria-label={t('requests.approveLabel', { name })}
          pending={pendingAnswer === 'active'}
          disabled={pendingAnswer === 'rejected'}
          style={styles.button}
          onPress={() => void answerRequest('active')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 110 },
});
