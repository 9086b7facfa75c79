import { useRouter } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { useIsLocationDenied } from '@/hooks/useLocation';

const MIN_WIDTH_FOR_LABEL = 370;

export function SearchBar() {
  const router = useRouter();
  const isLocationDenied = useIsLocationDenied();
  const { width, fontScale } = useWindowDimensions();
  const nearMeProps = {
    label: 'Near me',
    icon: 'crosshairs-gps',
    onPress: () => router.push('/search?near=me'),
  } as const;
  const nearMeButton =
    width / fontScale < MIN_WIDTH_FOR_LABEL ? (
      <IconButton {...nearMeProps} color="primary" />
    ) : (
      <Button {...nearMeProps} variant="tinted" size="small" />
    );

  return (
    <Row align={width / fontScale < MIN_WIDTH_FOR_LABEL ? 'center' : 'stretch'}>
      <PickerField
        icon="magnify"
        placeholder="Search any water"
        isFlexible
        onPress={() => router.push('/search')}
      />
      {!isLocationDenied && nearMeButton}
    </Row>
  );
}
