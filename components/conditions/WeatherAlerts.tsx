import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatInTimeZone, toMilliseconds } from '@/domain/time';
import type { WeatherAlert } from '@/services/api/schema';

import { AlertDescription } from './AlertDescription';

function AlertBanner({ alert, timeZone }: { alert: WeatherAlert; timeZone: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const end = alert.endsAt === null ? undefined : formatInTimeZone(alert.endsAt, timeZone, 'EEE h:mm a');
  return (
    <>
      <Banner
        icon="alert"
        color={alert.level === 'warning' ? 'danger' : 'warning'}
        message={end ? `${alert.event} until ${end}` : alert.event}
        action={{ label: 'Details', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={alert.event}
        subtitle={end && `Until ${end}`}
      >
        <AlertDescription text={alert.description} />
        {alert.instruction ? <AlertDescription text={alert.instruction} /> : null}
        <Text variant="caption">Issued by the National Weather Service</Text>
      </Sheet>
    </>
  );
}

interface WeatherAlertsProps {
  /** Null when they could not be checked. */
  alerts: WeatherAlert[] | null;
  timeZone: string;
  now: number;
}

export function WeatherAlerts({ alerts, timeZone, now }: WeatherAlertsProps) {
  if (alerts === null) return <Banner color="textSecondary" message="Weather alerts couldn't be checked." />;
  return alerts
    .filter(({ endsAt }) => endsAt === null || toMilliseconds(endsAt) > now)
    .map((alert) => <AlertBanner key={alert.id} alert={alert} timeZone={timeZone} />);
}
