import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Contours } from './Contours';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    variant?: 'primary' | 'secondary';
    isLoading?: boolean;
  };
}

export function EmptyState({ icon, title, message, color = 'primary', action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <Contours color={color} origin="center" hasGradient={false} />
      <IconTile icon={icon} color={color} size={60} isRound />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="label" weight="regular" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button size="small" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
