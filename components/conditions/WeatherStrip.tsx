import type { IconName } from '@/components/ui/Icon';
import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import { getSunAltitude, type Moon, type Position } from '@/domain/astronomy';
import { formatNumber } from '@/domain/numbers';
import { useNow } from '@/hooks/useNow';
import type { SkyKind, Trend, WeatherConditions } from '@/services/api/schema';

const skyIcons: Record<SkyKind, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
};

const nightSkyIcons: Record<SkyKind, IconName> = {
  ...skyIcons,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

const trendIcons: Record<Trend, IconName> = {
  rising: 'trending-up',
  steady: 'trending-neutral',
  falling: 'trending-down',
};

const moonIcons: Record<Moon['phaseName'], IconName> = {
  'New moon': 'circle-outline',
  'Waxing crescent': 'moon-waxing-crescent',
  'First quarter': 'moon-first-quarter',
  'Waxing gibbous': 'moon-waxing-gibbous',
  'Full moon': 'moon-full',
  'Waning gibbous': 'moon-waning-gibbous',
  'Last quarter': 'moon-last-quarter',
  'Waning crescent': 'moon-waning-crescent',
};

interface WeatherStripProps {
  weather: WeatherConditions;
  position: Position;
  /** Adds a fourth cell. */
  moon?: Moon;
  variant?: 'card' | 'raised';
}

export function WeatherStrip({ weather, position, moon, variant }: WeatherStripProps) {
  const isNight = getSunAltitude(position, useNow()) < 0;
  const { airTempF, sky, skyKind, windMph, windDirection, pressureHpa, pressureTrend } = weather;
  const stats: Stat[] = [
    {
      icon: skyKind ? (isNight ? nightSkyIcons : skyIcons)[skyKind] : 'thermometer',
      value: formatNumber(airTempF),
      unit: '°F',
      label: sky ?? 'Air',
    },
    {
      icon: 'weather-windy',
      value: formatNumber(windMph),
      unit: 'mph',
      label: windDirection ? `From ${windDirection}` : 'Wind',
    },
    {
      icon: pressureTrend ? trendIcons[pressureTrend] : 'gauge',
      value: pressureHpa === null ? null : Math.round(pressureHpa),
      label: pressureTrend ? `hPa, ${pressureTrend}` : 'hPa',
    },
  ];
  if (moon)
    stats.push({
      icon: moonIcons[moon.phaseName],
      value: moon.illumination,
      unit: '%',
      label: moon.phaseName,
    });
  return <StatStrip aria-label="Weather" stats={stats} variant={variant} />;
}
