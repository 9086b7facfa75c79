import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsLocationDenied } from '@/hooks/useLocation';
import { useOpenWater } from '@/hooks/waters/useOpenWater';

import { NearbyWaters } from './NearbyWaters';
import { WaterSearchResults } from './WaterSearchResults';
import { WaterSuggestions } from './WaterSuggestions';

/** `isNearby` lists the nearest waters until something is typed. */
export function SearchScreen({ isNearby }: { isNearby: boolean }) {
  const [text, setText] = useState('');
  const router = useRouter();
  const goBack = useGoBack();
  const openWater = useOpenWater();
  const isLocationDenied = useIsLocationDenied();
  const isLargeText = useIsLargeText();
  const searchText = text.trim();

  const renderResults = () => {
    if (searchText) return <WaterSearchResults text={searchText} onSelect={openWater} />;
    if (isNearby) return <NearbyWaters onSelect={openWater} />;
    return (
      <>
        {!isLocationDenied && (
          <Button
            label="Near me"
            icon="crosshairs-gps"
            variant="tinted"
            size="small"
            onPress={() => router.setParams({ near: 'me' })}
          />
        )}
        <WaterSuggestions onSelect={openWater} />
      </>
    );
  };

  return (
    <Screen
      header={
        <Row>
          <SearchField
            placeholder="Search any water"
            value={text}
            onChangeText={setText}
            autoFocus={!isNearby}
            isFlexible
          />
          {isLargeText ? (
            <IconButton icon="close" label="Cancel" onPress={goBack} />
          ) : (
            <Button label="Cancel" variant="text" size="small" onPress={goBack} />
          )}
        </Row>
      }
    >
      {renderResults()}
    </Screen>
  );
}
