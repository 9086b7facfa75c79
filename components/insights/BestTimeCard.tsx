import { BarChart } from '@/components/charts/BarChart';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { InsightGroup, InsightReport } from '@/services/api/schema';

import { capitalizeKey, formatFishCount, formatRate, formatTimeOfDay } from './labels';

/** Abbreviates the labels that would run into their neighbours. */
function getBarLabel(key: string, isCompact: boolean) {
  if (key === 'afternoon') return 'Aft.';
  return key === 'morning' && isCompact ? 'Morn.' : capitalizeKey(key);
}

function describeBestTime(best: InsightGroup, total: InsightGroup) {
  const share = `${formatNumber(best.catchCount)} of your ${formatFishCount(total.catchCount)}.`;
  const comparison =
    best.otherCatchesPerHour === null
      ? ''
      : `, against ${formatRate(best.otherCatchesPerHour)} the rest of the day`;
  return `${share} ${formatRate(best.catchesPerHour)} an hour${comparison}.`;
}

export function BestTimeCard({ report }: { report: InsightReport }) {
  const { groups, best } = report.timesOfDay;
  const isCompact = useIsCompact();

  return (
    <HeroCard title="Your best time">
      <Column gap="xs">
        <Text variant="title" weight="extrabold" color={best ? 'primary' : 'textPrimary'}>
          {best ? formatTimeOfDay(best.key) : 'Too early to say'}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {best
            ? describeBestTime(best, report.total)
            : 'No time of day stands out yet. It takes 5 fish and a better rate than the rest.'}
        </Text>
      </Column>
      <BarChart
        title="Catches by time of day"
        bars={groups.map(({ key, catchCount }) => ({
          label: getBarLabel(key, isCompact),
          spokenLabel: capitalizeKey(key),
          value: catchCount,
          isHighlighted: key === best?.key,
        }))}
      />
    </HeroCard>
  );
}
