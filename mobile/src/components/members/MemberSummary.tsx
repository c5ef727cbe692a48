import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Member } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { showErrorToast } from '../../services/feedback';
import { getEmailUrl } from '../../utils/contactUrls';
import { toDeviceTimestamp } from '../../utils/dates';
import { GuardianName } from '../family/GuardianName';
import { Avatar, Column, IconTile, ListRow, Row, RowGroup, Text } from '../ui';
import { RolePill } from './RolePill';

export function MemberSummary({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('manage');
  const { formatDate } = useFormatters();
  const { display_name: name, email } = member;

  return (
    <>
      <Row gap="lg">
        <Avatar size={72} name={name} photoUrl={member.photo_url} />
        <Column flex gap="xs" align="flex-start">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <GuardianName name={member.guardian_name} />
          <RolePill role={member.role} />
        </Column>
      </Row>
      <RowGroup>
        {email !== undefined && (
          <ListRow
            leading={<IconTile icon="mail" />}
            title={t('member.sendEmail')}
            subtitle={email}
            onPress={() => void Linking.openURL(getEmailUrl(email)).catch(showErrorToast)}
          />
        )}
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={t('member.since')}
          subtitle={formatDate(toDeviceTimestamp(member.joined_at), 'withYear')}
        />
      </RowGroup>
    </>
  );
}
