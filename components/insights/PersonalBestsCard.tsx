import { router } from 'expo-router';
import { useState } from 'react';

import { WeightFigure } from '@/components/account/WeightFigure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatInTimeZone } from '@/domain/time';
import type { PersonalBest } from '@/services/api/schema';

const COLLAPSED_COUNT = 5;

export function PersonalBestsCard({ personalBests }: { personalBests: readonly PersonalBest[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (personalBests.length === 0) return null;

  const shownBests = isExpanded ? personalBests : personalBests.slice(0, COLLAPSED_COUNT);
  return (
    <Card title="Personal bests">
      {shownBests.map(({ species, weightLb, tripId, caughtAt, timeZone }, index) => (
        <ListRow
          key={species}
          isFlush
          leading={
            index === 0 ? <IconTile icon="trophy-outline" color="warning" /> : <IconTile icon="fish" />
          }
          title={species}
          subtitle={formatInTimeZone(caughtAt, timeZone, 'MMM d, yyyy')}
          trailing={<WeightFigure weightLb={weightLb} />}
          onPress={() => router.push(`/trips/${tripId}`)}
        />
      ))}
      {shownBests.length < personalBests.length && (
        <Button
          variant="text"
          size="small"
          label={`Show all ${personalBests.length} species`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
