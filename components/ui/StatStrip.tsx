import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Card } from './Card';
import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';

export interface Stat {
  label: string;
  value: string | number | null;
  unit?: string;
  icon?: IconName;
  color?: ColorName;
}

interface StatStripProps {
  stats: readonly Stat[];
  /** `plain` has no card of its own; `raised` suits a sheet. */
  variant?: 'card' | 'raised' | 'plain';
  'aria-label'?: string;
}

/** Two to four figures side by side; two per row at large text sizes. */
export function StatStrip({ stats, variant = 'card', ...props }: StatStripProps) {
  const isCompact = useIsCompact();
  const columnCount = useIsLargeText() ? 2 : stats.length;
  const cells = (
    <View style={styles.strip}>
      {stats.map(({ label, icon, ...figure }, index) => (
        <View
          key={index}
          accessible
          style={[styles.cell, { width: `${100 / columnCount}%` }, index % columnCount > 0 && styles.divided]}
        >
          {icon && <Icon name={icon} size={18} color="primary" />}
          <Figure {...figure} caption={label} align="center" variant={isCompact ? 'heading' : 'figure'} />
        </View>
      ))}
    </View>
  );

  if (variant === 'plain') return cells;
  return (
    <Card {...props} isRaised={variant === 'raised'} style={styles.card}>
      {cells}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md + 2 },
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
