import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route name. A tab's label is its screen's `title` option. */
  icons: Record<string, IconComponent>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps) {
  const styles = useStyles();

  function openTab(route: Route<string>) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key]?.options.title}
          icon={icons[route.name]}
          selected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  label?: string;
  icon?: IconComponent;
  selected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, selected, onPress }: TabProps) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'textTertiary';
  return (
    <Pressable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      {({ pressed }) => (
        <>
          <View style={[styles.indicator, pressed && styles.pressed, selected && styles.selected]}>
            {icon && <Icon icon={icon} size={22} color={color} />}
          </View>
          <Text
            variant="tabLabel"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.space8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.space4,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.accentContainer },
}));
