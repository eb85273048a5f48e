import { colors, fontFamilies, radii, sizes, spacing } from '@plinth/tokens';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext } from './surface';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTAINER_RADIUS = sizes.button / 2 + 2 * spacing.xs;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.xs },
      ]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const iconProps = { focused: isSelected, color: colors.textPrimary, size: sizes.icon };
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}

              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <SurfaceContext value={isSelected ? 'accent' : 'raised'}>
                {descriptors[route.key]?.options.tabBarIcon?.(iconProps)}
                <Text
                  variant="tabLabel"
                  color="secondary"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={isSelected && styles.selectedLabel}
                >
                  {route.name}
                </Text>
              </SurfaceContext>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that cards scrolling underneath do not merge with the bar.
  container: {
    position: 'absolute',
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.xs,
    borderTopLeftRadius: CONTAINER_RADIUS,
    borderTopRightRadius: CONTAINER_RADIUS,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.cardRaised,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cardRaised,
  },
  selectedTab: { backgroundColor: colors.accent },
  selectedLabel: { fontFamily: fontFamilies.semibold },
});
