import { useController, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';

import { FieldRow } from '@/components/forms/FieldRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import type { Trend } from '@/services/api/schema';
import { MEASUREMENTS, type MeasurementName } from '@/services/tripLogger/measurements';
import { TRIP_LIMITS, type TripForm, type TripLocation } from '@/services/tripLogger/tripFormSchema';

import { AutoFillCard } from './AutoFillCard';

// iOS's decimal pad has no minus sign.
const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const trends: { value: Trend; label: string }[] = [
  { value: 'falling', label: 'Falling' },
  { value: 'steady', label: 'Steady' },
  { value: 'rising', label: 'Rising' },
];

function MeasurementField({ name }: { name: MeasurementName }) {
  const { control } = useFormContext<TripForm>();
  const { label, unit, min } = MEASUREMENTS[name];
  return (
    <FormTextField
      control={control}
      name={`conditions.${name}`}
      label={label}
      suffix={unit}
      keyboardType={min < 0 ? signedKeyboard : 'decimal-pad'}
      returnKeyType="done"
      selectTextOnFocus
      isFlexible
    />
  );
}

function PressureTrendField() {
  const { field } = useController<TripForm, 'conditions.pressureTrend'>({ name: 'conditions.pressureTrend' });
  return (
    <Field label="Pressure trend">
      <Row isWrapping>
        {trends.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={field.value === value}
            onPress={() => field.onChange(field.value === value ? null : value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ConditionsStep({ location }: { location: TripLocation }) {
  const { control } = useFormContext<TripForm>();
  return (
    <>
      <AutoFillCard location={location} />
      <Card title="Water">
        <MeasurementRow names={['waterTempF']} />
        <MeasurementRow names={['levelFt', 'flowCfs']} />
      </Card>
      <Card title="Weather">
        <MeasurementRow names={['airTempF', 'windMph']} />
        <MeasurementRow names={['pressureHpa']} />
        <PressureTrendField />
        <FormTextField
          control={control}
          name="conditions.sky"
          label="Sky"
          maxLength={TRIP_LIMITS.skyLength}
        />
      </Card>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Clarity, depth, what worked"
        hint="Only you see your notes."
        maxLength={TRIP_LIMITS.notesLength}
        multiline
      />
    </>
  );
}

function MeasurementRow({ names }: { names: MeasurementName[] }) {
  return (
    <FieldRow>
      {names.map((name) => (
        <MeasurementField key={name} name={name} />
      ))}
    </FieldRow>
  );
}
