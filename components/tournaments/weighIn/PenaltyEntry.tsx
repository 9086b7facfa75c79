import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EMPTY_SLIP } from '@/domain/tournament/entrantChanges';
import { deductionSchema } from '@/domain/tournament/entrantForm';
import { formatWeight } from '@/domain/weight';
import type { Deduction, WeighSlip } from '@/services/api/schema';

import type { EntryProps } from './entryProps';

const MAX_DEDUCTION_COUNT = 10;
const EXCLUSIONS = [
  { status: 'didNotWeigh', label: 'Did not weigh' },
  { status: 'disqualified', label: 'Disqualified' },
] as const;

/** Dead fish, other deductions and exclusions. Each change saves at once. */
export function PenaltyEntry({
  tournament,
  entrant,
  scoring,
  unit,
  isDisabled,
  nextLabel,
  onNext,
}: EntryProps) {
  const [isAddingDeduction, setIsAddingDeduction] = useState(false);
  const { status, bag, deadFishCount, deductions } = entrant.slip ?? EMPTY_SLIP;
  const { deadFishPenaltyLb } = tournament.clubRules;
  const fishCount = bag?.fishCount ?? Math.min(entrant.weighs.length, tournament.maxFish);
  const updateSlip = (fields: Partial<WeighSlip>) => void scoring.updateSlip(entrant, fields);

  async function addDeduction(deduction: Deduction) {
    if (await scoring.updateSlip(entrant, { deductions: [...deductions, deduction] }))
      setIsAddingDeduction(false);
  }

  if (isAddingDeduction)
    return <DeductionForm onSubmit={addDeduction} onCancel={() => setIsAddingDeduction(false)} />;

  return (
    <Column>
      <Stepper
        label="Dead fish"
        description={
          fishCount === 0 ? 'Weigh the catch first' : `${formatWeight(deadFishPenaltyLb, unit)} off for each`
        }
        value={deadFishCount}
        min={0}
        max={fishCount}
        isDisabled={isDisabled}
        onChange={(count) => updateSlip({ deadFishCount: count })}
      />
      {deductions.map(({ reason, weightLb }, index) => (
        <ListRow
          key={index}
          isFlush
          title={reason}
          subtitle={`${formatWeight(weightLb, unit)} off`}
          action={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${reason}`}
              isDisabled={isDisabled}
              onPress={() =>
                updateSlip({ deductions: deductions.filter((_, otherIndex) => otherIndex !== index) })
              }
            />
          }
        />
      ))}
      <Button
        label="Add a deduction"
        icon="plus"
        variant="dashed"
        isDisabled={isDisabled || deductions.length >= MAX_DEDUCTION_COUNT}
        onPress={() => setIsAddingDeduction(true)}
      />
      <Divider />
      {EXCLUSIONS.map((exclusion) => (
        <SwitchRow
          key={exclusion.status}
          label={exclusion.label}
          description="Listed last, with 0 points"
          value={status === exclusion.status}
          isDisabled={isDisabled}
          onChange={(isOn) => updateSlip({ status: isOn ? exclusion.status : 'pending' })}
        />
      ))}
      <Button label={nextLabel} onPress={onNext} />
    </Column>
  );
}

interface DeductionFormProps {
  onSubmit: (deduction: Deduction) => Promise<void>;
  onCancel: () => void;
}

function DeductionForm({ onSubmit, onCancel }: DeductionFormProps) {
  const form = useForm({
    resolver: zodResolver(deductionSchema),
    defaultValues: { reason: '', weightLb: '' },
  });
  const submit = () => void form.handleSubmit(onSubmit)();

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Short fish, late to the ramp"
        maxLength={60}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('weightLb')}
      />
      <FormTextField
        control={form.control}
        name="weightLb"
        label="Deduction"
        suffix="lb"
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      <Row>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button isFlexible label="Save deduction" isLoading={form.formState.isSubmitting} onPress={submit} />
      </Row>
    </Column>
  );
}
