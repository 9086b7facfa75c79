import { StyleSheet, View } from 'react-native';

import { getTint, radius, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, color = 'primary', size = 44, isRound }: IconTileProps) {
  const shape = { width: size, height: size, borderRadius: isRound ? radius.pill : radius.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
