import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, spacing } from '@/constants/theme';
import { applyKey, checkEntry, findBagProblem, type KeypadKey } from '@/domain/tournament/keypad';
import { formatWeightFigure, getWeightUnitLabel } from '@/domain/weight';
import type { WeighSlip } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

import type { EntryProps } from './entryProps';
import { Keypad, useIsShortScreen } from './Keypad';
import { WeightWarning, type FailedCheck } from './WeightWarning';

const FIELDS = ['weightLb', 'bigFishLb'] as const;
const FIELD_LABELS = { weightLb: 'Bag weight', bigFishLb: 'Big fish' };

type Field = (typeof FIELDS)[number];
/** A number is a weight already saved or accepted; a string holds typed keys that are not checked yet. */
type FieldValues = Record<Field, number | string>;

/** Weighs a whole catch at once: fish count, bag weight and an optional big fish. */
export function BagEntry({ ref, ...props }: EntryProps) {
  const { tournament, entrant, scoring, unit, heaviestFishLb, isDisabled, nextLabel, onNext } = props;
  const savedBag = entrant.slip?.bag;
  const isShortScreen = useIsShortScreen();
  const [editedFishCount, setEditedFishCount] = useState<number>();
  const [edits, setEdits] = useState<Partial<FieldValues>>({});
  const [activeField, setActiveField] = useState<Field>('weightLb');
  const [failedCheck, setFailedCheck] = useState<FailedCheck>();

  const fishCount = editedFishCount ?? savedBag?.fishCount ?? tournament.maxFish;
  const values: FieldValues = {
    weightLb: savedBag?.weightLb ?? '',
    bigFishLb: savedBag?.bigFishLb ?? '',
    ...edits,
  };
  const buttonSize = isShortScreen ? 'small' : 'regular';
  const hasEdits = editedFishCount !== undefined || Object.keys(edits).length > 0;
  const hasInput = hasEdits && (fishCount === 0 || values.weightLb !== '' || values.bigFishLb !== '');

  function pressKey(key: KeypadKey) {
    setFailedCheck(undefined);
    setEdits((current) => {
      const value = current[activeField];
      return { ...current, [activeField]: applyKey(typeof value === 'string' ? value : '', key, unit) };
    });
  }

  function showFailure(field: Field, check: FailedCheck): false {
    playHaptic('error');
    setActiveField(field);
    setFailedCheck(check);
    return false;
  }

  async function saveBag(bag: WeighSlip['bag']): Promise<boolean> {
    const status = entrant.slip?.status === 'disqualified' ? 'disqualified' : 'weighed';
    const deadFishCount = Math.min(entrant.slip?.deadFishCount ?? 0, bag?.fishCount ?? 0);
    const isSaved = await scoring.updateSlip(entrant, { bag, status, deadFishCount });
    if (isSaved) {
      setEdits({});
      setEditedFishCount(undefined);
    }
    return isSaved;
  }

  async function submitBag(fieldValues: FieldValues): Promise<boolean> {
    setFailedCheck(undefined);
    if (fishCount === 0) return saveBag(null);

    const checkField = (value: number | string, count: number) =>
      typeof value === 'number'
        ? ({ verdict: 'accepted', weightLb: value } as const)
        : checkEntry(value, { fishCount: count, heaviestFishLb });
    const bagCheck = checkField(fieldValues.weightLb, fishCount);
    if (bagCheck.verdict !== 'accepted') return showFailure('weightLb', bagCheck);
    const bigFishCheck = fieldValues.bigFishLb === '' ? null : checkField(fieldValues.bigFishLb, 1);
    if (bigFishCheck && bigFishCheck.verdict !== 'accepted') return showFailure('bigFishLb', bigFishCheck);

    const bag = { fishCount, weightLb: bagCheck.weightLb, bigFishLb: bigFishCheck?.weightLb ?? null };
    const message = findBagProblem(bag);
    if (message) return showFailure('bigFishLb', { verdict: 'refused', message, suggestedLb: null });
    return saveBag({ ...bag, enteredAt: savedBag?.enteredAt ?? new Date().toISOString() });
  }

  function acceptWeight(weightLb: number) {
    setEdits({ ...edits, [activeField]: weightLb });
    void submitBag({ ...values, [activeField]: weightLb });
  }

  useImperativeHandle(ref, () => ({ saveInput: async () => !hasInput || submitBag(values) }));

  return (
    <Column gap={isShortScreen ? 'xs' : 'md'}>
      {failedCheck ? (
        <WeightWarning check={failedCheck} onAccept={acceptWeight} />
      ) : (
        <Stepper
          label="Fish in the bag"
          value={fishCount}
          min={0}
          max={tournament.maxFish}
          isDisabled={isDisabled}
          onChange={setEditedFishCount}
        />
      )}
      <Row role="radiogroup" aria-label="Weight to type" align="stretch">
        {FIELDS.map((field) => {
          const value = values[field];
          return (
            <Touchable
              key={field}
              role="radio"
              aria-checked={field === activeField}
              disabled={isDisabled || fishCount === 0}
              onPress={() => {
                setActiveField(field);
                setFailedCheck(undefined);
              }}
              style={[styles.field, field === activeField && styles.activeField]}
            >
              <Text variant="secondary">{FIELD_LABELS[field]}</Text>
              <Figure
                variant={isShortScreen ? 'figure' : 'hero'}
                value={typeof value === 'number' ? formatWeightFigure(value, unit) : value || null}
                unit={getWeightUnitLabel(unit)}
              />
            </Touchable>
          );
        })}
      </Row>
      <Keypad unit={unit} isDisabled={isDisabled || fishCount === 0} onPress={pressKey} />
      <Row>
        <Button
          label={nextLabel}
          size={buttonSize}
          variant={savedBag && !hasInput ? 'primary' : 'secondary'}
          onPress={onNext}
        />
        <Button
          isFlexible
          size={buttonSize}
          label={fishCount === 0 ? 'Save no fish' : 'Save bag'}
          isDisabled={isDisabled || !hasInput}
          onPress={() => void submitBag(values)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.borderStrong,
  },
  activeField: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
});
