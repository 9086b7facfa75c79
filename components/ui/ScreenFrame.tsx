import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

export interface ScreenFrameProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind everything, usually `Contours`. */
  backdrop?: ReactNode;
}

/** The part of the home indicator's area that no tab bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

/** Safe areas, keyboard avoidance and pinned parts, shared by `Screen` and `ListScreen`. */
export function ScreenFrame({
  header,
  footer,
  backdrop,
  children,
}: ScreenFrameProps & { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset(), spacing.md);
  // The keyboard covers the home indicator, so the footer's padding for it may slide underneath.
  const keyboardOffset = footer ? spacing.md - footerPadding : 0;
  return (
    // Android draws edge to edge, so it needs the padding behaviour too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      {backdrop}
      <View style={[styles.body, { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {children}
        {footer ? <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
