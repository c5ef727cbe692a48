import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';
import { CloseGymButton } from './CloseGymButton';

/** The two ways out for a gym's only admin who wants to leave or delete the account. */
export function LastAdminChoices({ membership: { gym } }: { membership: Membership }): ReactNode {
  const { t } = useTranslation('gyms');
  const navigation = useNavigation();

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="shield" tone="warning" />
        <Column flex gap="xs">
          <Text variant="row">{t('lastAdmin.title', { gym: gym.name })}</Text>
          <Text variant="caption">{t('lastAdmin.message')}</Text>
        </Column>
      </Row>
      <Button
        variant="tonal"
        label={t('successor.title')}
        onPress={() => navigation.navigate('ChooseSuccessor', { gymId: gym.id })}
      />
      <CloseGymButton gym={gym} />
    </Card>
  );
}
