import { Chip } from '@/components/ui/Chip';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Layout';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { formatWeightFigure, getWeightUnitLabel, type WeightUnit } from '@/domain/weight';
import type { FishDraft } from '@/hooks/tournaments/useFishDraft';
import { useIsShortScreen } from '@/hooks/tournaments/useIsShortScreen';
import type { Scoring } from '@/hooks/tournaments/useScoring';
import type { Weigh } from '@/services/api/schema';

import { FishChips } from './FishChips';
import { Keypad } from './Keypad';
import { WeightWarning } from './WeightWarning';

interface FishEntryProps {
  draft: FishDraft;
  entrant: LocalEntrant;
  scoring: Scoring;
  maxFish: number;
  unit: WeightUnit;
  isDisabled: boolean;
}

const MAX_DISPLAY_ENTRY_LENGTH = 5;

/** Weighs fish one by one. */
export function FishEntry({ draft, entrant, scoring, maxFish, unit, isDisabled }: FishEntryProps) {
  const isShortScreen = useIsShortScreen();
  const { entry, isBigFish, editedWeigh, failedCheck } = draft;
  const hasNoFish = entrant.slip?.status === 'weighed';

  async function selectFish(weigh: Weigh | undefined) {
    if (!weigh && !editedWeigh) return;
    if (draft.hasInput && !(await draft.submit())) return;
    if (weigh) draft.editFish(weigh);
    else draft.reset();
  }

  return (
    <Column gap={isShortScreen ? 'sm' : 'md'}>
      {failedCheck ? (
        <WeightWarning check={failedCheck} unit={unit} onAccept={draft.acceptWeight} />
      ) : (
        <FishChips
          weighs={entrant.weighs}
          maxFish={maxFish}
          unit={unit}
          editedWeighId={editedWeigh?.id}
          isDisabled={isDisabled}
          onSelect={(weigh) => void selectFish(weigh)}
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
      )}
      <Row justify="space-between" isWrapping>
        <Column role="status" aria-label="Weight" aria-live="polite">
          <Figure
            variant={isShortScreen || entry.length > MAX_DISPLAY_ENTRY_LENGTH ? 'hero' : 'display'}
            value={entry || formatWeightFigure(editedWeigh?.weightLb ?? 0, unit)}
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
          onPress={draft.toggleBigFish}
        />
      </Row>
      <Keypad unit={unit} isDisabled={isDisabled} onPress={draft.pressKey} />
    </Column>
  );
}
