import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, spacing, type ColorName } from '@/constants/theme';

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
  const chevron = onPress && !action && <Icon name="chevron-right" color="textMuted" />;
  return (
    <View style={[styles.row, !isFlush && styles.inset, isHighlighted && styles.highlighted]}>
      <Body {...props} {...(onPress && { onPress })} style={[styles.body, !isFlush && styles.paddedBody]}>
        {leading}
        <Column gap="none" isFlexible>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Column>
        {trailing === undefined ? chevron : trailing}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  highlighted: { backgroundColor: getTint('primary', 0.08) },
  body: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  paddedBody: { minHeight: 56, paddingVertical: spacing.md },
});
