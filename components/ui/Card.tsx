import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTint, radius, spacing, type ColorName } from '@/constants/theme';

import { Contours } from './Contours';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Shown as a heading, and names the card as a region. */
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  outlineColor?: ColorName;
  /** Draws tinted depth contours behind the content. */
  contourColor?: ColorName;
  /** For a card inside a sheet or another card. */
  isRaised?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  accessory,
  outlineColor,
  contourColor,
  isRaised,
  onPress,
  style,
  'aria-label': label,
}: CardProps) {
  const cardStyle = [
    styles.card,
    isRaised && styles.raised,
    contourColor && { borderColor: getTint(contourColor, 0.2) },
    outlineColor && { borderColor: getTint(outlineColor, 0.5) },
    style,
  ];
  const content = (
    <>
      {contourColor && <Contours color={contourColor} />}
      {title !== undefined && (
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="overline">
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="textSecondary">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  const regionName = label ?? title;
  return (
    <View role={regionName === undefined ? undefined : 'region'} aria-label={regionName} style={cardStyle}>
      {content}
    </View>
  );
}

/** The card that holds a screen's headline value. */
export function HeroCard({
  color = 'primary',
  ...props
}: Omit<CardProps, 'contourColor'> & { color?: ColorName }) {
  return <Card {...props} contourColor={color} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  raised: { backgroundColor: colors.surfaceRaised },
});
