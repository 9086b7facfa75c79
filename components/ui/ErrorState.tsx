import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ErrorStateProps {
  /** The cause. */
  message: string;
  onRetry: () => void;
  /** `block` goes inside a titled `Card`; `screen` stands alone. */
  variant?: 'screen' | 'block';
  isOffline?: boolean;
}

export function ErrorState({ message, onRetry, variant = 'screen', isOffline }: ErrorStateProps) {
  const icon = isOffline ? 'cloud-off-outline' : 'cloud-alert-outline';
  const color = isOffline ? 'warning' : 'danger';

  if (variant === 'screen') {
    return (
      <EmptyState
        icon={icon}
        color={color}
        title={isOffline ? "You're offline" : "That didn't load"}
        message={message}
        action={{ label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      />
    );
  }
  return (
    <Column>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <Column isFlexible>
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
      <Button label="Unavailable, retry" icon="refresh" variant="secondary" size="small" onPress={onRetry} />
    </Column>
  );
}
