import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { WeightFigure } from '@/components/account/WeightFigure';
import { Photo } from '@/components/media/Photo';
import { Contours } from '@/components/ui/Contours';
import { FishArtwork } from '@/components/ui/FishArtwork';
import { Text } from '@/components/ui/Text';
import { colors, getTint, MAX_PINNED_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { joinDetails } from '@/domain/numbers';
import type { Post } from '@/services/api/schema';

import { getAnglerColor } from './anglerColor';

/** The catch's photo, or artwork, under its weight and details. */
export function PostPicture({ post }: { post: Post }) {
  const color = getAnglerColor(post.angler.id);
  const details = joinDetails(post.lengthIn !== null && `${post.lengthIn} in`, post.bait);

  return (
    <View style={[styles.picture, post.photoUrl !== null && styles.photo]}>
      <Contours color={color} />
      {post.photoUrl ? (
        <>
          <Photo
            url={post.photoUrl}
            accessibilityLabel={`Photo of the ${post.species}`}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[getTint('background', 0), getTint('background', 0.9)]}
            locations={[0.45, 0.85]}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <View style={styles.artwork}>
          <FishArtwork color={color} species={post.species} />
        </View>
      )}
      {post.weightLb !== null && <WeightFigure variant="hero" weightLb={post.weightLb} />}
      {/* Larger text would climb out of the shaded part of a photo. */}
      <Text weight="bold" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {post.species}
        {details ? (
          <Text
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >{` · ${details}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  photo: { minHeight: 320 },
  artwork: { alignItems: 'flex-end', paddingTop: spacing.sm },
});
