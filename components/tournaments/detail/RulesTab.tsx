import { RuleList } from '@/components/tournaments/ranking/RuleList';
import { TabContent } from '@/components/tournaments/TabContent';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Tournament } from '@/services/api/schema';

import { EventDetails } from './EventSummary';

export function RulesTab({
  tournament,
  onRefresh,
}: {
  tournament: Tournament;
  onRefresh: () => Promise<unknown>;
}) {
  return (
    <TabContent onRefresh={onRefresh}>
      <RuleList title="Scoring" sentences={tournament.ruleSentences} />
      {tournament.rulesText !== '' && (
        <Card title="From the host">
          <Text selectable variant="label" weight="regular">
            {tournament.rulesText}
          </Text>
        </Card>
      )}
      <EventDetails tournament={tournament} />
    </TabContent>
  );
}
