import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatWeight, type WeightUnit } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { InsightGroup, InsightReport } from '@/services/api/schema';

import { formatRate, formatSample } from './labels';
import { type Pattern, patterns } from './patterns';
import { PatternSheet } from './PatternSheet';

/** Returns the lines under the best group's name: its result, then its sample. */
function describeBest(best: InsightGroup, pattern: Pattern, weightUnit: WeightUnit) {
  const sample = formatSample(best);
  if (pattern.measure === 'rate') return [`${formatRate(best.catchesPerHour)} fish an hour`, sample];
  return best.averageWeightLb === null
    ? [sample]
    : [`${formatWeight(best.averageWeightLb, weightUnit)} average`, sample];
}

/** Shows the best group of a pattern, and opens all of its groups. */
function PatternTile({ report, pattern }: { report: InsightReport; pattern: Pattern }) {
  const { weightUnit } = useSession();
  const isSingleColumn = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const { best } = report[pattern.breakdown];
  const value = best ? pattern.formatKey(best.key) : 'No pattern';
  const details = best ? describeBest(best, pattern, weightUnit) : ['Needs more fish'];

  return (
    <>
      <Card
        aria-label={`${pattern.title}: ${value}. ${details.join(', ')}`}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, isSingleColumn && styles.wideTile]}
      >
        <Row gap="xs" align="flex-start">
          <Text variant="overline" style={styles.title}>
            {pattern.title}
          </Text>
          <Icon name={pattern.icon} size={16} color={pattern.color} />
        </Row>
        <Column gap="none">
          <Text variant="heading" color={best ? 'textPrimary' : 'textMuted'} numberOfLines={2}>
            {value}
          </Text>
          <Text variant="caption">{details.join('\n')}</Text>
        </Column>
      </Card>
      <PatternSheet report={report} pattern={pattern} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function PatternGrid({ report }: { report: InsightReport }) {
  return (
    <Row isWrapping gap="md" align="stretch">
      {patterns.map((pattern) => (
        <PatternTile key={pattern.breakdown} report={report} pattern={pattern} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, padding: spacing.md + 2 },
  wideTile: { flexBasis: '100%' },
  title: { flex: 1 },
});
