import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: the platform's own is under 44 pt high. */
export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={styles.row}
    >
      <Column gap="none" isFlexible>
        <Text weight="semibold">{label}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 51, padding: 3, borderRadius: radius.pill, backgroundColor: colors.track },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 25, height: 25, borderRadius: radius.pill, backgroundColor: colors.textPrimary },
});
