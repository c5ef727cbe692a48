import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsActingForChild } from '../../store/accountStore';
import { Button, EmptyState, Row, Text } from '../ui';
import { PendingRequests } from './PendingRequests';

/** Home for a profile without an active membership. */
export function NoGymState(): ReactNode {
  const { t } = useTranslation('gyms');
  const navigation = useNavigation();
  const isActingForChild = useIsActingForChild();

  return (
    <>
      <EmptyState icon="people" title={t('noGym.title')} message={t('noGym.message')}>
        <Button
          icon="key-outline"
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinWithCode')}
        />
        <Button
          variant="outline"
          icon="compass-outline"
          label={t('noGym.discover')}
          onPress={() => navigation.navigate('DiscoverGyms')}
        />
      </EmptyState>
      <PendingRequests />
      {!isActingForChild && (
        <Row wrap justify="center" gap="xs">
          <Text variant="label" color="textSecondary">
            {t('noGym.ownerQuestion')}
          </Text>
          <Button
            variant="link"
            label={t('noGym.ownerAction')}
            onPress={() => navigation.navigate('CreateGym')}
          />
        </Row>
      )}
    </>
  );
}
