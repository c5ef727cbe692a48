import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Logo } from '../../components/auth/Logo';
import {
  Card,
  Column,
  Icon,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components/ui';
import { showErrorToast } from '../../services/feedback';
import { spacing } from '../../theme';

const CREDITS = [
  { id: 'cities', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { id: 'citiesLicense', name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { id: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
  { id: 'map', name: 'Google Maps', url: 'https://maps.google.com/help/terms_maps/' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={t('about.title')} gradient="primary">
      <Column align="center" gap="xs" style={styles.identity}>
        <Logo />
        <Text variant="title" style={styles.name}>
          Matspot
        </Text>
        {version !== undefined && <Text variant="caption">{t('about.version', { version })}</Text>}
      </Column>
      <SectionHeader variant="overline" title={t('about.privacyTitle')} />
      <Card>
        <Text color="textSecondary">{t('about.privacy')}</Text>
      </Card>
      <SectionHeader variant="overline" title={t('about.creditsTitle')} />
      <RowGroup>
        {CREDITS.map(({ id, name, url }) => (
          <ListRow
            key={id}
            role="link"
            title={name}
            subtitle={t(`about.credits.${id}`)}
            trailing={<Icon name="open-outline" size={18} />}
            onPress={() => void Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('about.translations')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.md },
  name: { marginTop: spacing.sm },
});
