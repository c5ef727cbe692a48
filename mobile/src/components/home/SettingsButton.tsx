import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../store/accountStore';
import { radius, sizes } from '../../theme';
import { Avatar, Touchable } from '../ui';

export const SettingsButton = memo(function SettingsButton(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Touchable
      aria-label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <Avatar name={user.display_name} photoUrl={user.photo_url} size={sizes.touchTarget} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: radius.round },
});
