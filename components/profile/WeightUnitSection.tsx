import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showErrorToast } from '@/components/ui/Toast';
import { formatWeight } from '@/domain/weight';
import { useUpdateUser } from '@/hooks/account/useProfile';
import { useSession } from '@/hooks/account/useSession';
import type { WeightUnit } from '@/services/api/schema';

const EXAMPLE_WEIGHT_LB = 3.5;
const units: WeightUnit[] = ['decimalPounds', 'poundsOunces'];
const options = units.map((unit) => ({ value: unit, label: formatWeight(EXAMPLE_WEIGHT_LB, unit) }));

export function WeightUnitSection() {
  const { weightUnit } = useSession();
  const updateUser = useUpdateUser();
  const pendingUnit = updateUser.isPending ? updateUser.variables.weightUnit : undefined;

  return (
    <>
      <SectionHeader title="Show weights as" />
      <SegmentedControl
        label="Show weights as"
        options={options}
        value={pendingUnit ?? weightUnit}
        onChange={(unit) => updateUser.mutate({ weightUnit: unit }, { onError: showErrorToast })}
      />
    </>
  );
}
