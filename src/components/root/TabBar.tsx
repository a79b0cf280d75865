import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getTint, RADIUS, SPACING, useStyles, type Colors, type IconName } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Today', icon: 'grid-outline', selectedIcon: 'grid' },
  { routeName: 'trends', label: 'Trends', icon: 'analytics-outline', selectedIcon: 'analytics' },
  { routeName: 'insights', label: 'Insights', icon: 'sparkles-outline', selectedIcon: 'sparkles' },
  { routeName: 'ask', label: 'Ask', icon: 'chatbubble-outline', selectedIcon: 'chatbubble' },
  { routeName: 'history', label: 'History', icon: 'time-outline', selectedIcon: 'time' },
];

/** Five labels must fit 320 dp. */
const MAX_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  const openTab = (routeName: string): void => {
    // `useScrollToTop` and a screen's own listeners rely on this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            testID={`tab.${label.toLowerCase()}`}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm + 1 },
    indicator: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
    },
    selectedIndicator: { backgroundColor: getTint(colors, 'accent') },
  });
