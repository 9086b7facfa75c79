import { HorizontalBars } from '@/components/charts/HorizontalBars';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { formatNumber } from '@/domain/numbers';
import { useCommunitySpecies } from '@/hooks/logbook/useCommunitySpecies';

export function CommunitySpeciesBlock({ waterId }: { waterId: string }) {
  const query = useCommunitySpecies(waterId);
  return (
    <Card title="Community species" accessory="Past 12 months">
      <QueryView query={query} variant="block" subject="catches">
        {({ species }) =>
          species.length === 0 ? (
            <ListRow
              isFlush
              leading={<IconTile icon="fish" color="textSecondary" />}
              title="No shared catches yet"
              subtitle="Species appear as anglers share what they catch here."
            />
          ) : (
            <HorizontalBars
              title="Catches shared here"
              bars={species.map(({ name, catchCount }) => ({
                label: name,
                value: catchCount,
                valueLabel: formatNumber(catchCount),
              }))}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
