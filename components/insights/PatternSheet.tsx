import { Figure } from '@/components/ui/Figure';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber, joinDetails } from '@/domain/numbers';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import type { InsightGroup, InsightReport } from '@/services/api/schema';

import { formatRate, formatSample } from './labels';
import type { Pattern } from './patterns';

interface PatternSheetProps {
  report: InsightReport;
  pattern: Pattern;
  isOpen: boolean;
  onClose: () => void;
}

function GroupRow({ group, pattern, isBest }: { group: InsightGroup; pattern: Pattern; isBest: boolean }) {
  const { weightUnit } = useSession();
  const { averageWeightLb, catchCount, catchesPerHour, hoursFished, tripCount } = group;
  const row =
    pattern.measure === 'rate'
      ? {
          subtitle: joinDetails(
            formatSample(group),
            `${formatNumber(hoursFished, hoursFished < 10 ? 1 : 0)} h`,
          ),
          figure: { value: formatRate(catchesPerHour), caption: 'an hour' },
        }
      : {
          subtitle: joinDetails(
            formatCount(tripCount, 'trip'),
            averageWeightLb !== null && `avg ${formatWeight(averageWeightLb, weightUnit)}`,
          ),
          figure: { value: formatNumber(catchCount), caption: 'fish' },
        };

  return (
    <ListRow
      isFlush
      title={joinDetails(pattern.formatKey(group.key), isBest && 'Best')}
      titleColor={isBest ? 'primary' : undefined}
      subtitle={row.subtitle}
      trailing={
        <Figure {...row.figure} variant="heading" align="right" color={isBest ? 'primary' : undefined} />
      }
    />
  );
}

/** Every group of one pattern, with the sample behind it. */
export function PatternSheet({ report, pattern, isOpen, onClose }: PatternSheetProps) {
  const { groups, best } = report[pattern.breakdown];
  const fishedGroups = groups.filter((group) => group.tripCount > 0);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={pattern.sheetTitle}
      subtitle="It takes 5 fish to be named best."
    >
      {fishedGroups.length === 0 && <Text color="textSecondary">{pattern.emptyHint}</Text>}
      {fishedGroups.map((group) => (
        <GroupRow key={group.key} group={group} pattern={pattern} isBest={group.key === best?.key} />
      ))}
    </Sheet>
  );
}
