import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

/** Puts a label above any input, and its hint or error below. */
export function Field({ label, hint, error, isFlexible, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column isFlexible={isFlexible} style={styles.field}>
      {label !== undefined && <Text variant="secondary">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}

/** The box that text and picker fields share. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
