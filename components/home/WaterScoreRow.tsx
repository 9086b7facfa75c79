import { ActivityFigure } from '@/components/conditions/ActivityFigure';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { waterTypes } from '@/components/waters/waterTypes';
import { getLocalDay } from '@/domain/astronomy';
import { getNextBestSegment } from '@/domain/bestWindows';
import { joinDetails } from '@/domain/numbers';
import { formatInTimeZone, formatTime, getTimeZoneAt } from '@/domain/time';
import { useActivityScore } from '@/hooks/conditions/useActivityScore';
import { useWeather } from '@/hooks/conditions/useWeather';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useOpenWater } from '@/hooks/waters/useOpenWater';
import type { Water } from '@/services/api/schema';

function describeBestTime(water: Water, now: number): string | undefined {
  const best = getNextBestSegment(water, now);
  if (!best) return undefined;
  if (best.start <= now) return 'best now';
  const timeZone = getTimeZoneAt(water.lat, water.lon);
  const isToday = best.start < getLocalDay(water, now).end;
  return isToday
    ? `best at ${formatTime(best.start, timeZone)}`
    : `best ${formatInTimeZone(best.start, timeZone, 'EEE h:mm a')}`;
}

export function WaterScoreRow({ water, now }: { water: Water; now: number }) {
  const openWater = useOpenWater();
  const isCompact = useIsCompact();
  const activity = useActivityScore(useWeather({ waterId: water.id }).data, water);
  const { label, icon, color } = waterTypes[water.type];

  return (
    <ListRow
      title={water.name}
      subtitle={joinDetails(!isCompact && label, water.state, describeBestTime(water, now))}
      leading={<IconTile icon={icon} color={color} />}
      trailing={activity ? <ActivityFigure activity={activity} /> : undefined}
      onPress={() => openWater(water)}
    />
  );
}
