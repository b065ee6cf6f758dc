import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, radii, spacing } from '@/theme';

import { createStylesHook } from '../ThemeProvider';
import { useLayout } from '../useLayout';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useAndroidBack } from './useAndroidBack';
import { useSheetMotion } from './useSheetMotion';
import { useKeyboardLayout } from '../useKeyboardLayout';

/** The widths of a centered panel, in dp. */
const MAX_WIDTHS = { small: 440, medium: 600, large: 860, full: 1160 };
export const SIDE_PANE_WIDTH = 336;

/** Below this height above the keyboard, the header and footer would leave no room for a field. */
const MIN_HEIGHT_WITH_HEADER = 280;

export interface SheetProps extends SheetHeaderProps {
  /** The body: usually one `SheetScrollView`. */
  children: ReactNode;
  /** Pinned under the body, above the keyboard. */
  footer?: ReactNode;
  /** A full-height pane beside the header and body. */
  sidePane?: ReactNode;
  /** Another sheet to show on top. While there is one, this sheet is inert. */
  overlay?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** Takes the whole height instead of the content's, as a virtualized list needs. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet in a compact window and a centered panel otherwise. It fills its parent, so it
 * is the root of a route or the `overlay` of another sheet. The close button, the scrim, a drag
 * and Android Back all call `onClose`.
 */
export function Sheet({
  children,
  footer,
  sidePane,
  overlay,
  width = 'medium',
  isFullHeight = false,
  ...header
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact, isShort } = useLayout();
  const { fadeStyle, slideStyle, dragGesture } = useSheetMotion(header.onClose);
  const { isKeyboardVisible, visibleHeight } = useKeyboardLayout();
  const hasRoomForHeader = visibleHeight >= MIN_HEIGHT_WITH_HEADER || !isKeyboardVisible;
  const isInert = !useIsFocused() || Boolean(overlay);

  useAndroidBack(!isInert, header.onClose);

  useLayoutEffect(() => {
    if (isInert) {
      Keyboard.dismiss();
    }
  }, [isInert]);

  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const margin = isShort ? spacing.sm : spacing.xl;
  const frameStyle = isCompact
    ? { paddingTop: insets.top + margin }
    : {
        paddingTop: insets.top + margin,
        paddingBottom: bottomInset + margin,
        paddingLeft: insets.left + margin,
        paddingRight: insets.right + margin,
      };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View aria-hidden={isInert} style={[styles.fill, fadeStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={header.onClose} style={styles.scrim} />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View
            style={[
              styles.passThrough,
              isCompact ? styles.bottomFrame : styles.centerFrame,
              frameStyle,
            ]}
          >
            <Animated.View
              role="dialog"
              aria-modal
              aria-label={header.title}
              onAccessibilityEscape={header.onClose}
              style={[
                styles.panel,
                !isCompact && [styles.centeredPanel, { maxWidth: MAX_WIDTHS[width] }],
                isFullHeight && styles.fill,
                slideStyle,
              ]}
            >
              <View style={styles.fill}>
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} style={styles.dragArea}>
                    {hasRoomForHeader && <SheetHeader {...header} />}
                  </View>
                </GestureDetector>
                {children}
                {footer && hasRoomForHeader && <View style={styles.footer}>{footer}</View>}
                {isCompact && (
                  <View style={[{ height: bottomInset }, !!footer && styles.footerFill]} />
                )}
              </View>
              {sidePane && <View style={styles.sidePane}>{sidePane}</View>}
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
      {overlay}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  bottomFrame: { justifyContent: 'flex-end' },
  centerFrame: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexDirection: 'row',
    width: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  centeredPanel: {
    borderRadius: radii.sheet,
    borderWidth: borderWidths.outline,
    borderColor: colors.outline,
  },
  dragArea: { minHeight: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  footerFill: { backgroundColor: colors.surface },
  sidePane: {
    width: SIDE_PANE_WIDTH,
    gap: spacing.md,
    padding: spacing.xl,
    justifyContent: 'flex-end',
    borderLeftWidth: borderWidths.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
