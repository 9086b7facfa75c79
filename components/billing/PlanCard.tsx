import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MISSING_VALUE } from '@/domain/numbers';
import { usePrice } from '@/hooks/billing/usePrice';

export function PlanCard() {
  const { data: price, isPending } = usePrice();

  return (
    <Card outlineColor="primary" aria-label="Plan">
      <Row justify="space-between" isWrapping>
        <Column gap="none" style={styles.description}>
          <Text weight="semibold">Yearly</Text>
          <Text variant="secondary">Renews until you cancel</Text>
        </Column>
        {isPending ? (
          <Skeleton width={76} height={24} />
        ) : (
          <Text variant="figure">{price ?? MISSING_VALUE}</Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
});
