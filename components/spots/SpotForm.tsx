import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import type { Position } from '@/domain/astronomy';
import { useSaveSpot } from '@/hooks/logbook/useSpots';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Spot } from '@/services/api/schema';

import { WaterChoice, type WaterReference } from './WaterChoice';

export type SpotLocation = Position & Partial<WaterReference>;

interface SpotFormProps {
  location: SpotLocation;
  /** The spot being renamed. */
  original?: Spot;
  onSaved: () => void;
}

const MAX_NAME_LENGTH = 40;

const spotSchema = z.object({ name: z.string().check(z.trim(), z.minLength(1, 'Give the spot a name.')) });

/** The body of a sheet that saves or renames a spot. */
export function SpotForm({ location, original, onSaved }: SpotFormProps) {
  const { lat, lon, waterId = null, waterName = null } = location;
  const [id] = useState(() => original?.id ?? randomUUID());
  const [water, setWater] = useState<WaterReference>({ waterId, waterName });
  const saveSpot = useSaveSpot();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(spotSchema),
    defaultValues: { name: original?.name ?? waterName?.slice(0, MAX_NAME_LENGTH) ?? '' },
  });

  const handleSaved = () => {
    showToast('Spot saved', 'success');
    onSaved();
  };
  const submit = handleSubmit(({ name }) =>
    saveSpot.mutate({ values: { id, name, lat, lon, ...water }, original }, { onSuccess: handleSaved }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Spot name"
        placeholder="North ledge"
        hint="Only you see your spots."
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      {waterId === null && <WaterChoice position={location} value={water} onChange={setWater} />}
      {saveSpot.error && <Banner color="danger" message={getErrorMessage(saveSpot.error)} />}
      <Button label="Save" isLoading={saveSpot.isPending} onPress={() => void submit()} />
    </>
  );
}
