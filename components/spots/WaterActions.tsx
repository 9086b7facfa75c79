import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { Water } from '@/services/api/schema';

import { SaveSpotSheet } from './SaveSpotSheet';
import type { SpotLocation } from './SpotForm';

/** The footer of Conditions for a Pro angler. */
export function WaterActions({ water: { id, name, lat, lon } }: { water: Water }) {
  const [spotLocation, setSpotLocation] = useState<SpotLocation | null>(null);
  return (
    <>
      <Row align="stretch">
        <Button
          label="Save spot"
          icon="map-marker-plus-outline"
          variant="secondary"
          isFlexible
          onPress={() => setSpotLocation({ lat, lon, waterId: id, waterName: name })}
        />
        <Button
          label="Log trip here"
          icon="plus"
          isFlexible
          onPress={() => router.push({ pathname: '/trips/new', params: { waterId: id } })}
        />
      </Row>
      <SaveSpotSheet location={spotLocation} onClose={() => setSpotLocation(null)} />
    </>
  );
}
