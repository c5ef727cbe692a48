import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRows } from '../../components/settings/AccountRows';
import { PreferenceRows } from '../../components/settings/PreferenceRows';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { Avatar, IconTile, ListRow, RowGroup, Screen, SectionHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { selectProfile, useCurrentUser } from '../../store/accountStore';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'family']);
  const user = useCurrentUser();

  function openAccountDeletion(): void {
    // The last-admin choices on that screen need the account holder's roles.
    selectProfile(user.id);
    navigation.navigate('DeleteAccount');
  }

  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ListRow
          title={user.display_name}
          subtitle={user.email}
          leading={<Avatar name={user.display_name} photoUrl={user.photo_url} size={56} />}
          accessibilityHint={t('profile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowGroup>
      <SectionHeader variant="overline" title={t('sections.training')} />
      <RowGroup>
        <ListRow
          title={t('myGyms')}
          leading={<IconTile icon="business" tone="orange" />}
          onPress={() => navigation.navigate('MyGyms')}
        />
        <ListRow
          title={t('family:title')}
          leading={<IconTile icon="people" tone="pink" />}
          onPress={() => navigation.navigate('Family')}
        />
      </RowGroup>
      <SectionHeader variant="overline" title={t('sections.preferences')} />
      <PreferenceRows />
      <SectionHeader variant="overline" title={t('sections.account')} />
      <AccountRows />
      <RowGroup>
        <ListRow
          title={t('about.title')}
          leading={<IconTile icon="information-circle" tone="neutral" />}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title={t('deletion.title')}
          titleColor="danger"
          leading={<IconTile icon="trash" tone="danger" />}
          onPress={openAccountDeletion}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
