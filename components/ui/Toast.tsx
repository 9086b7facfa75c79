import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, getTint, radius, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/ApiError';
import { playHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const appearances = {
  success: { icon: 'check-circle', color: 'primary' },
  error: { icon: 'alert-circle', color: 'danger' },
  info: { icon: 'information', color: 'info' },
} as const;

type ToastType = keyof typeof appearances;

let lastToast: { type: ToastType; text1: string; endTime: number } | undefined;

function showLastToast(): void {
  const visibilityTime = (lastToast?.endTime ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...lastToast, visibilityTime });
}

/** Reports the outcome of an action, with a haptic for success and error. */
export function showToast(message: string, type: ToastType = 'success'): void {
  if (type !== 'info') playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  lastToast = { type, text1: message, endTime: Date.now() + (type === 'error' ? 5000 : 2500) };
  showLastToast();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

function createRenderer(type: ToastType) {
  return function renderToast({ text1 }: ToastConfigParams<unknown>) {
    if (!text1) return null;
    return (
      <Row role="status" style={styles.toast}>
        <Icon name={appearances[type].icon} color={appearances[type].color} />
        <Text variant="label" style={styles.message}>
          {text1}
        </Text>
      </Row>
    );
  };
}

const config: ToastConfig = {
  success: createRenderer('success'),
  error: createRenderer('error'),
  info: createRenderer('info'),
};

/** The last child of the root layout, and of each native modal, which covers the root's. The newest host shows. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // A toast such as "Saved" outlives the modal that it was shown in.
  useEffect(() => showLastToast, []);
  return <Toast config={config} topOffset={top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${getTint('shadow', 0.45)}`,
  },
  message: { flexShrink: 1 },
});
