import { Badge } from '@/components/ui/Badge';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MISSING_VALUE } from '@/domain/numbers';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { describeCatch } from '@/domain/tournament/labels';
import { selectCountedWeighs, tallyEntrant, type ScoringRules } from '@/domain/tournament/unofficialOrder';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';

/** One team's fish or bag, its penalties and its total. */
export function CatchDetails({ entrant, rules }: { entrant: LocalEntrant; rules: ScoringRules }) {
  const { weightUnit } = useSession();
  const tally = tallyEntrant(entrant, rules);
  const { bag, deadFishCount = 0, deductions = [] } = entrant.slip ?? {};
  const countedWeighs = selectCountedWeighs(entrant.weighs, rules.maxFish);
  const format = (weightLb: number) => formatWeight(weightLb, weightUnit);

  return (
    <Column>
      {bag ? (
        <>
          <CatchLine label={`Bag of ${bag.fishCount}`} value={format(bag.weightLb)} />
          {bag.bigFishLb !== null && <CatchLine label="Heaviest in the bag" value={format(bag.bigFishLb)} />}
        </>
      ) : (
        entrant.weighs.map((weigh, index) => (
          <CatchLine
            key={weigh.id}
            label={`Fish ${index + 1}`}
            value={format(weigh.weightLb)}
            isBigFish={weigh.isBigFish}
            isCulled={!countedWeighs.includes(weigh)}
          />
        ))
      )}
      {deadFishCount > 0 && (
        <CatchLine
          label={`${deadFishCount} dead fish`}
          value={`−${format(deadFishCount * rules.clubRules.deadFishPenaltyLb)}`}
        />
      )}
      {deductions.map(({ reason, weightLb }, index) => (
        <CatchLine key={index} label={reason} value={`−${format(weightLb)}`} />
      ))}
      <Divider />
      <Row>
        <Column isFlexible>
          <Text weight="semibold">{describeCatch(tally, weightUnit)}</Text>
        </Column>
        <Text variant="figure" color="primary" isTabular>
          {tally.totalLb > 0 ? format(tally.totalLb) : MISSING_VALUE}
        </Text>
      </Row>
    </Column>
  );
}

interface CatchLineProps {
  label: string;
  value: string;
  isBigFish?: boolean;
  isCulled?: boolean;
}

function CatchLine({ label, value, isBigFish, isCulled }: CatchLineProps) {
  return (
    <Row>
      <Row isFlexible isWrapping>
        <Text color="textSecondary">{label}</Text>
        {isBigFish && <Badge label="Big fish" icon="star" color="warning" />}
        {isCulled && <Badge label="Culled" />}
      </Row>
      <Text
        weight="semibold"
        color={isCulled ? 'textMuted' : 'textPrimary'}
        isTabular
        style={isCulled && { textDecorationLine: 'line-through' }}
      >
        {value}
      </Text>
    </Row>
  );
}
