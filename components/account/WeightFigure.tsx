import type { ComponentProps } from 'react';

import { Figure } from '@/components/ui/Figure';
import { formatWeightFigure, getWeightUnitLabel } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';

type WeightFigureProps = Omit<ComponentProps<typeof Figure>, 'value' | 'unit'> & { weightLb: number };

/** A weight in the viewer's preferred unit. */
export function WeightFigure({ weightLb, ...figureProps }: WeightFigureProps) {
  const { weightUnit } = useSession();
  return (
    <Figure
      {...figureProps}
      value={formatWeightFigure(weightLb, weightUnit)}
      unit={getWeightUnitLabel(weightUnit)}
    />
  );
}
