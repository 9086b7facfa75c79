import { Figure } from '@/components/ui/Figure';
import { formatWeightFigure, getWeightUnitLabel } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';

/** A weight in the angler's unit, for the end of a row. */
export function WeightFigure({ weightLb }: { weightLb: number }) {
  const { weightUnit } = useSession();
  return (
    <Figure
      value={formatWeightFigure(weightLb, weightUnit)}
      unit={getWeightUnitLabel(weightUnit)}
      align="right"
    />
  );
}
