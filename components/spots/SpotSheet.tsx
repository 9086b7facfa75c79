import { router } from 'expo-router';
import { useState } from 'react';

import { ActivityFigure } from '@/components/conditions/ActivityFigure';
import { BlockView } from '@/components/conditions/BlockView';
import { WeatherAlerts } from '@/components/conditions/WeatherAlerts';
import { WeatherStrip } from '@/components/conditions/WeatherStrip';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { InlineConfirmation } from '@/components/ui/InlineConfirmation';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { joinDetails } from '@/domain/numbers';
import { formatSpotTotals, formatSpotLocation } from '@/domain/spots';
import { getTimeZoneAt } from '@/domain/time';
import { useSession } from '@/hooks/account/useSession';
import { useActivityScore } from '@/hooks/conditions/useActivityScore';
import { useWeather } from '@/hooks/conditions/useWeather';
import { useDeleteSpot } from '@/hooks/logbook/useSpots';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { useLastValue } from '@/hooks/useLastValue';
import { useNow } from '@/hooks/useNow';
import type { Spot } from '@/services/api/schema';

import { SpotForm } from './SpotForm';

interface SpotSheetProps {
  /** The sheet is open while this is not null. */
  spot: Spot | null;
  /** Leaves the screen behind undimmed, so that a map pin stays visible. */
  isBackdropClear?: boolean;
  onClose: () => void;
}

type SheetView = 'overview' | 'rename' | 'delete';

/** A spot's live weather and actions. Renaming and deleting replace the content, so that sheets never stack. */
export function SpotSheet({ spot, isBackdropClear, onClose }: SpotSheetProps) {
  const shownSpot = useLastValue(spot);
  const [view, setView] = useState<SheetView>('overview');
  const { closeAndRun, onHidden } = useActionAfterSheet(onClose);
  if (!shownSpot) return null;

  const titles = { overview: shownSpot.name, rename: 'Rename spot', delete: `Delete ${shownSpot.name}?` };
  return (
    <Sheet
      isOpen={spot !== null}
      isBackdropClear={isBackdropClear}
      onClose={onClose}
      onHidden={() => {
        setView('overview');
        onHidden();
      }}
      title={titles[view]}
      subtitle={joinDetails(formatSpotLocation(shownSpot), formatSpotTotals(shownSpot))}
      accessory={view === 'overview' ? <SpotActivity spot={shownSpot} /> : undefined}
    >
      {view === 'overview' && <SpotOverview spot={shownSpot} onOpenView={setView} onLeave={closeAndRun} />}
      {view === 'rename' && <SpotForm location={shownSpot} original={shownSpot} onSaved={onClose} />}
      {view === 'delete' && (
        <DeleteConfirmation spot={shownSpot} onDeleted={onClose} onCancel={() => setView('overview')} />
      )}
    </Sheet>
  );
}

function SpotActivity({ spot: { lat, lon } }: { spot: Spot }) {
  return <ActivityFigure activity={useActivityScore(useWeather({ lat, lon }).data, { lat, lon })} />;
}

interface SpotOverviewProps {
  spot: Spot;
  onOpenView: (view: SheetView) => void;
  onLeave: (navigate: () => void) => void;
}

function SpotOverview({ spot: { id, lat, lon, waterId }, onOpenView, onLeave }: SpotOverviewProps) {
  const weatherQuery = useWeather({ lat, lon });
  const { isPro } = useSession();
  const now = useNow();
  const openConditions = () => router.push({ pathname: '/waters/[id]', params: { id: waterId } });
  const logTrip = () => router.push({ pathname: '/trips/new', params: { spotId: id } });

  return (
    <>
      <OfflineBanner subject="weather" updatedAt={weatherQuery.data?.fetchedAt} />
      <BlockView query={weatherQuery}>
        {(weather) => (
          <>
            <WeatherAlerts alerts={weather.alerts} timeZone={getTimeZoneAt(lat, lon)} now={now} />
            <WeatherStrip weather={weather} position={{ lat, lon }} variant="raised" />
          </>
        )}
      </BlockView>
      <Row align="stretch">
        {waterId !== null && (
          <Button label="Conditions" variant="secondary" isFlexible onPress={() => onLeave(openConditions)} />
        )}
        {isPro && <Button label="Log trip here" isFlexible onPress={() => onLeave(logTrip)} />}
      </Row>
      {isPro && (
        <Row>
          <Button
            label="Rename"
            icon="pencil-outline"
            variant="text"
            size="small"
            isFlexible
            onPress={() => onOpenView('rename')}
          />
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="dangerText"
            size="small"
            isFlexible
            onPress={() => onOpenView('delete')}
          />
        </Row>
      )}
    </>
  );
}

function DeleteConfirmation({
  spot,
  onDeleted,
  onCancel,
}: {
  spot: Spot;
  onDeleted: () => void;
  onCancel: () => void;
}) {
  const deleteSpot = useDeleteSpot();
  const handleDeleted = () => {
    showToast('Spot deleted', 'success');
    onDeleted();
  };
  return (
    <InlineConfirmation
      message="The trips you logged here stay in your logbook."
      confirmLabel="Delete spot"
      isLoading={deleteSpot.isPending}
      error={deleteSpot.error}
      onConfirm={() => deleteSpot.mutate(spot, { onSuccess: handleDeleted })}
      onCancel={onCancel}
    />
  );
}
