import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { DetailText } from './DetailText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces `title` and `subtitle`. */
  titleContent?: ReactNode;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  titleContent,
  actions,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Column flex>
        {titleContent ?? <HeaderTitle variant="title" title={title} subtitle={subtitle} />}
      </Column>
      {Boolean(actions) && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

export function StackHeader({
  title,
  subtitle,
  titleContent,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation('ui');
  const goBack = useGoBack();
  return (
    <Row gap="xs" style={[styles.stackHeader, !goBack && styles.rootStackHeader]}>
      {goBack && <IconButton icon="chevron-back" size={26} label={t('back')} onPress={goBack} />}
      <Column flex>
        {titleContent ?? <HeaderTitle variant="section" title={title} subtitle={subtitle} />}
      </Column>
      <View style={styles.stackActions}>{actions}</View>
    </Row>
  );
}

interface HeaderTitleProps extends Pick<ScreenHeaderProps, 'title' | 'subtitle'> {
  variant: 'title' | 'section';
}

function HeaderTitle({ variant, title = '', subtitle = '' }: HeaderTitleProps): ReactNode {
  return (
    <>
      {title !== '' && (
        <DetailText role="heading" variant={variant} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </DetailText>
      )}
      {subtitle !== '' && (
        <DetailText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </DetailText>
      )}
    </>
  );
}

/** Returns undefined on the first screen of a stack and outside a navigator. */
function useGoBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!navigation || navigation.getState().routes[0]?.key === route?.key) {
    return undefined;
  }
  return () => navigation.goBack();
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: sizes.tabHeader,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
  },
  stackHeader: { minHeight: 56, padding: spacing.xs },
  rootStackHeader: { paddingLeft: sizes.screenMargin },
  stackActions: { flexDirection: 'row', alignItems: 'center' },
});
