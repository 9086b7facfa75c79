import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { WeightFigure } from '@/components/account/WeightFigure';
import { Photo } from '@/components/media/Photo';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { radius, sizes } from '@/constants/theme';
import { joinDetails } from '@/domain/numbers';
import { formatTime } from '@/domain/time';
import { useTripTimeZone } from '@/hooks/tripLogger/useTripTimeZone';
import { getCatchWeight } from '@/services/tripLogger/tripForm';
import type { TripForm } from '@/services/tripLogger/tripFormSchema';

export function CatchSummary({ index, onPress }: { index: number; onPress: () => void }) {
  const fish = useWatch<TripForm, `catches.${number}`>({ name: `catches.${index}` });
  const timeZone = useTripTimeZone();
  const weightLb = getCatchWeight(fish);

  return (
    <ListGroup>
      <ListRow
        title={fish.species || 'Choose a species'}
        subtitle={joinDetails(formatTime(fish.caughtAt, timeZone), fish.bait.trim())}
        leading={
          fish.photo ? (
            <Photo url={fish.photo.url} size="thumbnail" accessibilityLabel="" style={styles.thumbnail} />
          ) : (
            <IconTile icon="fish" />
          )
        }
        trailing={weightLb === null ? undefined : <WeightFigure weightLb={weightLb} align="right" />}
        onPress={onPress}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tile },
});
