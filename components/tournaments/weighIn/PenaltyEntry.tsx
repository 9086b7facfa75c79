import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EMPTY_SLIP, type LocalEntrant } from '@/domain/tournament/entrantChanges';
import type { ScoringRules } from '@/domain/tournament/unofficialOrder';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import type { Scoring } from '@/hooks/tournaments/useScoring';
import type { WeighSlip } from '@/services/api/schema';

const MAX_DEDUCTION_COUNT = 10;
const EXCLUSIONS = [
  { status: 'didNotWeigh', label: 'Did not weigh' },
  { status: 'disqualified', label: 'Disqualified' },
] as const;

interface PenaltyEntryProps {
  entrant: LocalEntrant;
  scoring: Scoring;
  rules: ScoringRules;
  unit: WeightUnit;
  isDisabled: boolean;
  onAddDeduction: () => void;
}

/** Dead fish, other deductions and exclusions. Each change saves at once. */
export function PenaltyEntry({
  entrant,
  scoring,
  rules,
  unit,
  isDisabled,
  onAddDeduction,
}: PenaltyEntryProps) {
  const { status, bag, deadFishCount, deductions } = entrant.slip ?? EMPTY_SLIP;
  const { deadFishPenaltyLb } = rules.clubRules;
  const fishCount = bag?.fishCount ?? Math.min(entrant.weighs.length, rules.maxFish);
  const updateSlip = (fields: Partial<WeighSlip>) => void scoring.updateSlip(entrant, fields);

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
        size="small"
        isDisabled={isDisabled || deductions.length >= MAX_DEDUCTION_COUNT}
        onPress={onAddDeduction}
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
    </Column>
  );
}
