import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, primaryGradient, radius, sizes, spacing } from '@/constants/theme';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

const leftTabs: Tab[] = [
  { routeName: 'index', label: 'Waters', icon: 'waves' },
  { routeName: 'map', label: 'Map', icon: 'map-outline' },
];

const rightTabs: Tab[] = [
  { routeName: 'logbook', label: 'Logbook', icon: 'notebook-outline' },
  { routeName: 'tournaments', label: 'Tournaments', icon: 'trophy-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const router = useRouter();

  const renderTab = ({ routeName, label, icon }: Tab) => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'primary' : 'textMuted';

    const selectTab = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    };
    return (
      <Touchable key={routeName} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
        <Icon name={icon} size={24} color={color} />
        <Text variant="caption" weight="semibold" color={color} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {leftTabs.map(renderTab)}
      </View>
      <Touchable aria-label="Log a trip" onPress={() => router.push('/trips/new')} style={styles.action}>
        <LinearGradient colors={primaryGradient} style={styles.actionFill}>
          <Icon name="plus" size={28} color="onPrimary" />
        </LinearGradient>
      </Touchable>
      <View role="tablist" style={styles.tabs}>
        {rightTabs.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, letterSpacing: -0.1 },
  action: { borderRadius: radius.pill, boxShadow: `0 4px 16px ${getTint('primary', 0.35)}` },
  actionFill: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
