import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const features = [
  { title: 'Satellite map', subtitle: 'Ramps, waterways, water temps', icon: 'map-outline', color: 'info' },
  {
    title: 'Trip log',
    subtitle: 'Conditions in one tap, works offline',
    icon: 'notebook-outline',
    color: 'primary',
  },
  { title: 'Insights', subtitle: 'Your best hours, baits and weather', icon: 'chart-bar', color: 'warning' },
  {
    title: 'Feed',
    subtitle: 'Follow anglers on your waters',
    icon: 'account-group-outline',
    color: 'danger',
  },
] as const;

export function ProFeatureList() {
  return (
    <ListGroup>
      {features.map(({ title, subtitle, icon, color }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} color={color} />}
        />
      ))}
    </ListGroup>
  );
}
