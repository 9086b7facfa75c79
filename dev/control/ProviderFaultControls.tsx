import { useMutation, useQuery } from '@tanstack/react-query';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { callDevRoute } from './devServer';

const providers = [
  { name: 'usgs', label: 'Gauges (USGS)' },
  { name: 'nws', label: 'Weather (NWS)' },
  { name: 'coops', label: 'Tides (NOAA)' },
];

const faults = [
  { mode: 'slow', label: 'Slow' },
  { mode: 'failing', label: 'Failing' },
  { mode: 'rateLimited', label: 'Rate limited' },
  { mode: 'garbage', label: 'Garbage' },
];

export function ProviderFaultControls() {
  const modes = useQuery({
    queryKey: ['providerModes'],
    queryFn: () => callDevRoute<Record<string, string>>('/providers'),
  });
  const { mutate: setMode } = useMutation({
    mutationFn: ({ name, mode }: { name: string; mode: string }) =>
      callDevRoute(`/providers/${name}`, { mode }),
    onSettled: () => modes.refetch(),
  });
  // `npm run dev:live` has no fakes to control.
  if (!modes.data) return null;

  return (
    <Card isRaised title="Provider faults" accessory="Then refresh a water">
      {providers.map(({ name, label }) => (
        <Column key={name} role="group" aria-label={label} gap="xs">
          <Text variant="secondary">{label}</Text>
          <Row gap="xs" isWrapping>
            {faults.map((fault) => {
              const isSelected = modes.data[name] === fault.mode;
              return (
                <Chip
                  key={fault.mode}
                  label={fault.label}
                  color="warning"
                  isSelected={isSelected}
                  onPress={() => setMode({ name, mode: isSelected ? 'healthy' : fault.mode })}
                />
              );
            })}
          </Row>
        </Column>
      ))}
    </Card>
  );
}
