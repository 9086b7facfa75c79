import { HeaderButtons } from '@/components/account/HeaderButtons';
import { InsightsView } from '@/components/insights/InsightsView';
import { SpotList } from '@/components/spots/SpotList';
import { TripList } from '@/components/trips/TripList';
import { TabHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const views = [
  { value: 'trips', label: 'Trips', subtitle: 'Every day on the water', Body: TripList },
  { value: 'spots', label: 'Spots', subtitle: 'Live weather where you fish', Body: SpotList },
  { value: 'insights', label: 'Insights', subtitle: 'What your trips say', Body: InsightsView },
] as const;

interface LogbookScreenProps {
  /** An unknown value opens Trips. */
  view?: string;
  onViewChange: (view: string) => void;
}

export function LogbookScreen({ view, onViewChange }: LogbookScreenProps) {
  const { value, subtitle, Body } = views.find((candidate) => candidate.value === view) ?? views[0];
  return (
    <ScreenFrame
      header={
        <Column>
          <TabHeader title="Logbook" subtitle={subtitle} actions={<HeaderButtons />} />
          <SegmentedControl label="Logbook" options={views} value={value} onChange={onViewChange} />
        </Column>
      }
    >
      <Body />
    </ScreenFrame>
  );
}
