import { EmptyState } from '@/components/ui/EmptyState';
import { StatStrip } from '@/components/ui/StatStrip';
import { formatNumber } from '@/domain/numbers';
import type { InsightReport } from '@/services/api/schema';

import { BestTimeCard } from './BestTimeCard';
import { CatchCharts } from './CatchCharts';
import { formatRate } from './labels';
import { PatternGrid } from './PatternGrid';
import { PersonalBestsCard } from './PersonalBestsCard';

export function InsightReportView({ report }: { report: InsightReport }) {
  const { total } = report;
  const totals = (
    <StatStrip
      aria-label="Totals"
      stats={[
        { label: 'Trips', value: formatNumber(total.tripCount) },
        { label: 'Hours', value: formatNumber(total.hoursFished) },
        { label: 'Fish', value: formatNumber(total.catchCount) },
        { label: 'Per hour', value: formatRate(total.catchesPerHour) },
      ]}
    />
  );

  if (total.catchCount === 0) {
    return (
      <>
        {totals}
        <EmptyState
          icon="fish-off"
          title="No catches to chart"
          message="Patterns appear once these trips have fish in them."
        />
      </>
    );
  }
  return (
    <>
      <BestTimeCard report={report} />
      {totals}
      <PatternGrid report={report} />
      <CatchCharts report={report} />
      <PersonalBestsCard personalBests={report.personalBests} />
    </>
  );
}
