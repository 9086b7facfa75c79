import { useRef, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { joinDetails } from '@/domain/numbers';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { describeCatch } from '@/domain/tournament/labels';
import { findNextWaitingEntrant, type Tally } from '@/domain/tournament/unofficialOrder';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import { useScoring } from '@/hooks/tournaments/useScoring';
import type { Tournament } from '@/services/api/schema';

import { BagEntry } from './BagEntry';
import type { EntryHandle } from './entryProps';
import { FishEntry } from './FishEntry';
import { PenaltyEntry } from './PenaltyEntry';

const ENTRY_COMPONENTS = { fish: FishEntry, bag: BagEntry, penalties: PenaltyEntry };

type Mode = keyof typeof ENTRY_COMPONENTS;

interface WeighSheetProps {
  tournament: Tournament;
  tallies: readonly Tally[];
  entrantId: string | undefined;
  unit: WeightUnit;
  isOpen: boolean;
  onSelect: (entrantId: string) => void;
  onClose: () => void;
}

export function WeighSheet({
  tournament,
  tallies,
  entrantId,
  unit,
  isOpen,
  onSelect,
  onClose,
}: WeighSheetProps) {
  const { allowsBags, allowsPenalties } = tournament.clubRules;
  const scoring = useScoring(tournament.id);
  const entryRef = useRef<EntryHandle>(null);
  // The next team starts in the way that the host last chose to weigh.
  const [weighingMode, setWeighingMode] = useState<Mode>(allowsBags ? 'bag' : 'fish');
  const [modeChoice, setModeChoice] = useState<{ entrantId: string; mode: Mode }>();

  const tally = tallies.find(({ entrant }) => entrant.id === entrantId);
  if (!tally) return null;

  const { entrant, totalLb } = tally;
  const isDisabled = tournament.status !== 'live';
  const mode =
    modeChoice?.entrantId === entrant.id ? modeChoice.mode : (getUsedMode(entrant) ?? weighingMode);
  const modes = [
    { value: 'fish' as const, label: 'By fish' },
    ...(allowsBags || entrant.slip?.bag ? [{ value: 'bag' as const, label: 'Bag' }] : []),
    ...(allowsPenalties ? [{ value: 'penalties' as const, label: 'Penalties' }] : []),
  ];
  const nextEntrant = isDisabled ? undefined : findNextWaitingEntrant(tallies, entrant.boatNumber);
  const Entry = ENTRY_COMPONENTS[mode];

  // Leaving for another mode or team must not lose a typed weight.
  async function saveInputThen(action: () => void) {
    if (!entryRef.current || (await entryRef.current.saveInput())) action();
  }

  const goToNextTeam = () => (nextEntrant ? onSelect(nextEntrant.id) : onClose());
  const chooseMode = (chosenMode: Mode) => {
    setModeChoice({ entrantId: entrant.id, mode: chosenMode });
    if (chosenMode !== 'penalties') setWeighingMode(chosenMode);
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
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
            onPress={() => void scoring.undoChange(entrant.id)}
          />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
      }
    >
      {tournament.status === 'final' && (
        <Banner icon="lock-outline" color="info" message="Results are final. Weights are locked." />
      )}
      {scoring.error && <Banner color="danger" message={scoring.error.message} />}
      {modes.length > 1 && (
        <SegmentedControl
          label="What to enter"
          options={modes}
          value={mode}
          onChange={(value) => void saveInputThen(() => chooseMode(value))}
        />
      )}
      <Entry
        key={entrant.id}
        ref={entryRef}
        tournament={tournament}
        entrant={entrant}
        scoring={scoring}
        unit={unit}
        heaviestFishLb={Math.max(...tallies.map(({ heaviestFishLb }) => heaviestFishLb))}
        isDisabled={isDisabled}
        nextLabel={nextEntrant ? 'Next team' : 'Done'}
        onNext={() => void saveInputThen(goToNextTeam)}
      />
    </Sheet>
  );
}

function getUsedMode({ slip, weighs }: LocalEntrant): Mode | undefined {
  if (slip?.bag) return 'bag';
  return weighs.length > 0 ? 'fish' : undefined;
}
