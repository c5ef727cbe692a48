import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../store/accountStore';
import { IconTile, ListRow, RowGroup, StatusPill } from '../ui';
import { ExportDataRow } from './ExportDataRow';

export function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <RowGroup>
      <ListRow
        title={t('email.title')}
        leading={<IconTile icon="mail" />}
        status={
          !user.is_email_verified && <StatusPill tone="warning" label={t('email.notConfirmed')} />
        }
        chevron
        onPress={() => navigation.navigate(user.is_email_verified ? 'ChangeEmail' : 'ConfirmEmail')}
      />
      <ListRow
        title={t('password.title')}
        subtitle={user.has_password ? undefined : t('password.notSet')}
        leading={<IconTile icon="key" tone="indigo" />}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ExportDataRow />
    </RowGroup>
  );
}
