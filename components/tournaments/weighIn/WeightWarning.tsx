import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { FailedCheck } from '@/domain/tournament/keypad';
import { formatWeight, type WeightUnit } from '@/domain/weight';

interface WeightWarningProps {
  check: FailedCheck;
  unit: WeightUnit;
  onAccept: (weightLb: number) => void;
}

/** Why a weight was not saved, with one tap to accept it or its likely correction. */
export function WeightWarning({ check, unit, onAccept }: WeightWarningProps) {
  const isQueried = check.verdict === 'queried';
  const choices = [check.suggestedLb, isQueried ? check.weightLb : null].filter(
    (weightLb) => weightLb !== null,
  );

  return (
    <>
      <Banner color={isQueried ? 'warning' : 'danger'} message={check.message} />
      {choices.length > 0 && (
        <Row align="stretch">
          {choices.map((weightLb) => (
            <Button
              key={weightLb}
              isFlexible
              size="small"
              variant="tinted"
              label={`${weightLb === check.suggestedLb ? 'Use' : 'Keep'} ${formatWeight(weightLb, unit)}`}
              onPress={() => onAccept(weightLb)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
