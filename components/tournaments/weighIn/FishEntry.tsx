import { useImperativeHandle, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Layout';
import { applyKey, checkEntry, formatEntry, type KeypadKey } from '@/domain/tournament/keypad';
import { getWeightUnitLabel } from '@/domain/weight';
import type { Weigh } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

import type { EntryProps } from './entryProps';
import { FishChips } from './FishChips';
import { Keypad, useIsShortScreen } from './Keypad';
import { WeightWarning, type FailedCheck } from './WeightWarning';

interface Draft {
  /** The keys typed so far. While editing, empty keeps the fish's weight. */
  entry: string;
  isBigFish: boolean;
  editedWeigh?: Weigh;
  failedCheck?: FailedCheck;
}

const EMPTY_DRAFT: Draft = { entry: '', isBigFish: false };

/** Weighs fish one by one. The draft lives here, so that a key press re-renders nothing outside the sheet. */
export function FishEntry({ ref, ...props }: EntryProps) {
  const { tournament, entrant, scoring, unit, heaviestFishLb, isDisabled, nextLabel, onNext } = props;
  const isShortScreen = useIsShortScreen();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { entry, isBigFish, editedWeigh, failedCheck } = draft;

  const hasInput = entry !== '' || editedWeigh !== undefined;
  const isBagFull = entrant.weighs.length >= tournament.maxFish;
  const hasNoFish = entrant.slip?.status === 'weighed';

  const pressKey = (key: KeypadKey) =>
    setDraft((current) => ({
      ...current,
      entry: applyKey(current.entry, key, unit),
      failedCheck: undefined,
    }));

  async function saveWeight(weightLb: number): Promise<boolean> {
    // Cleared first, so that a double tap cannot save one fish twice.
    setDraft(EMPTY_DRAFT);
    const isSaved = await scoring.saveFish(entrant, { weightLb, isBigFish }, editedWeigh);
    if (!isSaved) setDraft(draft);
    return isSaved;
  }

  async function submitEntry(): Promise<boolean> {
    if (editedWeigh && entry === '') return saveWeight(editedWeigh.weightLb);
    const check = checkEntry(entry, { fishCount: 1, heaviestFishLb });
    if (check.verdict === 'accepted') return saveWeight(check.weightLb);
    playHaptic('error');
    setDraft({ ...draft, failedCheck: check });
    return false;
  }

  useImperativeHandle(ref, () => ({ saveInput: async () => !hasInput || submitEntry() }));

  function deleteFish(weigh: Weigh) {
    setDraft(EMPTY_DRAFT);
    void scoring.deleteFish(entrant, weigh);
  }

  return (
    <Column gap={isShortScreen ? 'sm' : 'md'}>
      {entrant.slip?.bag && !isDisabled && (
        <Banner message="This team has a bag, so single fish won’t count." />
      )}
      {failedCheck ? (
        <WeightWarning check={failedCheck} onAccept={(weightLb) => void saveWeight(weightLb)} />
      ) : (
        <FishChips
          weighs={entrant.weighs}
          maxFish={tournament.maxFish}
          unit={unit}
          editedWeighId={editedWeigh?.id}
          isDisabled={isDisabled}
          onSelect={(weigh) =>
            setDraft({ entry: '', isBigFish: weigh?.isBigFish ?? false, editedWeigh: weigh })
          }
          accessory={
            entrant.weighs.length === 0 &&
            !entrant.slip?.bag && (
              <Chip
                label="No fish"
                icon="fish-off"
                isSelected={hasNoFish}
                isDisabled={isDisabled}
                onPress={() =>
                  void scoring.updateSlip(entrant, { status: hasNoFish ? 'pending' : 'weighed' })
                }
              />
            )
          }
        />
      )}{' '}
      <Row justify="space-between" isWrapping>
        <Column role="status" aria-label="Weight" aria-live="polite">
          <Figure
            variant={isShortScreen || entry.length > 5 ? 'hero' : 'display'}
            value={formatEntry(entry, editedWeigh?.weightLb, unit)}
            unit={getWeightUnitLabel(unit)}
            color={entry === '' ? 'textMuted' : 'textPrimary'}
          />
        </Column>
        <Chip
          label="Big fish"
          icon={isBigFish ? 'star' : 'star-outline'}
          color="warning"
          isSelected={isBigFish}
          isDisabled={isDisabled}
          onPress={() => setDraft({ ...draft, isBigFish: !isBigFish })}
        />
      </Row>
      <Keypad unit={unit} isDisabled={isDisabled} onPress={pressKey} />
      <Row>
        {editedWeigh ? (
          <Button label="Delete fish" variant="danger" onPress={() => deleteFish(editedWeigh)} />
        ) : (
          <Button
            label={nextLabel}
            variant={isBagFull && !hasInput ? 'primary' : 'secondary'}
            onPress={onNext}
          />
        )}
        <Button
          isFlexible
          label="Save fish"
          isDisabled={isDisabled || !hasInput}
          onPress={() => void submitEntry()}
        />
      </Row>
    </Column>
  );
}
