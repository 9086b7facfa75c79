import { AreaChart } from '@/components/charts/AreaChart';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { formatDate, getStartOfDay, HOUR_MS, toMilliseconds } from '@/domain/time';
import type { LevelSample } from '@/services/api/schema';

const DAY_COUNT = 7;
const MIN_SPAN_FT = 0.3;

function describeChange(changeFt: number): string {
  const amount = formatNumber(Math.abs(changeFt), 2);
  return amount === '0.00' ? 'unchanged' : `${changeFt < 0 ? 'down' : 'up'} ${amount} ft`;
}

export function LevelChart({ samples, timeZone }: { samples: LevelSample[]; timeZone: string }) {
  const points = samples.map(({ time, levelFt }) => ({ x: toMilliseconds(time), y: levelFt }));
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const levels = points.map(({ y }) => y);
  const range = `${formatNumber(Math.min(...levels), 2)} to ${formatNumber(Math.max(...levels), 2)} ft`;
  const change = describeChange(last.y - first.y);
  const summary = `Level since ${formatDate(first.x, timeZone, 'short')}: ${range}, ${change}`;
  const ticks = Array.from(
    { length: DAY_COUNT + 1 },
    (_, dayOffset) => getStartOfDay(first.x, timeZone, dayOffset) + 12 * HOUR_MS,
  )
    .filter((noon) => noon > first.x + 6 * HOUR_MS && noon < last.x - 6 * HOUR_MS)
    .map((noon) => ({ x: noon, text: formatDate(noon, timeZone, 'weekday') }));

  return (
    <>
      <AreaChart summary={summary} points={points} minSpan={MIN_SPAN_FT} ticks={ticks} />
      <Text aria-hidden variant="secondary">
        {summary}
      </Text>
    </>
  );
}
