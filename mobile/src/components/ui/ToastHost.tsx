import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radius, sizes, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useScreenReaderAnnouncement } from './useScreenReaderAnnouncement';

interface ToastMessageProps {
  icon: IconName;
  tone: Tone;
  text1?: string;
  isVisible: boolean;
}

function ToastMessage({ icon, tone, text1: message, isVisible }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  useScreenReaderAnnouncement(isVisible ? message : undefined);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastMessage {...params} icon="checkmark-circle" tone="success" />,
  error: (params) => <ToastMessage {...params} icon="alert-circle" tone="danger" />,
  info: (params) => <ToastMessage {...params} icon="information-circle" tone="primary" />,
  offline: (params) => <ToastMessage {...params} icon="cloud-offline" tone="warning" />,
};

/** Renders the toasts of `Toast.show` below the header. Mount it once, after the navigator. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + sizes.tabHeader} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px -6px ${colors.backdrop}`,
  },
  message: { flexShrink: 1 },
}));
