import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime } from '@/domain/time';
import { hasTripMoved, isRecentTrip } from '@/domain/tripTimes';
import {
  useCurrentConditionsFill,
  usePastConditionsFill,
  type ConditionsFill,
} from '@/hooks/tripLogger/useConditionsFill';
import { useNow } from '@/hooks/useNow';
import { playHaptic } from '@/services/haptics';
import { keepTypedValues } from '@/services/tripLogger/conditionsForm';
import type { TripForm, TripLocation } from '@/services/tripLogger/tripFormSchema';

export function AutoFillCard({ location }: { location: TripLocation }) {
  const { control, getValues, setValue } = useFormContext<TripForm>();
  const [start, end, observedAt] = useWatch({ control, name: ['start', 'end', 'conditions.observedAt'] });
  const filledFor = useWatch({ control, name: 'filledFor' });
  const origin = { lat: location.lat, lon: location.lon, start };
  const applyFill = ({ conditions }: ConditionsFill) => {
    setValue('conditions', keepTypedValues(conditions, getValues('conditions')));
    setValue('filledFor', origin);
    playHaptic('success');
  };
  const currentFill = useCurrentConditionsFill(location, applyFill);
  const pastFill = usePastConditionsFill(location, start, applyFill);
  const isRecent = isRecentTrip({ start, end }, useNow());
  const lastFill = pastFill.submittedAt > currentFill.submittedAt ? pastFill : currentFill;
  const { timeZone } = location;

  return (
    <HeroCard aria-label="Fill in conditions">
      <Text role="status" color="textSecondary">
        {observedAt
          ? `Conditions from ${formatDate(observedAt, timeZone)}, ${formatTime(observedAt, timeZone)}. Change any that differ.`
          : 'Fill in the water and weather with one tap, or type your own. All are optional.'}
      </Text>
      {filledFor && hasTripMoved(filledFor, origin) && (
        <Banner message="The place or time has changed since these were filled in. Fill them in again." />
      )}
      {!isRecent && (
        <Button
          label="Use conditions at trip time"
          isLoading={pastFill.isPending}
          isDisabled={currentFill.isPending}
          onPress={() => pastFill.mutate()}
        />
      )}
      <Button
        label={isRecent ? 'Auto-fill' : 'Auto-fill from right now'}
        icon="auto-fix"
        variant={isRecent ? 'primary' : 'secondary'}
        isLoading={currentFill.isPending}
        isDisabled={pastFill.isPending}
        onPress={() => currentFill.mutate()}
      />
      {lastFill.isError && (
        <Banner message="Conditions aren't available right now. Type what you know, or edit the trip later to fill them in." />
      )}
      {lastFill.data?.isPartial && (
        <Banner message="Some readings were unavailable. Type any that you know." />
      )}
    </HeroCard>
  );
}
