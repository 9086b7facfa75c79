import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { joinDetails } from '@/domain/numbers';
import { describeCatch } from '@/domain/tournament/labels';
import { findNextWaitingEntrant, type Tally } from '@/domain/tournament/unofficialOrder';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import { useBagDraft } from '@/hooks/tournaments/useBagDraft';
import { useFishDraft } from '@/hooks/tournaments/useFishDraft';
import { useIsShortScreen } from '@/hooks/tournaments/useIsShortScreen';
import { useScoring } from '@/hooks/tournaments/useScoring';
import { useWeighMode } from '@/hooks/tournaments/useWeighMode';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import type { Tournament } from '@/services/api/schema';

import { BagEntry } from './BagEntry';
import { DeductionForm } from './DeductionForm';
import { FishEntry } from './FishEntry';
import { PenaltyEntry } from './PenaltyEntry';
import { WeighNotices } from './WeighNotices';

interface WeighSheetProps {
  tournament: Tournament;
  /** The team at the scale, which is one of `tallies`. */
  tally: Tally;
  tallies: readonly Tally[];
  unit: WeightUnit;
  isOpen: boolean;
  onOpen: (entrantId: string) => void;
  onClose: () => void;
}

/** Typed keys live here: they survive a swipe that dismisses the sheet, and never re-render the team list. */
export function WeighSheet({ tournament, tally, tallies, unit, isOpen, onOpen, onClose }: WeighSheetProps) {
  const { entrant, totalLb, fishCount } = tally;
  const { maxFish } = tournament;
  const scoring = useScoring(tournament.id);
  const { mode, options, selectMode, resetMode } = useWeighMode(entrant, tournament.clubRules);
  const context = { unit, heaviestFishLb: Math.max(...tallies.map(({ heaviestFishLb }) => heaviestFishLb)) };
  const fishDraft = useFishDraft(entrant, scoring, context);
  const bagDraft = useBagDraft(entrant, scoring, context, tournament);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const afterConfirmation = useActionAfterSheet(() => setIsConfirmingDiscard(false));
  const size = useIsShortScreen() ? 'small' : 'regular';

  const draft = mode === 'bag' ? bagDraft : fishDraft;
  const isDisabled = tournament.status !== 'live';
  const hasInput = draft.hasInput && !isDisabled;
  const hasKeypad = mode === 'fish' || mode === 'bag';
  const isCatchComplete = fishCount >= maxFish || Boolean(entrant.slip?.bag);
  const nextEntrant = isDisabled ? undefined : findNextWaitingEntrant(tallies, entrant.boatNumber);

  function resetDrafts() {
    fishDraft.reset();
    bagDraft.reset();
  }

  function resetSheet() {
    resetDrafts();
    resetMode();
  }

  async function saveInputThen(action: () => void) {
    if (hasInput && !(await draft.submit())) return;
    resetDrafts();
    action();
  }

  function undoChange() {
    resetDrafts();
    void scoring.undoChange(entrant.id);
  }

  const footer = (
    <Row align="stretch">
      {fishDraft.editedWeigh && !isDisabled ? (
        <Button label="Delete fish" variant="danger" size={size} onPress={fishDraft.deleteFish} />
      ) : (
        <Button
          label={nextEntrant ? 'Next team' : 'Done'}
          variant={!hasKeypad || (isCatchComplete && !hasInput) ? 'primary' : 'secondary'}
          size={size}
          isFlexible={!hasKeypad}
          onPress={() => void saveInputThen(() => (nextEntrant ? onOpen(nextEntrant.id) : onClose()))}
        />
      )}
      {hasKeypad && (
        <Button
          isFlexible
          label={draft.saveLabel}
          size={size}
          isDisabled={!hasInput}
          onPress={() => void draft.submit()}
        />
      )}
    </Row>
  );
  const entryProps = { unit, isDisabled };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        onHidden={() => (hasInput ? setIsConfirmingDiscard(true) : resetSheet())}
        title={entrant.teamName}
        subtitle={joinDetails(
          `Boat ${entrant.boatNumber}`,
          describeCatch(tally, unit),
          totalLb > 0 && formatWeight(totalLb, unit),
        )}
        accessory={
          <Row gap="xs">
            <IconButton
              icon="undo-variant"
              label="Undo"
              isDisabled={isDisabled || !scoring.canUndo(entrant.id)}
              onPress={undoChange}
            />
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        }
        footer={mode !== 'deduction' && footer}
      >
        <WeighNotices tournament={tournament} tally={tally} isByFish={mode === 'fish'} />
        {scoring.error && <Banner color="danger" message={scoring.error.message} />}
        {options.length > 1 && mode !== 'deduction' && (
          <SegmentedControl
            label="What to enter"
            options={options}
            value={mode}
            onChange={(value) => void saveInputThen(() => selectMode(value))}
          />
        )}
        {mode === 'fish' && (
          <FishEntry
            {...entryProps}
            draft={fishDraft}
            entrant={entrant}
            scoring={scoring}
            maxFish={maxFish}
          />
        )}
        {mode === 'bag' && <BagEntry {...entryProps} draft={bagDraft} maxFish={maxFish} />}
        {mode === 'penalties' && (
          <PenaltyEntry
            {...entryProps}
            entrant={entrant}
            scoring={scoring}
            rules={tournament}
            onAddDeduction={() => selectMode('deduction')}
          />
        )}
        {mode === 'deduction' && (
          <DeductionForm entrant={entrant} scoring={scoring} onClose={() => selectMode('penalties')} />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard this weight?"
        message={`What you entered for ${entrant.teamName} isn’t saved yet.`}
        confirmLabel="Discard"
        cancelLabel="Keep weighing"
        onConfirm={() => afterConfirmation.closeAndRun(resetSheet)}
        onClose={() => afterConfirmation.closeAndRun(() => onOpen(entrant.id))}
        onHidden={afterConfirmation.onHidden}
      />
    </>
  );
}
