import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, MAX_PINNED_FONT_SCALE, radius, sizes, spacing } from '@/constants/theme';
import { selectCountedWeighs } from '@/domain/tournament/unofficialOrder';
import { formatWeight, formatWeightFigure, type WeightUnit } from '@/domain/weight';
import type { Weigh } from '@/services/api/schema';

interface FishChipsProps {
  weighs: readonly Weigh[];
  maxFish: number;
  unit: WeightUnit;
  editedWeighId: string | undefined;
  isDisabled: boolean;
  /** Called without a weigh to start a new fish. */
  onSelect: (weigh: Weigh | undefined) => void;
  /** Shown at the end of the line. */
  accessory?: ReactNode;
}

/** A team's fish in order of entry; each opens for editing. */
export function FishChips({
  weighs,
  maxFish,
  unit,
  editedWeighId,
  isDisabled,
  onSelect,
  accessory,
}: FishChipsProps) {
  const countedWeighs = selectCountedWeighs(weighs, maxFish);

  return (
    <Row gap="xs" isWrapping style={styles.row}>
      {weighs.map((weigh, index) => {
        const isCulled = !countedWeighs.includes(weigh);
        const isEdited = weigh.id === editedWeighId;
        const label = [
          `Fish ${index + 1}`,
          formatWeight(weigh.weightLb, unit),
          weigh.isBigFish && 'big fish',
          isCulled && 'culled',
        ];
        return (
          <Touchable
            key={weigh.id}
            aria-label={label.filter(Boolean).join(', ')}
            disabled={isDisabled}
            onPress={() => onSelect(isEdited ? undefined : weigh)}
            style={[styles.chip, isEdited && styles.editedChip]}
          >
            <Text
              variant="label"
              color={isCulled ? 'textMuted' : 'textPrimary'}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              isTabular
              style={isCulled && styles.culled}
            >
              {formatWeightFigure(weigh.weightLb, unit)}
            </Text>
            {weigh.isBigFish && (
              <View style={styles.star}>
                <Icon name="star" size={16} color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
      {weighs.length < maxFish && !isDisabled && (
        <Touchable onPress={() => onSelect(undefined)} style={[styles.chip, styles.nextChip]}>
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            Fish {weighs.length + 1}
          </Text>
        </Touchable>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  chip: {
    // Five to a line.
    minWidth: '18.8%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  accessory: { marginLeft: 'auto' },
  editedChip: { borderColor: colors.primary },
  nextChip: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.surface },
  culled: { textDecorationLine: 'line-through' },
  star: { position: 'absolute', top: 0, right: 0 },
});
