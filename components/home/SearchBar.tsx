import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsLocationDenied } from '@/hooks/useLocation';

export function SearchBar() {
  const router = useRouter();
  const isLocationDenied = useIsLocationDenied();
  const isCompact = useIsCompact();
  const nearMeProps = {
    label: 'Near me',
    icon: 'crosshairs-gps',
    onPress: () => router.push('/search?near=me'),
  } as const;
  const nearMeButton = isCompact ? (
    <IconButton {...nearMeProps} color="primary" />
  ) : (
    <Button {...nearMeProps} variant="tinted" size="small" />
  );

  return (
    <Row align={isCompact ? 'center' : 'stretch'}>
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
