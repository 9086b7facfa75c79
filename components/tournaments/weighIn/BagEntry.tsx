import { StyleSheet } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, MAX_PINNED_FONT_SCALE, spacing } from '@/constants/theme';
import { formatWeightFigure, getWeightUnitLabel, type WeightUnit } from '@/domain/weight';
import type { BagDraft } from '@/hooks/tournaments/useBagDraft';
import { useIsShortScreen } from '@/hooks/tournaments/useIsShortScreen';

import { Keypad } from './Keypad';
import { WeightWarning } from './WeightWarning';

const FIELDS = [
  { field: 'weightLb', label: 'Bag weight' },
  { field: 'bigFishLb', label: 'Big fish' },
] as const;

interface BagEntryProps {
  draft: BagDraft;
  maxFish: number;
  unit: WeightUnit;
  isDisabled: boolean;
}

/** Weighs a whole catch at once: fish count, bag weight and an optional big fish. */
export function BagEntry({ draft, maxFish, unit, isDisabled }: BagEntryProps) {
  const isShortScreen = useIsShortScreen();
  const { values, activeField, failedCheck } = draft;
  const isKeypadDisabled = isDisabled || values.fishCount === 0;
  const figureVariant = isShortScreen || unit === 'poundsOunces' ? 'figure' : 'hero';

  return (
    <Column gap={isShortScreen ? 'xs' : 'md'}>
      {failedCheck ? (
        <WeightWarning check={failedCheck} unit={unit} onAccept={draft.acceptWeight} />
      ) : (
        <Stepper
          label="Fish in the bag"
          value={values.fishCount}
          min={0}
          max={maxFish}
          isDisabled={isDisabled}
          onChange={draft.setFishCount}
        />
      )}
      <Row role="radiogroup" aria-label="Weight to type" align="stretch">
        {FIELDS.map(({ field, label }) => {
          const value = values[field];
          return (
            <Touchable
              key={field}
              role="radio"
              aria-checked={field === activeField}
              disabled={isKeypadDisabled}
              onPress={() => draft.selectField(field)}
              style={[styles.field, field === activeField && styles.activeField]}
            >
              <Text variant="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {label}
              </Text>
              <Figure
                variant={figureVariant}
                value={typeof value === 'number' ? formatWeightFigure(value, unit) : value || null}
                unit={getWeightUnitLabel(unit)}
              />
            </Touchable>
          );
        })}
      </Row>
      <Keypad unit={unit} isDisabled={isKeypadDisabled} onPress={draft.pressKey} />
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
