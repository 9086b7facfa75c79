import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { colors, radius } from '@/constants/theme';

const INITIAL_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;

/** Takes the photo's own shape, so that the fish is not cropped. */
export function CatchPhoto({ url, species }: { url: string; species: string }) {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  return (
    <Photo
      url={url}
      accessibilityLabel={`Photo of ${species}`}
      onLoad={({ source }) => setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))}
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.control, backgroundColor: colors.background },
});
