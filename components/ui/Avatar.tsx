import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, type ColorName } from '@/constants/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  color?: ColorName;
}

function getInitials(name: string): string {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** The initials stay visible while the image loads, and when it cannot. */
export function Avatar({ name, imageUrl, size = 44, color = 'primary' }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.33, lineHeight: size * 0.45 }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={imageUrl} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
