import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { colors, radius, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { toggleLayer, useMapSettingsStore, type LayerName } from '@/store/map';

const toggles: { name: LayerName; label: string; icon: IconName }[] = [
  { name: 'ramps', label: 'Ramps', icon: 'anchor' },
  { name: 'waterways', label: 'Waterways', icon: 'waves' },
  { name: 'temperatures', label: 'Temps', icon: 'thermometer' },
];

export function LayerToggles() {
  const isLayerShown = useMapSettingsStore((settings) => settings.isLayerShown);
  // Three chips with icons do not fit a narrow phone. There a solid fill marks those that are on.
  const isCompact = useIsCompact();
  const getIcon = (name: LayerName, icon: IconName) => (isLayerShown[name] ? icon : 'eye-off-outline');
  return (
    <Row isWrapping style={styles.row}>
      {toggles.map(({ name, label, icon }) => (
        // The chip's tint needs an opaque background over the imagery.
        <View key={name} style={styles.background}>
          <Chip
            label={label}
            icon={isCompact ? undefined : getIcon(name, icon)}
            variant={isCompact ? 'solid' : 'tinted'}
            isSelected={isLayerShown[name]}
            onPress={() => toggleLayer(name)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  background: { borderRadius: radius.pill, backgroundColor: colors.background },
});
