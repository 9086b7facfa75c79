import { useController } from 'react-hook-form';

import type { TripForm } from '@/services/tripLogger/tripFormSchema';

import { LocationField } from './LocationField';
import { TripTimeFields } from './TripTimeFields';

export function PlaceTimeStep() {
  const { field, fieldState } = useController<TripForm, 'location'>({ name: 'location' });
  return (
    <>
      <LocationField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
      <TripTimeFields />
    </>
  );
}
