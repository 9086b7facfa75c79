import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, spacing, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile`, `DateTile` or `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** A control beside the row, pressed independently of it. */
  action?: ReactNode;
  titleColor?: ColorName;
  isHighlighted?: boolean;
  /** Removes the padding, for a row inside a `Card` or `Sheet`. */
  isFlush?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  titleColor,
  isHighlighted,
  isFlush,
  onPress,
  ...props
}: ListRowProps) {
  const Body = onPress ? Touchable : View;
  // Large text needs the whole width, or words break: the chevron goes, and the rest moves under the text.
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && trailing === undefined && !action && !isLargeText;
  return (
    <View
      style={[
        styles.row,
        !isFlush && styles.inset,
        isHighlighted && styles.highlighted,
        isLargeText && styles.wrappingRow,
      ]}
    >
      <Body
        {...props}
        {...(onPress && { onPress })}
        style={[styles.body, !isFlush && styles.paddedBody, isLargeText && styles.wideBody]}
      >
        {leading}
        <Column gap="none" isFlexible>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
        </Column>
        {!isLargeText && trailing}
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </Body>
      {isLargeText && action ? <View style={styles.stackedAction}>{action}</View> : action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  highlighted: { backgroundColor: getTint('primary', 0.08) },
  body: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wideBody: { minWidth: '100%' },
  stackedTrailing: { alignItems: 'flex-start', paddingTop: spacing.xs },
  stackedAction: { paddingBottom: spacing.sm },
  paddedBody: { minHeight: 56, paddingVertical: spacing.md },
});
