import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function RuleList({ title, sentences }: { title: string; sentences: readonly string[] }) {
  return (
    <Card title={title}>
      {sentences.map((sentence) => (
        <Row key={sentence} align="flex-start">
          <Icon name="circle-medium" color="primary" />
          <Column isFlexible>
            <Text variant="label" weight="regular">
              {sentence}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
