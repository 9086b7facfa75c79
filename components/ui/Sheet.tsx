import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radius, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PinnedTitle } from './PinnedTitle';
import { ToastHost } from './Toast';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet is off screen. To navigate or present something else, use `useActionAfterSheet`. */
  onHidden?: () => void;
  title: string;
  subtitle?: string;
  /** Replaces the close button. */
  accessory?: ReactNode;
  /** Pinned below the title, such as a search field. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps a fixed height, for content that changes as the user types. */
  isTall?: boolean;
  /** Barely dims the screen behind, such as a map that the sheet describes. */
  isBackdropClear?: boolean;
  children?: ReactNode;
}

// Leaves a strip of the screen behind visible, to tap for dismissal.
const MAX_HEIGHT_RATIO = 0.85;

export function Sheet({
  isOpen,
  onClose,
  onHidden,
  title,
  subtitle,
  accessory,
  header,
  footer,
  isTall,
  isBackdropClear,
  children,
}: SheetProps) {
  const sheetRef = useRef<ActionSheetRef>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isMotionReduced = useReducedMotion();
  // The library keeps the onClose of an earlier render, so the current props are read through a ref.
  const latestProps = useRef({ isOpen, onClose, onHidden });
  useEffect(() => {
    latestProps.current = { isOpen, onClose, onHidden };
  });

  useEffect(() => {
    if (isOpen) sheetRef.current?.show();
    else if (sheetRef.current?.isOpen()) sheetRef.current.hide();
  }, [isOpen]);

  // A native modal would stay above a screen that a link or an expired session opens.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => latestProps.current.onClose());
  }, [isOpen, navigation]);

  const handleHidden = () => {
    if (latestProps.current.isOpen) latestProps.current.onClose();
    latestProps.current.onHidden?.();
  };

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      animated={!isMotionReduced}
      onClose={handleHidden}
      overlayColor={colors.shadow}
      defaultOverlayOpacity={isBackdropClear ? 0.15 : 0.6}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      ExtraOverlayComponent={isOpen && <ToastHost />}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.body, isTall ? { height: maxHeight } : { maxHeight }]}
      >
        <Column style={styles.inset}>
          <Row>
            <PinnedTitle title={title} subtitle={subtitle} />
            {accessory ?? <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />}
          </Row>
          {header}
        </Column>
        {children ? (
          <ScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white">
            <Column style={styles.inset}>{children}</Column>
          </ScrollView>
        ) : null}
        {footer ? (
          <Column gap="sm" style={styles.inset}>
            {footer}
          </Column>
        ) : null}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  indicator: { width: 38, height: 4, marginTop: spacing.sm, backgroundColor: colors.track },
  body: { flexShrink: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});
