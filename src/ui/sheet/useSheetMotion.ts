import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, springs } from '@/theme';

import { useTheme } from '../ThemeProvider';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;
const DRAG_ACTIVATION_DISTANCE = 10;

interface SheetMotion {
  fadeStyle: AnimatedStyle<ViewStyle>;
  slideStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Animates a sheet's entry, which is only a fade with reduced motion, and its drag to dismiss. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { isMotionReduced } = useTheme();
  const opacity = useSharedValue(0);
  const offset = useSharedValue(isMotionReduced ? 0 : ENTRY_OFFSET);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fast, reduceMotion: ReduceMotion.Never }));
    offset.set(withSpring(0, springs.sheet));
  }, [opacity, offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The panel always returns, because `onDismiss` may ask a question instead of closing it.
      offset.set(withSpring(0, springs.sheet));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onDismiss();
      }
    });

  return {
    fadeStyle: useAnimatedStyle(() => ({ opacity: opacity.get() })),
    slideStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    dragGesture,
  };
}
