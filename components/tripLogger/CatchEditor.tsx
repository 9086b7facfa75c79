import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/forms/FieldRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { getRecentChoices } from '@/domain/tripSummary';
import { needsCatchDate } from '@/domain/tripTimes';
import { getWeightUnitLabel } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useTrips } from '@/hooks/logbook/useTrips';
import type { DraftPhotos } from '@/hooks/tripLogger/useDraftPhotos';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { TRIP_LIMITS, type TripForm } from '@/services/tripLogger/tripFormSchema';

import { CatchPhotoField } from './CatchPhotoField';
import { CatchTimeField } from './CatchTimeField';
import { CatchTimeShortcut } from './CatchTimeShortcut';
import { SpeciesField } from './SpeciesField';

interface CatchEditorProps {
  index: number;
  photos: DraftPhotos;
  onRemove: () => void;
}

const BAIT_SUGGESTION_COUNT = 3;

export function CatchEditor({ index, photos, onRemove }: CatchEditorProps) {
  const { control, getValues, setValue } = useFormContext<TripForm>();
  const { field: isPublic } = useController({ control, name: `catches.${index}.isPublic` });
  const bait = useWatch({ control, name: `catches.${index}.bait` });
  const { weightUnit } = useSession();
  const { trips = [] } = useTrips();
  // Read once, so that the suggestions hold still while the angler types.
  const [recent] = useState(() => getRecentChoices([getValues(), ...trips]));
  const isDecimal = weightUnit === 'decimalPounds';

  return (
    <Card
      title={`Catch ${index + 1}`}
      outlineColor="primary"
      accessory={<RemoveCatchButton onRemove={onRemove} />}
    >
      <SpeciesField index={index} recentSpecies={recent.species} />
      <FieldRow>
        <FormTextField
          control={control}
          name={`catches.${index}.weight`}
          label="Weight"
          suffix={getWeightUnitLabel(weightUnit)}
          placeholder={isDecimal ? undefined : '3-8'}
          keyboardType={isDecimal ? 'decimal-pad' : 'numbers-and-punctuation'}
          returnKeyType="done"
          isFlexible
        />
        <FormTextField
          control={control}
          name={`catches.${index}.length`}
          label="Length"
          suffix="in"
          keyboardType="decimal-pad"
          returnKeyType="done"
          isFlexible
        />
      </FieldRow>
      {needsCatchDate(getValues()) && <CatchTimeField index={index} mode="date" />}
      <FieldRow>
        <CatchTimeField index={index} mode="time" />
        <FormTextField
          control={control}
          name={`catches.${index}.bait`}
          label="Bait"
          maxLength={TRIP_LIMITS.nameLength}
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
          isFlexible
        />
      </FieldRow>
      <CatchTimeShortcut index={index} />
      {bait === '' && recent.baits.length > 0 && (
        <Row role="group" aria-label="Recent baits" isWrapping>
          {recent.baits.slice(0, BAIT_SUGGESTION_COUNT).map((name) => (
            <Chip
              key={name}
              label={name}
              icon="hook"
              onPress={() => setValue(`catches.${index}.bait`, name)}
            />
          ))}
        </Row>
      )}
      <CatchPhotoField index={index} photos={photos} />
      <SwitchRow
        label="Share with the community"
        description="Your exact spot is never shown"
        value={isPublic.value}
        onChange={isPublic.onChange}
      />
    </Card>
  );
}

function RemoveCatchButton({ onRemove }: { onRemove: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { closeAndRun, onHidden } = useActionAfterSheet(close);
  return (
    <View style={styles.removeButton}>
      <IconButton
        icon="trash-can-outline"
        label="Remove catch"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={close}
        onHidden={onHidden}
        title="Remove this catch?"
        message="Its weight, details and photo go with it."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => closeAndRun(onRemove)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the 44 pt target without making the card's title row taller.
  removeButton: { margin: -spacing.md },
});
