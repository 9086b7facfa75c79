import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, getTint, MAX_PINNED_FONT_SCALE, radius, spacing } from '@/constants/theme';

interface PickerDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds an inline picker. A `Sheet` cannot: its pan gesture would take the drags meant for the wheels. */
export function PickerDialog({ title, onClose, children }: PickerDialogProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.overlay}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
        <Column
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: bottom + spacing.lg }]}
        >
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {title}
          </Text>
          <Column align="center">{children}</Column>
          <Button label="Done" onPress={onClose} />
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: getTint('shadow', 0.6) },
  backdrop: { flex: 1 },
  panel: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
