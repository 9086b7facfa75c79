import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: ColumnProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: ColumnProps & { isWrapping?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
