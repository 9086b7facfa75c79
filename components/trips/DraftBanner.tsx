import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { getLocationName } from '@/domain/tripSummary';
import { useTripDraft } from '@/hooks/tripLogger/useTripDraft';

/** Leads back to the draft of a new trip, or to that of the edit of `tripId`. */
export function DraftBanner({ tripId }: { tripId?: string }) {
  const location = useTripDraft(tripId)?.values.location;
  if (!location) return null;
  return (
    <Banner
      color="info"
      icon="pencil-outline"
      message={
        tripId
          ? "You have changes that aren't saved yet."
          : `Unfinished trip at ${getLocationName(location)}.`
      }
      action={{
        label: 'Continue',
        onPress: () => router.push({ pathname: '/trips/new', params: { tripId } }),
      }}
    />
  );
}
