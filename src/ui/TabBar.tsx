import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxTextScales, radii, spacing, springs } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Mascot } from './Mascot';
import { createStylesHook, useTheme } from './ThemeProvider';
import { useLayout } from './useLayout';

const INDICATOR_SIZE = { width: 54, height: 34 };
const RAIL_ITEM_SIZE = { width: 100, height: 76 };
const BAR_PADDING = spacing.md;

export interface TabItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** The bottom tab bar, which becomes a side rail in a window with two panes. */
export function TabBar({
  tabs,
  selectedIndex,
}: {
  tabs: TabItem[];
  selectedIndex: number;
}): ReactNode {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const { hasTwoPanes: isRail, isShort } = useLayout();
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const itemSize = isRail
    ? RAIL_ITEM_SIZE
    : { width: (windowWidth - 2 * BAR_PADDING) / tabs.length };
  const itemWidth = itemSize.width;

  const animatedIndex = useSharedValue(selectedIndex);
  useEffect(() => {
    animatedIndex.set(
      isMotionReduced ? selectedIndex : withSpring(selectedIndex, springs.indicator)
    );
  }, [animatedIndex, selectedIndex, isMotionReduced]);

  const indicatorOffsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isRail ? 0 : animatedIndex.get() * itemWidth },
      { translateY: isRail ? animatedIndex.get() * RAIL_ITEM_SIZE.height : 0 },
    ],
  }));

  const containerStyle = isRail
    ? [styles.rail, { paddingLeft: insets.left, paddingTop: insets.top + spacing.xl }]
    : [styles.bar, { paddingBottom: insets.bottom + spacing.sm }];

  return (
    <View style={containerStyle}>
      {isRail && !isShort && <Mascot size={60} />}
      <View role="tablist" style={!isRail && styles.barItems}>
        <Animated.View aria-hidden style={[styles.indicatorSlot, itemSize, indicatorOffsetStyle]}>
          <View style={[styles.iconBox, styles.indicator]} />
        </Animated.View>
        {tabs.map(({ label, icon, onPress }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <AppPressable
              key={label}
              role="tab"
              aria-selected={isSelected}
              label={label}
              haptic="selection"
              onPress={onPress}
              style={[styles.item, itemSize]}
            >
              <View style={styles.iconBox}>
                <Icon icon={icon} color={isSelected ? 'onPrimary' : 'onNavigation'} size={22} />
              </View>
              <AppText
                isFixedSize
                variant="labelSmall"
                color={isSelected ? 'primary' : 'onNavigation'}
              >
                {label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  bar: {
    paddingTop: spacing.md - 2,
    paddingHorizontal: BAR_PADDING,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.navigation,
  },
  rail: {
    alignItems: 'center',
    gap: spacing.xxl,
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.navigation,
  },
  barItems: { flexDirection: 'row' },
  item: { alignItems: 'center', gap: 2 },
  iconBox: {
    width: INDICATOR_SIZE.width * Math.min(textScale, maxTextScales.icon),
    height: INDICATOR_SIZE.height * Math.min(textScale, maxTextScales.icon),
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicatorSlot: { position: 'absolute', alignItems: 'center' },
  indicator: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
