import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, Row, Text, useIsNarrowLayout } from '../ui';
import { Logo } from './Logo';

/** The logo, name and tagline. A narrow layout puts them side by side to keep the form visible. */
export function BrandHeader(): ReactNode {
  const { t } = useTranslation('auth');
  const isNarrow = useIsNarrowLayout();
  const nameAndTagline = (
    <>
      <Text role="heading" variant="display">
        Matspot
      </Text>
      <Text variant="input" color="neutral">
        {t('tagline')}
      </Text>
    </>
  );

  return isNarrow ? (
    <Row gap="lg" style={styles.horizontal}>
      <Logo />
      <Column flex>{nameAndTagline}</Column>
    </Row>
  ) : (
    <Column gap="xl" style={styles.stacked}>
      <Logo />
      <Column gap="sm">{nameAndTagline}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  horizontal: { marginBottom: spacing.sm },
  stacked: { marginBottom: spacing.xl },
});
