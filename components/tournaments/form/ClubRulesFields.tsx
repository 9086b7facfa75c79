import { useFormContext, useWatch } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Divider, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ClubRulesValues } from '@/domain/tournament/clubRulesForm';
import type { TieBreak } from '@/services/api/schema';

const TIE_BREAKS = [
  { value: 'liveFish', label: 'Live fish' },
  { value: 'totalFish', label: 'Total fish' },
  { value: 'bigFish', label: 'Big fish' },
] as const;

const NO_CATCH_MODES = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'belowLast', label: 'Below last' },
] as const;

const MARK_DIRTY = { shouldDirty: true };

/** Edits `clubRules` of the surrounding tournament or series form. */
export function ClubRulesFields() {
  const { control, setValue } = useFormContext<{ clubRules: ClubRulesValues }>();
  const { allowsBags, allowsPenalties, tieBreaks, noCatchMode } = useWatch({ control, name: 'clubRules' });

  function toggleTieBreak(tieBreak: TieBreak) {
    const others = tieBreaks.filter((other) => other !== tieBreak);
    setValue(
      'clubRules.tieBreaks',
      tieBreaks.includes(tieBreak) ? others : [...others, tieBreak],
      MARK_DIRTY,
    );
  }

  function setAllowsPenalties(isOn: boolean) {
    setValue('clubRules.allowsPenalties', isOn, MARK_DIRTY);
    // A hidden field must neither apply nor fail validation.
    if (!isOn) setValue('clubRules.deadFishPenaltyLb', '0.00', { ...MARK_DIRTY, shouldValidate: true });
  }

  return (
    <>
      <SwitchRow
        label="Weigh by the bag"
        description="Fish count, bag weight and big fish"
        value={allowsBags}
        onChange={(isOn) => setValue('clubRules.allowsBags', isOn, MARK_DIRTY)}
      />
      <SwitchRow
        label="Penalties"
        description="Dead fish, deductions and disqualification"
        value={allowsPenalties}
        onChange={setAllowsPenalties}
      />
      {allowsPenalties && (
        <FormTextField
          control={control}
          name="clubRules.deadFishPenaltyLb"
          label="Penalty for each dead fish"
          suffix="lb"
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <Divider />
      <Field label="Tie-breaks" hint="Tap them in the order they apply. Teams still tied share the place.">
        <Row isWrapping>
          {TIE_BREAKS.map(({ value, label }) => {
            const index = tieBreaks.indexOf(value);
            return (
              <Chip
                key={value}
                label={index === -1 ? label : `${index + 1}. ${label}`}
                isSelected={index !== -1}
                onPress={() => toggleTieBreak(value)}
              />
            );
          })}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="clubRules.pointsTable"
        label="Points from 1st place down"
        hint="Like 100, 96, 93, 91. Each later place earns one fewer."
        keyboardType="numbers-and-punctuation"
      />
      <Field label="Teams with no fish">
        <SegmentedControl
          label="Teams with no fish"
          options={NO_CATCH_MODES}
          value={noCatchMode}
          onChange={(mode) => setValue('clubRules.noCatchMode', mode, MARK_DIRTY)}
        />
      </Field>
      <FormTextField
        control={control}
        name="clubRules.noCatchPoints"
        label={noCatchMode === 'fixed' ? 'Points without a catch' : 'Points below the last team with fish'}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
