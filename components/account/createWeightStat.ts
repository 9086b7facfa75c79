import type { Stat } from '@/components/ui/StatStrip';
import { formatWeightFigure, getWeightUnitLabel, type WeightUnit } from '@/domain/weight';

export function createWeightStat(label: string, weightLb: number | null, unit: WeightUnit): Stat {
  return {
    label,
    value: weightLb === null ? null : formatWeightFigure(weightLb, unit),
    unit: getWeightUnitLabel(unit),
  };
}
