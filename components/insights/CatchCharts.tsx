import { BarChart } from '@/components/charts/BarChart';
import { HorizontalBars } from '@/components/charts/HorizontalBars';
import { Card } from '@/components/ui/Card';
import { formatNumber } from '@/domain/numbers';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import type { InsightReport } from '@/services/api/schema';

import { formatMonth } from './labels';

const MAX_SPECIES_COUNT = 8;

export function CatchCharts({ report }: { report: InsightReport }) {
  const { weightUnit } = useSession();
  const { total, months, species } = report;
  const topSpecies = species.groups.slice(0, MAX_SPECIES_COUNT);

  const monthBars = months.groups.map(({ key, catchCount }) => ({
    label: formatMonth(key).charAt(0),
    spokenLabel: formatMonth(key),
    value: catchCount,
  }));
  const speciesBars = topSpecies.map(({ key, catchCount }) => ({
    label: key,
    value: catchCount,
    valueLabel: formatNumber(catchCount),
  }));
  const weightBars = topSpecies
    .flatMap(({ key, averageWeightLb: value }) =>
      value === null ? [] : { label: key, value, valueLabel: formatWeight(value, weightUnit) },
    )
    .sort((first, second) => second.value - first.value);

  return (
    <>
      <Card title="Catches by month">
        <BarChart title="Catches by month" bars={monthBars} />
      </Card>
      <Card
        title="Catches by species"
        accessory={species.groups.length > MAX_SPECIES_COUNT && `Top ${MAX_SPECIES_COUNT}`}
      >
        <HorizontalBars title="Catches by species" bars={speciesBars} />
      </Card>
      {total.averageWeightLb !== null && (
        <Card title="Average weight" accessory={`${formatWeight(total.averageWeightLb, weightUnit)} overall`}>
          <HorizontalBars title="Average weight by species" bars={weightBars} color="info" />
        </Card>
      )}
    </>
  );
}
