import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TournamentFormValues } from '@/domain/tournament/tournamentForm';
import { useSession } from '@/hooks/account/useSession';
import { useSeriesList } from '@/hooks/tournaments/useSeries';

type SeriesChoice = TournamentFormValues['series'];

const MAX_PAGE_SIZE = 100;

export function SeriesField({
  value,
  onChange,
}: {
  value: SeriesChoice;
  onChange: (series: SeriesChoice) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { user } = useSession();
  const query = useSeriesList({ mine: true, limit: MAX_PAGE_SIZE });

  const renderChoice = (choice: SeriesChoice, subtitle: string) => (
    <ListRow
      key={choice?.id}
      isFlush
      title={choice?.name ?? 'No series'}
      subtitle={subtitle}
      trailing={choice?.id === value?.id ? <Icon name="check" color="primary" /> : null}
      onPress={() => {
        onChange(choice);
        setIsOpen(false);
      }}
    />
  );

  return (
    <>
      <PickerField
        label="Series (optional)"
        icon="flag-outline"
        placeholder="No series"
        value={value?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Your series">
        {renderChoice(null, 'A single event')}
        <QueryView query={query} variant="block" subject="series">
          {(seriesList) => {
            const hostedSeries = seriesList.filter(({ hostId }) => hostId === user?.id);
            return hostedSeries.length === 0 ? (
              <Text variant="secondary">
                To run a season, create a series on the Series tab. You can add this event to it later.
              </Text>
            ) : (
              hostedSeries.map(({ id, name, year }) => renderChoice({ id, name }, `${year} season`))
            );
          }}
        </QueryView>
      </Sheet>
    </>
  );
}
