import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

const ICON_SIZE = 20;

const DEFAULT_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const satisfies Record<string, IconName>;

export type BannerTone = keyof typeof DEFAULT_ICONS;

interface BannerProps {
  title?: string;
  message: string;
  tone?: BannerTone;
  /** Has screen readers announce `message`. Defaults to true for the `danger` tone. */
  isAlert?: boolean;
  icon?: IconName;
  numberOfLines?: number;
  /** Makes the message a button that opens the banner's subject. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'primary',
  isAlert = tone === 'danger',
  icon = DEFAULT_ICONS[tone],
  numberOfLines,
  onPress,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation('ui');
  const { getOpaqueTint } = useTheme();
  useScreenReaderAnnouncement(isAlert ? message : undefined);

  const bodyStyle = [styles.body, action && styles.bodyAboveAction, onDismiss && styles.bodyBeside];
  const content = (
    <>
      <Icon name={icon} size={ICON_SIZE} color={tone} />
      <View style={styles.flexible}>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="label" color={title ? 'text' : tone} numberOfLines={numberOfLines}>
          {message}
        </Text>
      </View>
    </>
  );

  return (
    <View style={[styles.banner, { backgroundColor: getOpaqueTint(tone, 'background') }]}>
      <View style={styles.flexible}>
        {onPress ? (
          <Touchable onPress={onPress} style={bodyStyle}>
            {content}
          </Touchable>
        ) : (
          <View accessible role={isAlert ? 'alert' : 'status'} style={bodyStyle}>
            {content}
          </View>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong">{action.label}</Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  flexible: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  bodyAboveAction: { paddingBottom: 0 },
  bodyBeside: { paddingRight: 0 },
  action: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginLeft: spacing.md + ICON_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
