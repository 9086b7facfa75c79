import type { RefObject } from 'react';
import { useController } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { TripForm, TripLocation } from '@/services/tripLogger/tripFormSchema';

import { LocationField } from './LocationField';
import { TripTimeFields } from './TripTimeFields';

export function LocationTimeStep({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }) {
  const { field, fieldState } = useController<TripForm, 'location'>({ name: 'location' });

  // The chosen place replaces a longer list of options, which may have been scrolled.
  const changeLocation = (location: TripLocation) => {
    field.onChange(location);
    scrollRef.current?.scrollTo({ y: 0 });
  };

  return (
    <>
      <LocationField value={field.value} error={fieldState.error?.message} onChange={changeLocation} />
      <TripTimeFields />
    </>
  );
}
